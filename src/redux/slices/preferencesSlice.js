import { createSlice } from "@reduxjs/toolkit";
import { markSignedOut } from "./sessionSlice";

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: {
    /** "system", "light" or "dark". */
    appearance: "system",
    /** The `CityRead` chosen on the Map tab. */
    mapCity: null,
    hasRequestedLocation: false,
    /** Distinguishes a revoked speech consent from one that was never given. */
    hasUsedVoice: false,
    sendsCrashReports: true,
    /** The last solo set-up of each game, by game name. */
    soloGameSetups: {},
  },
  reducers: {
    updatePreferences: (state, { payload: changes }) => ({
      ...state,
      ...changes,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(markSignedOut, (state) => {
      state.mapCity = null;
      state.hasUsedVoice = false;
    }),
});

export const { updatePreferences } = preferencesSlice.actions;
