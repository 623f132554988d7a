import { fireEvent, screen } from "@testing-library/react-native";
import {
  AI_CONSENT,
  getButton,
  getComposer,
  pressButton,
  renderChat,
  SPEECH_CONSENT,
} from "../support/chat";
import { advanceTime } from "../support/render";
import RevocableChat from "../support/RevocableChat";

const renderVoiceChat = (controls) =>
  renderChat({
    ScreenComponent: RevocableChat,
    consents: [AI_CONSENT, SPEECH_CONSENT],
    controls: { utterance: "Sushi for two", ...controls },
  });

test("nothing is recorded before the speech recipient has consent", async () => {
  const { device } = await renderChat();

  await pressButton("Speak your request");

  expect(screen.getByText("Send your voice to Apple?")).toBeOnTheScreen();
  expect(device.events).toEqual([]);
});

test("holding the mic shows the partial text", async () => {
  await renderVoiceChat();

  fireEvent(getButton("Speak your request"), "longPress");
  await advanceTime(500);

  expect(screen.getByText("Sushi for")).toBeOnTheScreen();
});

test("two taps put the transcript in the composer", async () => {
  await renderVoiceChat();

  await pressButton("Speak your request");
  await pressButton("Finish speaking");

  expect(getComposer()).toHaveDisplayValue("Sushi for two");
});

test("a discarded recording leaves no text and no warning", async () => {
  await renderVoiceChat();
  await pressButton("Speak your request");

  await pressButton("Discard recording");

  expect(getComposer()).toHaveDisplayValue("");
  expect(screen.queryByText(/didn’t catch that/)).toBeNull();
});

test("silence asks to try again", async () => {
  await renderVoiceChat({ speechRecognition: "no speech" });

  await pressButton("Speak your request");
  await pressButton("Finish speaking");

  expect(screen.getByText(/didn’t catch that/)).toBeOnTheScreen();
});

test("a failing recogniser suggests typing", async () => {
  await renderVoiceChat({ speechRecognition: "fail" });

  await pressButton("Speak your request");

  expect(screen.getByText(/Try again, or type it/)).toBeOnTheScreen();
});

test("a denied microphone links to Settings", async () => {
  const { device } = await renderVoiceChat({ microphonePermission: "blocked" });
  await pressButton("Speak your request");

  await pressButton("Open Settings");

  expect(device.events.map((event) => event.type)).toEqual(["openSettings"]);
});

test("revoking the consent ends a recording and turns voice off", async () => {
  const { device } = await renderVoiceChat();
  await pressButton("Speak your request");

  await pressButton("Revoke Apple");

  expect(device.events.at(-1).type).toBe("endRecognition");
  expect(getButton("Voice is off. Turn it on")).toBeOnTheScreen();
});
