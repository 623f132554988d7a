import { useState } from "react";
import { createId } from "@utils/createId";
import { useProfile } from "./useProfile";
import { useQueuedWrite } from "./useWriteQueue";

/** Creates one Plan from the values of `usePlanForm`, then calls `onCreated(planId)`. */
export const useCreatePlan = (onCreated) => {
  const { displayName } = useProfile();
  const [planId] = useState(createId);
  const { mutate, isPending, error } = useQueuedWrite("createPlan");

  const createPlan = ({ title, city, range }) =>
    mutate(
      {
        planId,
        planTitle: title.trim(),
        ownerName: displayName,
        fields: { title: title.trim(), city, ...range },
      },
      { onSuccess: () => onCreated(planId) },
    );

  return { createPlan, isPending, error };
};
