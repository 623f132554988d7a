import Sun from "lucide-react-native/icons/sun";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "@components/Banner";
import Heading from "@components/Heading";
import { useDragOrder } from "@hooks/useDragOrder";
import { useItemActions } from "@hooks/useItemActions";
import { useOpenPlace } from "@hooks/useOpenPlace";
import { buildAgenda } from "@utils/plans/agenda";
import AddItemBar from "./AddItemBar";
import ItemSheet from "./ItemSheet";
import LocalTimeNote from "./LocalTimeNote";
import TidyDayButton from "./TidyDayButton";
import Timeline from "./Timeline";

/** The timeline of `day`, with the owner's controls for changing it. */
const DaySchedule = ({ plan, day, nowMs, scrollRef, onSelectDay }) => {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const { moveItem, deleteItem } = useItemActions(plan);
  const dragOrder = useDragOrder({
    items: day.items,
    scrollRef,
    onMove: moveItem,
  });
  const [editedItem, setEditedItem] = useState(null);
  const { mainEntry } = buildAgenda({ plans: [plan], rides: [], nowMs });

  const openItem = (item, palette) =>
    plan.isOwner ? setEditedItem(item) : openPlace(item.place, palette);

  return (
    <>
      {Boolean(day.title) && <Heading variant="title3">{day.title}</Heading>}
      {day.items.some((item) => item.time) && <LocalTimeNote day={day} />}
      {day.items.length > 0 ? (
        <Timeline
          day={day}
          dragOrder={dragOrder}
          currentItemId={mainEntry?.isInProgress && mainEntry.item.id}
          canOpen={(item) => plan.isOwner || Boolean(item.place)}
          onOpen={openItem}
          onMove={plan.isOwner ? moveItem : undefined}
        />
      ) : (
        <Banner
          icon={Sun}
          title={t("plans.day.emptyTitle")}
          message={t(
            plan.isOwner ? "plans.day.emptyOwner" : "plans.day.emptyGuest",
          )}
        />
      )}
      {plan.isOwner && (
        <>
          <AddItemBar plan={plan} day={day} onSelectDay={onSelectDay} />
          <TidyDayButton plan={plan} day={day} />
        </>
      )}
      {editedItem && (
        <ItemSheet
          plan={plan}
          day={day.day}
          item={editedItem}
          onDelete={() => deleteItem(editedItem)}
          onSaved={onSelectDay}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
};

export default DaySchedule;
