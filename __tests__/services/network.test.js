import NetInfo from "@react-native-community/netinfo";
import { network } from "@services/network";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

test.each([
  [{ type: "wifi", isConnected: true }, true],
  [{ type: "none", isConnected: false }, false],
  [{ type: "unknown", isConnected: null }, true],
])("state %j is reported as isOnline=%s", (state, isOnline) => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(isOnline);
});

test("no third-party host is polled for reachability", () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});
