import BackButton from "@components/BackButton";
import FullBleedScreen from "@components/FullBleedScreen";
import LoadingIndicator from "@components/LoadingIndicator";
import Skeleton from "@components/Skeleton";
import SkeletonRows from "@components/SkeletonRows";
import { useTheme } from "@hooks/useTheme";
import { COVER_FRACTION } from "./PlaceDetails";

const PlaceDetailsSkeleton = () => {
  const { isDark } = useTheme();

  return (
    <FullBleedScreen
      cover={<Skeleton height="100%" />}
      coverFraction={COVER_FRACTION}
      isTopAligned
      hasDarkCover={isDark}
      leading={<BackButton variant="onCover" />}
    >
      <LoadingIndicator>
        <Skeleton width="65%" height={28} />
        <Skeleton width="40%" height={16} />
        <Skeleton height={66} radius="lg" />
        <SkeletonRows rowCount={3} />
      </LoadingIndicator>
    </FullBleedScreen>
  );
};

export default PlaceDetailsSkeleton;
