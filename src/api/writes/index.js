import { planWrites } from "./planWrites";
import { profileWrites } from "./profileWrites";
import { starWrites } from "./starWrites";

/**
 * The writes that can wait for a connection, by kind. Kinds and payloads are stored on the phone,
 * so a later release must still read them. Each definition has:
 * - `send(payload, { services, queryClient })`: an idempotent request.
 * - `updateCache(queryClient, result, payload)`: runs before the entry leaves the queue.
 * - `describe(payload)`: `{ title, text? }` for reporting a refusal; `text` is what the user typed.
 * - `cleanUp(payload, services)`: optional; runs when the entry leaves the queue for any reason.
 */
export const WRITE_DEFINITIONS = {
  ...planWrites,
  ...profileWrites,
  ...starWrites,
};
