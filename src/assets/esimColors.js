/** The eSIM's pass matches the night covers in both themes. */
export const esimColors = { pass: "#131C45" };
