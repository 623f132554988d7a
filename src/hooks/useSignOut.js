import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { deleteAccount } from "@api/services/profileService";
import { revokeSession } from "@api/services/sessionService";
import { SIGN_OUT_MUTATION_KEY } from "@context/SessionProvider";
import { displayToast } from "@utils/displayToast";
import { useSession } from "./useSession";
import { useWriteQueue } from "./useWriteQueue";

/** Returns a function that removes all of the user's data from this device. */
const useClearDevice = () => {
  const { endSession } = useSession();
  const writeQueue = useWriteQueue();

  return async () => {
    await writeQueue.clear();
    await endSession();
  };
};

/** Signs out of this device even if the server is unreachable. */
export const useSignOut = () =>
  useMutation({
    mutationKey: SIGN_OUT_MUTATION_KEY,
    mutationFn: revokeSession,
    onSettled: useClearDevice(),
  });

export const useDeleteAccount = () => {
  const { t } = useTranslation();
  const clearDevice = useClearDevice();

  return useMutation({
    mutationKey: SIGN_OUT_MUTATION_KEY,
    mutationFn: deleteAccount,
    onSuccess: async () => {
      await clearDevice();
      displayToast(t("profile.deletion.done"));
    },
  });
};
