export const STORED_VALUE_PREFIX = "roamlark.dev.";

/** The fake device's values. `localStorage` shares them between the panel and the app's frame. */
export const storedValues = {
  get: (name) => JSON.parse(localStorage.getItem(STORED_VALUE_PREFIX + name)),
  set: (name, value) =>
    localStorage.setItem(STORED_VALUE_PREFIX + name, JSON.stringify(value)),
};
