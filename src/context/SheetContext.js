import { createContext } from "react";

/** Updates the elements that `SheetHost` shows, by id. */
export const SetSheetsContext = createContext(null);

export const HasOpenSheetContext = createContext(false);

/** Takes the ref of a pressed control, which gets the focus back when a sheet above it closes. */
export const RecordPressContext = createContext(() => {});
