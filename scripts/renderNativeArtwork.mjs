/** Renders the committed PNG files under ios/ and android/ from the app's SVG illustrations. */
import { readdirSync, readFileSync } from "node:fs";
import { chromium } from "@playwright/test";
import playwrightConfig from "../playwright.config.mjs";

const SOURCE_DIRECTORY = "src/assets/illustrations/source";
const IOS_APP_ASSETS = "ios/Roamlark/Images.xcassets";
const IOS_WIDGET_ASSETS = "ios/RoamlarkWidget/Assets.xcassets";
const ANDROID_RESOURCES = "android/app/src/main/res";

const LAUNCH_LOGO_POINTS = 180;
// Removes the sky, and keeps the halo's colour on a dark launch screen.
const LAUNCH_LOGO_CSS =
  "rect { display: none } circle[opacity] { fill: #CFE9F6; opacity: 1 }";
const STAGE_PIXELS = 450;
const STAR_PIXELS = 72;
const LEGACY_ICON_PIXELS = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

const browser = await chromium.launch(playwrightConfig.use.launchOptions);
const page = await browser.newPage();

const renderImage = async (
  sourceFile,
  outputPaths,
  { width, height = width, css = "", isOpaque = false },
) => {
  const svg = readFileSync(`${SOURCE_DIRECTORY}/${sourceFile}`, "utf8");
  await page.setViewportSize({ width, height });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`,
  );
  for (const path of outputPaths) {
    await page.screenshot({ path, omitBackground: !isOpaque });
  }
};

const getWidgetImagePath = (name) =>
  `${IOS_WIDGET_ASSETS}/${name}.imageset/${name}.png`;
const getDrawablePath = (name) =>
  `${ANDROID_RESOURCES}/drawable-nodpi/${name}.png`;

// The App Store refuses an icon with an alpha channel.
await renderImage(
  "app-icon.svg",
  [`${IOS_APP_ASSETS}/AppIcon.appiconset/AppIcon.png`],
  { width: 1024, isOpaque: true },
);

for (const scale of [2, 3]) {
  await renderImage(
    "app-icon.svg",
    [`${IOS_APP_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`],
    { width: LAUNCH_LOGO_POINTS * scale, css: LAUNCH_LOGO_CSS },
  );
}

// Android 7 has no adaptive icons.
for (const [density, width] of Object.entries(LEGACY_ICON_PIXELS)) {
  await renderImage(
    "app-icon.svg",
    [`${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`],
    { width, css: "svg { clip-path: circle(46%) }" },
  );
}

for (const sourceFile of readdirSync(SOURCE_DIRECTORY)) {
  const stage = sourceFile.match(/^stage-(\d)/)?.[1];
  if (stage) {
    await renderImage(
      sourceFile,
      [
        getWidgetImagePath(`Stage${stage}`),
        getDrawablePath(`widget_stage_${stage}`),
      ],
      { width: STAGE_PIXELS },
    );
  }
}

await renderImage(
  "widget-star.svg",
  [getWidgetImagePath("Star"), getDrawablePath("widget_star")],
  { width: STAR_PIXELS },
);
await renderImage("widget-hill.svg", [getWidgetImagePath("Hill")], {
  width: 720,
  height: 144,
});

await browser.close();
