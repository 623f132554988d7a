import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { useDispatch, useSelector } from "react-redux";
import { PERSISTED_QUERY_OPTIONS } from "@api/queryClient";
import { QUERY_KEYS } from "@api/queryKeys";
import { createGameRoom, getGamesOverview } from "@api/services/gameService";
import { ROUTE_NAMES } from "@navigation/routeNames";
import { updatePreferences } from "@redux/slices/preferencesSlice";

const DEFAULT_SOLO_SETUP = {
  options: { mode: "quick", variant: "draw", hasPartners: false },
  soloOpponents: { count: 1, level: "medium" },
};

export const useGamesOverview = () => {
  const query = useQuery({
    queryKey: QUERY_KEYS.games,
    queryFn: getGamesOverview,
    ...PERSISTED_QUERY_OPTIONS,
  });
  const { refetch } = query;

  // The server announces seats and results, but not each turn.
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
  return query;
};

/** Returns a mutation that creates a room and opens it. */
export const useCreateGameRoom = () => {
  const navigation = useNavigation();
  return useMutation({
    mutationFn: createGameRoom,
    onSuccess: ({ roomId }) =>
      navigation.navigate(ROUTE_NAMES.GAME_ROOM, { roomId }),
  });
};

/** Returns the remembered solo set-up of `game`, and a function that replaces it. */
export const useSoloSetup = (game) => {
  const dispatch = useDispatch();
  const setups = useSelector((state) => state.preferences.soloGameSetups);
  const saveSetup = (setup) =>
    dispatch(
      updatePreferences({ soloGameSetups: { ...setups, [game]: setup } }),
    );
  return [setups[game] ?? DEFAULT_SOLO_SETUP, saveSetup];
};
