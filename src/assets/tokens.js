export const spacing = {
  xxs: 2,
  xs: 4,
  tight: 6,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
};

export const radii = { xs: 8, sm: 12, md: 16, lg: 20, xl: 28, full: 999 };

export const iconSizes = { sm: 16, md: 20, lg: 24 };

export const sizes = {
  touchTarget: 44,
  control: 52,
  listPaneWidth: 380,
  dialogWidth: 480,
  maxContentWidth: 680,
  maxTwoColumnWidth: 1080,
};

export const motion = {
  pressScale: 0.97,
  fadeMs: 180,
  enterMs: 260,
  enterOffset: 12,
  staggerMs: 40,
  celebrationMs: 900,
  spring: { damping: 20, stiffness: 240, mass: 0.6 },
};

/** A centred column with the screen gutter, for list and scroll content. */
export const contentColumn = {
  width: "100%",
  maxWidth: sizes.maxContentWidth,
  alignSelf: "center",
  paddingHorizontal: spacing.gutter,
};
