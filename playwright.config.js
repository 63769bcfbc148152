const { defineConfig } = require("@playwright/test");
const { launchOptions } = require("./tests/support/chromium");

module.exports = defineConfig({
  testDir: "tests/browser",
  tsconfig: "tsconfig.json",
  projects: [{ name: "app" }, { name: "banner", testMatch: "banner.shots.ts" }],
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: { launchOptions, viewport: { width: 390, height: 844 }, colorScheme: "dark", serviceWorkers: "block" },
});
