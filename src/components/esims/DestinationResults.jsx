import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@assets/tokens";
import EmptyState from "@components/EmptyState";
import QueryBoundary from "@components/QueryBoundary";
import { useEsimSearch } from "@hooks/useEsimStore";
import { useFooterInset } from "@hooks/useFooterInset";
import DestinationRow from "./DestinationRow";

const DestinationResults = ({ query, selectedId, onOpen }) => {
  const { t } = useTranslation();
  const footerInset = useFooterInset();
  const searchQuery = useEsimSearch(query);

  const renderNoResults = () => (
    <EmptyState
      illustration="no-results"
      title={t("esims.store.noResultsTitle", { query })}
      message={t("esims.store.noResultsMessage")}
    />
  );

  // Every state is inside the list, so that it can scroll while the keyboard is open.
  return (
    <FlashList
      data={searchQuery.data}
      keyExtractor={(destination) => destination.id}
      renderItem={({ item }) => (
        <DestinationRow
          destination={item}
          isSelected={item.id === selectedId}
          onOpen={onOpen}
        />
      )}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      style={styles.list}
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingBottom: footerInset,
      }}
      ListEmptyComponent={
        <QueryBoundary
          query={searchQuery}
          errorTitle={t("esims.store.loadFailed")}
          offlineMessage={t("esims.store.offline")}
        >
          {renderNoResults}
        </QueryBoundary>
      }
    />
  );
};

export default DestinationResults;

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter },
});
