/** The widget's colour sets on iOS and colors.xml on Android hold the same values. */
export const widgetColors = { lightHill: "#8FCBAA", darkHill: "#276267" };
