import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { contentColumn, spacing } from "@assets/tokens";
import EmptyState from "@components/EmptyState";
import ScrollContent from "@components/ScrollContent";
import SearchField from "@components/SearchField";
import { useDebouncedValue } from "@hooks/useDebouncedValue";
import { useHasEsimStore } from "@hooks/useEsimStore";
import DestinationResults from "./DestinationResults";
import StoreHome from "./StoreHome";

const Store = ({ selectedId, onOpenDestination }) => {
  const { t } = useTranslation();
  const hasStore = useHasEsimStore();
  const [text, setText] = useState("");
  const query = useDebouncedValue(text.trim());

  if (!hasStore) {
    return (
      <ScrollContent>
        <EmptyState
          illustration="empty-esims"
          title={t("esims.store.closedTitle")}
          message={t("esims.store.closedMessage")}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder={t("esims.store.search")}
          value={text}
          onChangeText={setText}
        />
      </View>
      {query ? (
        <KeyboardAvoidingView
          automaticOffset
          behavior="padding"
          style={styles.results}
        >
          <DestinationResults
            query={query}
            selectedId={selectedId}
            onOpen={onOpenDestination}
          />
        </KeyboardAvoidingView>
      ) : (
        <StoreHome
          selectedId={selectedId}
          onOpenDestination={onOpenDestination}
        />
      )}
    </>
  );
};

export default Store;

const styles = StyleSheet.create({
  search: { ...contentColumn, paddingVertical: spacing.xs },
  results: { ...contentColumn, flex: 1, paddingTop: spacing.sm },
});
