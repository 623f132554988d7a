import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Screen from "@components/Screen";
import ScrollContent from "@components/ScrollContent";
import SectionHeader from "@components/SectionHeader";
import ThemedText from "@components/ThemedText";
import PlaceSourceCredits from "./PlaceSourceCredits";

/** `documentName` is "privacy", "terms" or "credits". */
const LegalDocument = ({ documentName, hasBackButton }) => {
  const { t } = useTranslation();
  const { title, sections } = t(`legal.${documentName}`, {
    returnObjects: true,
  });

  return (
    <Screen title={title} hasBackButton={hasBackButton}>
      <ScrollContent>
        {documentName === "credits" && <PlaceSourceCredits />}
        {sections.map(({ heading, text }) => (
          <View key={heading}>
            <SectionHeader title={heading} />
            <ThemedText color="textOnAccent">{text}</ThemedText>
          </View>
        ))}
      </ScrollContent>
    </Screen>
  );
};

export default LegalDocument;
