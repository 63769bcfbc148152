import { fork } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import { SAMPLE_NOON } from "./sampleTime";

const backends = [];
let unmount = async () => {};

export const network = { online: true, requested: [] };

/** The presets have no native networking, so `fetch` goes over node:http to the real backend. */
function fetchOverHttp(url, { method, headers, body, signal } = {}) {
  network.requested.push(url);
  return new Promise((resolve, reject) => {
    if (!network.online || new URL(url).hostname !== "127.0.0.1")
      return reject(new TypeError("Network request failed"));
    const sent = request(url, { method, headers, agent: false }, async (reply) => {
      const text = Buffer.concat(await reply.toArray().catch(() => [])).toString();
      resolve({
        ok: reply.statusCode < 300,
        status: reply.statusCode,
        headers: { get: (name) => reply.headers[name.toLowerCase()] ?? null },
        json: async () => JSON.parse(text),
        text: async () => text,
      });
    });
    signal?.addEventListener("abort", () => sent.destroy(new Error("aborted")));
    sent.on("error", reject).end(body);
  });
}

/** Starts the real backend on the stand-in, until the end of the test. Launches then talk to it. */
export async function startBackend(scenario = {}, settings = {}) {
  const options = JSON.stringify({ scenario: { at: SAMPLE_NOON, ...scenario }, settings });
  const child = fork(require.resolve("./backendProcess.ts"), [options], { execArgv: ["-r", "tsx/cjs"] });
  backends.push(child);
  const [origin] = await once(child, "message");
  await require("@/stores/launch").openStores();
  require("@/services/backend/connection").connection.setState({ address: origin });
  return origin;
}

/** Forgets all that the app holds in memory, and keeps its storage. */
export async function quitApp() {
  await unmount();
  unmount = async () => {};
  jest.resetModules();
}

/**
 * Opens the whole app at a route, on real timers, and returns the testing library for that launch.
 * `seed` gets the module `stores/records` before the first frame. Call it again to relaunch.
 */
export async function launchApp(location = "/", seed = () => {}) {
  await quitApp();
  globalThis.fetch = fetchOverHttp;
  process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
  const library = require("@testing-library/react-native/pure");
  require("@testing-library/react-native/build/matchers/extend-expect");
  const { createElement } = require("react");
  const { ExpoRoot, router } = require("expo-router");
  const { getMockContext } = require("expo-router/build/testing-library/mock-config");
  await require("@/stores/launch").openStores();
  await seed(require("@/stores/records"));
  // The real backend answers when it will, so updates arrive outside act(), as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  library.configure({ asyncUtilTimeout: 15_000 });
  const screen = library.render(createElement(ExpoRoot, { context: getMockContext("./app"), location }));
  unmount = async () => screen.unmount();
  await screen.findAllByRole("timer");
  const press = async (name, role = "button") =>
    library.fireEvent.press(await screen.findByRole(role, { name }));
  const type = async (label, text) => library.fireEvent.changeText(await screen.findByLabelText(label), text);
  return { ...library, screen, router, press, type };
}

afterEach(async () => {
  await quitApp();
  await require("@react-native-async-storage/async-storage").clear();
  backends.splice(0).forEach((child) => child.kill());
  Object.assign(network, { online: true, requested: [] });
});
