import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import CountryFlag from "@components/CountryFlag";
import Heading from "@components/Heading";
import TextLink from "@components/TextLink";
import ThemedText from "@components/ThemedText";
import { formatEsimTitle } from "@utils/esims/packageText";
import CoverageSheet from "./CoverageSheet";

const DestinationHeading = ({ destination }) => {
  const { t } = useTranslation();
  const [isCoverageOpen, setIsCoverageOpen] = useState(false);

  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <Heading style={styles.title}>{formatEsimTitle(destination)}</Heading>
        <CountryFlag countryCode={destination.countryCode} />
      </View>
      <ThemedText variant="bodySmall" color="textSecondary">
        {t("esims.packages.subtitle")}
      </ThemedText>
      {!destination.countryCode && (
        <TextLink
          label={t("esims.packages.seeCoverage", {
            count: destination.countries.length,
          })}
          onPress={() => setIsCoverageOpen(true)}
          style={styles.coverageLink}
        />
      )}
      {isCoverageOpen && (
        <CoverageSheet
          destination={destination}
          onClose={() => setIsCoverageOpen(false)}
        />
      )}
    </View>
  );
};

export default DestinationHeading;

const styles = StyleSheet.create({
  block: { gap: spacing.xxs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
  coverageLink: { alignSelf: "flex-start", marginBottom: -spacing.sm },
});
