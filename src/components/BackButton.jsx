import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { useTranslation } from "react-i18next";
import IconButton from "./IconButton";

const BackButton = (buttonProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      label={t("common.back")}
      icon={ArrowLeft}
      onPress={() => navigation.goBack()}
      {...buttonProps}
    />
  );
};

export default BackButton;
