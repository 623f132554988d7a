import { useTranslation } from "react-i18next";
import BottomSheet from "@components/BottomSheet";
import Button from "@components/Button";
import ConnectionBanner from "@components/games/ConnectionBanner";
import { useRoom } from "@hooks/useRoom";
import { describeRound } from "@utils/games/results";
import { isSolo } from "@utils/games/rooms";
import NextRoundCountdown from "./NextRoundCountdown";
import Standings from "./Standings";

const RoundResultSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { snapshot, isConnected, pendingCommand, sendCommand } = useRoom();
  const { title, summary } = describeRound(snapshot);

  return (
    <BottomSheet
      title={title}
      subtitle={summary}
      footer={
        <>
          {isConnected ? <NextRoundCountdown /> : <ConnectionBanner />}
          {isSolo(snapshot) && (
            <Button
              isCompact
              label={t("games.results.dealNow")}
              disabled={!isConnected}
              isLoading={pendingCommand?.type === "skip_round_pause"}
              onPress={() => sendCommand({ type: "skip_round_pause" })}
            />
          )}
        </>
      }
      onClose={onClose}
    >
      <Standings />
    </BottomSheet>
  );
};

export default RoundResultSheet;
