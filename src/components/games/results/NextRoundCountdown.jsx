import { useTranslation } from "react-i18next";
import ProgressBar from "@components/ProgressBar";
import ThemedText from "@components/ThemedText";
import { useRemainingSeconds, useRoom } from "@hooks/useRoom";

const NextRoundCountdown = () => {
  const { t } = useTranslation();
  const { turnRemainingMs, turnDurationMs } = useRoom().snapshot;
  const seconds = useRemainingSeconds(turnRemainingMs);
  const label = t("games.results.nextRound", { seconds });

  return (
    <>
      <ThemedText
        aria-hidden
        variant="label"
        color="textSecondary"
        align="center"
      >
        {label}
      </ThemedText>
      <ProgressBar
        label={label}
        fraction={1 - (seconds * 1000) / turnDurationMs}
      />
    </>
  );
};

export default NextRoundCountdown;
