/** `faceTransform` equals the transform of the face group in the stage's SVG file. */
export const COMPANION_ARTWORK_BY_STAGE = {
  1: { illustration: "stage-1-egg", faceTransform: null },
  2: {
    illustration: "stage-2-hatchling",
    faceTransform: "translate(122 130) scale(0.92)",
  },
  3: {
    illustration: "stage-3-fledgling",
    faceTransform: "translate(126 132) scale(0.98)",
  },
  4: { illustration: "stage-4-lark", faceTransform: "translate(128 99)" },
  5: { illustration: "stage-5-voyager", faceTransform: "translate(128 99)" },
};

export const companionColors = {
  face: "#FFD465",
  shell: "#FFF5E0",
  eye: "#1B2230",
  highlight: "#FFFFFF",
  lightSilhouette: "#B9C6D0",
  darkSilhouette: "#3A4B5A",
};
