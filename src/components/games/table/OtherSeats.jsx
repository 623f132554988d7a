import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useRoom } from "@hooks/useRoom";
import { listOtherSeatIndexes } from "@utils/games/rooms";
import PlayerSeat from "./PlayerSeat";

const MIN_WIDTH_WITH_AVATAR = 180;

const OtherSeats = ({ width }) => {
  const { snapshot } = useRoom();
  const { isNarrow } = useBreakpoint();
  const seatIndexes = listOtherSeatIndexes(snapshot);

  return (
    <View style={[styles.row, isNarrow && styles.narrowRow]}>
      {seatIndexes.map((seatIndex) => (
        <PlayerSeat
          key={seatIndex}
          seatIndex={seatIndex}
          hasAvatar={width / seatIndexes.length >= MIN_WIDTH_WITH_AVATAR}
        />
      ))}
    </View>
  );
};

export default OtherSeats;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  narrowRow: { paddingHorizontal: spacing.xs },
});
