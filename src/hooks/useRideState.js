import { getRideState } from "@utils/rideState";
import { useNow } from "./useNow";

export const useRideState = (ride) => getRideState(ride, useNow(30_000));
