/** Stack screens above the tabs: `{ name, component, options? }`. */
export const screens = [];
