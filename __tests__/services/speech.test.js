import Voice from "@react-native-voice/voice";
import { Platform } from "react-native";
import { requestMultiple } from "react-native-permissions";
import { speech } from "@services/speech";

jest.mock("react-native-permissions", () =>
  require("react-native-permissions/mock"),
);
jest.mock("@react-native-voice/voice", () => ({
  start: jest.fn(async () => {}),
  stop: jest.fn(async () => {}),
  destroy: jest.fn(async () => {}),
}));

const startOn = (platform, handlers) => {
  jest.replaceProperty(Platform, "OS", platform);
  return speech.startRecognition({ onPartialText: () => {}, ...handlers });
};

beforeEach(() => jest.clearAllMocks());

test("on iOS, the last result before the end event is the transcript", async () => {
  const { transcript } = startOn("ios");

  Voice.onSpeechResults({ value: ["Sushi"] });
  Voice.onSpeechResults({ value: ["Sushi for two"] });
  Voice.onSpeechEnd();

  await expect(transcript).resolves.toBe("Sushi for two");
});

test("on Android, the result after the end event is the transcript", async () => {
  const { transcript } = startOn("android");

  Voice.onSpeechPartialResults({ value: ["Sushi"] });
  Voice.onSpeechEnd();
  Voice.onSpeechResults({ value: ["Sushi for two", "Sushi 42"] });

  await expect(transcript).resolves.toBe("Sushi for two");
});

test.each([
  ["android", { code: "7", message: "7/No match" }],
  ["ios", { code: "recognition_fail", message: "1110/No speech detected" }],
])("on %s, silence gives an empty transcript", async (platform, error) => {
  const { transcript } = startOn(platform);

  Voice.onSpeechError({ error });

  await expect(transcript).resolves.toBe("");
});

test("another error rejects the transcript", async () => {
  const { transcript } = startOn("android");

  Voice.onSpeechError({ error: { code: "2", message: "2/Network error" } });

  await expect(transcript).rejects.toThrow("code=2");
});

test("the partial text is used if no final result follows a stop", async () => {
  const { transcript, stop } = startOn("android");
  Voice.onSpeechPartialResults({ value: ["Sushi"] });

  stop();
  jest.runOnlyPendingTimers();

  await expect(transcript).resolves.toBe("Sushi");
});

test("cancelling discards the text and releases the microphone", async () => {
  const { transcript, cancel } = startOn("ios");
  Voice.onSpeechPartialResults({ value: ["Sushi"] });

  cancel();

  await expect(transcript).resolves.toBe("");
  expect(Voice.destroy).toHaveBeenCalledTimes(1);
});

test("volumes become levels from 0 to 1", () => {
  const onLevel = jest.fn();
  startOn("android", { onLevel });

  [-2, 5, 12].forEach((value) => Voice.onSpeechVolumeChanged({ value }));

  expect(onLevel.mock.calls.flat()).toEqual([0, 0.5, 1]);
});

test("permission needs both the microphone and speech recognition", async () => {
  requestMultiple.mockResolvedValueOnce({
    "ios.permission.MICROPHONE": "granted",
    "ios.permission.SPEECH_RECOGNITION": "blocked",
  });

  await expect(speech.requestPermission()).resolves.toBe(false);
});
