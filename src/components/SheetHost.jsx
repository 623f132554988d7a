import { useState } from "react";
import { StyleSheet } from "react-native";
import { HasOpenSheetContext, SetSheetsContext } from "@context/SheetContext";
import SheetLayer from "./SheetLayer";

/**
 * Shows the open sheets above `children`, the latest on top.
 *
 * Sheets avoid `Modal`. On iOS, one that unmounts while it presents another view controller (a
 * second sheet, Apple Pay) stays on screen and blocks the app, and the share sheet dismisses it.
 */
const SheetHost = ({ children }) => {
  const [sheetsById, setSheetsById] = useState({});
  const sheets = Object.entries(sheetsById);

  return (
    <SetSheetsContext value={setSheetsById}>
      <HasOpenSheetContext value={sheets.length > 0}>
        <SheetLayer isCovered={sheets.length > 0} style={styles.fill}>
          {children}
        </SheetLayer>
        {sheets.map(([id, sheet], index) => (
          <SheetLayer
            key={id}
            isCovered={index < sheets.length - 1}
            style={StyleSheet.absoluteFill}
          >
            {sheet}
          </SheetLayer>
        ))}
      </HasOpenSheetContext>
    </SetSheetsContext>
  );
};

export default SheetHost;

const styles = StyleSheet.create({ fill: { flex: 1 } });
