/** Colours that are the same in both themes, such as those drawn on artwork. */
export const fixedColors = {
  white: "#FFFFFF",
  black: "#121212",
  transparent: "transparent",
  star: "#FFC745",
  starOutline: "#B97A00",
  scrim: "#0E141A80",
  gameTable: "#1C4D6B",
  gameTableInset: "#143A52",
  gameTableControl: "#2C6488",
  textOnGameTable: "#C5DCEA",
  tileFace: "#FFF6E3",
  tileEdge: "#D2BE9C",
};

export const avatarColors = [
  "#FAD4E4",
  "#FFD9C7",
  "#CDEBD9",
  "#E2D9F7",
  "#FFE9AE",
];

export const lightColors = {
  ...fixedColors,
  background: "#FFFFFF",
  surface: "#FFFFFF",
  surfaceMuted: "#F3F6F8",
  accent: "#BBDEF0",
  accentSubtle: "#EAF5FB",
  primary: "#121212",
  onPrimary: "#FFFFFF",
  text: "#121212",
  textSecondary: "#5C7080",
  textOnAccent: "#364B5B",
  link: "#17628F",
  border: "#E1E8ED",
  borderStrong: "#7B8D9A",
  success: "#17714F",
  successSubtle: "#E3F5EC",
  warning: "#855400",
  warningSubtle: "#FFF3D6",
  danger: "#B92D26",
  dangerSubtle: "#FDECEA",
};

export const darkColors = {
  ...fixedColors,
  background: "#0E141A",
  surface: "#18212A",
  surfaceMuted: "#212D38",
  accent: "#1F4259",
  accentSubtle: "#162C3B",
  primary: "#BBDEF0",
  onPrimary: "#121212",
  text: "#F3F6F8",
  textSecondary: "#A3B4C1",
  textOnAccent: "#C5DCEA",
  link: "#8CC8EA",
  border: "#2B3946",
  borderStrong: "#6C8090",
  success: "#6FD3A5",
  successSubtle: "#14332A",
  warning: "#FFD277",
  warningSubtle: "#382C12",
  danger: "#FF9A90",
  dangerSubtle: "#3D1D1C",
};

/** Colour names for each `tone` of a badge, banner or icon tile. */
export const tones = {
  info: { foreground: "link", background: "accentSubtle" },
  success: { foreground: "success", background: "successSubtle" },
  warning: { foreground: "warning", background: "warningSubtle" },
  danger: { foreground: "danger", background: "dangerSubtle" },
  muted: { foreground: "textSecondary", background: "surfaceMuted" },
  primary: { foreground: "onPrimary", background: "primary" },
  surface: { foreground: "link", background: "surface" },
  onCover: { foreground: "black", background: "white" },
};
