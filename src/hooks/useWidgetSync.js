import { useEffect } from "react";
import { useServices } from "./useServices";
import { useWidgetSnapshot } from "./useWidgetSnapshot";

/** Keeps the Home Screen widget current. `endSession` clears it. */
export const useWidgetSync = () => {
  const { widget } = useServices();
  const { data: snapshot } = useWidgetSnapshot();
  // As text, an unchanged snapshot is an equal dependency and causes no redraw.
  const snapshotJson = snapshot && JSON.stringify(snapshot);

  useEffect(() => {
    if (snapshotJson) {
      widget.saveSnapshot(snapshotJson);
    }
  }, [snapshotJson, widget]);
};
