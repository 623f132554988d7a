import { StyleSheet, View } from "react-native";
import { fixedColors } from "@assets/colors";
import { radii } from "@assets/tokens";
import TableText from "@components/games/table/TableText";
import MovingPiece from "./MovingPiece";

const BADGE_SIZE = 28;

/** The number that an open end needs. */
const EndBadge = ({ number, center }) => (
  <MovingPiece center={center} size={BADGE_SIZE}>
    <View style={styles.badge}>
      <TableText variant="title3" color="white" allowFontScaling={false}>
        {number}
      </TableText>
    </View>
  </MovingPiece>
);

export default EndBadge;

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    justifyContent: "center",
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: fixedColors.textOnGameTable,
    backgroundColor: fixedColors.gameTableInset,
  },
});
