const measureView = (view) =>
  new Promise((resolve) =>
    view.measure((x, y, width, height, left, top) =>
      resolve({ left, top, right: left + width, bottom: top + height }),
    ),
  );

const intersectRects = (first, second) => ({
  left: Math.max(first.left, second.left),
  top: Math.max(first.top, second.top),
  right: Math.min(first.right, second.right),
  bottom: Math.min(first.bottom, second.bottom),
});

const computeDistance = (point, rect) =>
  Math.hypot(
    Math.max(rect.left - point.x, 0, point.x - rect.right),
    Math.max(rect.top - point.y, 0, point.y - rect.bottom),
  );

const measureTarget = async (target) => {
  const { viewRef, zoneRef, viewportRef = viewRef } = target;
  const [viewRect, viewportRect, zoneRect] = await Promise.all(
    [viewRef, viewportRef, zoneRef].map((ref) => measureView(ref.current)),
  );
  return { target, zoneRect, rect: intersectRects(viewRect, viewportRect) };
};

/**
 * Returns a registry of drop targets. A target is `{ viewRef, zoneRef, viewportRef, snapDistance }`.
 * It receives only drops inside `zoneRef`. The optional `viewportRef` is the area that clips it.
 */
export const createDropTargets = () => {
  const targets = new Set();
  let measurements = [];

  return {
    addTarget: (target) => {
      targets.add(target);
      return () => {
        targets.delete(target);
      };
    },

    measureTargets: async () => {
      measurements = await Promise.all([...targets].map(measureTarget));
    },

    clearMeasurements: () => {
      measurements = [];
    },

    findNearestTarget: (point) => {
      const [nearest] = measurements
        .filter(({ rect }) => rect.left < rect.right && rect.top < rect.bottom)
        .filter(({ zoneRect }) => computeDistance(point, zoneRect) === 0)
        .map(({ target, rect }) => ({
          target,
          distance: computeDistance(point, rect),
        }))
        .filter(
          ({ target, distance }) =>
            targets.has(target) && distance <= target.snapDistance,
        )
        .sort((first, second) => first.distance - second.distance);
      return nearest?.target ?? null;
    },
  };
};
