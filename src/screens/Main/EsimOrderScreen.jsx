import { useTranslation } from "react-i18next";
import OrderDetails from "@components/esims/OrderDetails";
import Screen from "@components/Screen";
import TextLink from "@components/TextLink";
import { ROUTE_NAMES } from "@navigation/routeNames";

const EsimOrderScreen = ({ navigation, route }) => {
  const { t } = useTranslation();

  return (
    <Screen
      hasBackButton
      trailing={
        <TextLink
          label={t("esims.sections.mine")}
          onPress={() =>
            navigation.popTo(ROUTE_NAMES.ESIMS, { section: "mine" })
          }
        />
      }
    >
      <OrderDetails
        orderId={route.params.orderId}
        onOpenDestination={(destinationId) =>
          navigation.replace(ROUTE_NAMES.ESIM_PACKAGES, { destinationId })
        }
      />
    </Screen>
  );
};

export default EsimOrderScreen;
