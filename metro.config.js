const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The Python environment has tens of thousands of files that Metro need not watch.
  resolver: { blockList: [/[\\/]\.venv[\\/]/] },
});
