import i18n from "@i18n";

const TONES_BY_STATUS = {
  inRange: "warning",
  noPosition: "warning",
  done: "success",
  queued: "info",
};

/** Returns the `title`, `message` and `tone` of a control for the result of `useCheckIn`. */
export const describeCheckIn = ({
  status,
  isPending,
  distanceText,
  radiusText,
}) => {
  if (isPending) {
    return {
      title: i18n.t("stars.checkIn.title"),
      message: i18n.t("stars.checkIn.pending"),
      tone: "warning",
    };
  }
  return {
    title: i18n.t(
      status === "done" ? "stars.checkIn.doneTitle" : "stars.checkIn.title",
    ),
    message: i18n.t(`stars.checkIn.statuses.${status}`, {
      distance: distanceText,
      radius: radiusText,
    }),
    tone: TONES_BY_STATUS[status] ?? "muted",
  };
};
