import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Button from "@components/Button";
import PlaceSearchSheet from "@components/places/PlaceSearchSheet";
import { TOAST_ON_ERROR, usePlanWrite } from "@hooks/usePlanWrite";
import {
  buildNoteItem,
  buildPlaceItem,
  buildRideItem,
} from "@utils/plans/newItems";
import ItemSheet from "./ItemSheet";
import RidePickerSheet from "./RidePickerSheet";

const ITEM_KINDS = ["place", "ride", "note"];

const AddItemBar = ({ plan, day, onSelectDay }) => {
  const { t } = useTranslation();
  const [openKind, setOpenKind] = useState(null);
  const addition = usePlanWrite("addPlanItem", plan, TOAST_ON_ERROR);
  const closeSheet = () => setOpenKind(null);

  const addPlace = (place) =>
    addition.mutate({ item: buildPlaceItem(place), day: day.day });

  /** A ride goes to the day of its pickup, if the Plan has that day. */
  const addRide = (ride) => {
    const rideDay =
      plan.days.find(({ date }) => ride.pickupAt.startsWith(date)) ?? day;
    addition.mutate({ item: buildRideItem(ride), day: rideDay.day });
    onSelectDay(rideDay.day);
  };

  return (
    <>
      <View style={styles.row}>
        {ITEM_KINDS.map((kind) => (
          <Button
            key={kind}
            label={t(`plans.add.${kind}`)}
            aria-label={t(`plans.add.${kind}Label`)}
            icon={Plus}
            variant="muted"
            isCompact
            onPress={() => setOpenKind(kind)}
            style={styles.button}
          />
        ))}
      </View>
      {openKind === "place" && (
        <PlaceSearchSheet
          title={t("plans.add.placeLabel")}
          city={day.city}
          nearbyPlace={day.items.findLast((item) => item.place)?.place}
          onSelect={addPlace}
          onClose={closeSheet}
        />
      )}
      {openKind === "ride" && (
        <RidePickerSheet plan={plan} onSelect={addRide} onClose={closeSheet} />
      )}
      {openKind === "note" && (
        <ItemSheet
          plan={plan}
          day={day.day}
          item={buildNoteItem()}
          onSaved={onSelectDay}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default AddItemBar;

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
