import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import ErrorBanner from "@components/ErrorBanner";
import FormScreen from "@components/FormScreen";
import Heading from "@components/Heading";
import ThemedText from "@components/ThemedText";

/** Asks where to send a one-time code. `provider` is "email" or "phone". */
const CodeRequestForm = ({
  provider,
  isSending,
  error,
  onSubmit,
  children,
}) => {
  const { t } = useTranslation();

  return (
    <FormScreen
      footer={
        <Button
          label={t("auth.code.send")}
          isLoading={isSending}
          onPress={onSubmit}
        />
      }
    >
      <Heading variant="display">{t(`auth.${provider}.title`)}</Heading>
      <ThemedText color="textSecondary">
        {t(`auth.${provider}.message`)}
      </ThemedText>
      {children}
      <ErrorBanner error={error} onRetry={onSubmit} />
    </FormScreen>
  );
};

export default CodeRequestForm;
