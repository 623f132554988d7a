import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Badge from "@components/Badge";
import IconTile from "@components/IconTile";
import ListItem from "@components/ListItem";
import { ROUTE_NAMES } from "@navigation/routeNames";
import { formatRecentDate } from "@utils/formatRecentDate";
import { getReceiptStatus } from "@utils/receiptStatus";
import { EVENT_ICONS } from "./eventIcons";

const TONES_BY_STATUS = {
  queued: "muted",
  reading: "info",
  inReview: "warning",
  approved: "success",
  rejected: "danger",
};

/** `receipt` is a `ReceiptRead`, or a queued upload's payload with the status "queued". */
const ReceiptRow = ({ receipt }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getReceiptStatus(receipt);

  const getSubtitle = () => {
    if (status === "queued") {
      return t("common.queued");
    }
    return status === "rejected"
      ? t(`stars.receipts.rejections.${receipt.rejectionReason}.title`)
      : t("stars.receipts.sentOn", {
          date: formatRecentDate(receipt.createdAt),
        });
  };

  return (
    <ListItem
      title={receipt.placeName}
      subtitle={getSubtitle()}
      numberOfLines={2}
      leading={<IconTile icon={EVENT_ICONS.receipt} />}
      trailing={false}
      accessory={
        <Badge
          label={t(`stars.receipts.statuses.${status}`)}
          tone={TONES_BY_STATUS[status]}
        />
      }
      onPress={() =>
        navigation.navigate(ROUTE_NAMES.PLACE_DETAIL, {
          placeId: receipt.placeId,
        })
      }
    />
  );
};

export default ReceiptRow;
