import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import Plus from "lucide-react-native/icons/plus";
import Scissors from "lucide-react-native/icons/scissors";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fixedColors } from "@assets/colors";
import { gameColors } from "@assets/gameColors";
import { contentColumn, radii, sizes, spacing } from "@assets/tokens";
import Button from "@components/Button";
import DropTarget from "@components/games/table/DropTarget";
import TableText from "@components/games/table/TableText";
import Icon from "@components/Icon";
import IconButton from "@components/IconButton";
import Touchable from "@components/Touchable";
import { useBreakpoint } from "@hooks/useBreakpoint";

/** The "New set" slot, which also takes a tile dropped on an empty part of the table. */
const SetControls = ({ turn, children }) => {
  const { t } = useTranslation();
  const { isNarrow, hasLargeText } = useBreakpoint();
  const isRowFull = turn.canReturn && (isNarrow || hasLargeText);
  const color = turn.canMove ? "star" : "textOnGameTable";
  const createSet = () => turn.moveSelectionToSet(turn.draft.sets.length);
  const splitProps = {
    variant: "onGameTable",
    label: t("games.tiles.split"),
    icon: Scissors,
    onPress: turn.splitAtSelection,
  };

  return (
    <View style={styles.row}>
      <DropTarget
        disabled={!turn.canEdit}
        onDrop={createSet}
        style={styles.target}
      >
        <Touchable
          aria-label={t("games.tiles.newSet")}
          disabled={!turn.canMove}
          onPress={createSet}
          style={[styles.slot, turn.canMove && styles.activeSlot]}
        >
          <Icon source={Plus} size="sm" color={color} />
          <TableText variant="label" color={color} style={styles.label}>
            {t("games.tiles.newSet")}
          </TableText>
        </Touchable>
      </DropTarget>
      {turn.canSplit &&
        (isRowFull ? (
          <IconButton {...splitProps} />
        ) : (
          <Button isCompact {...splitProps} />
        ))}
      {turn.canReturn && (
        <IconButton
          variant="onGameTable"
          label={t("games.tiles.returnToRack")}
          icon={ArrowDownToLine}
          onPress={turn.returnSelection}
        />
      )}
      {children}
    </View>
  );
};

export default SetControls;

const styles = StyleSheet.create({
  row: {
    ...contentColumn,
    flexDirection: "row",
    gap: spacing.tight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.tight,
  },
  target: { flex: 1, borderRadius: radii.sm },
  slot: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    height: sizes.touchTarget,
    borderRadius: radii.sm,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: gameColors.idleTarget,
  },
  activeSlot: {
    borderColor: fixedColors.star,
    backgroundColor: gameColors.targetFill,
  },
  label: { flexShrink: 1 },
});
