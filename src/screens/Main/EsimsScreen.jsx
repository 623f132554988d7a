import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { contentColumn, spacing } from "@assets/tokens";
import EsimDetailPane from "@components/esims/EsimDetailPane";
import OrderList from "@components/esims/OrderList";
import Store from "@components/esims/Store";
import Screen from "@components/Screen";
import SegmentedControl from "@components/SegmentedControl";
import SplitView from "@components/SplitView";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useDetailPane } from "@hooks/useDetailPane";
import { useEsimOrders } from "@hooks/useEsimOrders";
import { ROUTE_NAMES } from "@navigation/routeNames";

const SECTIONS = ["store", "mine"];

const EsimsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { hasTwoPanes, isLandscapePhone } = useBreakpoint();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const hasRoomForSections = !(isLandscapePhone && isKeyboardVisible);
  const [selection, setSelection] = useState(null);
  const { isDetailOpen, closeDetail } = useDetailPane(selection !== null);
  const section = route.params?.section === "mine" ? "mine" : "store";
  const { data: orders } = useEsimOrders();
  const isListEmpty = section === "mine" && orders?.length === 0;

  const showSection = (nextSection) => {
    setSelection(null);
    navigation.setParams({ section: nextSection });
  };
  const openDetail = (routeName, params) => {
    Keyboard.dismiss();
    if (hasTwoPanes || isDetailOpen) {
      setSelection(params);
    } else {
      navigation.navigate(routeName, params);
    }
  };
  const openDestination = (destinationId) =>
    openDetail(ROUTE_NAMES.ESIM_PACKAGES, { destinationId });
  const openOrder = (orderId) => {
    navigation.setParams({ section: "mine" });
    openDetail(ROUTE_NAMES.ESIM_ORDER, { orderId });
  };

  return (
    <SplitView
      isDetailOpen={isDetailOpen}
      detail={
        !isListEmpty && (
          <EsimDetailPane
            {...selection}
            section={section}
            onOpenDestination={openDestination}
            onOpenOrder={openOrder}
            onClose={isDetailOpen ? closeDetail : undefined}
          />
        )
      }
    >
      <Screen title={t("esims.title")} hasBackButton>
        {hasRoomForSections && (
          <View style={styles.sections}>
            <SegmentedControl
              label={t("esims.title")}
              options={SECTIONS.map((value) => ({
                value,
                label: t(`esims.sections.${value}`),
              }))}
              value={section}
              onChange={showSection}
            />
          </View>
        )}
        {section === "store" ? (
          <Store
            selectedId={hasTwoPanes && selection?.destinationId}
            onOpenDestination={openDestination}
          />
        ) : (
          <OrderList
            selectedId={hasTwoPanes && selection?.orderId}
            onOpenOrder={openOrder}
            onOpenDestination={openDestination}
            onOpenStore={() => showSection("store")}
          />
        )}
      </Screen>
    </SplitView>
  );
};

export default EsimsScreen;

const styles = StyleSheet.create({
  sections: { ...contentColumn, paddingBottom: spacing.md },
});
