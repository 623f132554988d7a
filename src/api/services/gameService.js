import { API_PATHS } from "@api/apiPaths";
import { httpClient } from "@api/httpClient";

/** @returns {Promise<import("@api/schema").GamesOverview>} */
export const getGamesOverview = async () => {
  const response = await httpClient.get(API_PATHS.games);
  return response.data;
};

/**
 * @param {import("@api/schema").GameRoomCreate} room
 * @returns {Promise<import("@api/schema").RoomSnapshot>}
 */
export const createGameRoom = async (room) => {
  const response = await httpClient.post(API_PATHS.gameRooms, room);
  return response.data;
};

/** @returns {Promise<import("@api/schema").RoomSnapshot>} */
export const joinGameRoom = async (code) => {
  const response = await httpClient.post(API_PATHS.gameRoomJoin, { code });
  return response.data;
};
