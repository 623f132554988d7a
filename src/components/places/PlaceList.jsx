import { FlashList } from "@shopify/flash-list";
import { selectRowPalettes } from "@assets/illustrations";
import NextPageFooter from "@components/NextPageFooter";
import QueryBoundary from "@components/QueryBoundary";
import PlaceRow from "./PlaceRow";

/** The paged rows of a `usePlaceSearch` query. `onSelect` receives the place and its palette. */
const PlaceList = ({ query, onSelect, emptyState, ...listProps }) => {
  const places = query.data ?? [];
  const palettes = selectRowPalettes(places.map(({ id }) => id));

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  };

  const renderRow = ({ item: place, index }) => (
    <PlaceRow
      place={place}
      palette={palettes[index]}
      onPress={() => onSelect(place, palettes[index])}
    />
  );

  // Inside the list, Retry can be scrolled into view above a keyboard.
  const fallback = (
    <QueryBoundary query={query}>{() => emptyState}</QueryBoundary>
  );

  return (
    <FlashList
      data={places}
      keyExtractor={(place) => place.id}
      renderItem={renderRow}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      ListEmptyComponent={fallback}
      ListFooterComponent={
        <NextPageFooter query={query} onRetry={loadNextPage} />
      }
      {...listProps}
    />
  );
};

export default PlaceList;
