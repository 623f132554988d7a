import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ListItem from "@components/ListItem";
import ItemThumbnail from "@components/plans/ItemThumbnail";
import ThemedText from "@components/ThemedText";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { formatCalendarDate } from "@utils/dates";
import { formatTravel, joinFacts } from "@utils/placeText";
import {
  getItemSubtitle,
  getItemTitle,
  listItemWarnings,
} from "@utils/plans/itemText";

const NextEntryRow = ({
  entry: { item, plan, date, isToday },
  palette,
  onPress,
}) => {
  const { t } = useTranslation();
  const { hasLargeText } = useBreakpoint();

  const getSubtitle = () => {
    const { place, ride, leg, note } = item;
    if (item.isPending) {
      return t("common.queued");
    }
    if (place) {
      const [warning] = listItemWarnings(item);
      return joinFacts([
        place.price?.text,
        warning ?? note ?? (leg ? formatTravel(leg) : place.kind),
      ]);
    }
    return ride
      ? joinFacts([t(`today.rideStatus.${ride.status}`), getItemSubtitle(item)])
      : plan.title;
  };

  const schedule = (
    <View style={!hasLargeText && styles.schedule}>
      {item.time ? (
        <ThemedText variant="bodyStrong">{item.time}</ThemedText>
      ) : (
        <ThemedText variant="bodySmall">{t("plans.item.anyTime")}</ThemedText>
      )}
      {!isToday && (
        <ThemedText variant="caption" color="textSecondary">
          {formatCalendarDate(date)}
        </ThemedText>
      )}
    </View>
  );

  return (
    <ListItem
      title={getItemTitle(item)}
      subtitle={getSubtitle()}
      numberOfLines={2}
      leading={<ItemThumbnail item={item} palette={palette} />}
      accessory={schedule}
      trailing={false}
      onPress={onPress}
    />
  );
};

export default NextEntryRow;

const styles = StyleSheet.create({ schedule: { alignItems: "flex-end" } });
