import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fixedColors } from "@assets/colors";
import { gameColors } from "@assets/gameColors";
import { radii, spacing } from "@assets/tokens";
import TableText from "@components/games/table/TableText";
import { ERROR_TAG_OVERHANG, SET_BORDER_WIDTH } from "@utils/games/rummyLayout";

/** Why a set is invalid. It overlaps the set's lower edge, so that no other set moves. */
const SetErrorTag = ({ error }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.anchor}>
      <View style={styles.tag}>
        <TriangleAlert aria-hidden size={12} color={fixedColors.black} />
        <TableText
          variant="captionStrong"
          color="black"
          allowFontScaling={false}
        >
          {t(`games.tiles.setErrors.${error}.label`)}
        </TableText>
      </View>
    </View>
  );
};

export default SetErrorTag;

const styles = StyleSheet.create({
  anchor: {
    position: "absolute",
    left: -spacing.lg,
    right: -spacing.lg,
    bottom: -(SET_BORDER_WIDTH + ERROR_TAG_OVERHANG),
    alignItems: "center",
    pointerEvents: "none",
  },
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: gameColors.invalidSet,
  },
});
