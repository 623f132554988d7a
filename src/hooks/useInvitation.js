import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { storePlan } from "@api/planCache";
import { QUERY_KEYS } from "@api/queryKeys";
import { answerInvitation, getInvitation } from "@api/services/guestService";

export const useInvitation = (token) =>
  useQuery({
    queryKey: QUERY_KEYS.invitation(token),
    queryFn: () => getInvitation(token),
    // The link can be revoked, or the user can join or leave, before it is opened again.
    gcTime: 0,
  });

export const useInvitationAnswer = (token) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (answer) => answerInvitation(token, answer),
    onSuccess: (plan) => storePlan(queryClient, plan.id, plan),
  });
};
