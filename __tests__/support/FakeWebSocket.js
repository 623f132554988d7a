/** Replaces the global `WebSocket`. Tests play the server through the `simulate` methods. */
export class FakeWebSocket {
  static OPEN = 1;
  static instances = [];

  static findLatest(pathSuffix) {
    return FakeWebSocket.instances.findLast((socket) =>
      socket.url.endsWith(pathSuffix),
    );
  }

  readyState = 0;
  sentMessages = [];

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  send(data) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.readyState = 3;
  }

  simulateOpen() {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen?.();
  }

  simulateMessage(message) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  simulateClose(code) {
    this.close();
    this.onclose?.({ code });
  }
}

beforeEach(() => {
  FakeWebSocket.instances = [];
  global.WebSocket = FakeWebSocket;
});
