import { useIsRestoring, useQueryClient } from "@tanstack/react-query";
import { createContext, useEffect, useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";
import { getApiSession, setApiSession, setApiUrl } from "@api/httpClient";
import { clearUserData } from "@api/queryClient";
import { QUERY_KEYS } from "@api/queryKeys";
import { useServices } from "@hooks/useServices";
import { markSignedIn, markSignedOut } from "@redux/slices/sessionSlice";
import { restorePreferences } from "@redux/store";

export const SessionContext = createContext(null);

const createSessionActions = ({ services, queryClient, dispatch }) => {
  const { apiUrl, credentialStore, storage, widget } = services;

  /** Removes the session from this device. Queued writes stay for the user's next sign-in. */
  const endSession = async (signOutReason = null) => {
    setApiSession(null);
    dispatch(markSignedOut(signOutReason));
    widget.clearSnapshot();
    await Promise.all([
      clearUserData(queryClient, storage),
      credentialStore.deleteCredentials(),
    ]);
  };

  // A socket also reports the revocation that follows a deliberate sign-out.
  const endRefusedSession = () => getApiSession() && endSession("refused");

  const activateSession = ({ userId, token }) => {
    setApiSession({ token, onUnauthorized: endRefusedSession });
    dispatch(markSignedIn(userId));
  };

  const startSession = async ({ token, profile }) => {
    const credentials = { userId: profile.id, token };
    await clearUserData(queryClient, storage);
    await credentialStore.saveCredentials(credentials);
    queryClient.setQueryData(QUERY_KEYS.profile, profile);
    activateSession(credentials);
  };

  const restoreSession = async () => {
    setApiUrl(apiUrl);
    await restorePreferences(storage, dispatch);
    const credentials = await credentialStore.loadCredentials();
    return credentials ? activateSession(credentials) : endSession();
  };

  return { startSession, endSession, restoreSession };
};

/** Renders `children` once the stored cache, preferences and session are restored. */
const SessionProvider = ({ children }) => {
  const services = useServices();
  const queryClient = useQueryClient();
  const dispatch = useDispatch();
  const isRestoringCache = useIsRestoring();
  const status = useSelector((state) => state.session.status);
  const actions = useMemo(
    () => createSessionActions({ services, queryClient, dispatch }),
    [services, queryClient, dispatch],
  );

  useEffect(() => {
    if (!isRestoringCache) {
      actions.restoreSession();
    }
  }, [actions, isRestoringCache]);

  return (
    <SessionContext value={actions}>
      {status !== "restoring" && children}
    </SessionContext>
  );
};

export default SessionProvider;
