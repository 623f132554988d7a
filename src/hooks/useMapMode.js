import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useBackHandler } from "./useBackHandler";

/** Tracks whether the Map tab shows the "map", the "list" or the "search", and the search text. */
export const useMapMode = () => {
  const [mode, setMode] = useState("map");
  const [searchText, setSearchText] = useState("");

  const showMap = () => {
    Keyboard.dismiss();
    setSearchText("");
    setMode("map");
  };

  useBackHandler(showMap, useIsFocused() && mode !== "map");

  return { mode, setMode, searchText, setSearchText, showMap };
};
