import { useState } from "react";
import { createId } from "@utils/createId";
import { useProfile } from "./useProfile";
import { useQueuedWrite } from "./useWriteQueue";

/** Returns `createPlan(values, mutateOptions)` for one new Plan, with its id and its mutation. */
export const useCreatePlan = () => {
  const { displayName } = useProfile();
  const [planId] = useState(createId);
  const creation = useQueuedWrite("createPlan");

  const createPlan = ({ title, city, range }, mutateOptions) =>
    creation.mutate(
      {
        planId,
        planTitle: title.trim(),
        ownerName: displayName,
        fields: { title: title.trim(), city, ...range },
      },
      mutateOptions,
    );

  return { planId, creation, createPlan };
};
