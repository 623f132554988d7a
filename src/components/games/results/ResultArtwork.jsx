import { StyleSheet, View } from "react-native";
import { radii } from "@assets/tokens";
import Illustration from "@components/Illustration";
import { useTheme } from "@hooks/useTheme";
import ConfettiPiece from "./ConfettiPiece";

const CONFETTI_COUNT = 22;

const ResultArtwork = ({ hasWon, size }) => {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.artwork}>
      {hasWon &&
        Array.from({ length: CONFETTI_COUNT }, (_, index) => (
          <ConfettiPiece key={index} index={index} areaHeight={size} />
        ))}
      <View style={[styles.circle, { backgroundColor: colors.accentSubtle }]}>
        <Illustration
          name={hasWon ? "stage-3-fledgling" : "stage-2-hatchling"}
          width={size}
        />
      </View>
    </View>
  );
};

export default ResultArtwork;

const styles = StyleSheet.create({
  artwork: { alignItems: "center", justifyContent: "center" },
  circle: { borderRadius: radii.full },
});
