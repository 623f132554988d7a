/* The custom properties are the theme's colours, which `setTheme` in mapPage.js defines. */
html,
body,
#map {
  height: 100%;
  margin: 0;
  outline: none;
  background: var(--surfaceMuted);
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
  -webkit-user-select: none;
  user-select: none;
}

/* Tile servers draw light maps, so the dark theme inverts them and keeps their hues. */
.dark .leaflet-tile-pane {
  filter: invert(1) hue-rotate(180deg) saturate(0.7) brightness(2.1);
  opacity: 0.62;
}

.dark #map {
  background: var(--accentSubtle);
}

.marker {
  position: absolute;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
  box-sizing: border-box;
  min-width: 32px;
  height: 32px;
  border-radius: 999px;
  box-shadow: 0 2px 8px #1b31483d;
  font:
    500 13px/1 Roboto-Medium,
    Roboto,
    system-ui,
    sans-serif;
  white-space: nowrap;
  transform: translate(-50%, -50%);
  animation: fade-in 180ms;
}

/* Extends the touch target to 44 pt. */
.marker::before {
  content: "";
  position: absolute;
  width: 100%;
  min-width: 44px;
  height: 44px;
}

.marker:active {
  opacity: 0.8;
}

.marker svg {
  width: 16px;
  height: 16px;
  fill: none;
  stroke: var(--category);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.pin {
  padding: 0 8px;
  color: var(--text);
  background: var(--surface);
}

.dark .pin {
  box-shadow: 0 0 0 1px var(--borderStrong);
}

.selected {
  height: 44px;
  padding: 0 12px;
  color: var(--onPrimary);
  background: var(--primary);
  font-size: 16px;
  /* The tip points at the place. */
  transform: translate(-50%, -50px);
}

.selected svg {
  width: 20px;
  height: 20px;
  stroke: currentColor;
}

.selected::after {
  content: "";
  position: absolute;
  top: calc(100% - 1px);
  border: 7px solid transparent;
  border-top-color: var(--primary);
}

.cluster,
.stop {
  padding: 0 8px;
  border: 2px solid var(--surface);
}

.cluster {
  min-width: 40px;
  height: 40px;
  color: var(--text);
  background: var(--accent);
}

.stop {
  min-width: 28px;
  height: 28px;
  padding: 0 4px;
  color: var(--onPrimary);
  background: var(--primary);
}

.dot {
  min-width: 12px;
  height: 12px;
  border: 2px solid var(--surface);
  background: var(--category);
  box-shadow: 0 1px 3px #1b31483d;
}

.position {
  min-width: 20px;
  height: 20px;
  border: 3px solid var(--white);
  background: var(--link);
  box-shadow: 0 0 0 18px #17628f2e;
}

.route {
  stroke: var(--link);
  stroke-width: 4;
  stroke-dasharray: 0 8;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
