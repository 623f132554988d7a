import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useChatMessages } from "@hooks/useChatMessages";
import { usePlanStorage } from "@hooks/usePlanStorage";
import { useRefusedWrites } from "@hooks/useRefusedWrites";
import { displayToast } from "@utils/displayToast";
import RefusedWritesSheet from "./RefusedWritesSheet";

/** Stores what the app needs offline, and announces each queued write that the server refuses. */
const OfflineSync = () => {
  const { t } = useTranslation();
  const refusedCount = useRefusedWrites().length;
  const announcedCountRef = useRef(0);
  const [isReviewing, setIsReviewing] = useState(false);
  usePlanStorage();
  // Stores the latest messages even if the Chat tab is never opened.
  useChatMessages();

  useEffect(() => {
    if (refusedCount > announcedCountRef.current) {
      displayToast(t("plans.refused.title", { count: refusedCount }), {
        tone: "danger",
        action: {
          label: t("plans.refused.review"),
          onPress: () => setIsReviewing(true),
        },
      });
    }
    announcedCountRef.current = refusedCount;
  }, [refusedCount, t]);

  return (
    isReviewing && <RefusedWritesSheet onClose={() => setIsReviewing(false)} />
  );
};

export default OfflineSync;
