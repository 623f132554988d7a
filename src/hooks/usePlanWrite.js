import { useMutation } from "@tanstack/react-query";
import { useWriteQueue } from "./useWriteQueue";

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
