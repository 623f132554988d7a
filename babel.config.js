module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: [
    ["module-resolver", { alias: require("./aliases") }],
    [
      "transform-inline-environment-variables",
      { include: ["ROAMLARK_API_URL"] },
    ],
    "react-native-worklets/plugin",
  ],
};
