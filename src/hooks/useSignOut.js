import { useMutation } from "@tanstack/react-query";
import { deleteAccount } from "@api/services/profileService";
import { revokeSession } from "@api/services/sessionService";
import { useSession } from "./useSession";
import { useWriteQueue } from "./useWriteQueue";

/** Returns a function that removes all of the user's data from this device. */
const useClearDevice = (signOutReason) => {
  const { endSession } = useSession();
  const writeQueue = useWriteQueue();

  return async () => {
    await writeQueue.clear();
    await endSession(signOutReason);
  };
};

/** Signs out of this device even if the server is unreachable. */
export const useSignOut = () =>
  useMutation({ mutationFn: revokeSession, onSettled: useClearDevice() });

export const useDeleteAccount = () =>
  useMutation({
    mutationFn: deleteAccount,
    onSuccess: useClearDevice("deleted"),
  });
