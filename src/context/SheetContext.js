import { createContext } from "react";

/** Updates the elements that `SheetHost` shows, by id. */
export const SetSheetsContext = createContext(null);

export const HasOpenSheetContext = createContext(false);
