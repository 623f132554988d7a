import Car from "lucide-react-native/icons/car";
import Info from "lucide-react-native/icons/info";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import ButtonRow from "@components/ButtonRow";
import DiscardSheet from "@components/DiscardSheet";
import RideSheet from "@components/rides/RideSheet";
import { useOpenPlace } from "@hooks/useOpenPlace";

/** Opens the place or ride of a saved item, or deletes the item. `onClose` closes its sheet. */
const ItemSheetActions = ({ item, isDirty, onDelete, onClose }) => {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const showPlace = () => {
    onClose();
    openPlace(item.place);
  };

  const deleteItem = () => {
    onClose();
    onDelete();
  };

  return (
    <>
      <ButtonRow>
        {item.place && (
          <Button
            label={t("plans.item.openPlace")}
            icon={Info}
            variant="outline"
            isCompact
            onPress={isDirty ? () => setOpenSheet("discard") : showPlace}
          />
        )}
        {item.ride && (
          <Button
            label={t("plans.item.openRide")}
            icon={Car}
            variant="outline"
            isCompact
            onPress={() => setOpenSheet("ride")}
          />
        )}
        <Button
          label={t("plans.item.delete")}
          icon={Trash}
          variant="outline"
          isCompact
          onPress={deleteItem}
        />
      </ButtonRow>
      {openSheet === "ride" && (
        <RideSheet isInPlan rideId={item.ride.id} onClose={closeSheet} />
      )}
      {openSheet === "discard" && (
        <DiscardSheet onDiscard={showPlace} onClose={closeSheet} />
      )}
    </>
  );
};

export default ItemSheetActions;
