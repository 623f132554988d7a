import { FlashList } from "@shopify/flash-list";
import { fireEvent, screen } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";
import { ScrollView } from "react-native";
import * as userMessageModule from "@components/chat/UserMessage";
import { listLatestPlaces } from "@utils/chatThread";
import {
  buildMessage,
  getButton,
  getComposer,
  pressButton,
  renderChat,
} from "../support/chat";
import { advanceTime } from "../support/render";

const SCROLL_TO_TOP_EVENT = {
  nativeEvent: {
    contentOffset: { x: 0, y: 0 },
    contentSize: { width: 400, height: 900 },
    layoutMeasurement: { width: 400, height: 900 },
  },
};

const getList = () => screen.UNSAFE_getByType(FlashList.type);
const listLoadedIds = () => getList().props.data.map((message) => message.id);

/** Serves an endless thread whose ids count down from 1000. */
const listEndlessThread = ({ params }) => {
  const before = params.before ?? 1001;
  const items = Array.from({ length: 30 }, (_, index) =>
    buildMessage({ id: String(before - 1 - index) }),
  );
  return [200, { items, nextCursor: before - 30 }];
};

const loadOlderPages = async (pageCount) => {
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), SCROLL_TO_TOP_EVENT);
    fireEvent(getList(), "startReached");
    await advanceTime(200);
  }
};

test("typing renders no message", async () => {
  const renderUserMessage = jest.spyOn(userMessageModule, "default");
  const { user } = await renderChat({ messages: [buildMessage()] });
  expect(renderUserMessage).toHaveBeenCalled();
  renderUserMessage.mockClear();

  await user.type(getComposer(), "Sushi");

  expect(renderUserMessage).not.toHaveBeenCalled();
});

test("each day has one separator", async () => {
  const yesterday = subDays(new Date(), 1).toISOString();
  await renderChat({
    messages: [
      buildMessage({ id: "1", createdAt: yesterday }),
      buildMessage({ id: "2", createdAt: yesterday }),
      buildMessage({ id: "3" }),
    ],
  });

  expect(screen.getAllByText(/^(Yesterday|Today)$/)).toHaveLength(2);
});

test("only the newest reply offers its suggestions", async () => {
  await renderChat({
    messages: [
      buildMessage({ id: "1", role: "assistant", suggestions: ["Lisbon"] }),
      buildMessage({ id: "2", role: "assistant", suggestions: ["Cheaper"] }),
    ],
  });

  expect(getButton("Cheaper")).toBeOnTheScreen();
  expect(screen.queryByText("Lisbon")).toBeNull();
});

test("a card of an unknown type leaves the reply readable", async () => {
  const cards = [{ type: "flight" }];
  await renderChat({
    messages: [buildMessage({ role: "assistant", text: "Here.", cards })],
  });

  expect(screen.getByText("Here.")).toBeOnTheScreen();
});

test("a Plan item opens its Plan at its day", async () => {
  const item = { id: "item-1", planId: "plan-1", day: 3, title: "Pack" };
  const cards = [{ type: "plan_items", items: [item] }];
  const { getCurrentRoute } = await renderChat({
    messages: [buildMessage({ role: "assistant", cards })],
  });

  await pressButton(/Pack/);

  expect(getCurrentRoute().params).toEqual({ planId: "plan-1", day: 3 });
});

test("the map pane gets only the first city of a trip", () => {
  const days = ["Lisbon", "Porto"].map((cityName) => ({
    cityName,
    stops: [{ place: { id: cityName } }],
  }));
  const cards = [{ trip: { city: { name: "Lisbon" }, days } }];

  expect(listLatestPlaces([{ cards }])).toEqual([{ id: "Lisbon" }]);
});

test("a failed load offers to try again", async () => {
  await renderChat({ listMessages: () => [503, { code: "unavailable" }] });

  expect(screen.getByText("Your chat didn’t load")).toBeOnTheScreen();
});

test("reaching the start loads older messages", async () => {
  await renderChat({ listMessages: listEndlessThread });

  await loadOlderPages(1);

  expect(listLoadedIds()[0]).toBe("941");
});

test("scrolling far back keeps four pages loaded", async () => {
  await renderChat({ listMessages: listEndlessThread });

  await loadOlderPages(8);

  expect(listLoadedIds()).toHaveLength(120);
  expect(listLoadedIds()[0]).toBe("731");
});

test("scrolling forward again reaches the newest message without a gap", async () => {
  await renderChat({ listMessages: listEndlessThread });
  await loadOlderPages(7);

  fireEvent(getList(), "endReached");
  await advanceTime(200);

  expect(listLoadedIds()).toEqual(
    Array.from({ length: 210 }, (_, index) => String(791 + index)),
  );
});

test("jumping to the latest message drops the older pages", async () => {
  await renderChat({ listMessages: listEndlessThread });
  await loadOlderPages(7);

  await pressButton("Jump to the latest message");

  expect(listLoadedIds()).toHaveLength(90);
  expect(listLoadedIds().at(-1)).toBe("1000");
});

test("a long thread mounts only the rows near the view", async () => {
  await renderChat({ listMessages: listEndlessThread });

  await loadOlderPages(4);

  expect(listLoadedIds()).toHaveLength(150);
  expect(screen.getAllByText("Dinner tonight").length).toBeLessThan(30);
});
