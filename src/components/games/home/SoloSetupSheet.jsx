import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import BottomSheet from "@components/BottomSheet";
import Button from "@components/Button";
import BotLevelField from "@components/games/BotLevelField";
import ChoiceField from "@components/games/ChoiceField";
import RuleFields from "@components/games/RuleFields";
import { useIsOnline } from "@hooks/useIsOnline";
import { MAX_SEAT_COUNT } from "@utils/games/rooms";

const COMPUTER_COUNTS = [1, 2, 3];
const PARTNERS_COMPUTER_COUNT = MAX_SEAT_COUNT - 1;

const SoloSetupSheet = ({ game, setup, onChange, onPlay, onClose }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { options, soloOpponents } = setup;

  const changeOptions = (nextOptions) => {
    const count = nextOptions.hasPartners
      ? PARTNERS_COMPUTER_COUNT
      : soloOpponents.count;
    onChange({
      options: nextOptions,
      soloOpponents: { ...soloOpponents, count },
    });
  };
  const changeCount = (count) => {
    const hasPartners =
      options.hasPartners && count === PARTNERS_COMPUTER_COUNT;
    onChange({
      options: { ...options, hasPartners },
      soloOpponents: { ...soloOpponents, count },
    });
  };

  return (
    <BottomSheet
      title={t("games.home.soloOptions", { game: t(`games.names.${game}`) })}
      footer={
        <Button
          label={t("games.home.playSolo")}
          icon={Play}
          disabled={!isOnline}
          onPress={onPlay}
        />
      }
      onClose={onClose}
    >
      <BotLevelField
        value={soloOpponents.level}
        onChange={(level) =>
          onChange({ options, soloOpponents: { ...soloOpponents, level } })
        }
      />
      <ChoiceField
        label={t("games.options.computerCount")}
        values={COMPUTER_COUNTS}
        getLabel={String}
        value={soloOpponents.count}
        onChange={changeCount}
      />
      <RuleFields game={game} options={options} onChange={changeOptions} />
    </BottomSheet>
  );
};

export default SoloSetupSheet;
