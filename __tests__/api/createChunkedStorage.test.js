import { createChunkedStorage } from "@api/createChunkedStorage";
import { createMemoryStorage } from "../support/createMemoryStorage";

const LARGE_VALUE = "寿司🍣".repeat(300_000);

let memoryStorage;
let storage;

beforeEach(async () => {
  memoryStorage = createMemoryStorage();
  storage = createChunkedStorage(memoryStorage);
  await storage.setItem("cache", LARGE_VALUE);
});

test("a large value is read back whole", async () => {
  expect(await storage.getItem("cache")).toBe(LARGE_VALUE);
});

test("no row exceeds 2 MB", () => {
  const rowSizes = [...memoryStorage.items.values()].map(
    (row) => new Blob([row]).size,
  );

  expect(Math.max(...rowSizes)).toBeLessThan(2_000_000);
});

test("a shorter value leaves no chunk of the previous one", async () => {
  await storage.setItem("cache", "short");

  expect([...memoryStorage.items.values()].join()).not.toContain("寿司");
});

test("removal deletes every chunk", async () => {
  await storage.removeItem("cache");

  expect(memoryStorage.items.size).toBe(0);
});
