import { useTranslation } from "react-i18next";
import BottomSheet from "@components/BottomSheet";
import Button from "@components/Button";
import ThemedText from "@components/ThemedText";
import { useRoom } from "@hooks/useRoom";
import { isSolo } from "@utils/games/rooms";

const LeaveSheet = ({ onExit, onClose }) => {
  const { t } = useTranslation();
  const { snapshot, isConnected, leaveRoom } = useRoom();
  const context = isSolo(snapshot) ? "solo" : undefined;

  const giveUpSeat = () => {
    onClose();
    leaveRoom();
  };

  return (
    <BottomSheet
      title={t("games.leave.title")}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t("games.leave.keepSeat", { context })}
            onPress={onExit}
          />
          <Button
            variant="outline"
            label={t("games.leave.giveUp", { context })}
            disabled={!isConnected}
            onPress={giveUpSeat}
          />
        </>
      }
    >
      <ThemedText color="textSecondary">
        {t("games.leave.message", { context })}
      </ThemedText>
    </BottomSheet>
  );
};

export default LeaveSheet;
