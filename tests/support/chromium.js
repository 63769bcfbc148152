const { existsSync } = require("node:fs");
const path = require("node:path");

const onPath = process.env.PATH.split(path.delimiter)
  .map((folder) => path.join(folder, "chromium"))
  .find(existsSync);

/** The Chromium named by CHROMIUM or found on the PATH; else Playwright's own. */
module.exports.launchOptions = {
  executablePath: process.env.CHROMIUM ?? onPath,
  args: ["--disable-background-networking", "--disable-component-update", "--disable-sync", "--disable-quic"],
};
