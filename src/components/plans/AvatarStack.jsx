import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@assets/tokens";
import Avatar from "@components/Avatar";
import ThemedText from "@components/ThemedText";
import { useThemedStyles } from "@hooks/useTheme";
import RsvpMark from "./RsvpMark";

const MAX_CIRCLE_COUNT = 4;

/** Overlapping avatars of `members`, each `{ name, rsvp? }`, with a count of those left out. */
const AvatarStack = ({ members, size = 26 }) => {
  const styles = useThemedStyles(createStyles);
  const visibleMembers =
    members.length > MAX_CIRCLE_COUNT
      ? members.slice(0, MAX_CIRCLE_COUNT - 1)
      : members;
  const hiddenCount = members.length - visibleMembers.length;

  return (
    <View aria-hidden style={styles.row}>
      {visibleMembers.map(({ name, rsvp }, index) => (
        <View
          key={index}
          style={[styles.ring, { zIndex: MAX_CIRCLE_COUNT - index }]}
        >
          <Avatar name={name} size={size} />
          {rsvp && <RsvpMark rsvp={rsvp} />}
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={styles.ring}>
          <View style={[styles.counter, { width: size, height: size }]}>
            <ThemedText variant="captionStrong" allowFontScaling={false}>
              +{hiddenCount}
            </ThemedText>
          </View>
        </View>
      )}
    </View>
  );
};

export default AvatarStack;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: "row", paddingLeft: spacing.xs },
    ring: {
      marginLeft: -spacing.tight,
      padding: spacing.xxs,
      borderRadius: radii.full,
      backgroundColor: colors.surface,
    },
    counter: {
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radii.full,
      backgroundColor: colors.surfaceMuted,
    },
  });
