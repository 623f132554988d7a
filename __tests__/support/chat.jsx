import { fireEvent, screen } from "@testing-library/react-native";
import ChatScreen from "@screens/Main/ChatScreen";
import { httpMock } from "./httpMock";
import { advanceTime, renderScreen } from "./render";

export const AI_CONSENT = { id: "consent-1", recipient: "Roamlark Assistant" };
export const SPEECH_CONSENT = { id: "consent-2", recipient: "Apple" };
export const USAGE = {
  limit: 20,
  remaining: 17,
  resetsAt: "2999-01-01T00:00:00Z",
};

const maskDigits = (text) => text.replace(/\d{7,}/g, "[phone]");

export const buildMessage = (fields) => ({
  id: "message-1",
  role: "user",
  status: "sent",
  text: "Dinner tonight",
  cards: [],
  suggestions: [],
  createdAt: new Date().toISOString(),
  ...fields,
});

/** Answers a sent message as the server does. */
export const answerMessage = (request) => {
  const { id, text } = JSON.parse(request.data);
  const turn = {
    message: buildMessage({ id, text: maskDigits(text) }),
    reply: buildMessage({
      id: `reply-to-${id}`,
      role: "assistant",
      text: "Three good tables.",
      suggestions: ["Something cheaper"],
    }),
    usage: { ...USAGE, remaining: 16 },
  };
  return [200, turn];
};

/** Renders Chat. `sendResponses` answer the first sends, in order; `answerMessage` the rest. */
export const renderChat = async ({
  messages = [],
  consents = [AI_CONSENT],
  usage = USAGE,
  isBuiltIn = true,
  listMessages = () => [
    200,
    { items: messages.toReversed(), nextCursor: null },
  ],
  sendResponses = [],
  ScreenComponent = ChatScreen,
  ...options
} = {}) => {
  const remainingResponses = [...sendResponses];
  httpMock.onGet("/chat/messages").reply(listMessages);
  httpMock.onGet("/chat/usage").reply(200, usage);
  httpMock.onGet("/consents").reply(200, consents);
  httpMock.onDelete(/consents/).reply(204);
  httpMock
    .onPost("/consents")
    .reply(({ data }) => [200, { id: "consent-3", ...JSON.parse(data) }]);
  httpMock.onPost("/chat/preview").reply(({ data }) => {
    const maskedText = maskDigits(JSON.parse(data).text);
    return [200, { recipient: AI_CONSENT.recipient, isBuiltIn, maskedText }];
  });
  httpMock
    .onPost("/chat/messages")
    .reply((request) => (remainingResponses.shift() ?? answerMessage)(request));

  const result = await renderScreen(ScreenComponent, options);
  await advanceTime(100);
  return result;
};

export const getButton = (name) => screen.getByRole("button", { name });

export const pressButton = async (name) => {
  fireEvent.press(getButton(name));
  // The press renders first; a request that the render starts is answered in the second step.
  await advanceTime(50);
  await advanceTime(50);
};

export const getComposer = () => screen.getByLabelText("Message");

export const sendText = async (text) => {
  fireEvent.changeText(getComposer(), text);
  await pressButton("Send");
};
