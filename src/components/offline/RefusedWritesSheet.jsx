import { useTranslation } from "react-i18next";
import BottomSheet from "@components/BottomSheet";
import { useRefusedWrites } from "@hooks/useRefusedWrites";
import { useWriteQueue } from "@hooks/useWriteQueue";
import RefusedWriteCard from "./RefusedWriteCard";

const RefusedWritesSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const writeQueue = useWriteQueue();
  const entries = useRefusedWrites();

  const discardEntry = (entry) => {
    writeQueue.remove(entry.id);
    if (entries.length === 1) {
      onClose();
    }
  };

  return (
    <BottomSheet
      title={t("plans.refused.title", { count: entries.length })}
      subtitle={t("plans.refused.subtitle")}
      onClose={onClose}
    >
      {entries.map((entry) => (
        <RefusedWriteCard
          key={entry.id}
          entry={entry}
          onDiscard={() => discardEntry(entry)}
        />
      ))}
    </BottomSheet>
  );
};

export default RefusedWritesSheet;
