import path from "node:path";
import { generateSW } from "workbox-build";

const LARGEST_FILE_BYTES = 16 * 1024 * 1024;

/**
 * Writes /sw.js, which keeps the whole exported app for offline starts. It keeps no weather: the app
 * does that itself, with each copy's time. A new version waits while the old one has tabs open,
 * since they still load their screens from the old files.
 */
export async function buildServiceWorker(webDir: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(webDir, "sw.js"),
    globDirectory: webDir,
    globPatterns: ["**/*"],
    // This replaces the default, which leaves out the fonts under assets/node_modules.
    globIgnores: ["**/*.{gz,br,map}", "*-worker.js", "sw.js", "metadata.json"],
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    dontCacheBustURLsMatching: /[-.][0-9a-f]{32}\./,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^(\/sample)?\/api\//],
    importScripts: ["/push-worker.js", "/update-worker.js"],
    clientsClaim: true,
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The app would not start offline: ${warnings.join(" ")}`);
}
