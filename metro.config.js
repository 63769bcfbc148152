const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { TV_STAND_INS } = require("./plugins/tv/absentModules");

const config = getDefaultConfig(__dirname);

config.transformer.babelTransformerPath = require.resolve("react-native-svg-transformer/expo");
config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== "svg");
config.resolver.sourceExts.push("svg");

const BROWSER_DIMENSIONS = path.join(__dirname, "theme/useBrowserDimensions.ts");

config.resolver.resolveRequest = (context, name, platform) => {
  const standIn =
    name.endsWith("/exports/useWindowDimensions") && context.originModulePath !== BROWSER_DIMENSIONS
      ? BROWSER_DIMENSIONS
      : process.env.EXPO_TV === "1" && TV_STAND_INS[name];
  return standIn
    ? { type: "sourceFile", filePath: standIn }
    : context.resolveRequest(context, name, platform);
};

module.exports = config;
