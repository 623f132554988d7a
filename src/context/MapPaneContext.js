import { createContext } from "react";

/** The result of `useMapPane`, or null where Chat has no map pane. */
export const MapPaneContext = createContext(null);
