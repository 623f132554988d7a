import {
  NavigationContext,
  NavigationRouteContext,
} from "@react-navigation/native";
import { use, useId, useLayoutEffect } from "react";
import { Keyboard } from "react-native";
import Toast from "react-native-toast-message";
import { RoomContext } from "@context/RoomContext";
import { SetSheetsContext } from "@context/SheetContext";
import { WriteQueueContext } from "@context/WriteQueueProvider";

/** The contexts that sheets read and whose providers are below `SheetHost`. */
const FORWARDED_CONTEXTS = [
  NavigationContext,
  NavigationRouteContext,
  RoomContext,
  WriteQueueContext,
];

const useForwardedContexts = (children) => {
  let element = children;
  for (const Context of FORWARDED_CONTEXTS) {
    element = <Context value={use(Context)}>{element}</Context>;
  }
  return element;
};

/** Renders `children` in `SheetHost`. */
const SheetPortal = ({ children }) => {
  const id = useId();
  const setSheets = use(SetSheetsContext);
  const element = useForwardedContexts(children);

  useLayoutEffect(() => {
    setSheets((sheets) => ({ ...sheets, [id]: element }));
  }, [element, id, setSheets]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    // A toast from an earlier action would cover the sheet's buttons.
    Toast.hide();
    return () =>
      setSheets((sheets) =>
        Object.fromEntries(
          Object.entries(sheets).filter(([sheetId]) => sheetId !== id),
        ),
      );
  }, [id, setSheets]);

  return null;
};

export default SheetPortal;
