import Voice from "@react-native-voice/voice";
import { Platform } from "react-native";
import {
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from "react-native-permissions";
import { getDeviceCountryCode } from "@utils/deviceLocale";

const FINAL_RESULT_TIMEOUT_MS = 3000;
const MAX_VOLUME = 10;
// Messages start with the platform's error code: 6 and 7 on Android, 203 and 1110 on iOS.
const NO_SPEECH_MESSAGE_PATTERN = /^(6|7|203|1110)\//;

const isIos = () => Platform.OS === "ios";

// The concierge understands English only, whatever the device's language.
const getSpeechLocale = () =>
  getDeviceCountryCode() === "US" ? "en-US" : "en-GB";

const requestPermission = async () => {
  const results = await requestMultiple(
    isIos()
      ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
      : [PERMISSIONS.ANDROID.RECORD_AUDIO],
  );
  return Object.values(results).every((result) => result === RESULTS.GRANTED);
};

/**
 * Starts one recognition. `transcript` resolves to the final text, which is empty if nothing was
 * said or `cancel` was called, and rejects if the recogniser fails. Levels range from 0 to 1.
 */
const startRecognition = ({ onLevel, onPartialText }) => {
  let text = "";
  let finalResultTimer;
  let settle;
  const transcript = new Promise((resolve, reject) => {
    settle = (error) => (error && !text ? reject(error) : resolve(text));
  }).finally(() => {
    clearTimeout(finalResultTimer);
    // The library binds new handlers only after `destroy`.
    return Voice.destroy();
  });

  const updateText = ({ value }) => {
    text = value?.[0] || text;
    onPartialText(text);
  };
  Voice.onSpeechPartialResults = updateText;
  // iOS repeats results until its end event. Android sends one result, after its end event.
  Voice.onSpeechResults = (event) => {
    updateText(event);
    if (!isIos()) {
      settle();
    }
  };
  Voice.onSpeechEnd = () => isIos() && settle();
  Voice.onSpeechVolumeChanged = ({ value }) =>
    onLevel(Math.min(Math.max(value / MAX_VOLUME, 0), 1));
  Voice.onSpeechError = ({ error }) =>
    NO_SPEECH_MESSAGE_PATTERN.test(error.message)
      ? settle()
      : settle(new Error(`Speech recognition failed with code=${error.code}`));
  Voice.start(getSpeechLocale()).catch(settle);

  return {
    transcript,
    stop: () => {
      finalResultTimer ??= setTimeout(settle, FINAL_RESULT_TIMEOUT_MS);
      Voice.stop().catch(settle);
    },
    cancel: () => {
      text = "";
      settle();
    },
  };
};

export const speech = {
  /** Who receives the audio. The library cannot keep recognition on the device. */
  recipient: isIos() ? "Apple" : "Google",
  requestPermission,
  startRecognition,
};
