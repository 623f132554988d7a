import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconButton from "@components/IconButton";
import PlanMenuSheet from "./PlanMenuSheet";

const PlanMenuButton = ({ plan, onRemoved }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        label={t("plans.menu.open")}
        icon={Ellipsis}
        variant="onCover"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PlanMenuSheet
          plan={plan}
          onRemoved={onRemoved}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default PlanMenuButton;
