import { createId } from "@utils/createId";
import { ApiError } from "./ApiError";
import { API_PATHS } from "./apiPaths";
import { openSocket } from "./socketClient";

const PING_INTERVAL_MS = 5_000;
const CLOSE_REASONS_BY_CODE = new Map([
  [4403, "removed"],
  [4404, "expired"],
  [4409, "replaced"],
]);

/**
 * Connects to a game room. `onSnapshot` never receives an older snapshot than the last one.
 * Unanswered messages are sent again on each new connection.
 * `onDisconnect` receives a reason if the client will not reconnect.
 */
export const openRoomClient = ({ roomId, onSnapshot, onDisconnect }) => {
  const commandsById = new Map();
  const requestsById = new Map();
  let version = 0;

  const resolveAppliedCommands = () => {
    for (const [actionId, command] of commandsById) {
      if (command.acknowledgedVersion <= version) {
        commandsById.delete(actionId);
        command.resolve();
      }
    }
  };

  const receiveSnapshot = (snapshot) => {
    if (snapshot.version < version) {
      return;
    }
    version = snapshot.version;
    onSnapshot(snapshot);
    resolveAppliedCommands();
  };

  const receiveReply = (reply) => {
    const command = commandsById.get(reply.actionId);
    const request = requestsById.get(reply.requestId);
    requestsById.delete(reply.requestId);
    if (reply.type === "error") {
      commandsById.delete(reply.actionId);
      (command ?? request)?.reject(new ApiError({ code: reply.code }));
    } else if (command) {
      command.acknowledgedVersion = reply.version;
      resolveAppliedCommands();
    } else {
      request?.resolve(reply);
    }
  };

  const socket = openSocket({
    path: API_PATHS.gameRoomSocket(roomId),
    pingIntervalMs: PING_INTERVAL_MS,
    finalCloseCodes: [...CLOSE_REASONS_BY_CODE.keys()],
    onOpen: () => {
      commandsById.forEach(({ message }) => socket.send(message));
      requestsById.forEach(({ message }) => socket.send(message));
    },
    onMessage: (message) => {
      if (message.type === "snapshot") {
        receiveSnapshot(message);
      } else if (message.type !== "pong") {
        receiveReply(message);
      } else if (message.version > version) {
        socket.send({ type: "request_snapshot" });
      }
    },
    onDisconnect: (closeCode) =>
      onDisconnect(CLOSE_REASONS_BY_CODE.get(closeCode)),
  });

  return {
    close: socket.close,

    /** Sends a change, and resolves once a snapshot includes it. */
    sendCommand: (fields) =>
      new Promise((resolve, reject) => {
        const message = { ...fields, actionId: createId() };
        commandsById.set(message.actionId, {
          message,
          resolve,
          reject,
          acknowledgedVersion: Infinity,
        });
        socket.send(message);
      }),

    /** Sends a read-only message, and resolves to its reply. */
    sendRequest: (fields) =>
      new Promise((resolve, reject) => {
        const message = { ...fields, requestId: createId() };
        requestsById.set(message.requestId, { message, resolve, reject });
        socket.send(message);
      }),
  };
};
