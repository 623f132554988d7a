import i18n from "@i18n";
import { formatList, getSeatName, translateForSeat } from "./roomText";

/** Returns the seats from first to last, each with its score and a note on its remaining tiles. */
export const listStandings = ({ game, view }) => {
  const isDominoes = game === "dominoes";
  const standings = view.revealed.hands.map((tiles, seatIndex) => ({
    seatIndex,
    tiles,
    isWinner: view.winnerSeats.includes(seatIndex),
    score: isDominoes ? view.scores[seatIndex] : view.penalties[seatIndex],
    note: isDominoes
      ? i18n.t("games.results.pipsLeft", { count: view.pipCounts[seatIndex] })
      : i18n.t(`games.results.ranks.${view.ranks[seatIndex]}`),
  }));
  return standings.sort((first, second) =>
    isDominoes
      ? second.score - first.score
      : view.ranks[first.seatIndex] - view.ranks[second.seatIndex],
  );
};

export const describeRound = (snapshot) => {
  const { winnerSeat, award, isBlocked } = snapshot.view.outcome;
  if (winnerSeat === null) {
    return {
      title: i18n.t("games.results.tiedRound"),
      summary: i18n.t("games.results.tiedRoundSummary"),
    };
  }
  return {
    title: translateForSeat(snapshot, winnerSeat, "games.results.roundAward", {
      award,
    }),
    summary: isBlocked
      ? i18n.t("games.results.blockedRound")
      : translateForSeat(snapshot, winnerSeat, "games.results.wentOut"),
  };
};

const summarizeMatch = (snapshot) => {
  const { game, view } = snapshot;
  if (game === "dominoes") {
    return i18n.t("games.results.reachedTarget", {
      target: view.targetScore,
      count: view.roundNumber,
    });
  }
  if (view.handSizes.includes(0)) {
    return translateForSeat(
      snapshot,
      view.winnerSeats[0],
      "games.results.wentOut",
    );
  }
  return i18n.t(
    view.remainingTurnCount === 0
      ? "games.results.turnLimit"
      : "games.results.allPassed",
  );
};

export const describeMatch = (snapshot) => {
  const { seats, ownSeatIndex, view } = snapshot;
  const hasWon = view.winnerSeats.includes(ownSeatIndex);
  const names = view.winnerSeats
    .filter((seatIndex) => seatIndex !== ownSeatIndex)
    .map((seatIndex) => getSeatName(seats, seatIndex));
  return {
    hasWon,
    title: i18n.t(hasWon ? "games.results.won" : "games.results.lost", {
      names: formatList(
        hasWon ? [i18n.t("games.seats.you"), ...names] : names,
        "and",
      ),
    }),
    summary: summarizeMatch(snapshot),
  };
};
