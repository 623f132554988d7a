const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");
const { dependencies } = require("../../react-native.config");
const { assertSubset, readText } = require("./files");

const OUTPUT_DIRECTORY = "build/phone";
const MAX_BYTECODE_BYTES = 8_000_000;
// Android's default flags, which iOS also uses because Project.xcconfig sets SOURCEMAP_FILE.
const RELEASE_HERMES_FLAGS = ["-O", "-output-source-map"];
const HERMES_DIRECTORIES = { linux: "linux64-bin", darwin: "osx-bin" };
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;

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

/** A release must import neither dev/ nor a library whose native half is unlinked on `platform`. */
const checkReleaseSources = (bundleFile, platform) => {
  const unlinkedLibraries = Object.keys(dependencies).filter(
    (name) => dependencies[name].platforms[platform] === null,
  );
  const forbiddenDirectories = [
    "dev",
    ...unlinkedLibraries.map((name) => `node_modules/${name}`),
  ];
  const { sources } = JSON.parse(readText(`${bundleFile}.map`));
  const importedDirectories = forbiddenDirectories.filter((directory) =>
    sources.some((source) =>
      source.startsWith(path.resolve(directory) + path.sep),
    ),
  );
  assertSubset(importedDirectories, [], `The ${platform} release imports`);
};

const measureBytecode = (bundleFile) => {
  const bytecodeFile = `${bundleFile}.hbc`;
  execFileSync(HERMES_COMPILER, [
    ...RELEASE_HERMES_FLAGS,
    "-w",
    "-emit-binary",
    "-out",
    bytecodeFile,
    bundleFile,
  ]);
  return fs.statSync(bytecodeFile).size;
};

/** Bundles both entry points for both platforms, and compiles the release bundles with Hermes. */
const checkBundles = () => {
  for (const platform of ["ios", "android"]) {
    createBundle("dev/index.js", platform);
    const bundleFile = createBundle("index.js", platform);
    checkReleaseSources(bundleFile, platform);
    const byteCount = measureBytecode(bundleFile);
    console.log(`${platform}: ${byteCount} bytes of Hermes bytecode`);
    assert.ok(
      byteCount < MAX_BYTECODE_BYTES,
      `The ${platform} bytecode exceeds MAX_BYTECODE_BYTES=${MAX_BYTECODE_BYTES}`,
    );
  }
};

module.exports = { checkBundles };
