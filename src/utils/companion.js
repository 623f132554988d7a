const SLEEP_START_HOUR = 22;
const SLEEP_END_HOUR = 7;

export const isSleepTime = (time) => {
  const hour = new Date(time).getHours();
  return hour >= SLEEP_START_HOUR || hour < SLEEP_END_HOUR;
};

/** Returns the filled fraction of a track that has each stage at the centre of an equal column. */
export const getStageTrackFraction = (balance, thresholds) => {
  const index = thresholds.findLastIndex((threshold) => threshold <= balance);
  if (index === thresholds.length - 1) {
    return 1;
  }
  const stageFraction =
    (balance - thresholds[index]) / (thresholds[index + 1] - thresholds[index]);
  return (index + 0.5 + stageFraction) / thresholds.length;
};
