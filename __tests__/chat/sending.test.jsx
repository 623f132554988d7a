import { fireEvent, screen } from "@testing-library/react-native";
import { listAnnouncements } from "../support/announcements";
import {
  answerMessage,
  buildMessage,
  getButton,
  getComposer,
  pressButton,
  renderChat,
  sendText,
  USAGE,
} from "../support/chat";
import { listRequestBodies } from "../support/httpMock";
import { advanceTime } from "../support/render";

const listSentMessages = () => listRequestBodies("post", "/chat/messages");
const timeOut = (config) => Promise.reject({ code: "ETIMEDOUT", config });

test("shows the reply and the new remaining count", async () => {
  await renderChat();

  await sendText("Dinner tonight");

  expect(screen.getByText("Three good tables.")).toBeOnTheScreen();
  expect(screen.getByText("16 messages left today")).toBeOnTheScreen();
  expect(getComposer()).toHaveDisplayValue("");
});

test("announces the reply to screen readers", async () => {
  await renderChat();

  await sendText("Dinner tonight");

  expect(listAnnouncements()).toContain("Three good tables.");
});

test("shows the message and an indicator while the reply is pending", async () => {
  await renderChat({ sendResponses: [() => new Promise(() => {})] });

  await sendText("Dinner tonight");

  expect(screen.getByText("Dinner tonight")).toBeOnTheScreen();
  expect(screen.getByLabelText("Writing a reply")).toBeOnTheScreen();
});

test("sends the position only if location is already permitted", async () => {
  await renderChat({ controls: { locationPermission: "requestable" } });

  await sendText("Coffee");

  expect(listSentMessages()[0].position).toBeNull();
});

test.each([
  ["waits for a first fix", 1000, { lat: 1, lng: 2 }],
  ["gives up on a slow fix", 60_000, null],
])("a message %s", async (_, delayMs, expectedPosition) => {
  const location = {
    checkPermission: async () => "granted",
    getPosition: () =>
      new Promise((resolve) =>
        setTimeout(() => resolve({ lat: 1, lng: 2 }), delayMs),
      ),
  };
  await renderChat({ services: { location } });

  await sendText("Coffee");
  await advanceTime(2000);

  expect(listSentMessages()[0].position).toEqual(expectedPosition);
});

test("a suggestion is sent without touching the draft", async () => {
  await renderChat();
  await sendText("Dinner tonight");
  fireEvent.changeText(getComposer(), "And a car");

  await pressButton("Something cheaper");

  expect(listSentMessages()[1].text).toBe("Something cheaper");
  expect(getComposer()).toHaveDisplayValue("And a car");
});

test("Retry after a timeout repeats the id and shows the message once", async () => {
  await renderChat({ sendResponses: [timeOut] });
  await sendText("Dinner tonight");

  await pressButton("Retry");

  const [first, second] = listSentMessages();
  expect(second.id).toBe(first.id);
  expect(screen.getAllByText("Dinner tonight")).toHaveLength(1);
  expect(screen.queryByText("Not sent")).toBeNull();
});

test("a turn whose response was lost appears without Retry", async () => {
  const messages = [];
  const storeAndTimeOut = (request) => {
    const [, { message, reply }] = answerMessage(request);
    messages.push(message, reply);
    return timeOut(request);
  };
  await renderChat({ messages, sendResponses: [storeAndTimeOut] });

  await sendText("Dinner tonight");

  expect(screen.getByText("Three good tables.")).toBeOnTheScreen();
  expect(screen.queryByText("Not sent")).toBeNull();
});

test("Retry after a restart uses the stored message's id", async () => {
  await renderChat({ messages: [buildMessage({ status: "failed" })] });

  await pressButton("Retry");

  expect(listSentMessages()[0].id).toBe("message-1");
  expect(screen.getAllByText("Dinner tonight")).toHaveLength(1);
});

test("only masked text reaches the phone's storage", async () => {
  const { services } = await renderChat({ sendResponses: [timeOut] });
  await sendText("Call 5551234567");
  await sendText("Or 5557654321");

  await advanceTime(2000);

  const storedText = [...services.storage.items.values()].join();
  expect(storedText).toContain("Or [phone]");
  expect(storedText).not.toMatch(/5551234567|5557654321/);
});

test("at the limit, the paywall opens and the text stays", async () => {
  const { getCurrentRoute } = await renderChat({
    usage: { ...USAGE, remaining: 0 },
  });
  const composer = getComposer();

  await sendText("One more");

  expect(getCurrentRoute()).toMatchObject({
    name: "Paywall",
    params: { reason: "limit" },
  });
  expect(composer).toHaveDisplayValue("One more");
  expect(listSentMessages()).toEqual([]);
});

test("a limit reached on another device returns the text to the composer", async () => {
  const { getCurrentRoute } = await renderChat({
    sendResponses: [() => [429, { code: "chat_limit_reached" }]],
  });
  const composer = getComposer();

  await sendText("One more");

  expect(getCurrentRoute().name).toBe("Paywall");
  expect(composer).toHaveDisplayValue("One more");
});

test("a refused text returns to the composer with the cause", async () => {
  await renderChat({
    sendResponses: [() => [422, { code: "message_has_unsupported_character" }]],
  });

  await sendText("Dinner\0");

  expect(screen.getByText(/hidden character/)).toBeOnTheScreen();
  expect(getComposer()).toHaveDisplayValue("Dinner\0");
});

test("a text over the length limit cannot be sent and is not cut", async () => {
  await renderChat();

  fireEvent.changeText(getComposer(), "a".repeat(2001));

  expect(screen.getByText(/over 2,000 characters/)).toBeOnTheScreen();
  expect(getButton("Send")).toBeDisabled();
  expect(getComposer()).toHaveDisplayValue("a".repeat(2001));
});

test("the route's text fills the composer and is not sent", async () => {
  await renderChat({ params: { text: "A table for two" } });

  expect(getComposer()).toHaveDisplayValue("A table for two");
  expect(listSentMessages()).toEqual([]);
});

test("offline, the thread stays while the composer and Retry are disabled", async () => {
  const { setOnline } = await renderChat({
    messages: [buildMessage({ status: "failed" })],
  });

  await setOnline(false);

  expect(screen.getByText("You’re offline")).toBeOnTheScreen();
  expect(screen.getByText("Dinner tonight")).toBeOnTheScreen();
  expect(getComposer()).toBeDisabled();
  expect(getButton("Retry")).toBeDisabled();
});
