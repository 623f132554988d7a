import { StyleSheet } from "react-native";
import { spacing } from "@assets/tokens";
import ButtonRow from "@components/ButtonRow";
import Card from "@components/Card";
import ThemedText from "@components/ThemedText";

/** Explains a link. `children` are its buttons. */
const LinkCard = ({ title, message, children }) => (
  <Card isPadded fill="accentSubtle">
    <ThemedText variant="bodyStrong">{title}</ThemedText>
    <ThemedText variant="bodySmall" color="textSecondary">
      {message}
    </ThemedText>
    <ButtonRow style={styles.buttons}>{children}</ButtonRow>
  </Card>
);

export default LinkCard;

const styles = StyleSheet.create({ buttons: { marginTop: spacing.md } });
