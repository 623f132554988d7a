import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { selectRowPalettes } from "@assets/illustrations";
import { spacing } from "@assets/tokens";
import EmptyState from "@components/EmptyState";
import PlacesMap from "@components/map/PlacesMap";
import PlaceCard from "@components/places/PlaceCard";
import { useFooterInset } from "@hooks/useFooterInset";
import { usePosition } from "@hooks/useLocation";
import { useThemedStyles } from "@hooks/useTheme";

const PLACE_CARD_HEIGHT = 220;

/** The tablet's second pane: the places of an answer, or the user's position before the first. */
const MapPane = ({ places, selectedPlaceId, onSelectPlace }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const footerInset = useFooterInset();
  const { data: position } = usePosition();
  const placeIds = places.map((place) => place.id);
  const selectedIndex = placeIds.indexOf(selectedPlaceId);
  const hasSelection = selectedIndex >= 0;

  return (
    <View style={styles.pane}>
      {places.length > 0 || position ? (
        <PlacesMap
          places={places}
          selectedPlaceId={selectedPlaceId}
          bottomInset={footerInset + (hasSelection ? PLACE_CARD_HEIGHT : 0)}
          onSelectPlace={(place) => onSelectPlace(place, places)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <EmptyState
          illustration="location-off"
          title={t("chat.mapPane.title")}
          message={t("chat.mapPane.message")}
        />
      )}
      {hasSelection && (
        <PlaceCard
          variant="compact"
          place={places[selectedIndex]}
          palette={selectRowPalettes(placeIds)[selectedIndex]}
          style={[styles.card, { bottom: footerInset + spacing.sm }]}
        />
      )}
    </View>
  );
};

export default MapPane;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    pane: {
      flex: 2,
      justifyContent: "center",
      borderLeftWidth: 1,
      borderLeftColor: colors.border,
    },
    card: { position: "absolute", left: spacing.lg, right: spacing.lg },
  });
