import { useContext } from "react";
import { SessionContext } from "@context/SessionProvider";

/** Returns `startSession(sessionRead)` and `endSession(signOutReason)`. */
export const useSession = () => useContext(SessionContext);
