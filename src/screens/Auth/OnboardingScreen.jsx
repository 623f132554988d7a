import ShieldCheck from "lucide-react-native/icons/shield-check";
import Shuffle from "lucide-react-native/icons/shuffle";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import inputLimits from "@generated/inputLimits.json";
import { spacing } from "@assets/tokens";
import BackButton from "@components/BackButton";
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
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useCurrencyLabel } from "@hooks/useCurrencies";
import { useOnboardingForm } from "@hooks/useOnboardingForm";
import { useSignOut } from "@hooks/useSignOut";

const OnboardingScreen = () => {
  const { t } = useTranslation();
  const { hasLargeText } = useBreakpoint();
  const signOut = useSignOut();
  const form = useOnboardingForm();
  const { values, errors, submission } = form;
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const currencyLabel = useCurrencyLabel(values.currency);
  const nameInputRef = useRef(null);
  const companionInputRef = useRef(null);

  const submitAnswers = () => {
    form.submit();
    // On a small phone, the field and its error can be scrolled out of view.
    if (!values.displayName.trim()) {
      nameInputRef.current.focus();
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
      leading={
        <BackButton
          label={t("onboarding.switchAccount")}
          variant="onCover"
          disabled={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      }
      footer={
        <>
          <ErrorBanner error={submission.error} onRetry={submitAnswers} />
          <Button
            label={t("onboarding.submit")}
            isLoading={submission.isPending}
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
          ref={nameInputRef}
          label={t("onboarding.displayName")}
          value={values.displayName}
          error={errors.displayName}
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="given-name"
          maxLength={inputLimits.OnboardingCreate.displayName.maxLength}
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={form.setDisplayName}
          onSubmitEditing={() => companionInputRef.current.focus()}
          style={hasLargeText ? styles.fullWidthField : styles.nameField}
        />
        <PickerField
          label={t("onboarding.currency")}
          valueText={currencyLabel}
          onPress={() => setIsChoosingCurrency(true)}
          style={styles.currencyField}
        />
      </View>
      <TextField
        ref={companionInputRef}
        label={t("onboarding.companionName")}
        value={values.companionName}
        error={errors.companionName}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={inputLimits.OnboardingCreate.companionName.maxLength}
        onChangeText={form.setCompanionName}
        trailing={
          <IconButton
            label={t("onboarding.suggestName")}
            icon={Shuffle}
            variant="subtle"
            onPress={form.suggestNextName}
          />
        }
      />
      <ReferralCodeField {...form.referral} />
      <Banner
        icon={ShieldCheck}
        title={t("onboarding.consentTitle")}
        message={t("onboarding.consentMessage")}
      />
      {isChoosingCurrency && (
        <CurrencySheet
          value={values.currency}
          onSelect={form.setCurrency}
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
  fullWidthField: { width: "100%" },
  currencyField: { flexGrow: 1, flexBasis: 124 },
});
