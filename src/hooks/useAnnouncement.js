import { useEffect } from "react";
import { announceText } from "@utils/announceText";

/** Has the screen reader speak `text` when it appears or changes. iOS ignores `aria-live`. */
export const useAnnouncement = (text) => {
  useEffect(() => {
    if (text) {
      announceText(text);
    }
  }, [text]);
};
