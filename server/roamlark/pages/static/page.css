:root {
  --background: #ffffff;
  --surface-muted: #f3f6f8;
  --accent: #bbdef0;
  --primary: #121212;
  --on-primary: #ffffff;
  --text: #121212;
  --text-secondary: #5c7080;
  --border: #e1e8ed;
  --border-strong: #7b8d9a;
  --success: #17714f;
  --warning: #855400;
  --warning-subtle: #fff3d6;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e141a;
    --surface-muted: #212d38;
    --accent: #1f4259;
    --primary: #bbdef0;
    --on-primary: #121212;
    --text: #f3f6f8;
    --text-secondary: #a3b4c1;
    --border: #2b3946;
    --border-strong: #6c8090;
    --success: #6fd3a5;
    --warning: #ffd277;
    --warning-subtle: #382c12;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 680px;
  min-height: 100vh;
  margin: 0 auto;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.375 Roboto,
    -apple-system,
    "Segoe UI",
    Helvetica,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  flex: 1;
  padding: 24px 20px 0;
  border-radius: 28px 28px 0 0;
  background: var(--background);
  z-index: 0;
}
footer {
  padding: 32px 20px 24px;
  text-align: center;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.15;
  letter-spacing: -0.5px;
}
h2 {
  font-size: 1.125rem;
}
h3 {
  font-size: 1rem;
  font-weight: 600;
}
img {
  display: block;
  width: 100%;
  object-fit: cover;
}
a {
  color: inherit;
  text-decoration: none;
}
a:active {
  opacity: 0.8;
}

.cover {
  margin-bottom: -28px;
}
.cover img {
  aspect-ratio: 10 / 7;
  max-height: min(360px, 36vh);
}
.brand {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 6px;
  font-weight: 700;
}
.logo {
  width: 24px;
}
.secondary {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.caption {
  color: var(--text-secondary);
  font-size: 0.75rem;
}
.success {
  color: var(--success);
}
.warning {
  color: var(--warning);
  font-size: 0.875rem;
}
.stack {
  display: grid;
  gap: 6px;
}
.message {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  min-height: 75vh;
  text-align: center;
}
.illustration {
  width: 260px;
}

.chips {
  position: sticky;
  top: 0;
  display: flex;
  gap: 8px;
  margin: 8px -20px 0;
  padding: 12px 20px;
  border-bottom: 1px solid var(--border);
  background: var(--background);
  overflow-x: auto;
}
.chip,
.button {
  display: grid;
  flex: 1 0 auto;
  place-items: center;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 999px;
  font-weight: 600;
}
.chip {
  max-width: 160px;
  background: var(--surface-muted);
  font-size: 0.875rem;
}
.chip:hover {
  background: var(--accent);
}

.actions {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 12px 20px max(16px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--background);
}
.button {
  min-height: 52px;
  border: 1px solid var(--border-strong);
}
.button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}
.button.full-width {
  flex-basis: 100%;
}
.short-code {
  margin: 12px 0 6px;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface-muted);
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: 0.16em;
  text-align: center;
  -webkit-user-select: all;
  user-select: all;
}
.hours {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 8px 12px;
  margin: 12px 0 6px;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface-muted);
  font-size: 0.875rem;
}
.hours dd {
  text-align: right;
}
.hours :first-of-type {
  font-weight: 600;
}

.day {
  display: grid;
  gap: 12px;
  padding: 20px 0;
  border-bottom: 1px solid var(--border);
  scroll-margin-top: 68px;
}
.day + .caption {
  margin-top: 16px;
}
.timeline {
  display: grid;
  gap: 8px;
  list-style: none;
}
.stop {
  display: grid;
  grid-template-columns: 2.75rem 48px 1fr;
  align-items: start;
  gap: 12px;
}
.stop > div {
  align-self: center;
}
.stop time {
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 48px;
}
.any-time {
  padding-top: 8px;
}
.thumbnail {
  height: 48px;
  border-radius: 12px;
}
svg.thumbnail {
  padding: 14px;
  background: var(--warning-subtle);
  fill: none;
  stroke: var(--warning);
  stroke-width: 2;
  stroke-linecap: round;
}
.note {
  white-space: pre-line;
}
h3 ~ .note {
  font-size: 0.875rem;
}
.leg {
  margin: 0 0 8px calc(2.75rem + 35px);
  padding: 2px 0 2px 35px;
  border-left: 2px dotted var(--border-strong);
}

@media (max-width: 380px) {
  .hours {
    padding: 12px;
    font-size: 0.8125rem;
  }
  .button {
    padding: 0 8px;
    font-size: 0.875rem;
  }
}

@media (min-width: 700px) {
  .cover {
    margin: 24px 20px 0;
  }
  .cover img {
    border-radius: 28px;
  }
}

/* A phone in landscape. */
@media (max-height: 500px) {
  .cover {
    display: none;
  }
}

@media print {
  .actions,
  .chips,
  .cover {
    display: none;
  }
}
