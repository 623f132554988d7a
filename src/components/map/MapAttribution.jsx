import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radii, sizes, spacing } from "@assets/tokens";
import SourcesSheet from "@components/places/SourcesSheet";
import ThemedText from "@components/ThemedText";
import Touchable from "@components/Touchable";
import { useConfig } from "@hooks/useConfig";
import { usePlaceSources } from "@hooks/usePlaceSources";
import { useThemedStyles } from "@hooks/useTheme";

/** Credits the tiles and the place data in a map's corner. It opens the list of licences. */
const MapAttribution = ({ style }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const tileAttribution = useConfig().data?.mapTileAttribution;
  const { data: sources = [] } = usePlaceSources();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // OpenStreetMap's licence requires its credit on the map itself.
  const osmAttribution = sources.find(({ id }) => id === "osm")?.attribution;
  const credits = [...new Set([tileAttribution, osmAttribution])]
    .filter(Boolean)
    .join("\n");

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
          >
            {credits || t("map.sources.title")}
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
