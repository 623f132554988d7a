/** Writes the git-ignored assets: font files, and the images and JSON modules in src/generated. */
const fs = require("node:fs");
const path = require("node:path");
const { generateCovers } = require("./generateCovers");

const SOURCE_DIRECTORY = path.join(__dirname, "..", "src");
const ROBOTO_WEIGHTS = { Regular: 400, Medium: 500, Bold: 700 };

const LIMIT_KEYWORDS = ["maxLength", "maxItems", "minimum", "maximum"];

const writeJsonModule = (fileName, content) => {
  const outputDirectory = path.join(SOURCE_DIRECTORY, "generated");
  fs.mkdirSync(outputDirectory, { recursive: true });
  fs.writeFileSync(
    path.join(outputDirectory, fileName),
    JSON.stringify(content),
  );
};

// Each file gets its PostScript name, so one `fontFamily` value works on iOS and Android.
const copyFonts = () => {
  for (const [style, weight] of Object.entries(ROBOTO_WEIGHTS)) {
    fs.cpSync(
      require.resolve(
        `@expo-google-fonts/roboto/${weight}${style}/Roboto_${weight}${style}.ttf`,
      ),
      path.join(SOURCE_DIRECTORY, "assets/fonts/source", `Roboto-${style}.ttf`),
    );
  }
};

const readIllustrations = () => {
  const directory = path.join(SOURCE_DIRECTORY, "assets/illustrations/source");
  return Object.fromEntries(
    fs
      .readdirSync(directory)
      .map((fileName) => [
        path.basename(fileName, ".svg"),
        fs.readFileSync(path.join(directory, fileName), "utf8"),
      ]),
  );
};

const readLeaflet = () => ({
  script: fs.readFileSync(require.resolve("leaflet/dist/leaflet.js"), "utf8"),
  style: fs.readFileSync(require.resolve("leaflet/dist/leaflet.css"), "utf8"),
});

const readMapPage = () => {
  const directory = path.join(SOURCE_DIRECTORY, "components/map/page");
  return {
    script: fs.readFileSync(path.join(directory, "mapPage.js"), "utf8"),
    style: fs.readFileSync(path.join(directory, "mapPage.css"), "utf8"),
  };
};

/** Applies `transform` to each value, and omits the keys whose result is an empty object. */
const mapToNonEmptyValues = (object, transform) =>
  Object.fromEntries(
    Object.entries(object)
      .map(([key, value]) => [key, transform(value)])
      .filter(([, value]) => Object.keys(value).length > 0),
  );

// The limits of a nullable field are on the first of its alternatives.
const getFieldLimits = (field) =>
  Object.fromEntries(
    Object.entries(field.anyOf?.[0] ?? field).filter(([keyword]) =>
      LIMIT_KEYWORDS.includes(keyword),
    ),
  );

/** Returns `{ Schema: { field: { maxLength } } }`, so that forms share the server's limits. */
const readInputLimits = () =>
  mapToNonEmptyValues(
    require("../server/openapi.json").components.schemas,
    (schema) => mapToNonEmptyValues(schema.properties ?? {}, getFieldLimits),
  );

copyFonts();
writeJsonModule("inputLimits.json", readInputLimits());
writeJsonModule("illustrations.json", readIllustrations());
writeJsonModule("leaflet.json", readLeaflet());
writeJsonModule("mapPage.json", readMapPage());
generateCovers(
  readIllustrations(),
  path.join(SOURCE_DIRECTORY, "generated/covers"),
);
