import LegalDocument from "@components/legal/LegalDocument";

const LegalDocumentScreen = ({ route }) => (
  <LegalDocument documentName={route.params.documentName} hasBackButton />
);

export default LegalDocumentScreen;
