import { useState } from "react";
import { useIsOnline } from "./useIsOnline";

/** Returns the props of a `RefreshControl` or list. Background refetches show no spinner. */
export const usePullToRefresh = (refetch) => {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const onRefresh = async () => {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  };

  return { refreshing: isRefreshing && isOnline, onRefresh };
};
