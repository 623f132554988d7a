import { fireEvent, screen } from "@testing-library/react-native";
import GamesScreen from "@screens/Main/GamesScreen";
import JoinRoomScreen from "@screens/Main/JoinRoomScreen";
import { httpMock } from "../support/httpMock";
import { advanceTime, renderScreen } from "../support/render";

const ROOM_ROUTE = { name: "GameRoom", params: { roomId: "room-1" } };

const getButton = (name) => screen.getByRole("button", { name });
const listPostedBodies = (path) =>
  httpMock.history.post
    .filter(({ url }) => url === path)
    .map(({ data }) => JSON.parse(data));

describe("Games tab", () => {
  const renderTab = (overview) => {
    httpMock
      .onGet("/games")
      .reply(200, { rooms: [], records: [], ...overview });
    return renderScreen(GamesScreen);
  };

  test("one tap starts a solo game with the remembered options", async () => {
    httpMock.onPost("/games/rooms").reply(201, { roomId: "room-1" });
    const { user } = await renderTab();
    await user.press(getButton("Solo options: Dominoes"));
    await user.press(screen.getByRole("radio", { name: "Hard" }));
    await user.press(getButton("Close"));

    await user.press(getButton("Play solo: Dominoes"));

    expect(listPostedBodies("/games/rooms")).toMatchObject([
      { game: "dominoes", soloOpponents: { count: 1, level: "hard" } },
    ]);
  });

  test("Retry repeats a failed creation with the same id", async () => {
    httpMock.onPost("/games/rooms").networkError();
    const { user } = await renderTab();
    await user.press(getButton("Create room: Tile Rummy"));

    await user.press(await screen.findByRole("button", { name: "Retry" }));

    const [firstBody, secondBody] = listPostedBodies("/games/rooms");
    expect(secondBody).toEqual(firstBody);
  });

  test("a saved room opens from the list", async () => {
    const room = {
      id: "room-1",
      code: "K7PM4X",
      game: "tiles",
      progress: { isOwnTurn: true },
      otherPlayerNames: ["Jonas", "Amara"],
    };
    const { user, getCurrentRoute } = await renderTab({ rooms: [room] });

    await user.press(await screen.findByText("With Jonas and Amara"));

    expect(getCurrentRoute()).toMatchObject(ROOM_ROUTE);
  });

  test("offline, it says why no game can start", async () => {
    const { setOnline } = await renderTab();

    await setOnline(false);

    expect(
      screen.getByText("Games need a connection. Your game is saved."),
    ).toBeOnTheScreen();
    expect(getButton("Play solo: Dominoes")).toBeDisabled();
  });
});

describe("joining", () => {
  test.each([
    " k7p m4x ",
    "Play with me. https://roamlark.example/rooms/K7PM4X",
  ])("pasting %p joins the room", async (text) => {
    httpMock
      .onPost("/games/rooms/join", { code: "K7PM4X" })
      .reply(200, { roomId: "room-1" });
    const { getCurrentRoute } = await renderScreen(JoinRoomScreen);

    fireEvent.changeText(screen.getByLabelText("Room code"), text);
    await advanceTime(1);

    expect(getCurrentRoute()).toMatchObject(ROOM_ROUTE);
  });

  test.each([
    ["room_not_found", 404, /No room has that code/],
    ["room_full", 409, /That room is full/],
    ["room_started", 409, /already started/],
  ])(
    "a link refused with %s is explained",
    async (code, status, expectedText) => {
      httpMock.onPost("/games/rooms/join").reply(status, { code });

      await renderScreen(JoinRoomScreen, { params: { code: "K7PM4X" } });

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );
});
