import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import ThemedText from "@components/ThemedText";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useTheme } from "@hooks/useTheme";
import { getRemainingFraction } from "@utils/esims/orderState";
import { formatData } from "@utils/esims/packageText";

const RADIUS = 108;
const STROKE_WIDTH = 14;
const ARC_LENGTH = Math.PI * RADIUS;
const ARC_PROPS = {
  d: `M ${STROKE_WIDTH / 2} ${RADIUS + STROKE_WIDTH / 2} a ${RADIUS} ${RADIUS} 0 0 1 ${2 * RADIUS} 0`,
  fill: "none",
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: "round",
};

const DataGauge = ({ order }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { hasLargeText } = useBreakpoint();
  const fraction = getRemainingFraction(order);
  const isLow = order.state === "low";

  return (
    <View accessible style={styles.gauge}>
      <Svg
        aria-hidden
        width={2 * RADIUS + STROKE_WIDTH}
        height={RADIUS + STROKE_WIDTH}
      >
        <Path
          {...ARC_PROPS}
          stroke={isLow ? colors.warningSubtle : colors.accent}
        />
        {fraction > 0 && (
          <Path
            {...ARC_PROPS}
            stroke={isLow ? colors.warning : colors.link}
            strokeDasharray={[fraction * ARC_LENGTH, ARC_LENGTH]}
          />
        )}
      </Svg>
      <View style={!hasLargeText && styles.insideArc}>
        <ThemedText variant="display" align="center">
          {formatData(order.remainingGb)}
        </ThemedText>
        <ThemedText variant="bodySmall" color="textSecondary" align="center">
          {t("esims.usage.gaugeCaption", { timeLeft: order.timeLeftText })}
        </ThemedText>
      </View>
    </View>
  );
};

export default DataGauge;

const styles = StyleSheet.create({
  gauge: { alignItems: "center" },
  insideArc: { position: "absolute", bottom: 0 },
});
