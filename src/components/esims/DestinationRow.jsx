import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radii, sizes, spacing } from "@assets/tokens";
import CountryFlag from "@components/CountryFlag";
import ListItem from "@components/ListItem";
import { useThemedStyles } from "@hooks/useTheme";
import DestinationThumbnail from "./DestinationThumbnail";

const DestinationRow = ({ destination, isSelected, onOpen }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { id, name, countryCode, matchedName, lowestPrice } = destination;
  const sizeText = countryCode
    ? t("esims.store.packageCount", { count: destination.packageCount })
    : t("esims.countryCount", { count: destination.countryCount });

  return (
    <ListItem
      title={name}
      subtitle={
        matchedName ? t("esims.store.covers", { name: matchedName }) : sizeText
      }
      value={t("esims.store.fromPrice", { price: lowestPrice.text })}
      leading={
        countryCode ? (
          <View style={styles.flagTile}>
            <CountryFlag countryCode={countryCode} />
          </View>
        ) : (
          <DestinationThumbnail destination={destination} />
        )
      }
      aria-selected={isSelected}
      onPress={() => onOpen(id)}
      style={isSelected && styles.selected}
    />
  );
};

export default DestinationRow;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    selected: {
      marginHorizontal: -spacing.sm,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.md,
      backgroundColor: colors.accentSubtle,
    },
    flagTile: {
      alignItems: "center",
      justifyContent: "center",
      width: sizes.control,
      height: sizes.control,
      borderRadius: radii.sm,
      backgroundColor: colors.surfaceMuted,
    },
  });
