import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@assets/tokens";
import PlaceList from "@components/places/PlaceList";
import SegmentedControl from "@components/SegmentedControl";
import { usePosition } from "@hooks/useLocation";
import { usePlaceSearch } from "@hooks/usePlaceSearch";
import { usePullToRefresh } from "@hooks/usePullToRefresh";
import { isInBounds } from "@utils/coordinates";
import EmptyAreaCard from "./EmptyAreaCard";
import { MAP_BUTTON_CLEARANCE } from "./MapPanel";

const METERS_PER_DEGREE = 111_200;
const MAX_RADIUS_METERS = 100_000;
const SORT_ORDERS = ["top", "distance"];

const computeRadiusMeters = ({ south, north }) =>
  Math.min(
    Math.round(((north - south) / 2) * METERS_PER_DEGREE),
    MAX_RADIUS_METERS,
  );

/** The places of the map's `viewport` as rows, which a screen reader can use. */
const AreaPlaceList = ({ viewport, filters, onSelectPlace, ...emptyProps }) => {
  const { t } = useTranslation();
  const { data: position } = usePosition();
  const [sort, setSort] = useState("top");
  // Rows show the distance from the user, so that order makes sense only where the user is.
  const canSortByDistance = Boolean(
    position && isInBounds(position, viewport.bounds),
  );
  const isSortedByDistance = canSortByDistance && sort === "distance";
  const placesQuery = usePlaceSearch({
    ...filters,
    center: isSortedByDistance ? position : viewport.center,
    radiusMeters: computeRadiusMeters(viewport.bounds),
    sort: isSortedByDistance ? "distance" : "top",
  });
  const refreshProps = usePullToRefresh(placesQuery.refetch);

  const sortControl = (
    <SegmentedControl
      options={SORT_ORDERS.map((value) => ({
        value,
        label: t(`map.sort.${value}`),
      }))}
      value={sort}
      onChange={setSort}
      style={styles.sortControl}
    />
  );

  return (
    <PlaceList
      // A new filter starts at the top of the list.
      key={JSON.stringify(filters)}
      query={placesQuery}
      onSelect={onSelectPlace}
      ListHeaderComponent={canSortByDistance ? sortControl : null}
      emptyState={
        <EmptyAreaCard
          center={viewport.center}
          filters={filters}
          {...emptyProps}
        />
      }
      contentContainerStyle={styles.content}
      {...refreshProps}
    />
  );
};

export default AreaPlaceList;

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: MAP_BUTTON_CLEARANCE,
  },
  sortControl: { marginBottom: spacing.sm },
});
