import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { storePlan } from "@api/planCache";
import { regeneratePlanLinks } from "@api/services/guestService";
import { exportPlanCalendar } from "@api/services/planService";
import { formatDateRange } from "@utils/dates";
import { useServices } from "./useServices";

/** Returns a function that shares the Plan's link, or the personal link of a `guest`. */
export const useSharePlanLink = (plan) => {
  const { t } = useTranslation();
  const { sharing } = useServices();

  return (guest) =>
    sharing.shareLink({
      message: t(
        guest
          ? "plans.detail.personalShareMessage"
          : "plans.detail.shareMessage",
        {
          name: guest?.name,
          title: plan.title,
          dates: formatDateRange(plan.startDate, plan.endDate),
        },
      ),
      url: guest ? guest.invitationUrl : plan.shareUrl,
    });
};

export const useLinkRegeneration = (planId) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => regeneratePlanLinks(planId),
    onSuccess: (plan) => storePlan(queryClient, planId, plan),
  });
};

export const useCalendarExport = (plan) => {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async () =>
      sharing.shareTextFile({
        baseName: `roamlark-${plan.startDate}`,
        mimeType: "text/calendar",
        text: await exportPlanCalendar(plan.id),
      }),
  });
};
