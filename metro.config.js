const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { TV_STAND_INS } = require("./plugins/tv/absentModules");

const config = getDefaultConfig(__dirname);

config.transformer.babelTransformerPath = require.resolve("react-native-svg-transformer/expo");
config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== "svg");
config.resolver.sourceExts.push("svg");

const forTv = process.env.EXPO_TV === "1";

function replacement(name, platform) {
  if (name.endsWith("/useWindowDimensions") && (forTv || platform === "web"))
    return path.join(__dirname, "theme/usePageWindow.ts");
  return forTv ? TV_STAND_INS[name] : undefined;
}

config.resolver.resolveRequest = (context, name, platform) => {
  const filePath = replacement(name, platform);
  return filePath ? { type: "sourceFile", filePath } : context.resolveRequest(context, name, platform);
};

module.exports = config;
