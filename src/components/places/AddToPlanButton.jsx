import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";

const AddToPlanButton = ({ place, visitAt, partySize, ...buttonProps }) => {
  const { t } = useTranslation();
  return <Button label={t("places.addToPlan")} icon={Plus} {...buttonProps} />;
};

export default AddToPlanButton;
