import { fontFamilies } from "@assets/fonts";

const { regular, medium, bold } = fontFamilies;

export const MAX_FONT_SCALE = 2;

export const typography = {
  display: {
    fontFamily: bold,
    fontSize: 34,
    lineHeight: 38,
    letterSpacing: -0.8,
  },
  title1: {
    fontFamily: bold,
    fontSize: 28,
    lineHeight: 32,
    letterSpacing: -0.5,
  },
  title2: {
    fontFamily: bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  title3: {
    fontFamily: bold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.1,
  },
  bodyStrong: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodySmall: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
};
