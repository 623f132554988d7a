import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import ErrorBanner from "@components/ErrorBanner";
import Heading from "@components/Heading";
import ThemedText from "@components/ThemedText";
import { useBreakpoint } from "@hooks/useBreakpoint";
import SignInFormScreen from "./SignInFormScreen";

/** Asks where to send a one-time code. `provider` is "email" or "phone". */
const CodeRequestForm = ({
  provider,
  isSending,
  error,
  onSubmit,
  children,
}) => {
  const { t } = useTranslation();
  const { isLandscapePhone } = useBreakpoint();
  const title = t(`auth.${provider}.title`);

  return (
    <SignInFormScreen
      title={isLandscapePhone && title}
      footer={
        <Button
          label={t("auth.code.send")}
          isLoading={isSending}
          onPress={onSubmit}
        />
      }
    >
      {!isLandscapePhone && (
        <>
          <Heading variant="display">{title}</Heading>
          <ThemedText color="textSecondary">
            {t(`auth.${provider}.message`)}
          </ThemedText>
        </>
      )}
      {children}
      <ErrorBanner error={error} onRetry={onSubmit} />
    </SignInFormScreen>
  );
};

export default CodeRequestForm;
