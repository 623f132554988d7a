import { FlashList } from "@shopify/flash-list";
import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Icon from "./Icon";
import ListItem from "./ListItem";
import SearchField from "./SearchField";
import ThemedText from "./ThemedText";

const normalizeText = (text) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .trim();

/** A searchable list of `options`, each `{ value, title, subtitle?, leading? }`. */
const OptionList = ({ options, value, onSelect }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const matchingOptions = options.filter((option) =>
    normalizeText(`${option.title} ${option.subtitle ?? ""}`).includes(
      normalizeText(query),
    ),
  );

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
        data={matchingOptions}
        keyExtractor={(option) => option.value}
        renderItem={renderOption}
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
