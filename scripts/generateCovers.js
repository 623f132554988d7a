/**
 * Renders each cover scene in each palette as WebP. react-native-svg creates one native view per
 * shape, and a scene has up to 440, which is too many for the rows of a list.
 */
const crypto = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");
const sharp = require("sharp");
const palettes = require("../src/assets/illustrations/palettes.json");
const { recolorSvg } = require("../src/assets/illustrations/recolorSvg");

const CACHE_DIRECTORY = path.join(__dirname, "../node_modules/.cache/covers");
const COVER_VIEW_BOX = "0 0 400 280";
const COVER_ATTRIBUTE = `viewBox="${COVER_VIEW_BOX}"`;
const WEBP_OPTIONS = { quality: 88, effort: 2 };

const getCrops = (scene) => ({
  cover: { viewBox: COVER_VIEW_BOX, width: 1100, height: 770 },
  thumbnail: {
    viewBox: scene === "destination-coast" ? "170 50 220 220" : "90 40 220 220",
    width: 240,
    height: 240,
  },
});

const cropSvg = (xml, { viewBox, width, height }) =>
  xml.replace(
    COVER_ATTRIBUTE,
    `viewBox="${viewBox}" width="${width}" height="${height}"`,
  );

const listSceneImages = ([scene, xml]) =>
  Object.entries(palettes).flatMap(([paletteName, palette]) =>
    Object.entries(getCrops(scene)).map(([cropName, crop]) => ({
      name: `${scene}-${paletteName}-${cropName}`,
      xml: cropSvg(recolorSvg(xml, palettes.day, palette), crop),
    })),
  );

const renderImage = async (xml, outputPath) => {
  const cacheKey = crypto.hash("sha1", JSON.stringify([xml, WEBP_OPTIONS]));
  const cachePath = path.join(CACHE_DIRECTORY, cacheKey);
  if (!fs.existsSync(cachePath)) {
    const image = await sharp(Buffer.from(xml))
      .removeAlpha()
      .webp(WEBP_OPTIONS)
      .toBuffer();
    fs.writeFileSync(cachePath, image);
  }
  fs.cpSync(cachePath, outputPath);
};

// Metro bundles only the images that a module imports by a literal path.
const buildIndexModule = (images) =>
  [
    ...images.map(
      ({ name }, index) => `import image${index} from "./${name}.webp";`,
    ),
    "export default {",
    ...images.map(({ name }, index) => `  "${name}": image${index},`),
    "};",
  ].join("\n");

/** Writes the images of the covers among `illustrations`, and an index.js that imports them. */
const generateCovers = async (illustrations, outputDirectory) => {
  const images = Object.entries(illustrations)
    .filter(([, xml]) => xml.includes(COVER_ATTRIBUTE))
    .flatMap(listSceneImages);

  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  await Promise.all(
    images.map(({ name, xml }) =>
      renderImage(xml, path.join(outputDirectory, `${name}.webp`)),
    ),
  );
  fs.writeFileSync(
    path.join(outputDirectory, "index.js"),
    buildIndexModule(images),
  );
};

module.exports = { generateCovers };
