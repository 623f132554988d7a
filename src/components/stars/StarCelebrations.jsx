import { useHasOpenSheet } from "@hooks/useHasOpenSheet";
import { useStageCelebration } from "@hooks/useStageCelebration";
import { useStarAward } from "@hooks/useStarAward";
import { useStars } from "@hooks/useStars";
import AwardOverlay from "./AwardOverlay";

const findUncelebratedStage = ({ stage, celebratedStage }) =>
  stage > celebratedStage ? celebratedStage + 1 : null;

/** Animates each award, then celebrates each new stage in order. */
const StarCelebrations = () => {
  const { data: stars, isFetchedAfterMount, isSuccess } = useStars();
  const award = useStarAward(stars?.balance);
  const hasOpenSheet = useHasOpenSheet();
  // The stored copy may predate a celebration on this or another device.
  const isCurrent = isFetchedAfterMount && isSuccess;

  useStageCelebration(
    isCurrent ? findUncelebratedStage(stars.companion) : null,
    { isPaused: award !== null || hasOpenSheet },
  );

  return award && stars ? (
    <AwardOverlay
      key={award.balance}
      award={award}
      stage={stars.companion.stage}
    />
  ) : null;
};

export default StarCelebrations;
