import { FlashList } from "@shopify/flash-list";
import { selectRowPalettes } from "@assets/illustrations";
import NextPageFooter from "@components/NextPageFooter";
import QueryBoundary from "@components/QueryBoundary";
import PlaceRow from "./PlaceRow";

/** The paged rows of a `usePlaceSearch` query. `onSelect` receives the place and its palette. */
const PlaceList = ({
  query,
  onSelect,
  contentContainerStyle,
  ...listProps
}) => {
  const palettes = selectRowPalettes(query.data?.map(({ id }) => id) ?? []);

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

  return (
    <QueryBoundary query={query} fallbackStyle={contentContainerStyle}>
      {(places) => (
        <FlashList
          data={places}
          keyExtractor={(place) => place.id}
          renderItem={renderRow}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={loadNextPage}
          ListFooterComponent={
            <NextPageFooter query={query} onRetry={loadNextPage} />
          }
          contentContainerStyle={contentContainerStyle}
          {...listProps}
        />
      )}
    </QueryBoundary>
  );
};

export default PlaceList;
