import ErrorBanner from "@components/ErrorBanner";
import Skeleton from "@components/Skeleton";
import { useStars } from "@hooks/useStars";
import PlaceRewards from "./PlaceRewards";

const TILE_HEIGHT = 90;

/** Check in and Upload receipt, once the rules have loaded. `place` needs id, name, lat and lng. */
const PlaceRewardTiles = ({ place }) => {
  const { data: stars, error, refetch } = useStars();

  if (stars) {
    return <PlaceRewards key={place.id} place={place} rules={stars.rules} />;
  }
  return error ? (
    <ErrorBanner error={error} onRetry={refetch} />
  ) : (
    <Skeleton height={TILE_HEIGHT} radius="md" />
  );
};

export default PlaceRewardTiles;
