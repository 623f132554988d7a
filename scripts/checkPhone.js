/** Checks the phone app as far as is possible without Xcode or the Android SDK. */
const { execFileSync } = require("node:child_process");
const { checkBundles } = require("./phone/checkBundles");
const { checkSharedNames } = require("./phone/checkSharedNames");
const { checkXcodeProject } = require("./phone/checkXcodeProject");
const { checkResources } = require("./phone/checkResources");
const { listFiles } = require("./phone/files");

execFileSync(
  "server/.venv/bin/python",
  ["scripts/phone/check_syntax.py", ...listFiles("android", "ios")],
  { stdio: "inherit" },
);
checkXcodeProject();
checkResources();
checkSharedNames();
console.log("Project references resolve and shared names agree");
checkBundles();
