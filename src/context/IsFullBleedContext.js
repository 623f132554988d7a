import { createContext } from "react";

/** True inside the cover area of a `FullBleedScreen`. */
export const IsFullBleedContext = createContext(false);
