import { useTranslation } from "react-i18next";
import LegalDocument from "@components/legal/LegalDocument";
import Screen from "@components/Screen";
import ScrollContent from "@components/ScrollContent";

const LegalDocumentScreen = ({ route }) => {
  const { documentName } = route.params;
  const { t } = useTranslation();

  return (
    <Screen title={t(`legal.${documentName}.title`)} hasBackButton>
      <ScrollContent>
        <LegalDocument documentName={documentName} />
      </ScrollContent>
    </Screen>
  );
};

export default LegalDocumentScreen;
