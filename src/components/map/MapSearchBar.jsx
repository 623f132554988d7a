import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@assets/tokens";
import IconButton from "@components/IconButton";
import SearchField from "@components/SearchField";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useNearestCity } from "@hooks/useCities";
import { useThemedStyles } from "@hooks/useTheme";

const MapSearchBar = ({ center, isSearching, onCancel, ...fieldProps }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { isLandscapePhone } = useBreakpoint();
  const { data: city } = useNearestCity(center);

  return (
    <View
      style={[
        styles.row,
        isLandscapePhone &&
          (isSearching ? styles.fullWidth : styles.besideFilters),
      ]}
    >
      {isSearching && (
        <IconButton
          label={t("map.search.cancel")}
          icon={ArrowLeft}
          onPress={onCancel}
        />
      )}
      <SearchField
        placeholder={
          center && city
            ? t("map.search.inCity", { city: city.name })
            : t("map.search.anywhere")
        }
        style={styles.field}
        frameStyle={styles.frame}
        {...fieldProps}
      />
    </View>
  );
};

export default MapSearchBar;

const createStyles = ({ elevation }) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.sm,
      marginHorizontal: spacing.gutter,
    },
    fullWidth: { flexGrow: 1 },
    besideFilters: { width: "40%", marginRight: 0 },
    field: { flex: 1 },
    frame: { ...elevation.raised, borderRadius: radii.full },
  });
