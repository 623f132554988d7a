import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  createSession,
  requestEmailCode,
  requestPhoneCode,
} from "@api/services/sessionService";
import ResendCodeLink from "@components/auth/ResendCodeLink";
import SignInFormScreen from "@components/auth/SignInFormScreen";
import Button from "@components/Button";
import CodeInput from "@components/CodeInput";
import ErrorBanner from "@components/ErrorBanner";
import Heading from "@components/Heading";
import TextLink from "@components/TextLink";
import ThemedText from "@components/ThemedText";
import { useSession } from "@hooks/useSession";
import { displayToast } from "@utils/displayToast";
import { getErrorMessage } from "@utils/getErrorMessage";
import { readCodeDigits } from "@utils/readCodeDigits";

const CODE_LENGTH = 6;

const isRefusal = (error) => error?.status < 500;

const VerifyCodeScreen = ({ navigation, route }) => {
  const { provider, challengeId, address } = route.params;
  const { t } = useTranslation();
  const { startSession } = useSession();
  const [code, setCode] = useState("");
  const [sentAt, setSentAt] = useState(Date.now);

  const verification = useMutation({
    mutationFn: (enteredCode) =>
      createSession({ challengeId, code: enteredCode }),
    onSuccess: startSession,
    onError: (error) => isRefusal(error) && setCode(""),
  });
  const resend = useMutation({
    mutationFn: () =>
      provider === "phone"
        ? requestPhoneCode({ phoneNumber: address })
        : requestEmailCode(address),
    onSuccess: (challenge) => {
      navigation.setParams(challenge);
      setSentAt(Date.now());
      setCode("");
      verification.reset();
      displayToast(t("auth.code.resent"));
    },
  });

  const changeCode = (text) => {
    const digits = readCodeDigits(text, code, CODE_LENGTH);
    if (digits === code || verification.isPending) {
      return;
    }
    setCode(digits);
    verification.reset();
    if (digits.length === CODE_LENGTH) {
      verification.mutate(digits);
    }
  };

  const submitCode = () => verification.mutate(code);
  const isCodeRefused = isRefusal(verification.error);

  return (
    <SignInFormScreen
      footer={
        <Button
          label={t("common.continue")}
          disabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={submitCode}
        />
      }
    >
      <Heading variant="display">{t(`auth.${provider}.codeTitle`)}</Heading>
      <ThemedText color="textSecondary">
        {t("auth.code.sentTo")}
        <ThemedText variant="bodyStrong">{address}</ThemedText>
        {t("auth.code.lifetime")}
      </ThemedText>
      <CodeInput
        label={t("auth.code.label")}
        length={CODE_LENGTH}
        value={code}
        error={isCodeRefused && getErrorMessage(verification.error)}
        autoComplete="one-time-code"
        autoFocus
        inputMode="numeric"
        onChangeText={changeCode}
      />
      <View style={styles.links}>
        <ResendCodeLink
          sentAt={sentAt}
          isSending={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <TextLink
          label={t(`auth.${provider}.change`)}
          onPress={() => navigation.goBack()}
        />
      </View>
      {!isCodeRefused && (
        <ErrorBanner error={verification.error} onRetry={submitCode} />
      )}
      <ErrorBanner error={resend.error} />
    </SignInFormScreen>
  );
};

export default VerifyCodeScreen;

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
});
