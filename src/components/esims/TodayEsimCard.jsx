import { useNavigation } from "@react-navigation/native";
import CardSim from "lucide-react-native/icons/card-sim";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@assets/tokens";
import Card from "@components/Card";
import CoverThumbnail from "@components/CoverThumbnail";
import Icon from "@components/Icon";
import IconTile from "@components/IconTile";
import TitleBlock from "@components/TitleBlock";
import { useEsimOrders } from "@hooks/useEsimOrders";
import { useHasEsimStore } from "@hooks/useEsimStore";
import { ROUTE_NAMES } from "@navigation/routeNames";
import { isCurrentState, isMeteredState } from "@utils/esims/orderState";
import { formatEsimTitle } from "@utils/esims/packageText";
import DataBar from "./DataBar";

/** The most relevant current eSIM or, without one, the entry to the store. */
const TodayEsimCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasStore = useHasEsimStore();
  const order = useEsimOrders().data?.find(({ state }) =>
    isCurrentState(state),
  );

  if (!order && !hasStore) {
    return null;
  }

  const renderOrder = () => (
    <>
      <IconTile icon={CardSim} tone="surface" />
      {isMeteredState(order.state) ? (
        <DataBar order={order} />
      ) : (
        <TitleBlock
          title={formatEsimTitle(order.destination)}
          subtitle={t(`esims.states.${order.state}.title`)}
        />
      )}
    </>
  );

  return (
    <Card
      fill="accentSubtle"
      onPress={() =>
        navigation.navigate(ROUTE_NAMES.ESIMS, {
          section: order ? "mine" : "store",
        })
      }
      style={styles.card}
    >
      {order ? (
        renderOrder()
      ) : (
        <>
          <CoverThumbnail scene="tour" palette="dawn" />
          <TitleBlock
            title={t("esims.today.title")}
            subtitle={t("esims.today.subtitle")}
          />
        </>
      )}
      <Icon source={ChevronRight} color="textSecondary" />
    </Card>
  );
};

export default TodayEsimCard;

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
  },
});
