import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { PERSISTED_QUERY_OPTIONS } from "@api/queryClient";
import { QUERY_KEYS } from "@api/queryKeys";
import {
  grantConsent,
  listConsents,
  revokeConsent,
} from "@api/services/consentService";

const omitConsent = (consents = [], consentId) =>
  consents.filter((consent) => consent.id !== consentId);

/** Queries the active consents. */
export const useConsents = () =>
  useQuery({
    queryKey: QUERY_KEYS.consents,
    queryFn: listConsents,
    ...PERSISTED_QUERY_OPTIONS,
  });

/** Returns whether `recipient` has consent, or undefined while either is unknown. */
export const useHasConsent = (recipient) => {
  const { data: consents } = useConsents();
  return (
    recipient && consents?.some((consent) => consent.recipient === recipient)
  );
};

export const useGrantConsent = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: grantConsent,
    onSuccess: (consent) =>
      queryClient.setQueryData(QUERY_KEYS.consents, (consents) => [
        ...omitConsent(consents, consent.id),
        consent,
      ]),
  });
};

export const useRevokeConsent = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: revokeConsent,
    onSuccess: (_, consentId) =>
      queryClient.setQueryData(QUERY_KEYS.consents, (consents) =>
        omitConsent(consents, consentId),
      ),
  });
};
