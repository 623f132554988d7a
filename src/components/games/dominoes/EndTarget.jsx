import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { fixedColors } from "@assets/colors";
import { gameColors } from "@assets/gameColors";
import { sizes, spacing } from "@assets/tokens";
import DropTarget from "@components/games/table/DropTarget";
import TableText from "@components/games/table/TableText";
import Icon from "@components/Icon";
import Touchable from "@components/Touchable";

const MIN_SPACE_SIZE = 22;

/** The dashed space where the selected tile can be played. */
const EndTarget = ({
  end,
  number,
  center,
  width,
  height,
  isSuggested,
  onPress,
  onDrop,
}) => {
  const { t } = useTranslation();
  const touchWidth = Math.max(width, sizes.touchTarget);
  const touchHeight = Math.max(height, sizes.touchTarget);
  const color = isSuggested ? "black" : "star";

  return (
    <Touchable
      aria-label={t(`games.dominoes.targets.${end}`, { number })}
      onPress={onPress}
      style={[
        styles.touchArea,
        {
          left: center.x - touchWidth / 2,
          top: center.y - touchHeight / 2,
          width: touchWidth,
          height: touchHeight,
        },
      ]}
    >
      <DropTarget
        onDrop={onDrop}
        style={[
          styles.space,
          isSuggested && styles.suggestedSpace,
          {
            width: Math.max(width - spacing.xxs, MIN_SPACE_SIZE),
            height: Math.max(height - spacing.xxs, MIN_SPACE_SIZE),
          },
        ]}
      >
        {number === undefined ? (
          <Icon source={Plus} color={color} />
        ) : (
          <TableText
            variant="title3"
            color={color}
            allowFontScaling={false}
            style={styles.number}
          >
            {number}
          </TableText>
        )}
      </DropTarget>
    </Touchable>
  );
};

export default EndTarget;

const styles = StyleSheet.create({
  touchArea: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
  },
  space: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: spacing.tight,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: fixedColors.star,
    backgroundColor: gameColors.targetFill,
  },
  suggestedSpace: { backgroundColor: fixedColors.star },
  // On a zoomed-out table, the line of text is taller than the space.
  number: { position: "absolute" },
});
