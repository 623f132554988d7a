import { View } from "react-native";

const BASE83_DIGITS =
  "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz#$%*+,-.:;=?@[]^_{|}~";

/** Stands in for the native Blurhash view. Characters 2 to 5 of a hash are its average colour. */
const AverageColorBlurhash = ({ blurhash, style }) => {
  const color = [...blurhash.slice(2, 6)].reduce(
    (value, digit) => value * 83 + BASE83_DIGITS.indexOf(digit),
    0,
  );
  return (
    <View
      style={[
        style,
        { backgroundColor: `#${color.toString(16).padStart(6, "0")}` },
      ]}
    />
  );
};

export default AverageColorBlurhash;
