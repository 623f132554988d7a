import { useEffect, useState } from "react";

export const AWARD_DURATION_MS = 2800;

/** Returns `{ points, balance }` for `AWARD_DURATION_MS` after each increase of `balance`. */
export const useStarAward = (balance) => {
  const [previousBalance, setPreviousBalance] = useState(balance);
  const [award, setAward] = useState(null);

  if (balance !== previousBalance) {
    setPreviousBalance(balance);
    if (balance > previousBalance) {
      setAward({ points: balance - previousBalance, balance });
    }
  }

  useEffect(() => {
    const timer = award && setTimeout(() => setAward(null), AWARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [award]);

  return award;
};
