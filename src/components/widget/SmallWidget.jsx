import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Card from "@components/Card";
import StageThumbnail from "@components/stars/StageThumbnail";
import { useThemedStyles } from "@hooks/useTheme";
import WidgetBalance from "./WidgetBalance";
import WidgetText from "./WidgetText";

const SmallWidget = ({ companion, item }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <Card fill="accent" style={styles.widget}>
      <View style={styles.companion}>
        <StageThumbnail stage={companion.stage} size={88} />
      </View>
      <WidgetBalance
        isCompact
        text={companion.balanceText}
        style={styles.balance}
      />
      <View style={styles.footer}>
        <WidgetText variant="captionStrong" color="textOnAccent">
          {item.summary}
        </WidgetText>
        <WidgetText variant="label">{item.title}</WidgetText>
      </View>
    </Card>
  );
};

export default SmallWidget;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    widget: { justifyContent: "flex-end", width: 150, height: 150 },
    companion: { alignSelf: "flex-end" },
    balance: { position: "absolute", top: spacing.md, left: spacing.md },
    footer: {
      justifyContent: "center",
      height: 48,
      paddingHorizontal: spacing.md,
      backgroundColor: colors.surface,
    },
  });
