import CircleCheck from "lucide-react-native/icons/circle-check";
import { StyleSheet, View } from "react-native";
import { tones } from "@assets/colors";
import { spacing } from "@assets/tokens";
import Card from "@components/Card";
import ListItem from "@components/ListItem";
import { useCheckIn } from "@hooks/useCheckIn";
import CheckInFeedback from "./CheckInFeedback";
import { describeCheckIn } from "./describeCheckIn";
import { EVENT_ICONS } from "./eventIcons";
import PointsLabel from "./PointsLabel";
import PricePrompt from "./PricePrompt";

/** Check in for Today. Until the visit `isInProgress`, it appears only within range of `place`. */
const CheckInCard = ({ place, rules, isInProgress }) => {
  const checkIn = useCheckIn(place, rules);

  if (!isInProgress && checkIn.status !== "inRange" && checkIn.isIdle) {
    return null;
  }
  const { title, message, tone } = describeCheckIn(checkIn);
  return (
    <View style={styles.container}>
      <Card
        fill={tones[tone].background}
        aria-label={`${title}, ${message}`}
        aria-busy={checkIn.isPending}
        disabled={checkIn.isPending}
        onPress={checkIn.submit}
        style={styles.button}
      >
        <ListItem
          title={title}
          subtitle={message}
          icon={checkIn.status === "done" ? CircleCheck : EVENT_ICONS.visit}
          accessory={<PointsLabel points={rules.points.visit} />}
        />
      </Card>
      <CheckInFeedback checkIn={checkIn} />
      {checkIn.status === "done" && <PricePrompt place={place} />}
    </View>
  );
};

export default CheckInCard;

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  button: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
