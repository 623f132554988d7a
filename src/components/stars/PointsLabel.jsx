import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import ThemedText from "@components/ThemedText";
import StarIcon from "./StarIcon";

const PointsLabel = ({ points }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.label}>
      <StarIcon size="sm" />
      <ThemedText variant="label">{t("stars.gain", { points })}</ThemedText>
    </View>
  );
};

export default PointsLabel;

const styles = StyleSheet.create({
  label: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
