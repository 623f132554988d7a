import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import EmptyState from "@components/EmptyState";
import FullBleedSkeleton from "@components/FullBleedSkeleton";
import PlaceDetails, { COVER_FRACTION } from "@components/places/PlaceDetails";
import QueryBoundary from "@components/QueryBoundary";
import Screen from "@components/Screen";
import ScrollContent from "@components/ScrollContent";
import { usePlace } from "@hooks/usePlace";
import { openTab } from "@navigation/openTab";
import { ROUTE_NAMES } from "@navigation/routeNames";

const PlaceDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { placeId, palette } = route.params;
  const placeQuery = usePlace(placeId);

  if (placeQuery.data) {
    return (
      <PlaceDetails
        key={placeId}
        place={placeQuery.data}
        palette={palette}
        onRefresh={placeQuery.refetch}
      />
    );
  }
  if (placeQuery.isFetching) {
    return <FullBleedSkeleton coverFraction={COVER_FRACTION} />;
  }
  return (
    <Screen hasBackButton>
      <ScrollContent>
        {placeQuery.error?.status === 404 ? (
          <EmptyState
            illustration="no-results"
            title={t("places.detail.notFound.title")}
            message={t("places.detail.notFound.message")}
          >
            <Button
              label={t("places.detail.notFound.action")}
              onPress={() => openTab(navigation, ROUTE_NAMES.MAP)}
            />
          </EmptyState>
        ) : (
          <QueryBoundary
            query={placeQuery}
            errorTitle={t("places.detail.loadFailed")}
          />
        )}
      </ScrollContent>
    </Screen>
  );
};

export default PlaceDetailScreen;
