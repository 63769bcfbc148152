// In the exported web app, metro.config.js puts this in place of expo-router's list of routes.
// The board and its layouts come with the entry, so that no request stands between it and the first frame.
// All other screens are one chunk, fetched once the board is up, so that no press waits for the network.
import { afterLaunch, whenIdle } from "@/services/idle";
import { openStores } from "@/stores/launch";
import { publicAirports } from "@/stores/packs";

// Every verdict waits for these, so they start before the router does.
void publicAirports.load();
void openStores();

const first = require.context("../../app", true, /^\.\/(_layout|\(tabs\)\/(_layout|index))\.tsx$/);
// Each of these imports resolves to everyScreen.js.
const later = require.context("../../app", true, /\.tsx$/, "lazy");

let everyScreen;

async function loadScreen(file) {
  everyScreen = (await later(file)).screens;
  return everyScreen(file);
}

export function ctx(file) {
  if (first.keys().includes(file)) return first(file);
  // A screen that is at hand must not be a promise: React holds back what has suspended for 300 ms.
  return everyScreen ? everyScreen(file) : loadScreen(file);
}
ctx.keys = later.keys;

async function prepareScreens() {
  await afterLaunch();
  for (const file of later.keys()) {
    await loadScreen(file);
    await whenIdle();
  }
}

// After a failure, the screen is asked for again when it is opened.
prepareScreens().catch(() => {});
