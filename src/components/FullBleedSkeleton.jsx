import { useTheme } from "@hooks/useTheme";
import BackButton from "./BackButton";
import FullBleedScreen from "./FullBleedScreen";
import LoadingIndicator from "./LoadingIndicator";
import Skeleton from "./Skeleton";
import SkeletonRows from "./SkeletonRows";

/** The loading state of a `FullBleedScreen` whose cover depends on the data. */
const FullBleedSkeleton = ({ coverFraction }) => {
  const { isDark } = useTheme();

  return (
    <FullBleedScreen
      cover={<Skeleton height="100%" />}
      coverFraction={coverFraction}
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

export default FullBleedSkeleton;
