import { useRef, useState } from "react";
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
  const scrollViewRef = useRef(null);
  const [scrolledIndex, setScrolledIndex] = useState(0);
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

  // A photo that fails to load leaves the list, even after the user has scrolled to it.
  const pageIndex = Math.min(scrolledIndex, photos.length - 1);
  const caption = joinFacts([
    photos.length > 1 &&
      t("places.detail.photoIndex", {
        number: pageIndex + 1,
        total: photos.length,
      }),
    photos[pageIndex]?.credit,
  ]);

  // Rotation changes the width of the pages, but not the scroll offset.
  const restorePage = () =>
    pageIndex > 0 &&
    scrollViewRef.current.scrollTo({
      x: pageIndex * pageWidth,
      animated: false,
    });

  return (
    <View onLayout={storeSize} style={styles.fill}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onContentSizeChange={restorePage}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))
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
    borderRadius: radii.sm,
  },
});
