import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { radii, sizes, spacing } from "@assets/tokens";
import Card from "@components/Card";
import ThemedText from "@components/ThemedText";
import { useProfile } from "@hooks/useProfile";
import { ROUTE_NAMES } from "@navigation/routeNames";
import StarIcon from "./StarIcon";

/** Shows the balance and opens the Stars screen. */
const StarsPill = () => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { starBalance } = useProfile();

  return (
    <Card
      fill="warningSubtle"
      aria-label={t("stars.balance", { points: starBalance })}
      onPress={() => navigation.navigate(ROUTE_NAMES.STARS)}
      style={styles.pill}
    >
      <StarIcon />
      <ThemedText variant="bodyStrong" maxFontSizeMultiplier={1.3}>
        {starBalance.toLocaleString(i18n.language)}
      </ThemedText>
    </Card>
  );
};

export default StarsPill;

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.tight,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
});
