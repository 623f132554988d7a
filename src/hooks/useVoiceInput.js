import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { updatePreferences } from "@redux/slices/preferencesSlice";
import { useHasConsent } from "./useConsents";
import { useIsOnline } from "./useIsOnline";
import { useServices } from "./useServices";
import { useSpeechRecognition } from "./useSpeechRecognition";

/** `useSpeechRecognition` behind the speech recipient's consent. */
export const useVoiceInput = (onTranscript) => {
  const { speech } = useServices();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const hasConsent = useHasConsent(speech.recipient);
  const hasUsedVoice = useSelector((state) => state.preferences.hasUsedVoice);
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const recognition = useSpeechRecognition({
    isEnabled: hasConsent && isFocused && isOnline,
    onTranscript,
  });

  const startWithConsent = () => {
    setIsAskingConsent(false);
    dispatch(updatePreferences({ hasUsedVoice: true }));
    recognition.start();
  };

  return {
    ...recognition,
    isAskingConsent,
    isRevoked: hasUsedVoice && hasConsent === false,
    start: hasConsent ? startWithConsent : () => setIsAskingConsent(true),
    startWithConsent,
    dismissConsent: () => setIsAskingConsent(false),
  };
};
