import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { requestEmailCode } from "@api/services/sessionService";
import Button from "@components/Button";
import ErrorBanner from "@components/ErrorBanner";
import FormScreen from "@components/FormScreen";
import Heading from "@components/Heading";
import TextField from "@components/TextField";
import ThemedText from "@components/ThemedText";
import { ROUTE_NAMES } from "@navigation/routeNames";

const EmailSignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [email, setEmail] = useState("");
  const codeRequest = useMutation({
    mutationFn: requestEmailCode,
    onSuccess: (challenge) =>
      navigation.navigate(ROUTE_NAMES.VERIFY_CODE, challenge),
  });
  const isAddressInvalid = codeRequest.error?.code === "invalid_request";

  const submitEmail = () => codeRequest.mutate(email);

  return (
    <FormScreen
      footer={
        <Button
          label={t("auth.email.submit")}
          isLoading={codeRequest.isPending}
          onPress={submitEmail}
        />
      }
    >
      <Heading variant="display">{t("auth.email.title")}</Heading>
      <ThemedText color="textSecondary">{t("auth.email.message")}</ThemedText>
      <TextField
        label={t("auth.email.label")}
        placeholder={t("auth.email.placeholder")}
        value={email}
        error={isAddressInvalid && t("auth.email.invalid")}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus
        inputMode="email"
        returnKeyType="send"
        onChangeText={setEmail}
        onSubmitEditing={submitEmail}
      />
      {!isAddressInvalid && (
        <ErrorBanner error={codeRequest.error} onRetry={submitEmail} />
      )}
    </FormScreen>
  );
};

export default EmailSignInScreen;
