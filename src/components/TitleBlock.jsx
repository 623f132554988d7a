import { StyleSheet, View } from "react-native";
import ThemedText from "./ThemedText";

/** The title and optional subtitle of a row. It takes the row's remaining width. */
const TitleBlock = ({
  title,
  subtitle,
  titleColor = "text",
  numberOfLines,
  children,
}) => (
  <View style={styles.block}>
    <ThemedText
      variant="bodyStrong"
      color={titleColor}
      numberOfLines={numberOfLines}
    >
      {title}
    </ThemedText>
    {Boolean(subtitle) && (
      <ThemedText
        variant="bodySmall"
        color="textSecondary"
        numberOfLines={numberOfLines}
      >
        {subtitle}
      </ThemedText>
    )}
    {children}
  </View>
);

export default TitleBlock;

const styles = StyleSheet.create({ block: { flex: 1 } });
