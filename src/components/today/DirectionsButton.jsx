import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";
import IconButton from "@components/IconButton";
import { useDirections } from "@hooks/useDirections";

const DirectionsButton = ({ place }) => {
  const { t } = useTranslation();
  const { openDirections } = useDirections(place);

  return (
    <IconButton
      label={t("today.directions")}
      icon={Navigation}
      variant="primary"
      onPress={openDirections}
    />
  );
};

export default DirectionsButton;
