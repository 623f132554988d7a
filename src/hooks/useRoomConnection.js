import { useEffect, useRef, useState } from "react";
import { openRoomClient } from "@api/roomClient";
import { displayToast } from "@utils/displayToast";
import { getErrorMessage } from "@utils/getErrorMessage";

/** A result stays on screen when someone else's rematch request reopens the lobby. */
const selectDisplayedSnapshot = (displayedSnapshot, snapshot) => {
  const { status, seats, ownSeatIndex } = snapshot;
  const isRematchOffered = status === "waiting" && !seats[ownSeatIndex].isReady;
  if (isRematchOffered && displayedSnapshot?.status === "finished") {
    const requester = seats.find((seat) => seat.name !== null && seat.isReady);
    return { ...displayedSnapshot, rematchRequesterName: requester?.name };
  }
  return { ...snapshot, receivedAt: Date.now() };
};

/** Keeps a connection to a room while mounted. The result is the value of `RoomContext`. */
export const useRoomConnection = (roomId) => {
  const clientRef = useRef(null);
  const [snapshot, setSnapshot] = useState(null);
  const [connection, setConnection] = useState({ status: "connecting" });
  const [pendingCommands, setPendingCommands] = useState([]);
  const [isLeaving, setIsLeaving] = useState(false);

  useEffect(() => {
    clientRef.current = openRoomClient({
      roomId,
      onSnapshot: (received) => {
        setSnapshot((displayed) =>
          selectDisplayedSnapshot(displayed, received),
        );
        setConnection({ status: "connected" });
      },
      onDisconnect: (closeReason) =>
        setConnection({ status: "disconnected", closeReason }),
    });
    return clientRef.current.close;
  }, [roomId]);

  const sendCommand = async (command) => {
    setPendingCommands((commands) => [...commands, command]);
    try {
      await clientRef.current.sendCommand(command);
    } catch (error) {
      displayToast(getErrorMessage(error), { tone: "danger" });
    }
    setPendingCommands((commands) =>
      commands.filter((item) => item !== command),
    );
  };

  const isConnected = connection.status === "connected";
  const isOwnTurn =
    snapshot?.status === "playing" &&
    snapshot.view.currentSeat === snapshot.ownSeatIndex;
  const pendingAction = pendingCommands.find(
    (command) => command.turnIndex === snapshot.turnIndex,
  )?.action;

  return {
    snapshot,
    isConnecting: connection.status === "connecting",
    isConnected,
    closeReason: connection.closeReason,
    isLeaving,
    isOwnTurn,
    canAct: isOwnTurn && isConnected && !pendingAction,
    pendingAction,
    pendingCommand: pendingCommands.at(-1),
    sendCommand,
    sendRequest: (request) => clientRef.current.sendRequest(request),
    playAction: (action) =>
      sendCommand({ type: "action", turnIndex: snapshot.turnIndex, action }),
    configureRoom: (change) => sendCommand({ type: "configure_room", change }),
    leaveRoom: () => {
      setIsLeaving(true);
      sendCommand({ type: "leave_room" });
    },
  };
};
