const path = require("node:path");
const { assertSubset, findMatches, listFiles, readText } = require("./files");

const ANDROID_RESOURCES = "android/app/src/main/res";
const VALUE_TYPES = ["color", "string", "style"];

/** Returns "drawable/star" for "res/drawable-nodpi/star.png". */
const getFileResourceName = (file) => {
  const { dir, name } = path.parse(file);
  return `${path.basename(dir).split("-")[0]}/${name}`;
};

const checkAndroidResources = () => {
  const xmlFiles = listFiles("android/app/src/*.xml");
  const definedNames = [
    ...listFiles(ANDROID_RESOURCES).map(getFileResourceName),
    ...findMatches(xmlFiles, /@\+(id\/\w+)/g),
    ...VALUE_TYPES.flatMap((type) =>
      findMatches(xmlFiles, new RegExp(`<${type} name="(.+?)"`, "g")).map(
        (name) => `${type}/${name}`,
      ),
    ),
  ];
  const kotlinReferences = findMatches(
    listFiles("android/*.kt"),
    /(?<!android\.)\bR\.(\w+\.\w+)/g,
  );
  const referencedNames = [
    ...findMatches(xmlFiles, /@(\w+\/[\w.]+)/g),
    ...kotlinReferences.map((reference) => reference.replace(".", "/")),
  ];
  // AppCompat defines the resources with the prefix "abc_".
  assertSubset(
    referencedNames.filter((name) => !name.includes("/abc_")),
    definedNames,
    "Undefined Android resources",
  );
};

const checkIosAssets = () => {
  for (const file of listFiles(
    "ios/*.imageset/Contents.json",
    "ios/*.appiconset/Contents.json",
  )) {
    assertSubset(
      JSON.parse(readText(file)).images.map((image) => image.filename),
      listFiles(path.dirname(file)).map((sibling) => path.basename(sibling)),
      `Missing images of ${file}`,
    );
  }
  assertSubset(
    findMatches(
      listFiles("ios/*.swift"),
      /(?:Color|Image)\((?:\w+: )?"(\w+)"/g,
    ),
    listFiles("ios/*/Contents.json").map(
      (file) => path.parse(path.dirname(file)).name,
    ),
    "Undefined iOS assets",
  );
};

const checkResources = () => {
  checkAndroidResources();
  checkIosAssets();
};

module.exports = { checkResources };
