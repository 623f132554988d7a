import { FlashList } from "@shopify/flash-list";
import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { searchOptions } from "@utils/searchOptions";
import Icon from "./Icon";
import ListItem from "./ListItem";
import SearchField from "./SearchField";
import ThemedText from "./ThemedText";

/** A searchable list of `options`, each `{ value, title, subtitle?, aliases?, leading? }`. */
const OptionList = ({ options, value, onSelect }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");

  const renderOption = ({ item: option }) => (
    <ListItem
      role="radio"
      aria-checked={option.value === value}
      title={option.title}
      subtitle={option.subtitle}
      leading={option.leading}
      trailing={option.value === value && <Icon source={Check} color="link" />}
      onPress={() => onSelect(option.value)}
    />
  );

  return (
    <>
      <SearchField
        placeholder={t("common.search")}
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        key={query}
        data={searchOptions(options, query, value)}
        keyExtractor={(option) => option.value}
        renderItem={renderOption}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <ThemedText color="textSecondary">
            {t("common.noMatches", { query })}
          </ThemedText>
        }
      />
    </>
  );
};

export default OptionList;
