const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");
const { parse } = require("@bacons/xcode/json");
const {
  assertSameValues,
  assertSubset,
  findMatches,
  listFiles,
  readText,
} = require("./files");

const PROJECT_FILE = "ios/Roamlark.xcodeproj/project.pbxproj";

// No group of the project has a path, so file references are relative to ios/.
const resolvePath = (relativePath) => path.posix.join("ios", relativePath);

const assertExists = (file) =>
  assert.ok(fs.existsSync(file), `${PROJECT_FILE} refers to missing ${file}`);

const listPhasePaths = (objects, target, phaseType) =>
  target.buildPhases
    .map((id) => objects[id])
    .filter((phase) => phase.isa === phaseType)
    .flatMap((phase) => phase.files)
    .map((id) => objects[objects[id].fileRef].path);

const checkTarget = (objects, target) => {
  const sources = listPhasePaths(objects, target, "PBXSourcesBuildPhase");
  assertSameValues(
    sources.map(resolvePath),
    listFiles(
      `ios/${target.name}/*.swift`,
      `ios/${target.name}/*.m`,
      "ios/Shared",
    ),
    `sources of target ${target.name}`,
  );

  const resources = listPhasePaths(objects, target, "PBXResourcesBuildPhase");
  resources.map(resolvePath).forEach(assertExists);

  for (const id of objects[target.buildConfigurationList].buildConfigurations) {
    const { CODE_SIGN_ENTITLEMENTS, INFOPLIST_FILE } =
      objects[id].buildSettings;
    assertExists(resolvePath(CODE_SIGN_ENTITLEMENTS));
    assertSubset(
      findMatches([resolvePath(INFOPLIST_FILE)], />([\w-]+\.ttf)</g),
      resources.map((resource) => path.basename(resource)),
      `Fonts that target ${target.name} does not bundle`,
    );
  }
};

const checkXcodeProject = () => {
  const { objects, rootObject } = parse(readText(PROJECT_FILE));
  assertSubset(
    findMatches([PROJECT_FILE], /\b([0-9A-F]{24})\b/g),
    Object.keys(objects),
    `Undefined object ids in ${PROJECT_FILE}`,
  );

  const [app, widget] = objects[rootObject].targets.map((id) => objects[id]);
  checkTarget(objects, app);
  checkTarget(objects, widget);
  assertSameValues(
    listPhasePaths(objects, app, "PBXCopyFilesBuildPhase"),
    [objects[widget.productReference].path],
    "embedded extensions",
  );
  assertSameValues(
    app.dependencies.map((id) => objects[objects[id].target].name),
    [widget.name],
    "target dependencies",
  );
};

module.exports = { checkXcodeProject };
