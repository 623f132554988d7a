import { useTranslation } from "react-i18next";
import ChoiceField from "./ChoiceField";

const BOT_LEVELS = ["easy", "medium", "hard"];

const BotLevelField = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <ChoiceField
      label={t("games.options.level")}
      values={BOT_LEVELS}
      getLabel={(level) => t(`games.options.levels.${level}`)}
      value={value}
      onChange={onChange}
    />
  );
};

export default BotLevelField;
