import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { ROUTE_NAMES } from "@navigation/routeNames";

/** Sends a one-time code with `sendCode`, then opens code entry. `provider` is "email" or "phone". */
export const useCodeRequest = (provider, sendCode) => {
  const navigation = useNavigation();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: sendCode,
  });

  const openCodeEntry = (challenge) =>
    navigation.navigate(ROUTE_NAMES.VERIFY_CODE, { provider, ...challenge });

  return {
    isPending,
    error,
    // A second request would invalidate the code of the first.
    submit: () => !isPending && mutate(undefined, { onSuccess: openCodeEntry }),
    clearError: () => error && reset(),
  };
};
