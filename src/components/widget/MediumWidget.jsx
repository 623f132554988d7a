import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import { widgetColors } from "@assets/widgetColors";
import Card from "@components/Card";
import Illustration from "@components/Illustration";
import StageThumbnail from "@components/stars/StageThumbnail";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useTheme } from "@hooks/useTheme";
import WidgetBalance from "./WidgetBalance";
import WidgetText from "./WidgetText";

const MediumWidget = ({ companion, item }) => {
  const { isDark } = useTheme();
  const { isNarrow } = useBreakpoint();

  return (
    <Card fill="accent" style={styles.widget}>
      <View style={styles.hill}>
        <Illustration
          name="widget-hill"
          width={240}
          height={48}
          color={isDark ? widgetColors.darkHill : widgetColors.lightHill}
        />
      </View>
      <View style={styles.text}>
        <WidgetBalance text={companion.balanceText} style={styles.balance} />
        <WidgetText variant="captionStrong" color="textOnAccent">
          {item.label}
        </WidgetText>
        <WidgetText variant="title1">{item.headline}</WidgetText>
        <WidgetText variant="bodyStrong">{item.title}</WidgetText>
      </View>
      <View style={styles.companion}>
        <StageThumbnail stage={companion.stage} size={isNarrow ? 100 : 140} />
      </View>
    </Card>
  );
};

export default MediumWidget;

const styles = StyleSheet.create({
  widget: { flexDirection: "row", width: 338, maxWidth: "100%", height: 150 },
  hill: { position: "absolute", right: 0, bottom: 0 },
  text: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.lg },
  balance: { marginBottom: "auto" },
  companion: { alignSelf: "flex-end", margin: spacing.xs },
});
