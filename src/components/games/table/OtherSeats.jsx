import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "@assets/tokens";
import { useRoom } from "@hooks/useRoom";
import { listOtherSeatIndexes } from "@utils/games/rooms";
import PlayerSeat from "./PlayerSeat";

const MIN_WIDTH_WITH_AVATAR = 180;

const OtherSeats = () => {
  const { snapshot } = useRoom();
  const { width } = useWindowDimensions();
  const seatIndexes = listOtherSeatIndexes(snapshot);

  return (
    <View style={styles.row}>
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
    padding: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
