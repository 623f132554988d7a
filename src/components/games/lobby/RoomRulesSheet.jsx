import { useTranslation } from "react-i18next";
import BottomSheet from "@components/BottomSheet";
import Button from "@components/Button";
import RuleFields from "@components/games/RuleFields";
import ListItem from "@components/ListItem";
import Toggle from "@components/Toggle";
import { useRoom } from "@hooks/useRoom";

const RoomRulesSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { snapshot, pendingCommand, configureRoom } = useRoom();
  // Building on an unconfirmed change keeps a quick second tap from undoing the first.
  const options = pendingCommand?.change?.options ?? snapshot.options;
  const saveOptions = (nextOptions) =>
    configureRoom({ type: "set_options", options: nextOptions });

  return (
    <BottomSheet
      title={t("games.options.title")}
      footer={<Button label={t("common.done")} onPress={onClose} />}
      onClose={onClose}
    >
      <RuleFields
        game={snapshot.game}
        options={options}
        onChange={saveOptions}
      />
      <ListItem
        title={t("games.options.hints")}
        subtitle={t("games.options.hintsHint")}
        trailing={
          <Toggle
            label={t("games.options.hints")}
            value={options.hasHints}
            onValueChange={(hasHints) => saveOptions({ ...options, hasHints })}
          />
        }
      />
    </BottomSheet>
  );
};

export default RoomRulesSheet;
