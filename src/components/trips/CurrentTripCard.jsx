import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Pencil from "lucide-react-native/icons/pencil";
import Replace from "lucide-react-native/icons/replace";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Badge from "@components/Badge";
import Card from "@components/Card";
import Cover from "@components/Cover";
import Heading from "@components/Heading";
import Note from "@components/Note";
import ThemedText from "@components/ThemedText";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { formatDateRange } from "@utils/dates";
import { joinFacts } from "@utils/placeText";
import { getDestinationScene } from "@utils/scenes";
import TripActions from "./TripActions";
import TripDayList from "./TripDayList";

const STATUS_ICONS = {
  draft: Pencil,
  saved: Check,
  proposed: Replace,
  applied: Check,
  outdated: Clock,
};

const CurrentTripCard = ({ trip }) => {
  const { t } = useTranslation();
  const { isShort } = useBreakpoint();
  const statusProps = {
    icon: STATUS_ICONS[trip.status],
    label: t(`trips.status.${trip.status}`),
  };
  const dates = formatDateRange(trip.startDate, trip.endDate);
  const previousDates = trip.previousStartDate
    ? formatDateRange(trip.previousStartDate, trip.previousEndDate)
    : dates;

  return (
    <Card elevation="raised">
      {!isShort && (
        <Cover scene={getDestinationScene(trip.city)} style={styles.cover}>
          <Badge tone="onCover" {...statusProps} />
        </Cover>
      )}
      <View style={styles.body}>
        <View style={styles.summary}>
          {isShort && <Badge tone="info" {...statusProps} />}
          <Heading variant="title2">{trip.title}</Heading>
          <ThemedText variant="bodySmall" color="textSecondary">
            {joinFacts([
              trip.typicalPrice &&
                t("trips.typicalPrice", { price: trip.typicalPrice }),
              dates,
              t("trips.stopCount", { count: trip.stopCount }),
            ])}
          </ThemedText>
          {previousDates !== dates && (
            <Note
              tone="info"
              icon={CalendarClock}
              text={t("trips.previousDates", { dates: previousDates })}
            />
          )}
        </View>
        {/* A draft's days overflow a phone's screen, so its action precedes them. */}
        {!trip.isProposal && <TripActions trip={trip} />}
        <TripDayList trip={trip} />
        {trip.isProposal && <TripActions trip={trip} />}
      </View>
    </Card>
  );
};

export default CurrentTripCard;

const styles = StyleSheet.create({
  cover: {
    alignItems: "flex-start",
    width: "100%",
    aspectRatio: 2.4,
    padding: spacing.md,
  },
  body: { gap: spacing.md, padding: spacing.lg },
  summary: { alignItems: "flex-start", gap: spacing.xxs },
});
