import NetInfo from "@react-native-community/netinfo";

// By default NetInfo polls a third-party host to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isOnline)` now and on each change. An unknown state counts as online. */
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
