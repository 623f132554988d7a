import { setApiSession, setApiUrl } from "@api/httpClient";
import { openSocket } from "@api/socketClient";
import { FakeWebSocket } from "../support/FakeWebSocket";

const FINAL_CLOSE_CODE = 4409;

let connection;
let onUnauthorized;
let socket;

beforeEach(() => {
  onUnauthorized = jest.fn();
  setApiUrl("https://roamlark.example");
  setApiSession({ token: "token-1", onUnauthorized });
  connection = openSocket({
    path: "/live",
    pingIntervalMs: 5000,
    finalCloseCodes: [FINAL_CLOSE_CODE],
    onMessage: jest.fn(),
  });
  [socket] = FakeWebSocket.instances;
  socket.simulateOpen();
});

afterEach(() => connection.close());

test("the token is in the first message and not in the URL", () => {
  expect(socket.url).toBe("wss://roamlark.example/v1/live");
  expect(socket.sentMessages).toEqual([
    { type: "authenticate", token: "token-1" },
  ]);
});

test("an abnormal close reconnects", () => {
  socket.simulateClose(1006);
  jest.advanceTimersByTime(500);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test("two ping intervals without a message reconnect", () => {
  jest.advanceTimersByTime(10_500);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test("a final close code does not reconnect", () => {
  socket.simulateClose(FINAL_CLOSE_CODE);
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

test("close code 4401 ends the session", () => {
  socket.simulateClose(4401);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});
