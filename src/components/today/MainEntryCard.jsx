import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Badge from "@components/Badge";
import Card from "@components/Card";
import Note from "@components/Note";
import QueuedNote from "@components/offline/QueuedNote";
import RideStatusBadge from "@components/rides/RideStatusBadge";
import ThemedText from "@components/ThemedText";
import Touchable from "@components/Touchable";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useTheme } from "@hooks/useTheme";
import { joinFacts } from "@utils/placeText";
import { formatEntryTime } from "@utils/plans/agenda";
import {
  getItemSubtitle,
  getItemTitle,
  listItemWarnings,
} from "@utils/plans/itemText";
import { formatDayOfTrip } from "@utils/plans/planText";
import DirectionsButton from "./DirectionsButton";
import MainEntryCover from "./MainEntryCover";

/** The item in progress, or else today's next one. */
const MainEntryCard = ({ entry, onOpen }) => {
  const { t } = useTranslation();
  const { hasTwoPanes } = useBreakpoint();
  const palette = useTheme().isDark ? "night" : "day";
  const { item, plan, day } = entry;
  const openEntry = () => onOpen(entry, palette);

  const getTimingText = () => {
    if (entry.isInProgress) {
      return t("today.now", { time: formatEntryTime(entry, entry.endMs) });
    }
    return item.time
      ? t("today.next", { time: item.time })
      : t("today.anyTime");
  };

  return (
    <Card elevation="raised">
      <Pressable accessible={false} tabIndex={-1} onPress={openEntry}>
        <MainEntryCover
          entry={entry}
          palette={palette}
          style={[styles.cover, hasTwoPanes && styles.tallCover]}
        >
          <Badge
            label={getTimingText()}
            icon={Clock}
            tone="onCover"
            style={styles.badge}
          />
        </MainEntryCover>
      </Pressable>
      <View style={styles.body}>
        <Touchable onPress={openEntry} style={styles.text}>
          <ThemedText variant="title2" numberOfLines={3}>
            {getItemTitle(item)}
          </ThemedText>
          <ThemedText
            variant="bodySmall"
            color="textSecondary"
            numberOfLines={2}
          >
            {plan
              ? joinFacts([plan.title, formatDayOfTrip(plan, day)])
              : getItemSubtitle(item)}
          </ThemedText>
          {item.kind !== "note" && item.note && (
            <ThemedText variant="bodySmall" numberOfLines={3}>
              {item.note}
            </ThemedText>
          )}
          {listItemWarnings(item).map((warning) => (
            <Note key={warning} tone="warning" text={warning} />
          ))}
          {item.ride && (
            <View style={styles.rideStatus}>
              <RideStatusBadge ride={item.ride} />
            </View>
          )}
          {item.isPending && <QueuedNote />}
        </Touchable>
        {item.place && <DirectionsButton place={item.place} />}
      </View>
    </Card>
  );
};

export default MainEntryCard;

const styles = StyleSheet.create({
  cover: { width: "100%", aspectRatio: 1.77 },
  tallCover: { aspectRatio: 1.3 },
  badge: { alignSelf: "flex-start", margin: spacing.md },
  text: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md },
  rideStatus: { alignItems: "flex-start", marginTop: spacing.xs },
  body: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
