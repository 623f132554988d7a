import { useState } from "react";
import RoomView from "@components/games/RoomView";

const GameRoomScreen = ({ route }) => {
  const { roomId } = route.params;
  const [connectionCount, setConnectionCount] = useState(0);

  return (
    <RoomView
      key={`${roomId}:${connectionCount}`}
      roomId={roomId}
      onReconnect={() => setConnectionCount(connectionCount + 1)}
    />
  );
};

export default GameRoomScreen;
