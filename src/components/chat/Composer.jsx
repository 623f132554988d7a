import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useImperativeHandle, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, TextInput, View } from "react-native";
import { radii, sizes, spacing } from "@assets/tokens";
import { MAX_FONT_SCALE, typography } from "@assets/typography";
import ErrorBanner from "@components/ErrorBanner";
import IconButton from "@components/IconButton";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useIsOnline } from "@hooks/useIsOnline";
import { useTheme, useThemedStyles } from "@hooks/useTheme";
import { useVoiceInput } from "@hooks/useVoiceInput";
import { announceText } from "@utils/announceText";
import { validateMessageText } from "@utils/validateMessageText";
import MicButton from "./MicButton";
import RecordingPanel from "./RecordingPanel";
import SpeechConsentSheet from "./SpeechConsentSheet";
import VoiceProblemBanner from "./VoiceProblemBanner";

const MAX_VISIBLE_LINE_COUNT = 5;
const INPUT_PADDING = (sizes.touchTarget - typography.body.lineHeight) / 2;

const joinTexts = (first, second) => `${first.trim()} ${second.trim()}`.trim();

/** Owns the draft, so that typing renders nothing else. The parent edits it through `ref`. */
const Composer = ({ ref, canSend, onSend }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { hasLargeText } = useBreakpoint();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useState("");
  const [serverError, setServerError] = useState(null);
  const [isFocused, setIsFocused] = useState(false);
  const voice = useVoiceInput((text) => {
    setDraft((current) => joinTexts(current, text));
    announceText(t("chat.voice.heard", { text }));
  });
  const lengthError = validateMessageText(draft);
  const hint = t(`chat.composer.${isOnline ? "placeholder" : "offline"}`);
  const hasText = draft.trim() !== "";

  const replaceText = (text) => {
    setDraft(text);
    setServerError(null);
    voice.clearProblem();
  };

  useImperativeHandle(ref, () => ({
    replaceText,
    removeText: (text) => draft.trim() === text && replaceText(""),
    restoreText: (text, error) => {
      setDraft((current) => joinTexts(text, current));
      setServerError(error);
    },
  }));

  const sendDraft = () => {
    // A reply's cards need the whole screen.
    Keyboard.dismiss();
    onSend(draft.trim());
  };

  return (
    <>
      <ErrorBanner error={lengthError ?? serverError} />
      {voice.problem && <VoiceProblemBanner problem={voice.problem} />}
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          voice.isRecording && styles.recordingFrame,
          !isOnline && styles.offlineFrame,
        ]}
      >
        {voice.isRecording ? (
          <RecordingPanel
            level={voice.level}
            partialText={voice.partialText}
            onCancel={voice.cancel}
          />
        ) : (
          <TextInput
            multiline
            aria-label={t("chat.composer.label")}
            placeholder={hasLargeText ? t("chat.composer.label") : hint}
            placeholderTextColor={colors.textSecondary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            editable={isOnline}
            value={draft}
            onChangeText={replaceText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
        )}
        {hasText && !voice.isRecording ? (
          <IconButton
            label={t("chat.composer.send")}
            icon={ArrowUp}
            variant="primary"
            disabled={!canSend || lengthError !== null}
            onPress={sendDraft}
          />
        ) : (
          <MicButton voice={voice} disabled={!isOnline} />
        )}
      </View>
      {voice.isAskingConsent && (
        <SpeechConsentSheet
          onGranted={voice.startWithConsent}
          onClose={voice.dismissConsent}
        />
      )}
    </>
  );
};

export default Composer;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    frame: {
      flexDirection: "row",
      alignItems: "flex-end",
      gap: spacing.sm,
      padding: spacing.xs - 1,
      borderRadius: radii.xl,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      backgroundColor: colors.surface,
    },
    focusedFrame: { borderColor: colors.text },
    recordingFrame: {
      borderColor: colors.link,
      backgroundColor: colors.accentSubtle,
    },
    offlineFrame: {
      borderColor: colors.surfaceMuted,
      backgroundColor: colors.surfaceMuted,
    },
    input: {
      ...typography.body,
      flex: 1,
      minHeight: sizes.touchTarget,
      maxHeight:
        MAX_VISIBLE_LINE_COUNT * typography.body.lineHeight + 2 * INPUT_PADDING,
      paddingTop: INPUT_PADDING,
      paddingBottom: INPUT_PADDING,
      paddingLeft: spacing.md,
      paddingRight: 0,
      color: colors.text,
    },
  });
