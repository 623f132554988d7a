import Car from "lucide-react-native/icons/car";
import Footprints from "lucide-react-native/icons/footprints";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { spacing } from "@assets/tokens";
import Note from "@components/Note";
import { useProfile } from "@hooks/useProfile";
import { useTheme } from "@hooks/useTheme";
import { formatDistance } from "@utils/measures";
import { formatTravel, joinFacts } from "@utils/placeText";
import { THUMBNAIL_SIZE, useTimelineLayout } from "./timelineLayout";

const ICONS_BY_MODE = { walk: Footprints, drive: Car };

/** The dotted line between two items, with the travel estimate if there is a `leg`. */
const TravelLeg = ({ leg, isHidden }) => {
  const { colors } = useTheme();
  const { distanceUnit } = useProfile();
  const { thumbnailOffset } = useTimelineLayout();
  const height = leg ? spacing.gutter : spacing.sm;

  return (
    <View
      style={[
        styles.row,
        { marginLeft: thumbnailOffset },
        isHidden && styles.hidden,
      ]}
    >
      <Svg aria-hidden width={THUMBNAIL_SIZE} height={height}>
        <Line
          x1="50%"
          x2="50%"
          y1={1}
          y2={height}
          stroke={colors.borderStrong}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="0.1 5.5"
        />
      </Svg>
      {leg && (
        <Note
          icon={ICONS_BY_MODE[leg.mode]}
          text={joinFacts([
            formatTravel(leg),
            formatDistance(leg.distanceMeters, distanceUnit),
          ])}
          style={styles.text}
        />
      )}
    </View>
  );
};

export default TravelLeg;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
  hidden: { opacity: 0 },
});
