import { useNavigation } from "@react-navigation/native";
import CardSim from "lucide-react-native/icons/card-sim";
import Coins from "lucide-react-native/icons/coins";
import Star from "lucide-react-native/icons/star";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ErrorBanner from "@components/ErrorBanner";
import ListGroup from "@components/ListGroup";
import ListItem from "@components/ListItem";
import { useCurrencyLabel } from "@hooks/useCurrencies";
import { useEsimOrders } from "@hooks/useEsimOrders";
import { useProfile } from "@hooks/useProfile";
import { useQueuedWrite } from "@hooks/useWriteQueue";
import { ROUTE_NAMES } from "@navigation/routeNames";
import { summarizeOrders } from "@utils/esims/packageText";
import CurrencySheet from "./CurrencySheet";

const SettingsList = () => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const currencyLabel = useCurrencyLabel(profile.currency);
  const { data: orders = [] } = useEsimOrders();
  const profileUpdate = useQueuedWrite("updateProfile");
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);

  return (
    <>
      <ListGroup>
        <ListItem
          title={t("profile.currency")}
          icon={Coins}
          value={currencyLabel}
          onPress={() => setIsChoosingCurrency(true)}
        />
        <ListItem
          title={t("profile.esims")}
          icon={CardSim}
          value={summarizeOrders(orders)}
          onPress={() =>
            navigation.navigate(ROUTE_NAMES.ESIMS, { section: "mine" })
          }
        />
        <ListItem
          title={t("profile.stars")}
          icon={Star}
          value={profile.starBalance.toLocaleString(i18n.language)}
          onPress={() => navigation.navigate(ROUTE_NAMES.STARS)}
        />
      </ListGroup>
      <ErrorBanner error={profileUpdate.error} />
      {isChoosingCurrency && (
        <CurrencySheet
          value={profile.currency}
          onSelect={(currency) => profileUpdate.mutate({ currency })}
          onClose={() => setIsChoosingCurrency(false)}
        />
      )}
    </>
  );
};

export default SettingsList;
