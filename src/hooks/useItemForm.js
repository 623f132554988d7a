import { useState } from "react";
import { useTranslation } from "react-i18next";
import { parseTime } from "@utils/parseTime";

/** Holds the editable values of a Plan item. `changes` has only those that differ from `item`. */
export const useItemForm = (item) => {
  const { t } = useTranslation();
  const [timeText, setTimeText] = useState(item.time ?? "");
  const [noteText, setNoteText] = useState(item.note ?? "");
  const [durationMinutes, setDurationMinutes] = useState(item.durationMinutes);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const values = {
    time: parseTime(timeText),
    note: noteText.trim() || null,
    durationMinutes,
  };
  const changes = Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== item[name]),
  );
  const errors = {
    ...(timeText.trim() && !values.time && { time: t("plans.time.invalid") }),
    ...(item.kind === "note" &&
      !values.note && { note: t("plans.item.noteRequired") }),
  };

  const validate = () => {
    setIsSubmitted(true);
    return Object.keys(errors).length === 0;
  };

  return {
    timeText,
    noteText,
    durationMinutes,
    changes,
    errors: isSubmitted ? errors : {},
    isDirty: Object.keys(changes).length > 0 || "time" in errors,
    setTimeText,
    setNoteText,
    setDurationMinutes,
    validate,
  };
};
