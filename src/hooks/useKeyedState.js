import { useCallback, useState } from "react";

/** Like `useState`, but the value returns to `initialValue` at each new `key`. */
export const useKeyedState = (initialValue, key) => {
  const [stored, setStored] = useState(null);
  const setValue = useCallback((value) => setStored({ key, value }), [key]);
  return [stored?.key === key ? stored.value : initialValue, setValue];
};
