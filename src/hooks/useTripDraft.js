import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { QUERY_KEYS } from "@api/queryKeys";
import {
  applyTripDraft,
  getTripDraft,
  saveTripDraft,
} from "@api/services/tripService";
import { announceText } from "@utils/announceText";

export const useTripDraft = (draftId) =>
  useQuery({
    queryKey: QUERY_KEYS.tripDraft(draftId),
    queryFn: () => getTripDraft(draftId),
  });

/** Saves a draft as a Plan, or applies a proposed change to its Plan. */
export const useAcceptTripDraft = (trip) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const queryKeys = [
    QUERY_KEYS.chatMessages,
    QUERY_KEYS.plans,
    QUERY_KEYS.today,
  ];

  return useMutation({
    mutationFn: () =>
      trip.isProposal ? applyTripDraft(trip.id) : saveTripDraft(trip.id),
    // The card shows its new status. A toast would cover its Open Plan button.
    onSuccess: ({ status }) => announceText(t(`trips.status.${status}`)),
    // The mutation stays pending until the thread has the card's new status.
    onSettled: () =>
      Promise.all(
        queryKeys.map((queryKey) =>
          queryClient.invalidateQueries({ queryKey }),
        ),
      ),
  });
};
