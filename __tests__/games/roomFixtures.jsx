import { act, fireEvent, screen } from "@testing-library/react-native";
import GameRoomScreen from "@screens/Main/GameRoomScreen";
import { FakeWebSocket } from "../support/FakeWebSocket";
import { advanceTime, renderScreen } from "../support/render";

export const OPTIONS = {
  mode: "quick",
  variant: "draw",
  hasPartners: false,
  hasHints: true,
};

export const buildSeat = (name, overrides) => ({
  id: `seat-${name}`,
  name,
  botLevel: "medium",
  replacementReason: null,
  replacementRemainingMs: null,
  isHost: name === "Maya",
  isReady: true,
  isConnected: name !== null,
  winCount: 0,
  ...overrides,
});

export const buildEvent = (overrides) => ({
  kind: "play",
  seat: 1,
  playedTiles: [],
  drawnCount: 0,
  points: 0,
  ...overrides,
});

export const buildLobby = (overrides) => ({
  type: "snapshot",
  roomId: "room-1",
  code: "K7PM4X",
  game: "dominoes",
  options: OPTIONS,
  status: "waiting",
  version: 1,
  turnIndex: 1,
  seats: [buildSeat("Maya"), buildSeat("Jonas")],
  ownSeatIndex: 0,
  view: null,
  turnRemainingMs: null,
  turnDurationMs: null,
  events: [],
  ...overrides,
});

const MATCH_VIEW = {
  options: OPTIONS,
  seat: 0,
  handSizes: [3, 2],
  currentSeat: 0,
  winnerSeats: [],
  history: [],
  revealed: null,
};

export const buildDominoes = (view, overrides) =>
  buildLobby({
    status: "playing",
    view: {
      ...MATCH_VIEW,
      hand: ["6-1", "4-2", "3-3"],
      scores: [12, 30],
      targetScore: 50,
      roundNumber: 2,
      line: [
        {
          tile: "6-4",
          end: "lead",
          innerNumber: 6,
          outerNumber: 4,
          isSpinner: false,
        },
      ],
      openEnds: { left: 6, right: 4 },
      endTotal: null,
      boneyardCount: 14,
      legalMoves: [
        { tile: "6-1", end: "left" },
        { tile: "4-2", end: "right" },
      ],
      outcome: null,
      pipCounts: null,
      ...view,
    },
    ...overrides,
  });

export const buildRummy = (view, overrides) =>
  buildLobby({
    game: "tiles",
    status: "playing",
    view: {
      ...MATCH_VIEW,
      hand: ["blue-1-1", "red-5-1", "joker-1"],
      table: [["red-1-1", "red-2-1", "red-3-1", "red-4-1"]],
      poolCount: 30,
      maxValue: 7,
      requiredMeldTotal: 0,
      remainingTurnCount: 40,
      penalties: null,
      ranks: null,
      ...view,
    },
    ...overrides,
  });

const getSocket = () => FakeWebSocket.findLatest("/socket");

export const getLastMessage = (type) =>
  getSocket().sentMessages.findLast((message) => message.type === type);

export const receiveMessage = async (message) => {
  await act(async () => {
    getSocket().simulateOpen();
    getSocket().simulateMessage(message);
  });
  await advanceTime(1);
};

export const replyToRequest = (requestType, reply) =>
  receiveMessage({
    requestId: getLastMessage(requestType).requestId,
    ...reply,
  });

export const closeSocket = (closeCode) =>
  act(async () => getSocket().simulateClose(closeCode));

export const getButton = (name) => screen.getByRole("button", { name });

export const getTile = (name) => screen.getByRole("checkbox", { name });

export const renderRoom = async (snapshot) => {
  const result = await renderScreen(GameRoomScreen, {
    params: { roomId: "room-1" },
  });
  if (snapshot) {
    await receiveMessage(snapshot);
  }
  if (snapshot?.view?.line) {
    fireEvent(screen.getByRole("img", { name: /table/ }), "layout", {
      nativeEvent: { layout: { width: 360, height: 340 } },
    });
  }
  return result;
};
