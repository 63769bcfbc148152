const ES_MODULES = "d3-[a-z]+|internmap|suncalc|magvar|web-push|webdav|entities|metar-taf-parser|jose";
const alias = { "^@/(.*)$": "<rootDir>/$1" };

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/{components,hooks,services,stores,widgets,tests/screens}/**/*.test.{ts,tsx}"],
  moduleNameMapper: { "\\.svg$": "<rootDir>/tests/support/svgMock.js", ...alias },
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/tests/support/phoneSetup.js"],
  transformIgnorePatterns: [
    `/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|${ES_MODULES}))`,
    "/node_modules/react-native-reanimated/plugin/",
  ],
});

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/{engine,schemas,scripts,server,theme,utils,tests/node}/**/*.test.ts"],
      moduleNameMapper: alias,
      transform: { "\\.m?[jt]s$": "<rootDir>/tests/support/esbuildTransform.js" },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
    },
    phone("ios"),
    phone("android"),
  ],
};
