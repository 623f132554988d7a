import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@assets/tokens";
import Heading from "./Heading";

const SectionHeader = ({ title, trailing }) => (
  <View style={styles.row}>
    <Heading variant="title3" style={styles.title}>
      {title}
    </Heading>
    {trailing}
  </View>
);

export default SectionHeader;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  title: { flex: 1 },
});
