import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import { useAnnouncement } from "@hooks/useAnnouncement";
import Note from "./Note";
import ThemedText from "./ThemedText";

/** Puts a label above a control, and its error or hint below. */
const Field = ({ label, hint, error, style, children }) => {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && <ThemedText variant="label">{label}</ThemedText>}
      {children}
      {Boolean(error) && (
        <Note accessible role="alert" tone="danger" text={error} />
      )}
      {!error && Boolean(hint) && (
        <ThemedText variant="caption" color="textSecondary">
          {hint}
        </ThemedText>
      )}
    </View>
  );
};

export default Field;

const styles = StyleSheet.create({ field: { gap: spacing.tight } });
