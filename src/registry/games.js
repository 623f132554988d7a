export const apiPaths = {
  games: "/games",
  gameRooms: "/games/rooms",
  gameRoomJoin: "/games/rooms/join",
  gameRoomSocket: (roomId) => `/games/rooms/${roomId}/socket`,
};

export const queryKeys = {
  games: ["games"],
  draftCheck: (draft) => ["draftCheck", draft],
};

export const routeNames = {
  GAME_ROOM: "GameRoom",
};
