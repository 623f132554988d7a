import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { radii, spacing } from "@assets/tokens";
import Badge from "@components/Badge";
import { useLayoutSize } from "@hooks/useLayoutSize";
import { joinFacts } from "@utils/placeText";
import PlaceCover from "./PlaceCover";

/** Fills its parent with the place's photos and their credit, or with its illustrated cover. */
const PlaceGallery = ({ place, palette }) => {
  const { t } = useTranslation();
  const [size, storeSize] = useLayoutSize();
  const pageWidth = size?.width;
  const [pageIndex, setPageIndex] = useState(0);
  const [failedUrls, setFailedUrls] = useState([]);
  const photos = place.photos.filter(({ url }) => !failedUrls.includes(url));

  if (photos.length === 0) {
    return (
      <PlaceCover
        place={place}
        photo={null}
        palette={palette}
        style={styles.fill}
      />
    );
  }

  const caption = joinFacts([
    photos.length > 1 &&
      t("places.detail.photoIndex", {
        number: pageIndex + 1,
        total: photos.length,
      }),
    photos[pageIndex]?.credit,
  ]);

  return (
    <View onLayout={storeSize} style={styles.fill}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))
        }
      >
        {photos.map((photo) => (
          <PlaceCover
            key={photo.url}
            place={place}
            photo={photo}
            palette={palette}
            onPhotoError={() => setFailedUrls((urls) => [...urls, photo.url])}
            style={[styles.page, { width: pageWidth }]}
          />
        ))}
      </ScrollView>
      {Boolean(caption) && (
        <Badge label={caption} tone="onCover" style={styles.caption} />
      )}
    </View>
  );
};

export default PlaceGallery;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { height: "100%" },
  caption: {
    position: "absolute",
    right: spacing.gutter,
    bottom: radii.xl + spacing.md,
    maxWidth: "80%",
  },
});
