import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@assets/tokens";
import ProgressBar from "@components/ProgressBar";
import ThemedText from "@components/ThemedText";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useThemedStyles } from "@hooks/useTheme";
import { getStageTrackFraction } from "@utils/companion";
import StageThumbnail from "./StageThumbnail";

const THUMBNAIL_SIZE = 48;
// Extends the fill past a marker that has just been reached.
const MARKER_MARGIN_FRACTION = 0.012;

const StageProgress = ({ balance, currentStage, thresholds }) => {
  const { t, i18n } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { hasLargeText } = useBreakpoint();

  const renderStage = (threshold, index) => {
    const stage = index + 1;
    const isLocked = stage > currentStage;
    const stageName = t(`stars.stages.${stage}.name`);
    return (
      <View
        key={stage}
        accessible
        role="img"
        aria-label={t(isLocked ? "stars.lockedStage" : "stars.reachedStage", {
          stageName,
          points: threshold,
        })}
        style={[
          styles.stage,
          hasLargeText && styles.wideStage,
          stage === currentStage && styles.currentStage,
        ]}
      >
        <StageThumbnail
          stage={stage}
          size={THUMBNAIL_SIZE}
          isLocked={isLocked}
        />
        <ThemedText
          variant="captionStrong"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {stageName}
        </ThemedText>
        <ThemedText variant="caption" color="textSecondary">
          {threshold.toLocaleString(i18n.language)}
        </ThemedText>
      </View>
    );
  };

  return (
    <View style={styles.container}>
      <View>
        <ProgressBar
          label={t("stars.growth")}
          fraction={
            getStageTrackFraction(balance, thresholds) + MARKER_MARGIN_FRACTION
          }
        />
        <View style={styles.markers}>
          {thresholds.map((threshold) => (
            <View
              key={threshold}
              style={[
                styles.marker,
                threshold <= balance && styles.reachedMarker,
              ]}
            />
          ))}
        </View>
      </View>
      <View style={styles.stages}>{thresholds.map(renderStage)}</View>
    </View>
  );
};

export default StageProgress;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    container: { gap: spacing.lg },
    markers: {
      position: "absolute",
      inset: 0,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-around",
      pointerEvents: "none",
    },
    marker: {
      width: spacing.xs,
      height: spacing.xs,
      borderRadius: radii.full,
      backgroundColor: colors.link,
    },
    reachedMarker: { backgroundColor: colors.background },
    stages: { flexDirection: "row", flexWrap: "wrap" },
    stage: {
      width: "20%",
      alignItems: "center",
      paddingVertical: spacing.tight,
      borderRadius: radii.md,
    },
    wideStage: { width: "33%" },
    currentStage: { backgroundColor: colors.accentSubtle },
  });
