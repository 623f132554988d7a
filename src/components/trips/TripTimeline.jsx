import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Note from "@components/Note";
import ConfirmNote from "@components/places/ConfirmNote";
import ThemedText from "@components/ThemedText";
import TimelineRow from "./TimelineRow";
import TripLeg from "./TripLeg";
import TripStop from "./TripStop";
import TripTransfer from "./TripTransfer";

const TripTimeline = ({ day, stops, showsAccess }) => {
  const { t } = useTranslation();
  const { transfer, arrivalTime, cityName } = day;

  return (
    <View style={styles.timeline}>
      <View>
        {arrivalTime && (
          <TimelineRow hasMarker time={arrivalTime}>
            <ThemedText variant="label">
              {t("trips.transfer.arrival", { cityName })}
            </ThemedText>
          </TimelineRow>
        )}
        {transfer?.isOvernight === false && (
          <TripTransfer transfer={transfer} />
        )}
        {stops.map((stop, index) => (
          <Fragment key={index}>
            {stop.travel && <TripLeg stop={stop} isFromHotel={index === 0} />}
            <TripStop stop={stop} showsAccess={showsAccess} />
          </Fragment>
        ))}
        {transfer?.isOvernight && <TripTransfer transfer={transfer} />}
      </View>
      {day.note && <Note tone="warning" text={day.note} />}
      {stops.length > 0 ? <ConfirmNote /> : <Note text={t("trips.emptyDay")} />}
    </View>
  );
};

export default TripTimeline;

const styles = StyleSheet.create({
  timeline: { gap: spacing.sm, paddingVertical: spacing.sm },
});
