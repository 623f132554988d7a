import { focusManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";

/** Returns epoch milliseconds, updated every `intervalMs` and on return to the foreground. */
export const useNow = (intervalMs) => {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return now;
};
