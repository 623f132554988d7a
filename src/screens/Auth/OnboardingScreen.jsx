import { useMutation, useQueryClient } from "@tanstack/react-query";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Shuffle from "lucide-react-native/icons/shuffle";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import INPUT_LIMITS from "@generated/inputLimits.json";
import { QUERY_KEYS } from "@api/queryKeys";
import { completeOnboarding } from "@api/services/profileService";
import { spacing } from "@assets/tokens";
import Banner from "@components/Banner";
import Button from "@components/Button";
import ErrorBanner from "@components/ErrorBanner";
import FullBleedScreen from "@components/FullBleedScreen";
import Heading from "@components/Heading";
import IconButton from "@components/IconButton";
import PickerField from "@components/PickerField";
import CurrencySheet from "@components/profile/CurrencySheet";
import Companion from "@components/stars/Companion";
import CompanionScene from "@components/stars/CompanionScene";
import ReferralCodeField from "@components/stars/ReferralCodeField";
import TextField from "@components/TextField";
import ThemedText from "@components/ThemedText";
import { useCurrencies } from "@hooks/useCurrencies";
import { useProfile } from "@hooks/useProfile";
import { useReferralCode } from "@hooks/useReferralCode";
import { getDeviceCountryCode, getDeviceTimeZone } from "@utils/deviceLocale";

const findDeviceCurrency = (currencies = []) => {
  const countryCode = getDeviceCountryCode();
  return currencies.find(({ countryCodes }) =>
    countryCodes.includes(countryCode),
  )?.code;
};

const OnboardingScreen = () => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const profile = useProfile();
  const { data: currencies } = useCurrencies();
  const referral = useReferralCode();
  const nameSuggestions = t("onboarding.nameSuggestions", {
    returnObjects: true,
  });
  const [displayName, setDisplayName] = useState(profile.displayName);
  const [companionName, setCompanionName] = useState(nameSuggestions[0]);
  const [chosenCurrency, setChosenCurrency] = useState(null);
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const currency =
    chosenCurrency ?? findDeviceCurrency(currencies) ?? profile.currency;

  const onboarding = useMutation({
    mutationFn: completeOnboarding,
    onSuccess: (onboardedProfile) => {
      referral.reportUncheckedCode();
      queryClient.setQueryData(QUERY_KEYS.profile, onboardedProfile);
    },
  });

  const suggestNextName = () =>
    setCompanionName(
      nameSuggestions[
        (nameSuggestions.indexOf(companionName) + 1) % nameSuggestions.length
      ],
    );

  const submitAnswers = () => {
    setHasSubmitted(true);
    if (displayName.trim() && companionName.trim()) {
      onboarding.mutate({
        displayName,
        companionName,
        currency,
        timeZone: getDeviceTimeZone(),
        referralCode: referral.code,
      });
    }
  };

  return (
    <FullBleedScreen
      coverFraction={0.24}
      cover={
        <CompanionScene>
          <Companion stage={1} />
        </CompanionScene>
      }
      footer={
        <>
          <ErrorBanner error={onboarding.error} onRetry={submitAnswers} />
          <Button
            label={t("onboarding.submit")}
            isLoading={onboarding.isPending}
            onPress={submitAnswers}
          />
        </>
      }
    >
      <View style={styles.introduction}>
        <Heading>{t("onboarding.title")}</Heading>
        <ThemedText color="textSecondary">{t("onboarding.message")}</ThemedText>
      </View>
      <View style={styles.fieldRow}>
        <TextField
          label={t("onboarding.displayName")}
          value={displayName}
          error={
            hasSubmitted &&
            !displayName.trim() &&
            t("onboarding.displayNameMissing")
          }
          autoComplete="given-name"
          maxLength={INPUT_LIMITS.OnboardingCreate.displayName.maxLength}
          onChangeText={setDisplayName}
          style={styles.nameField}
        />
        <PickerField
          label={t("onboarding.currency")}
          valueText={currency}
          onPress={() => setIsChoosingCurrency(true)}
          style={styles.currencyField}
        />
      </View>
      <TextField
        label={t("onboarding.companionName")}
        value={companionName}
        error={
          hasSubmitted &&
          !companionName.trim() &&
          t("onboarding.companionNameMissing")
        }
        maxLength={INPUT_LIMITS.OnboardingCreate.companionName.maxLength}
        onChangeText={setCompanionName}
        trailing={
          <IconButton
            label={t("onboarding.suggestName")}
            icon={Shuffle}
            variant="subtle"
            onPress={suggestNextName}
          />
        }
      />
      <ReferralCodeField {...referral} />
      <Banner
        icon={ShieldCheck}
        title={t("onboarding.consentTitle")}
        message={t("onboarding.consentMessage")}
      />
      {isChoosingCurrency && (
        <CurrencySheet
          value={currency}
          onSelect={setChosenCurrency}
          onClose={() => setIsChoosingCurrency(false)}
        />
      )}
    </FullBleedScreen>
  );
};

export default OnboardingScreen;

const styles = StyleSheet.create({
  introduction: { gap: spacing.tight },
  fieldRow: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  nameField: { flexGrow: 3, flexBasis: 160 },
  currencyField: { flexGrow: 1, flexBasis: 124 },
});
