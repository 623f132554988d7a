import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import Note from "@components/Note";
import { useIsOnline } from "@hooks/useIsOnline";

const SLOW_WRITE_DELAY_MS = 1500;

/** Marks a queued change. Online, it appears only if the write is slow, so rows do not jump. */
const QueuedNote = () => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_WRITE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isOnline && !isSlow) {
    return null;
  }
  return (
    <Note
      icon={CloudUpload}
      text={t(isOnline ? "plans.saving" : "common.queued")}
    />
  );
};

export default QueuedNote;
