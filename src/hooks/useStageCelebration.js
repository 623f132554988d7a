import { NavigationContainerRefContext } from "@react-navigation/native";
import { useContext, useEffect, useRef } from "react";
import { ROUTE_NAMES } from "@navigation/routeNames";
import { useQueuedWrite } from "./useWriteQueue";

// A celebration must not interrupt a game, a conversation, a form or a payment.
const INTERRUPTIBLE_ROUTE_NAMES = [
  ROUTE_NAMES.TODAY,
  ROUTE_NAMES.MAP,
  ROUTE_NAMES.PLACE_DETAIL,
  ROUTE_NAMES.STARS,
];

/** Opens the celebration of `stage`, unless it is null, and records that it has played. */
export const useStageCelebration = (stage) => {
  const navigation = useContext(NavigationContainerRefContext);
  const { mutate: updateCompanion } = useQueuedWrite("updateCompanion");
  const lastOpenedStage = useRef(0);

  useEffect(() => {
    if (stage === null) {
      return undefined;
    }
    const openIfInterruptible = () => {
      const routeName = navigation.getCurrentRoute()?.name;
      if (
        stage > lastOpenedStage.current &&
        INTERRUPTIBLE_ROUTE_NAMES.includes(routeName)
      ) {
        lastOpenedStage.current = stage;
        updateCompanion({ celebratedStage: stage });
        navigation.navigate(ROUTE_NAMES.STAGE_CELEBRATION, { stage });
      }
    };
    openIfInterruptible();
    return navigation.addListener("state", openIfInterruptible);
  }, [navigation, stage, updateCompanion]);
};
