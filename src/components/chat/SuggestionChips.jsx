import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Chip from "@components/Chip";

/** Answers to a question wrap, so that all are seen. Follow-ups below a card share one line. */
const SuggestionChips = ({ message, disabled, onSelect }) => {
  const chips = message.suggestions.map((text) => (
    <Chip
      key={text}
      label={text}
      disabled={disabled}
      onPress={() => onSelect(text)}
      style={styles.chip}
    />
  ));

  if (message.cards.length === 0) {
    return <View style={styles.wrapped}>{chips}</View>;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={styles.lineContent}
    >
      {chips}
    </ScrollView>
  );
};

export default SuggestionChips;

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
  wrapped: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  line: { marginHorizontal: -spacing.gutter },
  lineContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
