import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { requestEmailCode } from "@api/services/sessionService";
import CodeRequestForm from "@components/auth/CodeRequestForm";
import TextField from "@components/TextField";
import { ROUTE_NAMES } from "@navigation/routeNames";

const EmailSignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [email, setEmail] = useState("");
  const {
    mutate: requestCode,
    isPending,
    error,
  } = useMutation({
    mutationFn: () => requestEmailCode(email),
    onSuccess: (challenge) =>
      navigation.navigate(ROUTE_NAMES.VERIFY_CODE, {
        provider: "email",
        ...challenge,
      }),
  });
  const isAddressInvalid = error?.code === "invalid_request";

  return (
    <CodeRequestForm
      provider="email"
      isSending={isPending}
      error={!isAddressInvalid && error}
      onSubmit={() => requestCode()}
    >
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
        onSubmitEditing={() => requestCode()}
      />
    </CodeRequestForm>
  );
};

export default EmailSignInScreen;
