// What the app handed to the platform. Like the real stores, it outlives a relaunch.
globalThis.deviceExtras = { secrets: new Map(), icloud: { signedIn: true, files: new Map() } };

jest.mock("expo-secure-store", () => {
  const { secrets } = globalThis.deviceExtras;
  return {
    getItemAsync: (key) => Promise.resolve(secrets.get(key) ?? null),
    setItemAsync: (key, value) => Promise.resolve(void secrets.set(key, value)),
    deleteItemAsync: (key) => Promise.resolve(void secrets.delete(key)),
  };
});

// A file with `downloaded: false` is listed as iCloud's placeholder until it is asked for.
jest.mock("react-native-cloud-storage", () => {
  const { icloud } = globalThis.deviceExtras;
  const nameOf = (path) => path.split("/").pop();
  const file = (path) => icloud.files.get(nameOf(path));
  const calls = {
    isCloudAvailable: () => icloud.signedIn,
    mkdir: () => {},
    readdir: () => [...icloud.files].map(([name, { downloaded }]) => (downloaded ? name : `.${name}.icloud`)),
    exists: (path) => Boolean(file(path)?.downloaded),
    stat: (path) => ({ size: file(path).text.length, mtimeMs: 0 }),
    readFile: (path) => file(path).text,
    triggerSync: (path) => void (file(path).downloaded = true),
    writeFile: (path, text) => void icloud.files.set(nameOf(path), { text, downloaded: true }),
    unlink: (path) => void icloud.files.delete(nameOf(path)),
  };
  const promised = ([name, call]) => [name, (...values) => Promise.resolve().then(() => call(...values))];
  return {
    CloudStorageScope: { Documents: "documents" },
    CloudStorage: Object.fromEntries(Object.entries(calls).map(promised)),
  };
});

Object.assign(globalThis.deviceExtras, { timeline: [], watch: null, androidWidgets: {}, tasks: {} });

jest.mock("expo-widgets", () => ({
  createWidget: () => ({
    updateTimeline: (timeline) => Object.assign(globalThis.deviceExtras, { timeline }),
  }),
}));
jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("@expo/ui/swift-ui/modifiers", () => ({}));
jest.mock("react-native-watch-connectivity", () => ({
  updateApplicationContext: (watch) => Object.assign(globalThis.deviceExtras, { watch }),
}));
jest.mock("expo-task-manager", () => ({
  defineTask: (_name, task) => (globalThis.deviceExtras.tasks.ios = task),
}));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: {},
  registerTaskAsync: () => Promise.resolve(),
}));
jest.mock("react-native-android-widget", () => {
  const { buildWidgetTree } = jest.requireActual("react-native-android-widget/src/api/build-widget-tree");
  const { androidWidgets, tasks } = globalThis.deviceExtras;
  const drawer = (widgetName) => (widget) => (androidWidgets[widgetName] = buildWidgetTree(widget));
  return {
    ...jest.requireActual("react-native-android-widget"),
    requestWidgetUpdate: ({ widgetName, renderWidget }) => drawer(widgetName)(renderWidget()),
    registerWidgetTaskHandler(handler) {
      const widgetName = "Medium";
      tasks.android = () => handler({ widgetInfo: { widgetName }, renderWidget: drawer(widgetName) });
    },
  };
});
