module.exports = {
  preset: "@react-native/jest-preset",
  resolver: "react-native-reanimated/jest/resolver",
  roots: ["<rootDir>/__tests__", "<rootDir>/src", "<rootDir>/dev"],
  testMatch: ["**/*.test.{js,jsx}"],
  // The preset transforms neither .jsx nor .mjs files.
  transform: { "\\.(jsx|mjs)$": "babel-jest" },
  transformIgnorePatterns: [
    "node_modules/(?!(react-native|@react-native|@react-navigation|@sayem314|@shopify/flash-list|lucide-react-native|@reduxjs|react-redux|immer))",
  ],
  setupFilesAfterEnv: ["./jest.setup.js"],
  // With an empty cache, the first test of a file includes transforming React Native.
  testTimeout: 120_000,
};
