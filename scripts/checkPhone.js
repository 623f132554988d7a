/** Bundles both entry points for both platforms, and compiles the release bundles with Hermes. */
const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const OUTPUT_DIRECTORY = "build/phone";
const HERMES_DIRECTORIES = { linux: "linux64-bin", darwin: "osx-bin" };

const createBundle = (entryFile, platform) => {
  const bundleFile = path.join(OUTPUT_DIRECTORY, platform, entryFile);
  fs.mkdirSync(path.dirname(bundleFile), { recursive: true });
  execFileSync("npx", [
    "react-native",
    "bundle",
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    "--dev=false",
    "--minify=false",
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${bundleFile}.map`,
  ]);
  return bundleFile;
};

for (const platform of ["ios", "android"]) {
  createBundle("dev/index.js", platform);
  const bundleFile = createBundle("index.js", platform);
  const { sources } = JSON.parse(fs.readFileSync(`${bundleFile}.map`, "utf8"));
  assert.deepEqual(
    sources.filter((source) =>
      source.startsWith(path.resolve("dev") + path.sep),
    ),
    [],
  );
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`,
    ["-O", "-w", "-emit-binary", "-out", `${bundleFile}.hbc`, bundleFile],
  );
  console.log(
    `${platform}: ${fs.statSync(`${bundleFile}.hbc`).size} bytes of bytecode`,
  );
}
