import { Dimensions, StyleSheet, Text, TextInput } from "react-native";
import { storedValues } from "./storedValues";

export const textSizeControl = {
  name: "textSize",
  label: "Text size (after a reload)",
  options: ["100%", "135%", "200%"],
};

// The browser cannot shrink text to fit, so text with `adjustsFontSizeToFit` keeps its base size.
const getMultiplier = (props, fontScale) =>
  props.allowFontScaling === false || props.adjustsFontSizeToFit
    ? 1
    : Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);

const scaleTextStyle = (style, multiplier) => {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    fontSize && { fontSize: fontSize * multiplier },
    lineHeight && { lineHeight: lineHeight * multiplier },
  ];
};

/** Emulates the system's text size setting, which react-native-web fixes at 100%. */
export const applyTextSize = () => {
  const textSize = storedValues.get(textSizeControl.name) ?? "100%";
  const fontScale = parseInt(textSize, 10) / 100;
  if (fontScale === 1) {
    return;
  }

  const setFontScale = () =>
    Object.assign(Dimensions.get("window"), { fontScale });
  setFontScale();
  Dimensions.addEventListener("change", setFontScale);

  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) => {
      const multiplier = getMultiplier(props, fontScale);
      const style = scaleTextStyle(props.style, multiplier);
      return render({ ...props, style }, ref);
    };
  }
};
