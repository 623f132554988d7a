import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import Phone from "lucide-react-native/icons/phone";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Button from "@components/Button";
import ButtonRow from "@components/ButtonRow";
import ErrorBanner from "@components/ErrorBanner";
import AddToPlanSheet from "@components/plans/AddToPlanSheet";
import { useIsOnline } from "@hooks/useIsOnline";
import { useBookRide, useOpenHandoff } from "@hooks/useRide";
import CancelRideSheet from "./CancelRideSheet";
import ChangeRideSheet from "./ChangeRideSheet";
import DriversSheet from "./DriversSheet";

const SHEETS_BY_ACTION = {
  addToPlan: AddToPlanSheet,
  callDriver: DriversSheet,
  cancel: CancelRideSheet,
  change: ChangeRideSheet,
  rebook: ChangeRideSheet,
  reschedule: ChangeRideSheet,
};

const ICONS_BY_ACTION = {
  addToPlan: Plus,
  book: ArrowUpRight,
  callAgain: Phone,
  callDriver: Phone,
  openProvider: ArrowUpRight,
};

const OFFLINE_ACTIONS = ["addToPlan", "callAgain"];

/** Returns rows of buttons, each as `{ action: variant }`. */
const listActionRows = (ride, state) => {
  if (state === "past") {
    return [{ reschedule: "primary" }];
  }
  if (ride.status === "cancelled") {
    return [{ rebook: "outline" }];
  }
  if (state === "draft" && ride.providerName) {
    return [
      { change: "outline", book: "primary" },
      { callDriver: "text", addToPlan: "text" },
    ];
  }
  if (state === "draft") {
    return [
      { change: "outline", callDriver: "primary" },
      { addToPlan: "text" },
    ];
  }
  const bookedRow = { cancel: "outline", addToPlan: "primary" };
  if (state === "confirmed" || !ride.handoffUrl) {
    return [bookedRow];
  }
  return [
    bookedRow,
    ride.driverPhone ? { callAgain: "text" } : { openProvider: "text" },
  ];
};

const RideActions = ({ ride, state, isInPlan }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const booking = useBookRide(ride.id);
  const openHandoff = useOpenHandoff();
  const [sheetAction, setSheetAction] = useState(null);
  const Sheet = SHEETS_BY_ACTION[sheetAction];
  const isOffered = ([action]) => !isInPlan || action !== "addToPlan";
  const rows = listActionRows(ride, state)
    .map((row) => Object.entries(row).filter(isOffered))
    .filter((row) => row.length > 0);

  const runAction = (action) => {
    booking.reset();
    if (action in SHEETS_BY_ACTION) {
      setSheetAction(action);
    } else if (action === "book") {
      booking.mutate(null);
    } else {
      openHandoff(ride);
    }
  };

  const renderButton = ([action, variant]) => (
    <Button
      key={action}
      isCompact
      label={t(`rides.actions.${action}`, { provider: ride.providerName })}
      icon={ICONS_BY_ACTION[action]}
      variant={variant}
      isLoading={action === "book" && booking.isPending}
      disabled={!isOnline && !OFFLINE_ACTIONS.includes(action)}
      onPress={() => runAction(action)}
    />
  );

  return (
    <>
      <ErrorBanner error={booking.error} />
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <ButtonRow key={index}>{row.map(renderButton)}</ButtonRow>
        ))}
      </View>
      {Sheet && <Sheet ride={ride} onClose={() => setSheetAction(null)} />}
    </>
  );
};

export default RideActions;

const styles = StyleSheet.create({ rows: { gap: spacing.xs } });
