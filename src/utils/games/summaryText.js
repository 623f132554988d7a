/** Text for a room in the Games tab's list. */
import { format } from "date-fns/format";
import i18n from "@i18n";
import { toCalendarDate } from "@utils/dates";
import { formatRecentDate } from "@utils/formatRecentDate";
import { joinFacts } from "@utils/placeText";
import { formatList } from "./roomText";

/** Returns "Dominoes · All Fives" or "Tile Rummy · Quick". */
export const formatSoloTitle = ({ game, options }) =>
  joinFacts([
    i18n.t(`games.names.${game}`),
    game === "dominoes"
      ? i18n.t(`games.options.variants.${options.variant}`)
      : i18n.t(`games.options.modes.${options.mode}`),
  ]);

export const describeOpponents = ({ code, otherPlayerNames, soloBotLevel }) => {
  if (soloBotLevel) {
    return joinFacts([
      i18n.t("games.home.solo"),
      i18n.t(`games.options.levels.${soloBotLevel}`),
    ]);
  }
  return otherPlayerNames.length > 0
    ? i18n.t("games.home.withPlayers", {
        names: formatList(otherPlayerNames, "and"),
      })
    : i18n.t("games.home.roomCode", { code });
};

/** Returns "18–7 · 4 tiles · today 14:05", in the phone's time zone. */
export const describeProgress = ({ progress, updatedAt }) => {
  const updateTime = new Date(updatedAt);
  return joinFacts([
    progress.scores.join("–"),
    i18n.t("games.seats.tileCount", { count: progress.ownTileCount }),
    i18n.t("games.home.lastPlayed", {
      date: formatRecentDate(toCalendarDate(updateTime)),
      time: format(updateTime, "HH:mm"),
    }),
  ]);
};
