import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Button from "@components/Button";
import FullBleedScreen from "@components/FullBleedScreen";
import Heading from "@components/Heading";
import CompanionScene from "@components/stars/CompanionScene";
import GrowingCompanion from "@components/stars/GrowingCompanion";
import StarIcon from "@components/stars/StarIcon";
import ThemedText from "@components/ThemedText";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useStars } from "@hooks/useStars";
import { ROUTE_NAMES } from "@navigation/routeNames";

const StageCelebrationScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { isShort, hasLargeText } = useBreakpoint();
  const { data: stars } = useStars();
  const { stage } = route.params;
  const standardCoverFraction = isShort ? 0.42 : 0.58;

  const renderMessage = ({
    companion: { name },
    rules: { stageThresholds },
  }) => (
    <View style={styles.message}>
      <View style={styles.threshold}>
        <StarIcon />
        <ThemedText variant="title3">
          {t("stars.balance", { points: stageThresholds[stage - 1] })}
        </ThemedText>
      </View>
      <Heading variant={isShort ? "title1" : "display"} align="center">
        {t(`stars.stages.${stage}.celebrationTitle`, { name })}
      </Heading>
      <ThemedText color="textSecondary" align="center">
        {t(`stars.stages.${stage}.celebrationMessage`, {
          name,
          points: stageThresholds[stage],
        })}
      </ThemedText>
      <Button
        isCompact
        variant="muted"
        icon={LayoutGrid}
        label={t("stars.widget.link", { name })}
        onPress={() => navigation.replace(ROUTE_NAMES.WIDGET)}
        style={styles.widgetButton}
      />
    </View>
  );

  return (
    <FullBleedScreen
      coverFraction={hasLargeText ? 0.28 : standardCoverFraction}
      cover={
        <CompanionScene palette="dawn">
          <GrowingCompanion stage={stage} />
        </CompanionScene>
      }
      footer={
        <Button
          label={t("stars.keepExploring")}
          onPress={() => navigation.goBack()}
        />
      }
    >
      {stars && renderMessage(stars)}
    </FullBleedScreen>
  );
};

export default StageCelebrationScreen;

const styles = StyleSheet.create({
  message: { alignItems: "center", gap: spacing.sm },
  widgetButton: { marginTop: spacing.xs, maxWidth: "100%" },
  threshold: { flexDirection: "row", alignItems: "center", gap: spacing.tight },
});
