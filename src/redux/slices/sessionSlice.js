import { createSlice } from "@reduxjs/toolkit";

export const sessionSlice = createSlice({
  name: "session",
  initialState: {
    /** "restoring", "signedOut" or "signedIn". */
    status: "restoring",
    userId: null,
    /** "refused", "deleted", or null if Sign-in has nothing to explain. */
    signOutReason: null,
    /** The path of an opened link that waits for sign-in and Onboarding. */
    pendingLinkPath: null,
  },
  reducers: {
    markSignedIn: (state, { payload: userId }) => {
      state.status = "signedIn";
      state.userId = userId;
    },
    markSignedOut: (state, { payload: signOutReason }) => {
      state.status = "signedOut";
      state.userId = null;
      state.signOutReason = signOutReason;
    },
    setPendingLinkPath: (state, { payload: path }) => {
      state.pendingLinkPath = path;
    },
  },
});

export const { markSignedIn, markSignedOut, setPendingLinkPath } =
  sessionSlice.actions;
