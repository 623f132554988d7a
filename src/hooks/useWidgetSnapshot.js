import { buildWidgetSnapshot } from "@utils/widgetSnapshot";
import { useAgenda } from "./useAgenda";
import { useNow } from "./useNow";
import { useStars } from "./useStars";

const CLOCK_INTERVAL_MS = 60_000;

/** Queries the Home Screen widget's content. It has no data until Stars and Today have loaded. */
export const useWidgetSnapshot = () => {
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const starsQuery = useStars();
  const agendaQuery = useAgenda(nowMs);
  const stars = starsQuery.data;
  const agenda = agendaQuery.data;
  const { error, isError, isPaused } = stars ? agendaQuery : starsQuery;

  return {
    data: stars && agenda && buildWidgetSnapshot({ stars, agenda, nowMs }),
    error,
    isError,
    isPaused,
    refetch: () => Promise.all([starsQuery.refetch(), agendaQuery.refetch()]),
  };
};
