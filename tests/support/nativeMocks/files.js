// A test puts `{ name, bytes }` in `deviceFiles.toPick`, and finds what the app handed out in the lists.
globalThis.deviceFiles = { toPick: null, shared: [], printed: [], disk: new Map() };

jest.mock("expo-document-picker", () => ({
  async getDocumentAsync() {
    const { toPick, disk } = globalThis.deviceFiles;
    if (!toPick) return { canceled: true, assets: null };
    disk.set("picked", toPick.bytes);
    return { canceled: false, assets: [{ name: toPick.name, uri: "picked" }] };
  },
}));

jest.mock("expo-file-system", () => {
  const { disk } = globalThis.deviceFiles;
  function File(...path) {
    const uri = path.join("/");
    return {
      uri,
      size: disk.get(uri)?.length ?? 0,
      bytes: () => Promise.resolve(Uint8Array.from(disk.get(uri))),
      write: (text) => disk.set(uri, text),
      delete: () => disk.delete(uri),
    };
  }
  return { File, Paths: { cache: "cache" } };
});

jest.mock("expo-sharing", () => ({
  async shareAsync(uri, { mimeType }) {
    const { shared, disk } = globalThis.deviceFiles;
    shared.push({ name: uri.split("/").pop(), text: disk.get(uri), mimeType });
  },
}));

jest.mock("expo-print", () => ({
  printAsync: async ({ html }) => void globalThis.deviceFiles.printed.push(html),
}));

// The real decoder, loaded by Node itself. Inside the preset it would see Node's Buffer, which no phone has,
// and take Expo's UTF-8-only TextDecoder for a full one.
jest.mock("@exodus/bytes/encoding-browser.js", () =>
  globalThis.process.getBuiltinModule("module").createRequire(`${__dirname}/`)(
    "@exodus/bytes/encoding-lite.js",
  ),
);
