/** Fails if an advertising or analytics SDK is among the app's or the server's dependencies. */
const fs = require("node:fs");

const DEPENDENCY_FILES = [
  "package-lock.json",
  "server/requirements.lock",
  "ios/Podfile",
  "android/build.gradle",
  "android/app/build.gradle",
];

// `@firebase/analytics` is not listed: it is part of Firebase's web SDK, which no phone bundle has.
const FORBIDDEN_NAMES = [
  "@react-native-firebase/analytics",
  "@segment/",
  "admob",
  "amplitude",
  "applovin",
  "appsflyer",
  "braze",
  "facebook-android-sdk",
  "fbsdk",
  "firebase-analytics",
  "firebaseanalytics",
  "google-analytics",
  "google-mobile-ads",
  "installreferrer",
  "mixpanel",
  "play-services-ads",
  "posthog",
  "react-native-adjust",
  "react-native-branch",
];

for (const file of DEPENDENCY_FILES) {
  const content = fs
    .readFileSync(file, "utf8")
    .replaceAll(/"integrity": ".*"/g, "")
    .toLowerCase();
  for (const name of FORBIDDEN_NAMES.filter((forbiddenName) =>
    content.includes(forbiddenName),
  )) {
    console.error(`${file} names the advertising or analytics SDK "${name}".`);
    process.exitCode = 1;
  }
}
