import { focusManager, onlineManager } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { createPersistOptions, createQueryClient } from "@api/queryClient";
import { useServices } from "@hooks/useServices";

const subscribeToForeground = (setFocused) => {
  const subscription = AppState.addEventListener("change", (state) =>
    setFocused(state === "active"),
  );
  return () => subscription.remove();
};

const QueryProvider = ({ children }) => {
  const { network, storage } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(storage));

  useEffect(() => {
    onlineManager.setEventListener(network.subscribe);
    focusManager.setEventListener(subscribeToForeground);
  }, [network]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
    >
      {children}
    </PersistQueryClientProvider>
  );
};

export default QueryProvider;
