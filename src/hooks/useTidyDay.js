import { useMutation, useQueryClient } from "@tanstack/react-query";
import { QUERY_KEYS } from "@api/queryKeys";
import { applyTripDraft, tidyPlanDay } from "@api/services/tripService";
import i18n from "@i18n";
import { displayToast } from "@utils/displayToast";
import { getErrorMessage } from "@utils/getErrorMessage";
import { formatDuration } from "@utils/measures";
import { useIsOnline } from "./useIsOnline";

const describeResult = ({
  unscheduledNames,
  savedTravelMinutes,
  undoDraftId,
}) => {
  if (unscheduledNames.length > 0) {
    return i18n.t("trips.tidy.unscheduled", {
      count: unscheduledNames.length,
      name: unscheduledNames[0],
    });
  }
  if (savedTravelMinutes > 0) {
    const duration = formatDuration(savedTravelMinutes);
    return i18n.t("trips.tidy.shortened", { duration });
  }
  return i18n.t(undoDraftId ? "trips.tidy.done" : "trips.tidy.unchanged");
};

const displayError = (error) =>
  displayToast(getErrorMessage(error), { tone: "danger" });

/** `tidyDay(day)` reorders a day of the Plan and reports the outcome in a toast with Undo. */
export const useTidyDay = (planId) => {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const refetchPlans = () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: QUERY_KEYS.plans }),
      queryClient.invalidateQueries({ queryKey: QUERY_KEYS.today }),
    ]);

  const undoMutation = useMutation({
    mutationFn: applyTripDraft,
    onSuccess: refetchPlans,
    onError: displayError,
  });
  const tidyMutation = useMutation({
    mutationFn: (day) => tidyPlanDay(planId, day),
    onSuccess: async (result) => {
      await refetchPlans();
      displayToast(describeResult(result), {
        tone: result.unscheduledNames.length > 0 ? "warning" : "success",
        action: result.undoDraftId && {
          label: i18n.t("common.undo"),
          onPress: () => undoMutation.mutate(result.undoDraftId),
        },
      });
    },
    onError: displayError,
  });

  return {
    tidyDay: (day) =>
      isOnline
        ? tidyMutation.mutate(day)
        : displayToast(i18n.t("trips.tidy.offline"), { tone: "warning" }),
    tidyingDay: tidyMutation.isPending ? tidyMutation.variables : null,
  };
};
