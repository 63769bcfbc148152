<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#000000" />
    <title>GA Weather</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html {
        --ink: #ffffff;
        --background: #000000;
        color-scheme: dark;
      }
      html[data-palette="night"] {
        --ink: #ff0000;
      }
      html[data-palette="light"] {
        --ink: #000000;
        --background: #ffffff;
        color-scheme: light;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: var(--background);
        color: var(--ink);
        caret-color: var(--ink);
        -webkit-tap-highlight-color: transparent;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root:empty::before {
        content: "GA Weather";
        margin: auto;
        font-family: sans-serif;
      }
      /* A covered screen keeps its layout, so that going back to it has none to do. */
      @supports (content-visibility: hidden) {
        [aria-hidden="true"][style*="display: none"],
        [inert] {
          display: flex !important;
          content-visibility: hidden;
        }
      }
      * {
        scrollbar-color: var(--ink) var(--background);
      }
      :focus-visible {
        outline: 3px solid var(--ink);
        outline-offset: 3px;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
        box-shadow: 0 3px var(--ink);
      }
      ::selection {
        background: var(--ink);
        color: var(--background);
      }
    </style>
    <script>
      // The first frame is drawn long before the app's code arrives, and must not dazzle at night.
      {
        const { nightMode, inverted } = JSON.parse(localStorage.getItem("r:appearance:only")) ?? {};
        const light = inverted ?? matchMedia("(prefers-color-scheme: light)").matches;
        document.documentElement.dataset.palette = nightMode ? "night" : light ? "light" : "dark";
      }
    </script>
    <script>
      // Browsers offer service workers only over HTTPS and on localhost.
      if (navigator.serviceWorker) {
        const workers = navigator.serviceWorker;
        workers.getRegistration().then((registration) => {
          if (!registration?.waiting) return;
          workers.addEventListener("controllerchange", () => location.reload());
          registration.waiting.postMessage("take-over-if-alone");
        });
        // Later, so that storing the whole app does not slow its first screen.
        addEventListener("load", () => setTimeout(() => workers.register("/sw.js"), 2000));
      }
    </script>
  </head>
  <body>
    <noscript>GA Weather needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
