const reactNativeConfig = require("@react-native/eslint-config/flat");
const globals = require("globals");

const GLOBALS_MISSING_FROM_HERMES = [
  "window",
  "document",
  "crypto",
  "structuredClone",
  "TextDecoder",
];
const PROPERTIES_MISSING_FROM_HERMES = [
  "toSorted",
  "groupBy",
  "fromAsync",
  "RelativeTimeFormat",
  "PluralRules",
  "DisplayNames",
  "ListFormat",
  "Segmenter",
  "formatRange",
  "formatToParts",
];

module.exports = [
  { ignores: ["android", "build", "ios", "server", "**/*.d.ts"] },
  ...reactNativeConfig,
  {
    files: ["**/*.{js,jsx,mjs}"],
    rules: {
      "no-nested-ternary": "error",
      "no-undef": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["__tests__/**", "jest.setup.js"],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ["*.config.{js,mjs}", "dev/**", "e2e/**", "scripts/**"],
    languageOptions: { globals: { ...globals.browser, ...globals.node } },
  },
  {
    files: ["App.js", "index.js", "src/**/*.{js,jsx}"],
    languageOptions: { globals: { btoa: "readonly", TextEncoder: "readonly" } },
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", ...GLOBALS_MISSING_FROM_HERMES],
      "no-restricted-properties": [
        "error",
        ...PROPERTIES_MISSING_FROM_HERMES.map((property) => ({ property })),
      ],
      "no-restricted-imports": [
        "error",
        {
          paths: ["date-fns", "lucide-react-native"].map((name) => ({
            name,
            message:
              "Import by subpath. Metro bundles every export of an index module.",
          })),
          patterns: [
            {
              group: ["**/dev/**"],
              message: "Production code must not import dev/.",
            },
          ],
        },
      ],
    },
  },
  {
    // This script runs in a WebView, not in Hermes.
    files: ["src/components/map/page/**/*.js"],
    languageOptions: { globals: { ...globals.browser, L: "readonly" } },
    rules: { "no-restricted-globals": "off" },
  },
];
