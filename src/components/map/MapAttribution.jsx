import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { radii, sizes, spacing } from "@assets/tokens";
import SourcesSheet from "@components/places/SourcesSheet";
import ThemedText from "@components/ThemedText";
import Touchable from "@components/Touchable";
import { useConfig } from "@hooks/useConfig";
import { usePlaceSources } from "@hooks/usePlaceSources";
import { useThemedStyles } from "@hooks/useTheme";
import { joinFacts } from "@utils/placeText";

/** Credits the tiles and the place data in a map's corner. It opens the list of licences. */
const MapAttribution = ({ style }) => {
  const styles = useThemedStyles(createStyles);
  const tileAttribution = useConfig().data?.mapTileAttribution;
  const { data: sources = [] } = usePlaceSources();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const attributions = sources.map((source) => source.attribution);
  const text = joinFacts([...new Set([tileAttribution, ...attributions])]);

  if (!text) {
    return null;
  }
  return (
    <>
      <Touchable
        onPress={() => setIsSheetOpen(true)}
        style={[styles.target, style]}
      >
        <View style={styles.label}>
          <ThemedText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
            numberOfLines={2}
          >
            {text}
          </ThemedText>
        </View>
      </Touchable>
      {isSheetOpen && (
        <SourcesSheet
          sources={sources}
          tileAttribution={tileAttribution}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default MapAttribution;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    target: {
      flexShrink: 1,
      justifyContent: "flex-end",
      minHeight: sizes.touchTarget,
    },
    label: {
      paddingHorizontal: spacing.tight,
      paddingVertical: spacing.xxs,
      borderRadius: radii.xs,
      backgroundColor: colors.surface,
    },
  });
