import { createSlice } from "@reduxjs/toolkit";

export const sessionSlice = createSlice({
  name: "session",
  initialState: {
    /** "restoring", "signedOut" or "signedIn". */
    status: "restoring",
    userId: null,
    /** The path of an opened link that waits for sign-in and Onboarding. */
    pendingLinkPath: null,
  },
  reducers: {
    markSignedIn: (state, { payload: userId }) => {
      state.status = "signedIn";
      state.userId = userId;
    },
    markSignedOut: (state) => {
      state.status = "signedOut";
      state.userId = null;
    },
    setPendingLinkPath: (state, { payload: path }) => {
      state.pendingLinkPath = path;
    },
  },
});

export const { markSignedIn, markSignedOut, setPendingLinkPath } =
  sessionSlice.actions;
