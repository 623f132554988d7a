import { fireEvent, screen } from "@testing-library/react-native";
import {
  buildMessage,
  getButton,
  getComposer,
  pressButton,
  renderChat,
  sendText,
} from "../support/chat";
import { listRequestBodies } from "../support/httpMock";
import RevocableChat from "../support/RevocableChat";

test("the first send shows the masked preview and sends nothing", async () => {
  await renderChat({ consents: [] });

  await sendText("Call 5551234567");

  expect(screen.getByText("Call [phone]")).toBeOnTheScreen();
  expect(listRequestBodies("post", "/chat/messages")).toEqual([]);
});

test.each([
  [true, /runs on Roamlark’s own server/],
  [false, /is an outside AI service/],
])(
  "the sheet describes a provider with isBuiltIn=%s",
  async (isBuiltIn, expectedText) => {
    await renderChat({ consents: [], isBuiltIn });

    await sendText("Dinner tonight");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test("consent for an earlier recipient does not count", async () => {
  await renderChat({ consents: [{ id: "old", recipient: "Acme AI" }] });

  await sendText("Dinner tonight");

  expect(getButton("Allow")).toBeOnTheScreen();
});

test("a refusal by the server asks for consent, then sends", async () => {
  await renderChat({
    sendResponses: [() => [403, { code: "consent_required" }]],
  });
  await sendText("Dinner tonight");

  await pressButton("Allow");

  expect(screen.getByText("Three good tables.")).toBeOnTheScreen();
  expect(getComposer()).toHaveDisplayValue("");
});

test("revoking disables Send and Retry at once", async () => {
  await renderChat({
    ScreenComponent: RevocableChat,
    messages: [buildMessage({ status: "failed" })],
  });
  fireEvent.changeText(getComposer(), "Lunch");

  await pressButton("Revoke Roamlark Assistant");

  expect(getButton("Send")).toBeDisabled();
  expect(getButton("Retry")).toBeDisabled();
});

test("a paused chat resumes when consent is given again", async () => {
  await renderChat({
    consents: [],
    messages: [buildMessage({ status: "failed" })],
  });

  await pressButton("Review");
  await pressButton("Allow");

  expect(getButton("Retry")).toBeEnabled();
});
