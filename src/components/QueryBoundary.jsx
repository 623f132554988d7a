import { useTranslation } from "react-i18next";
import EmptyState from "./EmptyState";
import ErrorBanner from "./ErrorBanner";
import ErrorState from "./ErrorState";
import LoadingIndicator from "./LoadingIndicator";
import Note from "./Note";
import SkeletonRows from "./SkeletonRows";

/**
 * Renders `children(data)` whenever `query` has data, cached data included. Otherwise it renders
 * the offline, error or loading state, with `fallbackStyle`. `isCompact` omits the illustrations,
 * for a section of a screen.
 */
const QueryBoundary = ({
  query,
  skeleton = <SkeletonRows />,
  errorTitle,
  offlineMessage,
  fallbackStyle,
  isCompact = false,
  children,
}) => {
  const { t } = useTranslation();

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isPaused) {
    const message = offlineMessage ?? t("common.offline.noContent");
    return isCompact ? (
      <Note text={message} />
    ) : (
      <EmptyState
        illustration="offline"
        title={t("common.offline.title")}
        message={message}
        style={fallbackStyle}
      />
    );
  }
  if (query.isError) {
    return isCompact ? (
      <ErrorBanner error={query.error} onRetry={query.refetch} />
    ) : (
      <ErrorState
        title={errorTitle}
        error={query.error}
        onRetry={query.refetch}
        style={fallbackStyle}
      />
    );
  }
  return <LoadingIndicator style={fallbackStyle}>{skeleton}</LoadingIndicator>;
};

export default QueryBoundary;
