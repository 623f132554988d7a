import { ApiError } from "@api/ApiError";
import { WriteQueue } from "@api/WriteQueue";
import { createMemoryStorage } from "../support/createMemoryStorage";

const REFUSAL = new ApiError({ code: "not_found", status: 404 });

const startQueue = async ({
  storage = createMemoryStorage(),
  isOnline = true,
} = {}) => {
  const network = { isOnline };
  const sendEntry = jest.fn().mockResolvedValue("result");
  const queue = new WriteQueue({
    storage,
    storageKey: "queue",
    sendEntry,
    onRemove: jest.fn(),
    isOnline: () => network.isOnline,
  });
  await queue.start();
  const reconnect = () => {
    network.isOnline = true;
    return queue.replay();
  };
  const listSentPayloads = () =>
    sendEntry.mock.calls.map(([entry]) => entry.payload);
  return { queue, storage, sendEntry, reconnect, listSentPayloads };
};

test("an online write resolves to the server's result", async () => {
  const { queue } = await startQueue();

  expect(await queue.submit("note", "a")).toEqual({
    isQueued: false,
    result: "result",
  });
});

test("an online write that is refused rejects and leaves the queue", async () => {
  const { queue, sendEntry } = await startQueue();
  sendEntry.mockRejectedValue(REFUSAL);

  await expect(queue.submit("note", "a")).rejects.toBe(REFUSAL);
  expect(queue.getEntries()).toEqual([]);
});

test("offline writes replay once, in order", async () => {
  const { queue, reconnect, listSentPayloads } = await startQueue({
    isOnline: false,
  });
  await queue.submit("note", "a");
  await queue.submit("note", "b");

  await Promise.all([reconnect(), reconnect()]);

  expect(listSentPayloads()).toEqual(["a", "b"]);
});

test("a write in flight when the app is killed is sent after the restart", async () => {
  const { queue, storage, sendEntry } = await startQueue();
  sendEntry.mockReturnValue(new Promise(() => {}));
  queue.submit("note", "a");
  await jest.advanceTimersByTimeAsync(0);

  const { listSentPayloads } = await startQueue({ storage });

  expect(listSentPayloads()).toEqual(["a"]);
});

test("a timed-out write is retried without a new submission", async () => {
  const { queue, sendEntry, listSentPayloads } = await startQueue();
  sendEntry.mockRejectedValueOnce(new ApiError({ code: "timeout" }));
  await queue.submit("note", "a");

  await jest.advanceTimersByTimeAsync(5000);

  expect(listSentPayloads()).toEqual(["a", "a"]);
});

test("status 401 keeps the write for the next sign-in", async () => {
  const { queue, storage, sendEntry } = await startQueue();
  sendEntry.mockRejectedValue(
    new ApiError({ code: "unauthorized", status: 401 }),
  );
  await queue.submit("note", "a");
  queue.stop();

  const { listSentPayloads } = await startQueue({ storage });

  expect(listSentPayloads()).toEqual(["a"]);
});

test("a refused replay is kept with its error and does not block later writes", async () => {
  const { queue, sendEntry, reconnect } = await startQueue({ isOnline: false });
  await queue.submit("note", "a");
  await queue.submit("note", "b");
  sendEntry.mockRejectedValueOnce(REFUSAL);

  await reconnect();

  expect(queue.getEntries()).toMatchObject([
    { payload: "a", error: { code: "not_found" } },
  ]);
});

test("a refused write can be sent again", async () => {
  const { queue, sendEntry, reconnect } = await startQueue({ isOnline: false });
  await queue.submit("note", "a");
  sendEntry.mockRejectedValueOnce(REFUSAL);
  await reconnect();

  await queue.retry(queue.getEntries()[0].id);

  expect(queue.getEntries()).toEqual([]);
});
