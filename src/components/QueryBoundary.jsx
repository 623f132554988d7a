import { useTranslation } from "react-i18next";
import EmptyState from "./EmptyState";
import ErrorState from "./ErrorState";
import LoadingIndicator from "./LoadingIndicator";
import SkeletonRows from "./SkeletonRows";

/**
 * Renders `children(data)` whenever `query` has data, cached data included. Otherwise it renders
 * the offline, error or loading state, with `fallbackStyle`.
 */
const QueryBoundary = ({
  query,
  skeleton = <SkeletonRows />,
  errorTitle,
  offlineMessage,
  fallbackStyle,
  children,
}) => {
  const { t } = useTranslation();

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isPaused) {
    return (
      <EmptyState
        illustration="offline"
        title={t("common.offline.title")}
        message={offlineMessage ?? t("common.offline.noContent")}
        style={fallbackStyle}
      />
    );
  }
  if (query.isError) {
    return (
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
