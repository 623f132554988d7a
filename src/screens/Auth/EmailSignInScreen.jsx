import { useState } from "react";
import { useTranslation } from "react-i18next";
import { requestEmailCode } from "@api/services/sessionService";
import CodeRequestForm from "@components/auth/CodeRequestForm";
import TextField from "@components/TextField";
import { useCodeRequest } from "@hooks/useCodeRequest";

const EmailSignInScreen = () => {
  const { t } = useTranslation();
  const [email, setEmail] = useState("");
  const { submit, isPending, error, clearError } = useCodeRequest("email", () =>
    requestEmailCode(email),
  );
  const isAddressInvalid = error?.code === "invalid_request";

  const changeEmail = (text) => {
    setEmail(text);
    clearError();
  };

  return (
    <CodeRequestForm
      provider="email"
      isSending={isPending}
      error={!isAddressInvalid && error}
      onSubmit={submit}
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
        onChangeText={changeEmail}
        onSubmitEditing={submit}
      />
    </CodeRequestForm>
  );
};

export default EmailSignInScreen;
