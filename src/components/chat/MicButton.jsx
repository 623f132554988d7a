import Check from "lucide-react-native/icons/check";
import Mic from "lucide-react-native/icons/mic";
import MicOff from "lucide-react-native/icons/mic-off";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import IconButton from "@components/IconButton";

const HOLD_DELAY_MS = 200;
// A thumb drifts while its owner speaks.
const HOLD_RETENTION_OFFSET = 120;

const APPEARANCES = {
  idle: { icon: Mic, variant: "primary" },
  recording: { icon: Check, variant: "primary" },
  revoked: { icon: MicOff, variant: "muted" },
};

const getState = (voice) => {
  if (voice.isRecording) {
    return "recording";
  }
  return voice.isRevoked ? "revoked" : "idle";
};

/** Records while held. A tap starts and another stops, which also serves screen readers. */
const MicButton = ({ voice, disabled }) => {
  const { t } = useTranslation();
  const isHeldRef = useRef(false);
  const state = getState(voice);
  const { icon, variant } = APPEARANCES[state];

  const startHold = () => {
    isHeldRef.current = true;
    voice.start();
  };

  const endHold = () => {
    if (isHeldRef.current) {
      isHeldRef.current = false;
      voice.stop();
    }
  };

  return (
    <IconButton
      label={t(`chat.voice.button.${state}`)}
      accessibilityHint={state === "idle" ? t("chat.voice.hint") : undefined}
      icon={icon}
      variant={disabled ? "text" : variant}
      disabled={disabled}
      delayLongPress={HOLD_DELAY_MS}
      pressRetentionOffset={HOLD_RETENTION_OFFSET}
      onPress={voice.isRecording ? voice.stop : voice.start}
      onLongPress={startHold}
      onPressOut={endHold}
    />
  );
};

export default MicButton;
