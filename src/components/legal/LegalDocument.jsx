import { useTranslation } from "react-i18next";
import { View } from "react-native";
import SectionHeader from "@components/SectionHeader";
import ThemedText from "@components/ThemedText";

/** `documentName` is "privacy", "terms" or "credits". */
const LegalDocument = ({ documentName }) => {
  const { t } = useTranslation();

  return (
    <>
      {t(`legal.${documentName}.sections`, { returnObjects: true }).map(
        ({ heading, text }) => (
          <View key={heading}>
            <SectionHeader title={heading} />
            <ThemedText color="textOnAccent">{text}</ThemedText>
          </View>
        ),
      )}
    </>
  );
};

export default LegalDocument;
