const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

const FOLDERS =
  "app bench components engine hooks plugins schemas scripts server services stores tests theme utils widgets".split(
    " ",
  );
const SHARED_PARTS = ["components/ui", "components/charts", "components/common", "components/map"];
const FOR_SCREENS = ["hooks", "theme", "utils", "engine"];
const FEATURES =
  "aircraft calculators flight forecast hazards logbook preflight radar routes search settings station tv".split(
    " ",
  );
const ENGINE_TOPICS = ["weather", "airports", "performance", "navigation", "records"];
const TESTS = ["**/*.test.{ts,tsx}", "tests/**"];

/** What each folder may import beside itself. docs/architecture.md gives the reasons. */
const MAY_IMPORT = {
  engine: [],
  "engine/core": [],
  ...Object.fromEntries(ENGINE_TOPICS.map((topic) => [`engine/${topic}`, ["engine/core"]])),
  schemas: ["engine"],
  utils: ["engine"],
  theme: [],
  services: ["schemas", "engine"],
  stores: ["services", "schemas", "engine"],
  widgets: ["utils", "engine", "theme"],
  hooks: ["stores", "services", "widgets", "schemas", "utils", "engine"],
  components: [...FOR_SCREENS, "schemas"],
  "components/ui": ["theme", "utils"],
  "components/charts": ["components/ui", "theme", "utils"],
  ...Object.fromEntries(
    FEATURES.map((name) => [`components/${name}`, [...SHARED_PARTS, ...FOR_SCREENS, "schemas"]]),
  ),
  app: ["components", ...FOR_SCREENS, "schemas"],
  server: ["schemas", "engine"],
  scripts: ["server", "schemas", "engine"],
};

const RAW_ELEMENTS = {
  name: "react-native",
  importNames: ["Text", "Pressable", "TouchableOpacity", "TextInput", "Button", "Alert"],
  message: "Use the blocks in components/ui.",
};

const importRules = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  ignores: TESTS,
  rules: {
    "no-restricted-imports": [
      "error",
      {
        paths: folder === "components/ui" ? [] : [RAW_ELEMENTS],
        patterns: [
          {
            regex: `^@/(?!(${[folder, ...allowed].join("|")})/)(${FOLDERS.join("|")})/`,
            message: `${folder}/ may import only: ${allowed.join(", ") || "itself"}.`,
          },
          { regex: "^\\.\\./", message: "Use the @/ alias outside a file's own folder." },
          ...(/^(engine|server|schemas|utils)/.test(folder)
            ? [{ regex: "^(react|expo|@expo)", message: "This folder runs without React or Expo." }]
            : []),
        ],
      },
    ],
  },
}));

const nodeGlobals = { __dirname: "readonly", Buffer: "readonly" };
const jestGlobals = Object.fromEntries(
  "jest describe test it expect beforeAll beforeEach afterAll afterEach"
    .split(" ")
    .map((name) => [name, "readonly"]),
);

module.exports = defineConfig([
  { ignores: ["dist", "android", "ios", ".expo", ".cache", "assets/data", "test-results", "expo-env.d.ts"] },
  expo,
  {
    settings: { "import/resolver": { typescript: true }, "import/ignore": ["node_modules"] },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // tsc checks these, and far faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "no-restricted-syntax": [
        "error",
        {
          selector: "MemberExpression[property.name=/^(toSorted|groupBy)$/]",
          message: "Hermes lacks this method.",
        },
      ],
    },
  },
  ...importRules,
  { files: ["**/*.js"], languageOptions: { globals: nodeGlobals } },
  {
    files: TESTS,
    languageOptions: { globals: jestGlobals },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
]);
