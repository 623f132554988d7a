import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Badge from "@components/Badge";
import Card from "@components/Card";
import QueuedNote from "@components/offline/QueuedNote";
import ThemedText from "@components/ThemedText";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useThemedStyles } from "@hooks/useTheme";
import { formatPlanFacts } from "@utils/plans/planText";
import AvatarStack from "./AvatarStack";
import PlanCover from "./PlanCover";

const PlanCard = ({
  plan,
  palette,
  statusText,
  isFeatured = false,
  isSelected,
  onPress,
}) => {
  const styles = useThemedStyles(createStyles);
  const { hasLargeText } = useBreakpoint();
  const members = [plan.ownerName, ...plan.guestNames].map((name) => ({
    name,
  }));

  return (
    <Card
      elevation="raised"
      aria-selected={isSelected}
      onPress={onPress}
      style={isSelected && styles.selected}
    >
      <PlanCover
        plan={plan}
        palette={palette}
        style={[styles.cover, isFeatured && styles.featuredCover]}
      >
        <Badge label={statusText} tone="onCover" style={styles.badge} />
      </PlanCover>
      <View style={[styles.body, !hasLargeText && styles.row]}>
        <View style={!hasLargeText && styles.text}>
          <ThemedText variant="title3" numberOfLines={2}>
            {plan.title}
          </ThemedText>
          <ThemedText variant="bodySmall" color="textSecondary">
            {formatPlanFacts(plan)}
          </ThemedText>
          {plan.isPending && <QueuedNote />}
        </View>
        <AvatarStack members={members} />
      </View>
    </Card>
  );
};

export default PlanCard;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    selected: {
      borderColor: colors.primary,
      boxShadow: `0 0 0 1px ${colors.primary}`,
    },
    cover: { width: "100%", aspectRatio: 2.35 },
    featuredCover: { aspectRatio: 1.65 },
    badge: { alignSelf: "flex-start", margin: spacing.md },
    row: { flexDirection: "row", alignItems: "center" },
    body: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    text: { flex: 1 },
  });
