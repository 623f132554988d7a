import { useMutation } from "@tanstack/react-query";
import { displayToast } from "@utils/displayToast";
import { getErrorMessage } from "@utils/getErrorMessage";
import { useWriteQueue } from "./useWriteQueue";

/** Mutation options for a write that has no form in which to show a refusal. */
export const TOAST_ON_ERROR = {
  onError: (error) => displayToast(getErrorMessage(error), { tone: "danger" }),
};

/**
 * Returns a mutation for one of `planWrites` on `plan`. The write shows at once and can unmount
 * its caller, so callbacks belong in `mutationOptions`: those of `mutate` would not run.
 */
export const usePlanWrite = (kind, plan, mutationOptions) => {
  const writeQueue = useWriteQueue();
  return useMutation({
    mutationFn: (payload) =>
      writeQueue.submit(kind, {
        planId: plan.id,
        planTitle: plan.title,
        ...payload,
      }),
    ...mutationOptions,
  });
};
