import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import TextLink from "@components/TextLink";
import { ROUTE_NAMES } from "@navigation/routeNames";

/** Links to the terms and the privacy notice, after the links in `children`. */
const LegalLinks = ({ children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      {children}
      {["terms", "privacy"].map((documentName) => (
        <TextLink
          key={documentName}
          role="link"
          label={t(`legal.${documentName}.title`)}
          onPress={() =>
            navigation.navigate(ROUTE_NAMES.LEGAL_DOCUMENT, { documentName })
          }
        />
      ))}
    </View>
  );
};

export default LegalLinks;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.gutter,
  },
});
