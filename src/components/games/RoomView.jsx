import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import DominoTable from "@components/games/dominoes/DominoTable";
import Lobby from "@components/games/lobby/Lobby";
import RummyTable from "@components/games/rummy/RummyTable";
import { RoomContext } from "@context/RoomContext";
import { useRoomConnection } from "@hooks/useRoomConnection";
import { openTab } from "@navigation/openTab";
import { ROUTE_NAMES } from "@navigation/routeNames";
import RoomUnavailable from "./RoomUnavailable";

const TABLES_BY_GAME = { dominoes: DominoTable, tiles: RummyTable };

/** One connection to a room, showing its lobby, its table or why neither is available. */
const RoomView = ({ roomId, onReconnect }) => {
  const navigation = useNavigation();
  const room = useRoomConnection(roomId);
  const { snapshot, closeReason, isLeaving } = room;
  const hasLeft = isLeaving && Boolean(closeReason);

  useEffect(() => {
    if (hasLeft) {
      openTab(navigation, ROUTE_NAMES.GAMES);
    }
  }, [hasLeft, navigation]);

  if (!snapshot || (closeReason && !isLeaving)) {
    return (
      <RoomUnavailable
        isConnecting={room.isConnecting}
        closeReason={closeReason}
        onReconnect={onReconnect}
      />
    );
  }
  const Content =
    snapshot.status === "waiting" ? Lobby : TABLES_BY_GAME[snapshot.game];
  return (
    <RoomContext value={room}>
      <Content />
    </RoomContext>
  );
};

export default RoomView;
