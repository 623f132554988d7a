import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import Toast from "react-native-toast-message";
import BottomSheet from "@components/BottomSheet";
import { useRefusedWrites } from "@hooks/useRefusedWrites";
import { useWriteQueue } from "@hooks/useWriteQueue";
import RefusedWriteCard from "./RefusedWriteCard";

const RefusedWritesSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const writeQueue = useWriteQueue();
  const entries = useRefusedWrites();
  const isEmpty = entries.length === 0;

  // The toast that announced the refusal would cover the sheet's buttons.
  useEffect(() => {
    Toast.hide();
  }, []);

  useEffect(() => {
    if (isEmpty) {
      onClose();
    }
  }, [isEmpty, onClose]);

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
          onRetry={() => writeQueue.retry(entry.id)}
          onDiscard={() => writeQueue.remove(entry.id)}
        />
      ))}
    </BottomSheet>
  );
};

export default RefusedWritesSheet;
