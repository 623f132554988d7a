import { useWriteEntries } from "./useWriteQueue";

/** Returns the queued writes that the server refused. They stay until the user discards them. */
export const useRefusedWrites = () =>
  useWriteEntries().filter((entry) => entry.error);
