import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { contentColumn, spacing } from "@assets/tokens";
import Button from "@components/Button";
import EmptyState from "@components/EmptyState";
import NextPageFooter from "@components/NextPageFooter";
import OfflineBanner from "@components/OfflineBanner";
import QueryBoundary from "@components/QueryBoundary";
import ScrollContent from "@components/ScrollContent";
import { useFooterInset } from "@hooks/useFooterInset";
import { usePullToRefresh } from "@hooks/usePullToRefresh";
import { openTab } from "@navigation/openTab";
import { ROUTE_NAMES } from "@navigation/routeNames";

/** Lists `items`, and loads the next page of the infinite `query` near the end. */
const PagedActivityList = ({
  query,
  items,
  renderItem,
  emptyTitle,
  emptyMessage,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footerInset = useFooterInset();
  const refreshProps = usePullToRefresh(query.refetch);

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  };

  const renderEmptyState = () => (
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
  );

  if (items.length === 0) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        <QueryBoundary query={query}>{renderEmptyState}</QueryBoundary>
      </ScrollContent>
    );
  }
  return (
    <View style={styles.column}>
      <FlashList
        data={items}
        keyExtractor={(item) => String(item.id)}
        renderItem={renderItem}
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<OfflineBanner message={t("stars.offline")} />}
        ListFooterComponent={
          <NextPageFooter query={query} onRetry={loadNextPage} />
        }
        contentContainerStyle={{ paddingBottom: footerInset + spacing.gutter }}
        onEndReached={loadNextPage}
        {...refreshProps}
      />
    </View>
  );
};

export default PagedActivityList;

const styles = StyleSheet.create({ column: { ...contentColumn, flex: 1 } });
