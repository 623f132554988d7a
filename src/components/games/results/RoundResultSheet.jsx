import BottomSheet from "@components/BottomSheet";
import { useRoom } from "@hooks/useRoom";
import { describeRound } from "@utils/games/results";
import NextRoundCountdown from "./NextRoundCountdown";
import Standings from "./Standings";

const RoundResultSheet = ({ onClose }) => {
  const { snapshot } = useRoom();
  const { title, summary } = describeRound(snapshot);

  return (
    <BottomSheet
      title={title}
      subtitle={summary}
      footer={<NextRoundCountdown />}
      onClose={onClose}
    >
      <Standings />
    </BottomSheet>
  );
};

export default RoundResultSheet;
