import { NavigationContainerRefContext } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import {
  useCallback,
  useContext,
  useEffect,
  useRef,
  useSyncExternalStore,
} from "react";
import { ROUTE_NAMES } from "@navigation/routeNames";
import { useQueuedWrite } from "./useWriteQueue";

// A celebration must not interrupt a game, a conversation, a form or a payment.
const INTERRUPTIBLE_ROUTE_NAMES = [
  ROUTE_NAMES.TODAY,
  ROUTE_NAMES.MAP,
  ROUTE_NAMES.PLACE_DETAIL,
  ROUTE_NAMES.STARS,
];

/** Returns whether the app is in the foreground, on one of `INTERRUPTIBLE_ROUTE_NAMES`. */
const useIsInterruptible = (navigation) => {
  const subscribeToRoute = useCallback(
    (listener) => navigation.addListener("state", listener),
    [navigation],
  );
  const routeName = useSyncExternalStore(
    subscribeToRoute,
    () => navigation.getCurrentRoute()?.name,
  );
  const isForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return isForeground && INTERRUPTIBLE_ROUTE_NAMES.includes(routeName);
};

/**
 * Claims the celebration of `stage`, unless it is null, and opens it if the server grants the
 * claim or is unreachable. Both steps wait while `isPaused`.
 */
export const useStageCelebration = (stage, { isPaused }) => {
  const navigation = useContext(NavigationContainerRefContext);
  const canCelebrate = useIsInterruptible(navigation) && !isPaused;
  const {
    mutate: claimStage,
    data: outcome,
    variables: claim,
    isPending,
    reset: resetClaim,
  } = useQueuedWrite("claimCelebration");
  const lastClaimedStageRef = useRef(0);
  const isGranted = outcome && (outcome.isQueued || outcome.result.isGranted);

  useEffect(() => {
    if (!canCelebrate || isPending) {
      return;
    }
    if (isGranted) {
      navigation.navigate(ROUTE_NAMES.STAGE_CELEBRATION, claim);
      resetClaim();
    } else if (stage > lastClaimedStageRef.current) {
      lastClaimedStageRef.current = stage;
      claimStage({ stage });
    }
  }, [
    canCelebrate,
    claim,
    claimStage,
    isGranted,
    isPending,
    navigation,
    resetClaim,
    stage,
  ]);
};
