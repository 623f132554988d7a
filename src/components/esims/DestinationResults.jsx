import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import EmptyState from "@components/EmptyState";
import QueryBoundary from "@components/QueryBoundary";
import { useEsimSearch } from "@hooks/useEsimStore";
import { useFooterInset } from "@hooks/useFooterInset";
import DestinationRow from "./DestinationRow";

const DestinationResults = ({ query, onOpen }) => {
  const { t } = useTranslation();
  const footerInset = useFooterInset();
  const searchQuery = useEsimSearch(query);

  return (
    <QueryBoundary query={searchQuery} errorTitle={t("esims.store.loadFailed")}>
      {(destinations) => (
        <FlashList
          data={destinations}
          keyExtractor={(destination) => destination.id}
          renderItem={({ item }) => (
            <DestinationRow destination={item} onOpen={onOpen} />
          )}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: footerInset }}
          ListEmptyComponent={
            <EmptyState
              illustration="no-results"
              title={t("esims.store.noResultsTitle", { query })}
              message={t("esims.store.noResultsMessage")}
            />
          }
        />
      )}
    </QueryBoundary>
  );
};

export default DestinationResults;
