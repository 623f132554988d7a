import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Badge from "@components/Badge";

/** Shows those of `tags` that have a label, such as diets and access. */
const PlaceFeatures = ({ tags }) => {
  const { t } = useTranslation();
  const labelsByTag = t("places.features", { returnObjects: true });
  const featureTags = Object.keys(labelsByTag).filter((tag) =>
    tags.includes(tag),
  );

  return (
    featureTags.length > 0 && (
      <View style={styles.row}>
        {featureTags.map((tag) => (
          <Badge key={tag} label={labelsByTag[tag]} />
        ))}
      </View>
    )
  );
};

export default PlaceFeatures;

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.tight },
});
