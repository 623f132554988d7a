import { StyleSheet, View } from "react-native";
import { tones } from "@assets/colors";
import { radii } from "@assets/tokens";
import { useTheme } from "@hooks/useTheme";
import { RSVP_STYLES } from "./rsvpStyles";

/** A small icon on the corner of an avatar. */
const RsvpMark = ({ rsvp }) => {
  const { colors } = useTheme();
  const { tone, icon: LucideIcon } = RSVP_STYLES[rsvp];
  const backgroundColor = colors[tones[tone].foreground];

  return (
    <View
      style={[styles.mark, { backgroundColor, borderColor: colors.background }]}
    >
      <LucideIcon size={9} strokeWidth={4} color={colors.background} />
    </View>
  );
};

export default RsvpMark;

const styles = StyleSheet.create({
  mark: {
    position: "absolute",
    right: 0,
    bottom: -2,
    alignItems: "center",
    justifyContent: "center",
    width: 17,
    height: 17,
    borderRadius: radii.full,
    borderWidth: 1.5,
  },
});
