import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from "@reduxjs/toolkit";
import { PERSISTENCE_KEYS } from "@config/persistenceKeys";
import { preferencesSlice, updatePreferences } from "./slices/preferencesSlice";
import { sessionSlice } from "./slices/sessionSlice";

/** Creates the store of client state. Preferences are written to `storage` when they change. */
export const createAppStore = (storage) => {
  const persistence = createListenerMiddleware();
  persistence.startListening({
    predicate: (action, state, previousState) =>
      state.preferences !== previousState.preferences,
    effect: (action, { getState }) =>
      storage.setItem(
        PERSISTENCE_KEYS.preferences,
        JSON.stringify(getState().preferences),
      ),
  });

  return configureStore({
    reducer: combineSlices(sessionSlice, preferencesSlice),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware().prepend(persistence.middleware),
  });
};

export const restorePreferences = async (storage, dispatch) => {
  const storedPreferences = await storage.getItem(PERSISTENCE_KEYS.preferences);
  dispatch(updatePreferences(JSON.parse(storedPreferences)));
};
