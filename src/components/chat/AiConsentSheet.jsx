import EyeOff from "lucide-react-native/icons/eye-off";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@assets/tokens";
import { typography } from "@assets/typography";
import Card from "@components/Card";
import ErrorBanner from "@components/ErrorBanner";
import LoadingIndicator from "@components/LoadingIndicator";
import Skeleton from "@components/Skeleton";
import ThemedText from "@components/ThemedText";
import { useConfig } from "@hooks/useConfig";
import { useMessagePreview } from "@hooks/useMessagePreview";
import ConsentSheet from "./ConsentSheet";
import MaskedText from "./MaskedText";

/** If `text` waits to be sent, Allow stays disabled until its masked preview is shown. */
const AiConsentSheet = ({ text, onGranted, onClose }) => {
  const { t } = useTranslation();
  const { data: config } = useConfig();
  const { data: preview, error, refetch } = useMessagePreview(text);
  const recipient = preview?.recipient ?? config?.aiRecipient;
  const isBuiltIn = preview?.isBuiltIn ?? config?.isAiBuiltIn;

  return (
    <ConsentSheet
      icon={ShieldCheck}
      title={t(`chat.consent.ai.${text ? "title" : "resumeTitle"}`, {
        recipient,
      })}
      message={t(`chat.consent.ai.${isBuiltIn ? "builtIn" : "external"}`, {
        recipient,
      })}
      recipient={recipient}
      facts={[
        { icon: EyeOff, text: t("chat.consent.ai.masking") },
        { icon: MapPinOff, text: t("chat.consent.ai.context") },
      ]}
      isConfirmDisabled={Boolean(text) && !preview}
      onGranted={onGranted}
      onClose={onClose}
    >
      <ErrorBanner error={error} onRetry={refetch} />
      {Boolean(text) && !error && (
        <Card fill="surfaceMuted" isPadded style={styles.preview}>
          <ThemedText variant="captionStrong" color="textSecondary">
            {t("chat.consent.ai.preview", { recipient })}
          </ThemedText>
          {preview ? (
            <MaskedText text={preview.maskedText} highlight="accent" />
          ) : (
            <LoadingIndicator>
              <Skeleton width="80%" height={typography.body.lineHeight} />
            </LoadingIndicator>
          )}
        </Card>
      )}
    </ConsentSheet>
  );
};

export default AiConsentSheet;

const styles = StyleSheet.create({ preview: { gap: spacing.sm } });
