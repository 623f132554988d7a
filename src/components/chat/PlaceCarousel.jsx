import { useContext, useEffect, useRef, useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { selectRowPalettes } from "@assets/illustrations";
import { sizes, spacing } from "@assets/tokens";
import PlaceCard from "@components/places/PlaceCard";
import { MapPaneContext } from "@context/MapPaneContext";
import PageDots from "./PageDots";

const TABLET_CARD_WIDTH = 296;
const MAX_PHONE_CARD_WIDTH = 380;
const NEXT_CARD_VISIBLE_WIDTH = 40;

const getCardWidth = (windowWidth, placeCount) => {
  if (placeCount === 1) {
    return Math.min(windowWidth - 2 * spacing.gutter, sizes.dialogWidth);
  }
  const width =
    windowWidth - spacing.gutter - spacing.md - NEXT_CARD_VISIBLE_WIDTH;
  return width > MAX_PHONE_CARD_WIDTH ? TABLET_CARD_WIDTH : width;
};

const PlaceCarousel = ({ places, visitAt, partySize, isTableRequest }) => {
  const mapPane = useContext(MapPaneContext);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const [activeIndex, setActiveIndex] = useState(0);
  const cardWidth = getCardWidth(useWindowDimensions().width, places.length);
  const pageWidth = cardWidth + spacing.md;
  const placeIds = places.map((place) => place.id);
  const palettes = selectRowPalettes(placeIds);
  const selectedIndex = placeIds.indexOf(mapPane?.selectedPlaceId);

  useEffect(() => {
    if (selectedIndex >= 0) {
      listRef.current.scrollToOffset({
        offset: selectedIndex * pageWidth,
        animated: !isMotionReduced,
      });
    }
  }, [isMotionReduced, pageWidth, selectedIndex]);

  // A fraction of the range reaches the last dot even where several cards are visible at once.
  const trackPage = ({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const range = Math.max(contentSize.width - layoutMeasurement.width, 1);
    const fraction = Math.min(Math.max(contentOffset.x / range, 0), 1);
    setActiveIndex(Math.round(fraction * (places.length - 1)));
  };

  const renderPlace = ({ item: place, index }) => (
    <PlaceCard
      place={place}
      palette={palettes[index]}
      visitAt={visitAt}
      partySize={partySize}
      isTableRequest={isTableRequest}
      isSelected={index === selectedIndex}
      onOpenInMap={mapPane && (() => mapPane.selectPlace(place, places))}
      style={[styles.card, { width: cardWidth }]}
    />
  );

  return (
    <View style={styles.carousel}>
      <FlatList
        ref={listRef}
        horizontal
        data={places}
        renderItem={renderPlace}
        initialNumToRender={2}
        windowSize={3}
        snapToInterval={pageWidth}
        decelerationRate="fast"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        onScroll={trackPage}
        getItemLayout={(_, index) => ({
          index,
          length: pageWidth,
          offset: spacing.gutter + index * pageWidth,
        })}
        contentContainerStyle={styles.content}
      />
      {places.length > 1 && (
        <PageDots count={places.length} activeIndex={activeIndex} />
      )}
    </View>
  );
};

export default PlaceCarousel;

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.gutter },
  // The bottom padding leaves room for the cards' shadows.
  content: {
    paddingLeft: spacing.gutter,
    paddingRight: spacing.gutter - spacing.md,
    paddingBottom: spacing.md,
  },
  card: { marginRight: spacing.md },
});
