import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useTranslation } from "react-i18next";
import IconButton from "@components/IconButton";
import { useRoom } from "@hooks/useRoom";
import PanelButton from "./PanelButton";

/** `hint` is the result of `useHint`. Renders nothing in a room without hints. */
const HintButton = ({ hint, isIconOnly = false }) => {
  const { t } = useTranslation();
  const { snapshot, canAct } = useRoom();
  const ButtonComponent = isIconOnly ? IconButton : PanelButton;

  if (!snapshot.options.hasHints) {
    return null;
  }
  return (
    <ButtonComponent
      variant={hint.action ? "secondary" : "muted"}
      label={t(hint.action ? "games.table.showMove" : "games.table.hint")}
      icon={Lightbulb}
      disabled={!canAct || hint.isLoading}
      onPress={hint.revealNextStep}
    />
  );
};

export default HintButton;
