import { useTranslation } from "react-i18next";
import ListItem from "@components/ListItem";
import Toggle from "@components/Toggle";
import ChoiceField from "./ChoiceField";

const MODES = ["quick", "classic"];
const DOMINO_VARIANTS = ["draw", "block", "all_fives"];

const RuleFields = ({ game, options, onChange }) => {
  const { t } = useTranslation();
  const isDominoes = game === "dominoes";
  const changeVariant = (variant) =>
    onChange({
      ...options,
      variant,
      hasPartners: options.hasPartners && variant !== "draw",
    });

  return (
    <>
      {isDominoes && (
        <ChoiceField
          label={t("games.options.variant")}
          hint={t(`games.options.variantHints.${options.variant}`)}
          values={DOMINO_VARIANTS}
          getLabel={(variant) => t(`games.options.variants.${variant}`)}
          value={options.variant}
          onChange={changeVariant}
        />
      )}
      <ChoiceField
        label={t("games.options.mode")}
        hint={t(`games.options.modeHints.${game}.${options.mode}`)}
        values={MODES}
        getLabel={(mode) => t(`games.options.modes.${mode}`)}
        value={options.mode}
        onChange={(mode) => onChange({ ...options, mode })}
      />
      {isDominoes && (
        <ListItem
          title={t("games.options.partners")}
          subtitle={t("games.options.partnersHint")}
          trailing={
            <Toggle
              label={t("games.options.partners")}
              value={options.hasPartners}
              disabled={options.variant === "draw"}
              onValueChange={(hasPartners) =>
                onChange({ ...options, hasPartners })
              }
            />
          }
        />
      )}
    </>
  );
};

export default RuleFields;
