import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import ErrorBanner from "@components/ErrorBanner";
import Field from "@components/Field";
import FormSheet from "@components/FormSheet";
import TextField from "@components/TextField";
import TimeField from "@components/TimeField";
import { PLAN_LIMITS } from "@config/planLimits";
import { useItemForm } from "@hooks/useItemForm";
import { usePlanWrite } from "@hooks/usePlanWrite";
import { getItemTitle } from "@utils/plans/itemText";
import DayChips from "./DayChips";
import DurationChips from "./DurationChips";
import ItemSheetActions from "./ItemSheetActions";
import ItemThumbnail from "./ItemThumbnail";

/**
 * Edits an item of day number `day`, or adds it if there is no `onDelete`. `item` is read once.
 * `onSaved` receives the day number that the item is then on.
 */
const ItemSheet = ({
  plan,
  day,
  item: initialItem,
  onDelete,
  onSaved,
  onClose,
}) => {
  const { t } = useTranslation();
  const [item] = useState(initialItem);
  const [selectedDay, setSelectedDay] = useState(day);
  const form = useItemForm(item);
  const isNew = !onDelete;
  const isNote = item.kind === "note";

  const handleSaved = () => {
    onSaved(selectedDay);
    onClose();
  };
  const write = usePlanWrite(isNew ? "addPlanItem" : "updatePlanItem", plan, {
    onSuccess: handleSaved,
  });

  const saveItem = () => {
    const changes = {
      ...form.changes,
      ...(selectedDay !== day && { day: selectedDay }),
    };
    if (isNew) {
      write.mutate({ item: { ...item, ...form.changes }, day: selectedDay });
    } else if (Object.keys(changes).length > 0) {
      write.mutate({ itemId: item.id, changes });
    } else {
      onClose();
    }
  };

  const noteField = (
    <TextField
      label={t(isNote ? "plans.item.note" : "plans.item.optionalNote")}
      placeholder={t("plans.item.notePlaceholder")}
      value={form.noteText}
      error={form.errors.note}
      maxLength={PLAN_LIMITS.noteLength}
      multiline
      autoFocus={isNew}
      onChangeText={form.setNoteText}
    />
  );

  const footer = (
    <>
      <ErrorBanner error={write.error} />
      <Button
        label={t("common.save")}
        isLoading={write.isPending}
        onPress={() => form.validate() && saveItem()}
      />
    </>
  );
  const noteTitle = t(isNew ? "plans.add.noteLabel" : "plans.item.editNote");

  return (
    <FormSheet
      title={isNote ? noteTitle : getItemTitle(item)}
      leading={<ItemThumbnail item={item} />}
      footer={footer}
      isDirty={form.isDirty}
      onClose={onClose}
    >
      {!isNew && (
        <ItemSheetActions
          item={item}
          isDirty={form.isDirty}
          onDelete={onDelete}
          onClose={onClose}
        />
      )}
      {isNote && noteField}
      <Field label={t("plans.day.label")}>
        <DayChips plan={plan} value={selectedDay} onChange={setSelectedDay} />
      </Field>
      {!item.ride && (
        <>
          <TimeField
            label={t("plans.item.time")}
            value={form.timeText}
            error={form.errors.time}
            onChange={form.setTimeText}
          />
          <DurationChips
            value={form.durationMinutes}
            savedValue={item.durationMinutes}
            onChange={form.setDurationMinutes}
          />
        </>
      )}
      {!isNote && noteField}
    </FormSheet>
  );
};

export default ItemSheet;
