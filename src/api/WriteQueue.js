import { createId } from "@utils/createId";

const RETRY_DELAY_MS = 5_000;

/**
 * One user's writes, stored before they are sent and replayed in order.
 *
 * An entry is `{ id, kind, payload }`. A write that the server refuses after its caller has
 * stopped waiting gains `error` and stays until it is removed, so that its text is recoverable.
 */
export class WriteQueue {
  #entries = [];
  #listeners = new Set();
  #callersByEntryId = new Map();
  #isRunning = false;
  #isReplaying = false;
  #retryTimer;
  #options;
  #restoration;

  /** @param {{ storage, storageKey: string, sendEntry: Function, onRemove: Function, isOnline: Function }} options */
  constructor(options) {
    this.#options = options;
    this.#restoration = this.#restoreEntries();
  }

  getEntries = () => this.#entries;

  subscribe = (listener) => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  start() {
    this.#isRunning = true;
    return this.replay();
  }

  stop() {
    this.#isRunning = false;
    clearTimeout(this.#retryTimer);
  }

  /**
   * Resolves to `{ isQueued: false, result }` once the server accepts the write, or to
   * `{ isQueued: true }` if it must wait for a connection. Rejects if the server refuses it.
   */
  async submit(kind, payload) {
    await this.#restoration;
    const entry = { id: createId(), kind, payload };
    const outcome = new Promise((resolve, reject) =>
      this.#callersByEntryId.set(entry.id, { resolve, reject }),
    );
    await this.#storeEntries([...this.#entries, entry]);
    this.replay();
    return outcome;
  }

  remove(entryId) {
    return this.#removeEntries((entry) => entry.id === entryId);
  }

  /** Returns a refused entry to the pending writes. */
  async retry(entryId) {
    await this.#setError(entryId, undefined);
    await this.replay();
  }

  clear() {
    return this.#removeEntries(() => true);
  }

  async replay() {
    await this.#restoration;
    if (this.#isReplaying) {
      return;
    }
    this.#isReplaying = true;
    clearTimeout(this.#retryTimer);
    try {
      while (
        this.#isRunning &&
        this.#options.isOnline() &&
        this.#findNextEntry()
      ) {
        await this.#settleEntry(this.#findNextEntry());
      }
    } catch {
      this.#retryTimer = setTimeout(() => this.replay(), RETRY_DELAY_MS);
    }
    this.#isReplaying = false;
    this.#callersByEntryId.forEach((caller) =>
      caller.resolve({ isQueued: true }),
    );
    this.#callersByEntryId.clear();
  }

  #findNextEntry() {
    return this.#entries.find((entry) => !entry.error);
  }

  /** Sends `entry` and records the answer. Throws if the failure is transient. */
  async #settleEntry(entry) {
    const caller = this.#callersByEntryId.get(entry.id);
    try {
      const result = await this.#options.sendEntry(entry);
      await this.remove(entry.id);
      caller?.resolve({ isQueued: false, result });
    } catch (error) {
      if (error.isTransient) {
        throw error;
      }
      await (caller
        ? this.remove(entry.id)
        : this.#setError(entry.id, { code: error.code, params: error.params }));
      caller?.reject(error);
    }
  }

  async #removeEntries(isRemoved) {
    const removedEntries = this.#entries.filter(isRemoved);
    await this.#storeEntries(
      this.#entries.filter((entry) => !isRemoved(entry)),
    );
    removedEntries.forEach((entry) => this.#options.onRemove(entry));
  }

  #setError(entryId, error) {
    return this.#storeEntries(
      this.#entries.map((entry) =>
        entry.id === entryId ? { ...entry, error } : entry,
      ),
    );
  }

  async #restoreEntries() {
    const { storage, storageKey } = this.#options;
    this.#setEntries(JSON.parse(await storage.getItem(storageKey)) ?? []);
  }

  #storeEntries(entries) {
    const { storage, storageKey } = this.#options;
    this.#setEntries(entries);
    return entries.length > 0
      ? storage.setItem(storageKey, JSON.stringify(entries))
      : storage.removeItem(storageKey);
  }

  #setEntries(entries) {
    this.#entries = entries;
    this.#listeners.forEach((listener) => listener());
  }
}
