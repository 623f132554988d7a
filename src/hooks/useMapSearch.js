import { useState } from "react";
import { useDebouncedValue } from "./useDebouncedValue";
import { usePlaceSearch } from "./usePlaceSearch";

/**
 * Holds the Map's search `text`, its debounced `query` and the `placesQuery`. It searches around the
 * `center` at the time of typing, so moving the map to a result does not replace the results.
 */
export const useMapSearch = (center) => {
  const [input, setInput] = useState({ text: "" });
  const debouncedText = useDebouncedValue(input.text.trim());
  const query = input.text === "" ? "" : debouncedText;
  const placesQuery = usePlaceSearch(
    { query, center: input.center },
    { enabled: query !== "" },
  );

  return {
    text: input.text,
    query,
    placesQuery,
    setText: (text) => setInput({ text, center }),
  };
};
