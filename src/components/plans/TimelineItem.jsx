import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@assets/tokens";
import Badge from "@components/Badge";
import Note from "@components/Note";
import QueuedNote from "@components/offline/QueuedNote";
import RideStatusBadge from "@components/rides/RideStatusBadge";
import ThemedText from "@components/ThemedText";
import Touchable from "@components/Touchable";
import { useThemedStyles } from "@hooks/useTheme";
import {
  getItemSubtitle,
  getItemTitle,
  listItemWarnings,
} from "@utils/plans/itemText";
import ItemThumbnail from "./ItemThumbnail";
import StopNumber from "./StopNumber";
import {
  THUMBNAIL_SIZE,
  TIME_COLUMN_WIDTH,
  useTimelineLayout,
} from "./timelineLayout";

const TimelineItem = ({
  item,
  date,
  palette,
  stopNumber,
  isCurrent,
  isDragged,
  handle,
  onPress,
  ...rowProps
}) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { hasTimeColumn } = useTimelineLayout();
  const Row = onPress ? Touchable : View;
  const isNote = item.kind === "note";
  const subtitle = getItemSubtitle(item, date);
  const timeText = item.time && (
    <ThemedText variant="label">{item.time}</ThemedText>
  );
  const nowBadge = isCurrent && (
    <Badge label={t("plans.item.now")} tone="primary" />
  );

  return (
    <View
      style={[
        styles.surface,
        isCurrent && styles.current,
        isDragged && styles.dragged,
      ]}
    >
      <Row accessible onPress={onPress} style={styles.row} {...rowProps}>
        {hasTimeColumn && (
          <View style={styles.timeColumn}>
            {timeText ?? (
              <ThemedText
                variant="caption"
                color="textSecondary"
                align="right"
                style={styles.anyTime}
              >
                {t("plans.item.anyTime")}
              </ThemedText>
            )}
          </View>
        )}
        <View>
          <ItemThumbnail item={item} palette={palette} size={THUMBNAIL_SIZE} />
          {item.place && <StopNumber number={stopNumber} />}
        </View>
        <View style={styles.text}>
          {!hasTimeColumn && (
            <View style={styles.timeRow}>
              {timeText}
              {nowBadge}
            </View>
          )}
          <View style={styles.titleRow}>
            <ThemedText
              variant={isNote ? "body" : "bodyStrong"}
              style={styles.title}
            >
              {getItemTitle(item)}
            </ThemedText>
            {hasTimeColumn && nowBadge}
          </View>
          {Boolean(subtitle) && (
            <ThemedText variant="bodySmall" color="textSecondary">
              {subtitle}
            </ThemedText>
          )}
          {!isNote && item.note && (
            <ThemedText variant="bodySmall">{item.note}</ThemedText>
          )}
          {item.ride && (
            <View style={styles.rideStatus}>
              <RideStatusBadge ride={item.ride} />
            </View>
          )}
          {listItemWarnings(item).map((warning) => (
            <Note
              key={warning}
              tone="warning"
              text={warning}
              style={styles.warning}
            />
          ))}
          {item.isPending && <QueuedNote />}
        </View>
      </Row>
      {handle}
    </View>
  );
};

export default TimelineItem;

const createStyles = ({ colors, elevation }) =>
  StyleSheet.create({
    surface: {
      flexDirection: "row",
      marginHorizontal: -spacing.sm,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.tight,
      borderRadius: radii.md,
    },
    current: { backgroundColor: colors.accentSubtle },
    dragged: {
      backgroundColor: colors.surfaceMuted,
      boxShadow: elevation.floating.boxShadow,
    },
    row: {
      flex: 1,
      flexDirection: "row",
      gap: spacing.md,
      paddingVertical: spacing.xxs,
    },
    timeColumn: {
      alignItems: "flex-end",
      justifyContent: "center",
      minWidth: TIME_COLUMN_WIDTH,
      height: THUMBNAIL_SIZE,
    },
    anyTime: { width: TIME_COLUMN_WIDTH },
    text: { flex: 1, justifyContent: "center" },
    timeRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    titleRow: {
      flexDirection: "row",
      alignItems: "flex-start",
      gap: spacing.sm,
    },
    title: { flex: 1 },
    rideStatus: { alignItems: "flex-start", marginTop: spacing.xs },
    warning: {
      alignSelf: "flex-start",
      maxWidth: "100%",
      marginTop: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radii.xs,
      backgroundColor: colors.warningSubtle,
    },
  });
