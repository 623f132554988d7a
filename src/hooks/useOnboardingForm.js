import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { QUERY_KEYS } from "@api/queryKeys";
import { completeOnboarding } from "@api/services/profileService";
import { getDeviceCountryCode, getDeviceTimeZone } from "@utils/deviceLocale";
import { useCurrencies } from "./useCurrencies";
import { useProfile } from "./useProfile";
import { useReferralCode } from "./useReferralCode";

const findDeviceCurrency = (currencies = []) => {
  const countryCode = getDeviceCountryCode();
  return currencies.find(({ countryCodes }) =>
    countryCodes.includes(countryCode),
  )?.code;
};

/** Holds the answers of Onboarding. Until it is chosen, the currency follows the device's region. */
export const useOnboardingForm = () => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const profile = useProfile();
  const { data: currencies } = useCurrencies();
  const referral = useReferralCode();
  const suggestedNames = t("onboarding.nameSuggestions", {
    returnObjects: true,
  });
  const [displayName, setDisplayName] = useState(profile.displayName);
  const [companionName, setCompanionName] = useState(suggestedNames[0]);
  const [chosenCurrency, setCurrency] = useState(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const currency =
    chosenCurrency ?? findDeviceCurrency(currencies) ?? profile.currency;
  const values = { displayName, companionName, currency };
  const errors = {
    ...(!displayName.trim() && {
      displayName: t("onboarding.displayNameMissing"),
    }),
    ...(!companionName.trim() && {
      companionName: t("onboarding.companionNameMissing"),
    }),
  };

  const submission = useMutation({
    mutationFn: completeOnboarding,
    onSuccess: (onboardedProfile) => {
      referral.reportUncheckedCode();
      queryClient.setQueryData(QUERY_KEYS.profile, onboardedProfile);
    },
  });

  const suggestNextName = () => {
    const nextIndex = suggestedNames.indexOf(companionName) + 1;
    setCompanionName(suggestedNames[nextIndex % suggestedNames.length]);
  };

  const submit = () => {
    setIsSubmitted(true);
    if (Object.keys(errors).length === 0) {
      submission.mutate({
        ...values,
        timeZone: getDeviceTimeZone(),
        referralCode: referral.code,
      });
    }
  };

  return {
    values,
    errors: isSubmitted ? errors : {},
    referral,
    submission,
    setDisplayName,
    setCompanionName,
    setCurrency,
    suggestNextName,
    submit,
  };
};
