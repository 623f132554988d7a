import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import Icon from "./Icon";
import IconButton from "./IconButton";
import TextField from "./TextField";

const MAX_QUERY_LENGTH = 100;

const SearchField = ({ placeholder, value, onChangeText, ...fieldProps }) => {
  const { t } = useTranslation();

  return (
    <TextField
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      returnKeyType="search"
      leading={<Icon source={Search} color="textSecondary" />}
      trailing={
        value !== "" && (
          <IconButton
            label={t("common.clearSearch")}
            icon={X}
            variant="subtle"
            onPress={() => onChangeText("")}
          />
        )
      }
      {...fieldProps}
    />
  );
};

export default SearchField;
