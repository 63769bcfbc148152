const path = require("node:path");

/** Packages with no code for a TV. A TV build links none of them, and Metro bundles a stand-in for each. */
const ABSENT_ON_TV = [
  "@bacons/apple-targets",
  "@react-native-picker/picker",
  "expo-background-task",
  "expo-document-picker",
  "expo-haptics",
  "expo-location",
  "expo-notifications",
  "expo-print",
  "expo-sharing",
  "expo-task-manager",
  "expo-widgets",
  "react-native-android-widget",
  "react-native-cloud-storage",
  "react-native-watch-connectivity",
];

const standIn = path.join(__dirname, "standIn.js");

module.exports = {
  ABSENT_ON_TV,
  TV_STAND_INS: Object.fromEntries(ABSENT_ON_TV.map((name) => [name, standIn])),
};
