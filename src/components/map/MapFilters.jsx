import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@assets/tokens";
import Chip from "@components/Chip";
import { useTheme } from "@hooks/useTheme";
import { ICONS_BY_GROUP } from "./categoryStyles";

/** `filters` is `{ group?, openNow? }`. The row scrolls under the right inset. */
const MapFilters = ({ filters, onChange }) => {
  const { t } = useTranslation();
  const { elevation } = useTheme();
  const rightInset = useSafeAreaInsets().right;

  const toggleGroup = (group) =>
    onChange({
      ...filters,
      group: group === filters.group ? undefined : group,
    });

  const chips = [
    {
      label: t("map.filters.all"),
      isSelected: !filters.group,
      onPress: () => toggleGroup(undefined),
    },
    {
      label: t("map.filters.openNow"),
      icon: Clock,
      isSelected: Boolean(filters.openNow),
      onPress: () => onChange({ ...filters, openNow: !filters.openNow }),
    },
    ...Object.entries(ICONS_BY_GROUP).map(([group, icon]) => ({
      label: t(`map.groups.${group}`),
      icon,
      isSelected: group === filters.group,
      onPress: () => toggleGroup(group),
    })),
  ];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.scroller, { marginRight: -rightInset }]}
      contentContainerStyle={[
        styles.content,
        { paddingRight: spacing.gutter + rightInset },
      ]}
    >
      {chips.map((chip) => (
        <Chip
          key={chip.label}
          variant="surface"
          style={!chip.isSelected && elevation.flat}
          {...chip}
        />
      ))}
    </ScrollView>
  );
};

export default MapFilters;

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingLeft: spacing.gutter },
});
