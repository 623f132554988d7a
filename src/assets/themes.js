import { darkColors, lightColors } from "@assets/colors";

const lightBorder = { borderWidth: 1, borderColor: lightColors.border };
const darkBorder = { borderWidth: 1, borderColor: darkColors.border };

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  elevation: {
    flat: lightBorder,
    raised: { ...lightBorder, boxShadow: "0 4px 16px #1B314814" },
    floating: { ...lightBorder, boxShadow: "0 6px 20px #1B314829" },
  },
};

export const darkTheme = {
  isDark: true,
  colors: darkColors,
  elevation: { flat: darkBorder, raised: darkBorder, floating: darkBorder },
};
