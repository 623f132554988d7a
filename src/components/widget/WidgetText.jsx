import ThemedText from "@components/ThemedText";

/** One line of a widget preview, which is a picture of fixed size and so ignores the font scale. */
const WidgetText = (textProps) => (
  <ThemedText allowFontScaling={false} numberOfLines={1} {...textProps} />
);

export default WidgetText;
