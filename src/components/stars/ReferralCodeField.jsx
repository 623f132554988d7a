import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import Icon from "@components/Icon";
import TextField from "@components/TextField";

/** Its props are the result of `useReferralCode`. */
const ReferralCodeField = ({
  code,
  isValid,
  onChangeText,
  onFocus,
  onBlur,
}) => {
  const { t } = useTranslation();

  return (
    <TextField
      label={t("onboarding.referralCode")}
      value={code}
      hint={isValid && t("onboarding.referralCodeValid")}
      error={isValid === false && t("onboarding.referralCodeUnknown")}
      leading={isValid && <Icon source={CircleCheck} color="success" />}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      onChangeText={onChangeText}
      onFocus={onFocus}
      onBlur={onBlur}
    />
  );
};

export default ReferralCodeField;
