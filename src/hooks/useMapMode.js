import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { BackHandler, Keyboard, Platform } from "react-native";

/** Tracks whether the Map tab shows the "map", the "list" or the "search", and the search text. */
export const useMapMode = () => {
  const [mode, setMode] = useState("map");
  const [searchText, setSearchText] = useState("");

  const showMap = useCallback(() => {
    Keyboard.dismiss();
    setSearchText("");
    setMode("map");
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (mode === "map" || Platform.OS !== "android") {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        "hardwareBackPress",
        () => {
          showMap();
          return true;
        },
      );
      return () => subscription.remove();
    }, [mode, showMap]),
  );

  return { mode, setMode, searchText, setSearchText, showMap };
};
