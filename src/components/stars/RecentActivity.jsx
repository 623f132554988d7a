import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import SectionHeader from "@components/SectionHeader";
import TextLink from "@components/TextLink";
import { useReceiptsWithQueued } from "@hooks/useStars";
import { ROUTE_NAMES } from "@navigation/routeNames";
import ReceiptRow from "./ReceiptRow";
import StarEventRow from "./StarEventRow";

/** The latest events and receipts. A section without rows is omitted. */
const RecentActivity = ({ events, receipts }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allReceipts = useReceiptsWithQueued(receipts);

  const renderSection = (section, routeName, rows) =>
    rows.length > 0 && (
      <View>
        <SectionHeader
          title={t(`stars.${section}.title`)}
          trailing={
            <TextLink
              label={t("common.seeAll")}
              aria-label={t(`stars.${section}.seeAll`)}
              onPress={() => navigation.navigate(routeName)}
            />
          }
        />
        {rows}
      </View>
    );

  return (
    <>
      {renderSection(
        "history",
        ROUTE_NAMES.STAR_HISTORY,
        events.map((event) => <StarEventRow key={event.id} event={event} />),
      )}
      {renderSection(
        "receipts",
        ROUTE_NAMES.RECEIPTS,
        allReceipts.map((receipt) => (
          <ReceiptRow key={receipt.id} receipt={receipt} />
        )),
      )}
    </>
  );
};

export default RecentActivity;
