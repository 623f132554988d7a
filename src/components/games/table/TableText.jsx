import ThemedText from "@components/ThemedText";

/** Text on a game screen. It scales less than other text, so the tiles keep their space. */
const TableText = (textProps) => (
  <ThemedText maxFontSizeMultiplier={1.3} numberOfLines={1} {...textProps} />
);

export default TableText;
