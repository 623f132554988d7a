/** Colour names for each `variant` of `Button` and `IconButton`. */
export const BUTTON_VARIANTS = {
  primary: { background: "primary", foreground: "onPrimary" },
  secondary: { background: "accent", foreground: "text" },
  outline: {
    background: "transparent",
    foreground: "text",
    border: "borderStrong",
  },
  muted: { background: "surfaceMuted", foreground: "text" },
  surface: { background: "surface", foreground: "text" },
  text: { background: "transparent", foreground: "text" },
  subtle: { background: "transparent", foreground: "textSecondary" },
  danger: { background: "danger", foreground: "onPrimary" },
  onCover: { background: "white", foreground: "black" },
  onGameTable: { background: "gameTableControl", foreground: "white" },
  disabled: { background: "surfaceMuted", foreground: "textSecondary" },
};
