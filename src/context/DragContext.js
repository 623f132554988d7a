import { createContext } from "react";

export const DragContext = createContext(null);

/** Separate from `DragContext`, so that hovering re-renders the targets but not the tiles. */
export const HoveredTargetContext = createContext(null);

export const DropZoneContext = createContext(null);
