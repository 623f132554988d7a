import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useProfile } from "@hooks/useProfile";
import { ROUTE_NAMES } from "@navigation/routeNames";
import Avatar from "./Avatar";
import Touchable from "./Touchable";

/** The user's avatar, which opens Profile. */
const AccountButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useProfile();

  return (
    <Touchable
      aria-label={t("profile.title")}
      onPress={() => navigation.navigate(ROUTE_NAMES.PROFILE)}
    >
      <Avatar name={displayName} />
    </Touchable>
  );
};

export default AccountButton;
