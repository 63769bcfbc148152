const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { TV_STAND_INS } = require("./plugins/tv/absentModules");

const config = getDefaultConfig(__dirname);

config.transformer.babelTransformerPath = require.resolve("react-native-svg-transformer/expo");
config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== "svg");
config.resolver.sourceExts.push("svg");
config.resolver.assetExts.push("pack");

// On the web a module then runs when it is first used, and not at launch.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === "web" },
});

const forTv = process.env.EXPO_TV === "1";

function replacement(name, platform) {
  if (name.endsWith("/useWindowDimensions") && (forTv || platform === "web"))
    return path.join(__dirname, "theme/usePageWindow.ts");
  return forTv ? TV_STAND_INS[name] : undefined;
}

/** Splits the exported web app in two: see plugins/web/routeContext.js. */
function webChunk({ dev, originModulePath, dependency }, name) {
  if (dev) return undefined;
  if (name === "expo-router/_ctx") return path.join(__dirname, "plugins/web/routeContext.js");
  const isLater =
    originModulePath.startsWith(path.join(__dirname, "app?ctx=")) || name.endsWith("/BackgroundWork");
  return isLater && dependency?.data.asyncType
    ? path.join(__dirname, "plugins/web/everyScreen.js")
    : undefined;
}

config.resolver.resolveRequest = (context, name, platform) => {
  const filePath = replacement(name, platform) ?? (platform === "web" && webChunk(context, name));
  return filePath ? { type: "sourceFile", filePath } : context.resolveRequest(context, name, platform);
};

module.exports = config;
