/**
 * Runs inside the map's WebView, after Leaflet. `scripts/generateAssets.js` bundles it as text.
 * The app calls the functions of `window.mapPage`; the page answers with `postMessage`.
 */
const SVG_NAMESPACE = "http://www.w3.org/2000/svg";
const Z_INDEX_OFFSETS = { position: -20000, dot: -10000, selected: 10000 };

const map = L.map("map", {
  attributionControl: false,
  zoomControl: false,
  worldCopyJump: true,
});
const routeLine = L.polyline([], { className: "route", interactive: false });
const layersByMarkerJson = new Map();
let tileLayer = null;
let fitOptions = {};
/** The last camera that the app set, until the user touches the map. */
let activeCamera = null;

const sendMessage = (type, payload) =>
  window.ReactNativeWebView.postMessage(JSON.stringify({ type, payload }));

const hasVisibleArea = () => window.innerWidth > 0 && window.innerHeight > 0;

/** Returns the map's bounds without the strip that the app's top controls cover. */
const getUncoveredBounds = () =>
  L.latLngBounds(
    map.containerPointToLatLng([0, fitOptions.paddingTopLeft[1]]),
    map.getBounds().getSouthEast(),
  );

const sendViewport = () => {
  if (!hasVisibleArea()) {
    return;
  }
  const bounds = map.wrapLatLngBounds(getUncoveredBounds());
  sendMessage("viewportChange", {
    center: bounds.getCenter(),
    zoom: map.getZoom(),
    bounds: {
      south: bounds.getSouth(),
      west: Math.max(bounds.getWest(), -180),
      north: bounds.getNorth(),
      east: Math.min(bounds.getEast(), 180),
    },
  });
};

const createIconElement = (iconNode) => {
  const icon = document.createElementNS(SVG_NAMESPACE, "svg");
  icon.setAttribute("viewBox", "0 0 24 24");
  for (const [tagName, attributes] of iconNode) {
    const shape = document.createElementNS(SVG_NAMESPACE, tagName);
    for (const [name, value] of Object.entries(attributes)) {
      shape.setAttribute(name, value);
    }
    icon.append(shape);
  }
  return icon;
};

const createMarkerElement = ({ kind, text, color, iconNode, offset }) => {
  const element = document.createElement("div");
  element.className = `marker ${kind}`;
  element.style.setProperty("--category", color);
  element.style.margin = `${offset?.y ?? 0}px 0 0 ${offset?.x ?? 0}px`;
  if (iconNode) {
    element.append(createIconElement(iconNode));
  }
  // `append` inserts a string as a text node, so catalogue data is never parsed as markup.
  element.append(text ?? "");
  return element;
};

const addMarkerLayer = (marker) => {
  const element = createMarkerElement(marker);
  if (marker.label) {
    element.setAttribute("role", "button");
    element.setAttribute("aria-label", marker.label);
  }
  return L.marker(marker, {
    icon: L.divIcon({ html: element, className: "", iconSize: [0, 0] }),
    interactive: marker.kind !== "position",
    keyboard: false,
    zIndexOffset: Z_INDEX_OFFSETS[marker.kind] ?? 0,
  })
    .on("click", () => sendMessage("markerPress", marker.id))
    .addTo(map);
};

/** Keeps the layers of unchanged markers, so that a pan does not make them flicker. */
const setMarkers = (markers) => {
  const markersByJson = new Map(
    markers.map((marker) => [JSON.stringify(marker), marker]),
  );
  for (const [json, layer] of layersByMarkerJson) {
    if (!markersByJson.has(json)) {
      layer.remove();
      layersByMarkerJson.delete(json);
    }
  }
  for (const [json, marker] of markersByJson) {
    if (!layersByMarkerJson.has(json)) {
      layersByMarkerJson.set(json, addMarkerLayer(marker));
    }
  }
};

const setRoute = (points) => routeLine.setLatLngs(points).addTo(map);

const setTheme = ({ isDark, colors }) => {
  document.body.classList.toggle("dark", isDark);
  for (const [name, color] of Object.entries(colors)) {
    document.body.style.setProperty(`--${name}`, color);
  }
};

const setOptions = ({ minZoom, maxZoom, padding, isAnimated }) => {
  map.setMinZoom(minZoom).setMaxZoom(maxZoom);
  fitOptions = {
    paddingTopLeft: [padding.left, padding.top],
    paddingBottomRight: [padding.right, padding.bottom],
    // With `undefined`, Leaflet animates only a move that is shorter than the viewport.
    animate: isAnimated ? undefined : false,
  };
  // The viewport excludes the top padding.
  map.whenReady(sendViewport);
};

const setTiles = ({ url }) => {
  tileLayer?.remove();
  if (!url) {
    return;
  }
  let failureCount = 0;
  tileLayer = L.tileLayer(url, { maxZoom: map.getMaxZoom() })
    .on("loading", () => (failureCount = 0))
    .on("tileerror", () => (failureCount += 1))
    .on("load", () => sendMessage("tilesLoad", { failureCount }))
    .addTo(map);
};

/** Fits `camera.points`, and again when the page is resized or shown. */
const setCamera = (camera) => {
  activeCamera = camera;
  if (!hasVisibleArea()) {
    return;
  }
  map.invalidateSize({ pan: false }).fitBounds(L.latLngBounds(camera.points), {
    ...fitOptions,
    maxZoom: camera.maxZoom,
  });
};

map.on("moveend", sendViewport);
map.on("click", () => sendMessage("mapPress"));
for (const eventName of ["pointerdown", "wheel"]) {
  window.addEventListener(eventName, () => (activeCamera = null), {
    capture: true,
  });
}
window.addEventListener(
  "resize",
  () => activeCamera && setCamera(activeCamera),
);
window.addEventListener("online", () => tileLayer?.redraw());

window.mapPage = {
  setCamera,
  setMarkers,
  setOptions,
  setRoute,
  setTheme,
  setTiles,
};
