const fs = require("node:fs");
const path = require("node:path");

const hasIosFirebaseConfig = fs.existsSync(
  path.join(__dirname, "ios", "GoogleService-Info.plist"),
);

module.exports = {
  dependencies: {
    "@invertase/react-native-apple-authentication": {
      platforms: { android: null },
    },
    "@react-native-google-signin/google-signin": { platforms: { ios: null } },
    "@rnw-community/react-native-payments": { platforms: { android: null } },
    // The symbol upload phase fails without Firebase's configuration file.
    ...(!hasIosFirebaseConfig && {
      "@react-native-firebase/crashlytics": {
        platforms: { ios: { scriptPhases: [] } },
      },
    }),
  },
};
