import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useRemainingSeconds, useRoom } from "@hooks/useRoom";
import { useTheme } from "@hooks/useTheme";
import TableText from "./TableText";

const SIZE = 40;
const STROKE_WIDTH = 3.5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: "none",
  strokeWidth: STROKE_WIDTH,
};
const WARNING_SECONDS = 10;

const TurnTimer = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { snapshot, isOwnTurn } = useRoom();
  const seconds = useRemainingSeconds(snapshot.turnRemainingMs);
  const remainingFraction = (seconds * 1000) / snapshot.turnDurationMs;
  const isUrgent = isOwnTurn && seconds <= WARNING_SECONDS;
  const color = isUrgent ? "danger" : "link";

  useAnnouncement(
    isUrgent && t("games.table.secondsLeft", { count: WARNING_SECONDS }),
  );

  return (
    <View
      accessible
      role="timer"
      aria-label={t("games.table.secondsLeft", { count: seconds })}
      style={styles.timer}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.border} />
        <Circle
          {...RING}
          stroke={colors[color]}
          strokeDasharray={[CIRCUMFERENCE * remainingFraction, CIRCUMFERENCE]}
          strokeLinecap="round"
          transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}
        />
      </Svg>
      <TableText variant="label" color={color} allowFontScaling={false}>
        {seconds}
      </TableText>
    </View>
  );
};

export default TurnTimer;

const styles = StyleSheet.create({
  timer: {
    alignItems: "center",
    justifyContent: "center",
    width: SIZE,
    height: SIZE,
  },
});
