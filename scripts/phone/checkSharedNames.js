/** Compares the names that JavaScript, both platforms and the server each declare for themselves. */
const { name: componentName } = require("../../app.json");
const {
  assertSameValues,
  assertSubset,
  findMatches,
  listFiles,
} = require("./files");

const ANDROID_MANIFEST = "android/app/src/main/AndroidManifest.xml";
const APP_LINKS = "src/navigation/links.js";
const SERVER_LINKS = "server/roamlark/app_links/association_router.py";
const IOS_MODULES = "ios/Roamlark/NativeModules.m";

const ANDROID_ONLY_METHODS = [
  "EsimSupport.isSupported",
  "HomeWidget.requestPin",
];
const IOS_ONLY_METHODS = ["AssistantLink.takePendingUrl"];

const assertMatches = (pathspec, pattern, expectedValues) =>
  assertSameValues(
    findMatches(listFiles(pathspec), pattern),
    expectedValues,
    `matches of ${pattern} in ${pathspec}`,
  );

const checkIdentifiers = () => {
  const [bundleId] = findMatches([SERVER_LINKS], /BUNDLE_ID = "(.+)"/g);
  assertMatches("android/app/build.gradle", /applicationId = "(.+)"/g, [
    bundleId,
  ]);
  assertMatches("android/*/shortcuts.xml", /targetPackage="(.+?)"/g, [
    bundleId,
  ]);
  assertMatches("ios/*.pbxproj", /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g, [
    bundleId,
    `${bundleId}.widget`,
  ]);
  for (const file of listFiles(
    "ios/*.entitlements",
    "ios/Shared/WidgetSnapshotStore.swift",
  )) {
    assertMatches(file, /\bgroup\.([\w.]+)/g, [bundleId]);
  }
  assertMatches("ios/*.swift", /withModuleName: "(\w+)"/g, [componentName]);
  assertMatches("android/*.kt", /getMainComponentName\(\).*"(\w+)"/g, [
    componentName,
  ]);
};

const checkLinks = () => {
  const schemes = findMatches([APP_LINKS], /\((\w+):\\\/\\\//g);
  assertMatches(
    "ios/Roamlark/Info.plist",
    /URLSchemes<\/key>\s*<array>\s*<string>(\w+)/g,
    schemes,
  );
  assertMatches(ANDROID_MANIFEST, /android:scheme="(\w+)"/g, [
    ...schemes,
    "https",
  ]);

  const paths = findMatches([APP_LINKS], /(?:\]: |path: |alias: \[)"(.+?)"/g);
  const prefixes = paths.map((linkPath) => `/${linkPath.replace(/:\w+/, "")}`);
  assertMatches(ANDROID_MANIFEST, /android:path(?:Prefix)?="(.+?)"/g, prefixes);
  assertMatches(SERVER_LINKS, /^ {4}"(\/.+?)\*?",$/gm, prefixes);
  assertSubset(
    findMatches(
      listFiles("ios/*.swift", "android/*.kt", "android/*/shortcuts.xml"),
      /"((?!http)\w+:\/\/\w+)/g,
    ),
    paths.map((linkPath) => `${schemes[0]}://${linkPath}`),
    "Native links that name no screen",
  );
};

const listAndroidMethods = () =>
  listFiles("android/*Module.kt").flatMap((file) => {
    const [moduleName] = findMatches([file], /const val NAME = "(\w+)"/g);
    return findMatches([file], /@ReactMethod\s+fun (\w+)/g).map(
      (method) => `${moduleName}.${method}`,
    );
  });

const listIosMethods = () => {
  const exportedMethods = findMatches(
    [IOS_MODULES],
    /RCT_EXTERN_METHOD\((\w+)/g,
  );
  return findMatches([IOS_MODULES], /RCT_EXTERN_MODULE\((\w+)/g).flatMap(
    (moduleName) => {
      const file = `ios/Roamlark/${moduleName}.swift`;
      assertMatches(file, /@objc\((\w+)\)/g, [moduleName]);
      return findMatches([file], /@objc func (\w+)/g)
        .filter((method) => exportedMethods.includes(method))
        .map((method) => `${moduleName}.${method}`);
    },
  );
};

const checkNativeModules = () => {
  const calledMethods = findMatches(
    listFiles("src/services"),
    /NativeModules\.(\w+\.\w+)/g,
  );
  assertSameValues(
    [...listAndroidMethods(), ...IOS_ONLY_METHODS],
    calledMethods,
    "native methods on Android",
  );
  assertSameValues(
    [...listIosMethods(), ...ANDROID_ONLY_METHODS],
    calledMethods,
    "native methods on iOS",
  );
};

const checkSnapshotFields = () => {
  const swiftFields = findMatches(
    ["ios/RoamlarkWidget/WidgetSnapshot.swift"],
    /^ +let (\w+):/gm,
  );
  assertMatches(
    "android/*/WidgetSnapshot.kt",
    /\.get\w+\("(\w+)"\)/g,
    swiftFields,
  );
  assertSubset(
    swiftFields,
    findMatches(["src/utils/widgetSnapshot.js"], /(\w+):/g),
    "Widget snapshot fields that JavaScript does not write",
  );
};

const checkSharedNames = () => {
  checkIdentifiers();
  checkLinks();
  checkNativeModules();
  checkSnapshotFields();
};

module.exports = { checkSharedNames };
