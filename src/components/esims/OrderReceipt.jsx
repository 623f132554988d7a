import { format } from "date-fns/format";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ListGroup from "@components/ListGroup";
import ListItem from "@components/ListItem";
import SectionHeader from "@components/SectionHeader";
import CodeRow from "./CodeRow";

const TIME_PATTERN = "d MMM yyyy, HH:mm";

const OrderReceipt = ({ order }) => {
  const { t } = useTranslation();

  return (
    <View>
      <SectionHeader title={t("esims.receipt.title")} />
      <ListGroup>
        <ListItem
          title={t("esims.receipt.ordered")}
          value={format(order.createdAt, TIME_PATTERN)}
        />
        {order.expiresAt && (
          <ListItem
            title={t("esims.receipt.expiry")}
            value={format(order.expiresAt, TIME_PATTERN)}
          />
        )}
        {order.iccid && (
          <CodeRow label={t("esims.receipt.iccid")} code={order.iccid} />
        )}
        <CodeRow label={t("esims.receipt.reference")} code={order.id} />
      </ListGroup>
    </View>
  );
};

export default OrderReceipt;
