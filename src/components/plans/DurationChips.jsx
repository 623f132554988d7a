import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "@assets/tokens";
import Chip from "@components/Chip";
import Field from "@components/Field";
import { formatDuration } from "@utils/measures";

const USUAL_DURATIONS_MINUTES = [30, 60, 90, 120, 180, 240];

/** Selects a duration in minutes. A second tap clears it. `savedValue` is always on offer. */
const DurationChips = ({ value, savedValue, onChange }) => {
  const { t } = useTranslation();
  const durations = [...new Set([...USUAL_DURATIONS_MINUTES, savedValue])]
    .filter(Boolean)
    .sort((first, second) => first - second);

  return (
    <Field label={t("plans.item.duration")}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.content}
      >
        {durations.map((minutes) => (
          <Chip
            key={minutes}
            label={formatDuration(minutes)}
            isSelected={minutes === value}
            onPress={() => onChange(minutes === value ? null : minutes)}
          />
        ))}
      </ScrollView>
    </Field>
  );
};

export default DurationChips;

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
