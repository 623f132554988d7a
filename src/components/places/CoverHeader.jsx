import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@assets/tokens";
import Badge from "@components/Badge";
import Touchable from "@components/Touchable";
import { useBreakpoint } from "@hooks/useBreakpoint";
import PlaceCover from "./PlaceCover";
import PlaceOverview from "./PlaceOverview";

/** The top of a carousel `PlaceCard`. */
const CoverHeader = ({ place, palette, hasShortCover, onPress }) => {
  const { t } = useTranslation();
  const { isShort } = useBreakpoint();

  return (
    <Touchable onPress={onPress} style={styles.header}>
      <PlaceCover
        place={place}
        palette={palette}
        style={isShort || hasShortCover ? styles.shortCover : styles.cover}
      >
        {place.isSample && (
          <Badge
            label={t("places.sample")}
            tone="onCover"
            style={styles.badge}
          />
        )}
      </PlaceCover>
      <PlaceOverview
        place={place}
        hasSampleLabel={false}
        hasSchedule
        style={styles.text}
      />
    </Touchable>
  );
};

export default CoverHeader;

const styles = StyleSheet.create({
  header: { flexGrow: 1 },
  cover: { width: "100%", aspectRatio: 1.9 },
  shortCover: { width: "100%", aspectRatio: 2.4 },
  badge: { position: "absolute", top: spacing.md, left: spacing.md },
  text: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
