import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@assets/tokens";
import Banner from "@components/Banner";
import ErrorBanner from "@components/ErrorBanner";
import OfflineBanner from "@components/OfflineBanner";
import { useIsOnline } from "@hooks/useIsOnline";

/** Shows the map's most serious problem: no connection, a failed query, or failed tiles. */
const MapNotice = ({ queries, hasTileFailure, onRetryTiles }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const failedQuery = queries.find((query) => query.isError);

  if (!isOnline) {
    return <OfflineBanner message={t("map.offline")} style={styles.banner} />;
  }
  if (failedQuery) {
    return (
      <ErrorBanner
        error={failedQuery.error}
        onRetry={failedQuery.refetch}
        style={styles.banner}
      />
    );
  }
  return (
    hasTileFailure && (
      <Banner
        tone="warning"
        message={t("map.tilesFailed")}
        action={{ label: t("common.retry"), onPress: onRetryTiles }}
        style={styles.banner}
      />
    )
  );
};

export default MapNotice;

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter },
});
