import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radii, sizes, spacing } from "@assets/tokens";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useRoom } from "@hooks/useRoom";
import { useThemedStyles } from "@hooks/useTheme";
import { describeLatestEvents, describeTurnOwner } from "@utils/games/turnText";
import DropZone from "./DropZone";
import TableText from "./TableText";
import TurnTimer from "./TurnTimer";

/** The user's side of the table: whose turn it is, their tiles (`children`) and their actions. */
const PlayerPanel = ({ instruction, tools, actions, children }) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { isShort } = useBreakpoint();
  const { snapshot, isOwnTurn, isConnected } = useRoom();

  return (
    <DropZone
      style={[
        styles.panel,
        isShort && styles.shortPanel,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      <View style={styles.row}>
        {isConnected && snapshot.turnRemainingMs !== null && <TurnTimer />}
        <View accessible style={styles.status}>
          <TableText role="heading" variant={isShort ? "title3" : "title2"}>
            {describeTurnOwner(snapshot)}
          </TableText>
          <TableText
            variant={isShort ? "caption" : "bodySmall"}
            color="textSecondary"
            adjustsFontSizeToFit
          >
            {isOwnTurn ? instruction : describeLatestEvents(snapshot)}
          </TableText>
        </View>
        {tools}
      </View>
      {children}
      <View style={styles.row}>{actions}</View>
    </DropZone>
  );
};

export default PlayerPanel;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    panel: {
      alignSelf: "center",
      gap: spacing.sm,
      width: "100%",
      maxWidth: 840,
      paddingTop: spacing.md,
      borderTopLeftRadius: radii.xl,
      borderTopRightRadius: radii.xl,
      backgroundColor: colors.surface,
    },
    shortPanel: { gap: spacing.tight, paddingTop: spacing.tight },
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
    },
    status: { flex: 1 },
  });
