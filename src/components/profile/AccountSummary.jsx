import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Avatar from "@components/Avatar";
import Heading from "@components/Heading";
import ThemedText from "@components/ThemedText";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useProfile } from "@hooks/useProfile";

const AccountSummary = () => {
  const { displayName, contact } = useProfile();
  const { hasLargeText } = useBreakpoint();

  return (
    <View style={styles.row}>
      {!hasLargeText && <Avatar name={displayName} size={64} />}
      <View style={styles.text}>
        <Heading variant="title2" align="left">
          {displayName}
        </Heading>
        <ThemedText variant="bodySmall" color="textSecondary">
          {contact}
        </ThemedText>
      </View>
    </View>
  );
};

export default AccountSummary;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  text: { flex: 1 },
});
