import ErrorBanner from "./ErrorBanner";
import LoadingIndicator from "./LoadingIndicator";
import SkeletonRows from "./SkeletonRows";

/** The loading or error state of the next page of an infinite `query`. */
const NextPageFooter = ({ query, onRetry }) => {
  if (query.isFetchingNextPage) {
    return (
      <LoadingIndicator>
        <SkeletonRows rowCount={1} />
      </LoadingIndicator>
    );
  }
  return (
    <ErrorBanner
      error={query.isFetchNextPageError && query.error}
      onRetry={onRetry}
    />
  );
};

export default NextPageFooter;
