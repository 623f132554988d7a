import { fireEvent, screen, within } from "@testing-library/react-native";
import { advanceTime } from "../support/render";
import {
  buildEvent,
  buildRummy,
  closeSocket,
  getButton,
  getLastMessage,
  getTile,
  receiveMessage,
  renderRoom,
  replyToRequest,
} from "./roomFixtures";

const EXTENDED_RUN = ["red-1-1", "red-2-1", "red-3-1", "red-4-1", "red-5-1"];

const listRackLabels = () =>
  within(screen.getByLabelText("Your tiles"))
    .getAllByRole("checkbox")
    .map((tile) => tile.props.accessibilityLabel);

const replyToDraft = (reply) =>
  replyToRequest("check_draft", {
    type: "draft_result",
    sets: [],
    meldTotal: 0,
    error: null,
    canSubmit: false,
    fittingSetIndexes: [],
    ...reply,
  });

const extendRun = async (user) => {
  await user.press(getTile("Red 5"));
  await user.press(getButton(/^Add to set 1/));
};

test("Done submits the table once the server accepts the draft", async () => {
  const { user } = await renderRoom(buildRummy());
  await extendRun(user);
  expect(getButton("Done")).toBeDisabled();

  await replyToDraft({ canSubmit: true });
  await user.press(getButton("Done"));

  expect(getLastMessage("action").action).toEqual({
    type: "submit_table",
    sets: [EXTENDED_RUN],
  });
});

test("the sets that a selected tile fits are marked", async () => {
  const { user } = await renderRoom(buildRummy());

  await user.press(getTile("Red 5"));
  await replyToDraft({ fittingSetIndexes: [0] });

  expect(getButton(/^Add to set 1, where it fits/)).toBeOnTheScreen();
});

test("tiles from the table and the rack form a new set together", async () => {
  const { user } = await renderRoom(buildRummy());
  for (const name of ["Red 4, set 1", "Red 5", "Joker"]) {
    await user.press(getTile(name));
  }

  await user.press(getButton("New set"));

  expect(getLastMessage("check_draft").sets).toEqual([
    ["red-1-1", "red-2-1", "red-3-1"],
    ["red-4-1", "red-5-1", "joker-1"],
  ]);
});

test("a set that a split leaves invalid shows the reason", async () => {
  const { user } = await renderRoom(buildRummy());
  await user.press(getTile("Red 3, set 1"));

  await user.press(getButton("Split here"));
  await replyToDraft({
    sets: [{ tiles: ["red-3-1", "red-4-1"], error: "too_short" }],
  });

  expect(screen.getByText("Needs 3")).toBeOnTheScreen();
});

test.each(["Undo", "Reset"])(
  "%s returns a moved tile to the rack",
  async (label) => {
    const { user } = await renderRoom(buildRummy());
    await extendRun(user);

    await user.press(getButton(label));

    expect(listRackLabels()).toContain("Red 5");
  },
);

test("a tile of an earlier turn cannot go to the rack", async () => {
  const { user } = await renderRoom(buildRummy());

  await user.press(getTile("Red 4, set 1"));

  expect(screen.queryByRole("button", { name: "Back to rack" })).toBeNull();
});

test("the draft survives a reconnect", async () => {
  const { user } = await renderRoom(buildRummy());
  await extendRun(user);

  await closeSocket(1006);
  await advanceTime(2_000);
  await receiveMessage(buildRummy({}, { version: 3 }));

  expect(getLastMessage("check_draft").sets).toEqual([EXTENDED_RUN]);
});

test("the draft is discarded when the turn ends", async () => {
  const { user } = await renderRoom(buildRummy());
  await extendRun(user);

  await receiveMessage(
    buildRummy({ currentSeat: 1 }, { version: 2, turnIndex: 2 }),
  );

  expect(listRackLabels()).toContain("Red 5");
});

test("the initial meld shows its progress", async () => {
  const { user } = await renderRoom(buildRummy({ requiredMeldTotal: 30 }));
  await user.press(getTile("Red 5"));
  await user.press(getButton("New set"));

  await replyToDraft({ meldTotal: 24, error: "meld_too_low" });

  expect(screen.getByText("First play: 24 of 30")).toBeOnTheScreen();
});

test("the rack sorts by number", async () => {
  const { user } = await renderRoom(buildRummy());

  await user.press(getButton("Sort by number"));

  expect(listRackLabels()).toEqual(["Blue 1", "Red 5", "Joker"]);
});

test("the rack can be reordered out of turn", async () => {
  const { user } = await renderRoom(buildRummy({ currentSeat: 1 }));

  await user.press(getTile("Joker"));
  await user.press(getTile("Red 5"));

  expect(listRackLabels()).toEqual(["Joker", "Red 5", "Blue 1"]);
});

test("a rack tile stays selected when another player moves", async () => {
  const { user } = await renderRoom(buildRummy({ currentSeat: 1 }));
  await user.press(getTile("Joker"));

  const history = [buildEvent({ kind: "draw" })];
  await receiveMessage(buildRummy({ history }, { version: 2, turnIndex: 2 }));

  expect(getTile("Joker")).toBeChecked();
});

test("a rematch starts with a sorted rack", async () => {
  const { user } = await renderRoom(buildRummy({ currentSeat: 1 }));
  await user.press(getTile("Joker"));
  await user.press(getTile("Red 5"));

  await receiveMessage(buildRummy({}, { version: 40, turnIndex: 30 }));

  expect(listRackLabels()).toEqual(["Red 5", "Blue 1", "Joker"]);
});

test("another player's seat says that they drew", async () => {
  await renderRoom(buildRummy({ history: [buildEvent({ kind: "draw" })] }));

  expect(screen.getByLabelText(/^Jonas.*Drew a tile$/)).toBeOnTheScreen();
});

test("another player's tiles are marked as new", async () => {
  await renderRoom(
    buildRummy({ history: [buildEvent({ playedTiles: ["red-4-1"] })] }),
  );

  expect(getTile("Red 4, set 1, new")).toBeOnTheScreen();
});

test("a draft marks the user's tiles as new", async () => {
  const { user } = await renderRoom(buildRummy());

  await extendRun(user);

  expect(getTile("Red 5, set 1, new")).toBeOnTheScreen();
});

test("Pass replaces drawing when the pool is empty", async () => {
  const { user } = await renderRoom(buildRummy({ poolCount: 0 }));

  await user.press(getButton("Pass"));

  expect(getLastMessage("action").action).toEqual({ type: "pass_turn" });
});

test("the last 12 turns are counted down", async () => {
  await renderRoom(buildRummy({ remainingTurnCount: 12 }));

  expect(screen.getByText(/12 turns left/)).toBeOnTheScreen();
});

describe("a crowded table", () => {
  const renderCrowdedTable = async () => {
    const result = await renderRoom(buildRummy());
    fireEvent(getTile("Red 1, set 1"), "layout", {
      nativeEvent: { layout: { width: 150, height: 50 } },
    });
    return result;
  };

  test("has no table tile that is a control", async () => {
    await renderCrowdedTable();

    expect(screen.queryByRole("checkbox", { name: /set 1/ })).toBeNull();
  });

  test("opens a set, so that its tiles can be selected", async () => {
    const { user } = await renderCrowdedTable();

    await user.press(getButton("Open set 1: Red 1, Red 2, Red 3, Red 4"));

    expect(getTile("Red 4, set 1")).toHaveStyle({ width: 44, height: 44 });
  });

  test("adds a rack tile to a set that is not open", async () => {
    const { user } = await renderCrowdedTable();

    await extendRun(user);

    expect(getLastMessage("check_draft").sets).toEqual([EXTENDED_RUN]);
  });

  test("shows larger tiles on request", async () => {
    const { user } = await renderCrowdedTable();

    await user.press(getButton("Show larger tiles"));

    expect(getTile("Red 4, set 1")).toBeEnabled();
  });
});
