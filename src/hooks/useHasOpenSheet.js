import { useContext } from "react";
import { HasOpenSheetContext } from "@context/SheetContext";

export const useHasOpenSheet = () => useContext(HasOpenSheetContext);
