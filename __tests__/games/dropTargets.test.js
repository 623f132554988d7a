import { createDropTargets } from "@utils/games/dropTargets";

const createViewRef = (top, height) => ({
  current: { measure: (callback) => callback(0, 0, 100, height, 0, top) },
});

const createTarget = (top, overrides) => ({
  viewRef: createViewRef(top, 40),
  zoneRef: createViewRef(0, 400),
  snapDistance: Infinity,
  ...overrides,
});

const findTargetAt = async (y, targets) => {
  const dropTargets = createDropTargets();
  targets.forEach(dropTargets.addTarget);
  await dropTargets.measureTargets();
  return dropTargets.findNearestTarget({ x: 50, y });
};

test("a tile snaps to the nearest target", async () => {
  const targets = [createTarget(0), createTarget(200)];

  expect(await findTargetAt(150, targets)).toBe(targets[1]);
});

test.each([
  ["beyond its snap distance", 100, createTarget(0, { snapDistance: 32 })],
  ["outside its zone", 410, createTarget(350)],
  [
    "while it is scrolled out of view",
    320,
    createTarget(300, { viewportRef: createViewRef(0, 250) }),
  ],
])("a target receives no drop %s", async (name, y, target) => {
  expect(await findTargetAt(y, [target])).toBeNull();
});
