import path from "node:path";
import { transformAsync } from "@babel/core";
import { transformWithOxc } from "vite";
import aliases from "../aliases.js";
import ports from "./ports.json" with { type: "json" };

const PROJECT_DIRECTORY = path.join(import.meta.dirname, "..");
const WORKLET_IMPORT_PATTERN =
  /react-native-(reanimated|worklets|gesture-handler)/;

// Libraries ship their browser code in `.web` files.
const extensions = [
  ".web.mjs",
  ".web.js",
  ".web.ts",
  ".web.tsx",
  ".mjs",
  ".js",
  ".jsx",
  ".ts",
  ".tsx",
  ".json",
];
const moduleTypes = { ".js": "jsx" };
const directoryAliases = Object.entries(aliases).map(([find, target]) => ({
  find,
  replacement: path.join(PROJECT_DIRECTORY, target),
}));
const apiProxy = {
  target: `http://127.0.0.1:${process.env.API_PORT ?? ports.api}`,
  ws: true,
};

const transformWorklets = (code, filename) => {
  if (filename.includes("node_modules") || !WORKLET_IMPORT_PATTERN.test(code)) {
    return null;
  }
  return transformAsync(code, {
    filename,
    configFile: false,
    sourceMaps: true,
    plugins: ["react-native-worklets/plugin"],
  });
};

// React Native allows JSX in App.js; Vite reads JSX only in .jsx files.
const transformRootComponent = (code, filename) =>
  filename === path.join(PROJECT_DIRECTORY, "App.js")
    ? transformWithOxc(code, filename, { lang: "jsx" })
    : null;

export default ({ mode }) => ({
  root: path.join(import.meta.dirname, "browser"),
  clearScreen: false,
  plugins: [
    {
      name: "root-component",
      enforce: "pre",
      transform: transformRootComponent,
    },
    { name: "worklets", transform: transformWorklets },
  ],
  define: { global: "globalThis", __DEV__: mode !== "production" },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: "react-native-web" },
      ...directoryAliases,
    ],
  },
  optimizeDeps: {
    // The scanner misses the import that `transformRootComponent` adds, and would reload the page.
    include: ["react/jsx-runtime"],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  build: {
    outDir: path.join(PROJECT_DIRECTORY, "build/preview"),
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
  server: {
    host: "127.0.0.1",
    port: ports.preview,
    strictPort: true,
    proxy: { "^/(v1|dev)/": apiProxy },
  },
});
