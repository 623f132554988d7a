import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { contentColumn, spacing } from "@assets/tokens";
import Button from "@components/Button";
import EmptyState from "@components/EmptyState";
import ErrorBanner from "@components/ErrorBanner";
import LoadingIndicator from "@components/LoadingIndicator";
import OfflineBanner from "@components/OfflineBanner";
import QueryBoundary from "@components/QueryBoundary";
import SkeletonRows from "@components/SkeletonRows";
import { useFooterInset } from "@hooks/useFooterInset";
import { usePullToRefresh } from "@hooks/usePullToRefresh";
import { openTab } from "@navigation/openTab";
import { ROUTE_NAMES } from "@navigation/routeNames";

/** Lists the items of an infinite `query`, and loads the next page near the end. */
const PagedActivityList = ({ query, renderItem, emptyTitle, emptyMessage }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footerInset = useFooterInset();
  const refreshProps = usePullToRefresh(query.refetch);

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  };

  const footer = query.isFetchingNextPage ? (
    <LoadingIndicator>
      <SkeletonRows rowCount={1} />
    </LoadingIndicator>
  ) : (
    <ErrorBanner
      error={query.isFetchNextPageError && query.error}
      onRetry={loadNextPage}
    />
  );

  const renderItems = (items) =>
    items.length === 0 ? (
      <EmptyState
        illustration="no-results"
        title={emptyTitle}
        message={emptyMessage}
      >
        <Button
          label={t("stars.openMap")}
          onPress={() => openTab(navigation, ROUTE_NAMES.MAP)}
        />
      </EmptyState>
    ) : (
      <FlashList
        data={items}
        keyExtractor={(item) => String(item.id)}
        renderItem={renderItem}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={<OfflineBanner message={t("stars.offline")} />}
        ListFooterComponent={footer}
        contentContainerStyle={{ paddingBottom: footerInset + spacing.gutter }}
        onEndReached={loadNextPage}
        {...refreshProps}
      />
    );

  return (
    <View style={styles.column}>
      <QueryBoundary query={query}>{renderItems}</QueryBoundary>
    </View>
  );
};

export default PagedActivityList;

const styles = StyleSheet.create({ column: { ...contentColumn, flex: 1 } });
