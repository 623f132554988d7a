import { useState } from "react";

/** Returns a view's `{ width, height }`, null until it is measured, and its `onLayout` handler. */
export const useLayoutSize = () => {
  const [size, setSize] = useState(null);

  const storeSize = ({ nativeEvent: { layout } }) => {
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  };

  return [size, storeSize];
};
