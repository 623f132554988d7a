import ThemedText from "./ThemedText";

const Heading = ({ variant = "title1", ...textProps }) => (
  <ThemedText
    role="heading"
    variant={variant}
    maxFontSizeMultiplier={1.5}
    {...textProps}
  />
);

export default Heading;
