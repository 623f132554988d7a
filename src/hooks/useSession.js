import { useContext } from "react";
import { SessionContext } from "@context/SessionProvider";

/** Returns `startSession(sessionRead)` and `endSession()`. */
export const useSession = () => useContext(SessionContext);
