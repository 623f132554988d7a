import { focusManager, onlineManager } from "@tanstack/react-query";
import { getApiSession, httpClient } from "./httpClient";

const UNAUTHORIZED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 5_000;

const computeReconnectDelayMs = (failureCount) => {
  const maxDelayMs = Math.min(
    MAX_RECONNECT_DELAY_MS,
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
  );
  return (
    MIN_RECONNECT_DELAY_MS +
    Math.random() * (maxDelayMs - MIN_RECONNECT_DELAY_MS)
  );
};

/**
 * Opens an authenticated JSON WebSocket that reconnects after a close, after two ping intervals
 * without a message, and when the app returns to the foreground or the network.
 * A close code in `finalCloseCodes` ends it permanently.
 */
export const openSocket = ({
  path,
  pingIntervalMs,
  finalCloseCodes = [],
  onOpen,
  onMessage,
  onDisconnect,
}) => {
  const session = getApiSession();
  const url = httpClient.defaults.baseURL.replace(/^http/, "ws") + path;
  let socket = null;
  let failureCount = 0;
  let idleTimer;
  let reconnectTimer;

  /** Returns whether the socket was open. */
  const send = (message) => {
    const isOpen = socket?.readyState === WebSocket.OPEN;
    if (isOpen) {
      socket.send(JSON.stringify(message));
    }
    return isOpen;
  };

  const releaseSocket = () => {
    clearTimeout(idleTimer);
    clearTimeout(reconnectTimer);
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
    }
  };

  const handleClose = (closeCode) => {
    releaseSocket();
    onDisconnect?.(closeCode);
    if (closeCode === UNAUTHORIZED_CLOSE_CODE) {
      close();
      session.onUnauthorized();
    } else if (finalCloseCodes.includes(closeCode)) {
      close();
    } else if (onlineManager.isOnline()) {
      reconnectTimer = setTimeout(
        connect,
        computeReconnectDelayMs(failureCount),
      );
      failureCount += 1;
    }
  };

  const restartIdleTimer = () => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(handleClose, 2 * pingIntervalMs);
  };

  const connect = () => {
    releaseSocket();
    restartIdleTimer();
    socket = new WebSocket(url);
    socket.onopen = () => {
      send({ type: "authenticate", token: session.token });
      onOpen?.();
    };
    socket.onclose = (event) => handleClose(event.code);
    socket.onmessage = (event) => {
      failureCount = 0;
      restartIdleTimer();
      onMessage(JSON.parse(event.data));
    };
  };

  const pingTimer = setInterval(() => send({ type: "ping" }), pingIntervalMs);
  const unsubscribeFromFocus = focusManager.subscribe(
    (isFocused) => isFocused && connect(),
  );
  const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) =>
    isOnline ? connect() : handleClose(),
  );

  const close = () => {
    clearInterval(pingTimer);
    unsubscribeFromFocus();
    unsubscribeFromNetwork();
    releaseSocket();
  };

  connect();
  return { send, close };
};
