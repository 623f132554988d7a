import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Cover from "./Cover";

/** The meadow cover of a `FullBleedScreen`. `children` is the companion, which fills its box. */
const CompanionCover = ({ palette, children }) => (
  <Cover scene="backdrop" palette={palette} style={styles.cover}>
    <View style={styles.companion}>{children}</View>
  </Cover>
);

export default CompanionCover;

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  companion: { width: "70%", height: "76%", marginBottom: spacing.xl },
});
