import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { computeDistanceMeters, getPositionStatus } from "@utils/checkInStatus";
import { createId } from "@utils/createId";
import { formatDistance } from "@utils/measures";
import { useLocationPermission, usePosition } from "./useLocation";
import { usePlaceRewards } from "./usePlaceRewards";
import { useProfile } from "./useProfile";
import { useServices } from "./useServices";
import { useWriteQueue } from "./useWriteQueue";

/** Rounds up, so that 151 m does not read as the 150 m that is still in range. */
const measureDisplayedMeters = (position, place) =>
  Math.ceil(computeDistanceMeters(position, place) / 10) * 10;

/** Returns the status that holds wherever the user is, or null. */
const findBlockingStatus = (rewards, permissionStatus) => {
  if (rewards.isCheckedInToday) {
    return "done";
  }
  if (rewards.hasQueuedCheckIn) {
    return "queued";
  }
  return permissionStatus && permissionStatus !== "granted"
    ? "noPermission"
    : null;
};

/**
 * Returns the check-in state of `place`. `status` is "done", "queued", "noPermission" or a value
 * of `getPositionStatus`. `submit` takes a new position, and never shows a permission prompt.
 */
export const useCheckIn = (place, rules) => {
  const { location } = useServices();
  const { distanceUnit } = useProfile();
  const writeQueue = useWriteQueue();
  const rewards = usePlaceRewards(place.id);
  const permission = useLocationPermission();
  const positionQuery = usePosition();
  const [preciseFix, setPreciseFix] = useState(null);
  const blockingStatus = findBlockingStatus(rewards, permission.status);
  const position =
    preciseFix?.time >= positionQuery.dataUpdatedAt
      ? preciseFix.position
      : positionQuery.data;

  const attemptCheckIn = async () => {
    if (blockingStatus) {
      return { isRefused: true };
    }
    const currentPosition = await location
      .getPosition({ isPrecise: true })
      .catch(() => null);
    setPreciseFix({ position: currentPosition, time: Date.now() });
    if (getPositionStatus(currentPosition, place, rules) !== "inRange") {
      return { isRefused: true };
    }
    await writeQueue.submit("createCheckIn", {
      placeId: place.id,
      placeName: place.name,
      checkIn: {
        id: createId(),
        placeId: place.id,
        position: currentPosition,
        occurredAt: new Date().toISOString(),
      },
    });
    return { isRefused: false };
  };
  const attempt = useMutation({ mutationFn: attemptCheckIn });

  return {
    status: blockingStatus ?? getPositionStatus(position, place, rules),
    distanceText:
      position &&
      formatDistance(measureDisplayedMeters(position, place), distanceUnit),
    radiusText: formatDistance(rules.checkInRadiusMeters, distanceUnit),
    isIdle: attempt.isIdle,
    isPending: attempt.isPending,
    isRefused: attempt.data?.isRefused === true,
    error: attempt.error,
    submit: () => attempt.mutate(),
  };
};
