jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// The mock's contents outlive jest.resetModules(), as a phone's storage outlives a relaunch.
jest.mock("@react-native-async-storage/async-storage", () => {
  globalThis.deviceStorage ??= require("@react-native-async-storage/async-storage/jest/async-storage-mock");
  return globalThis.deviceStorage;
});

// Keeps Expo from replacing the fetch that the tests install.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

require("./nativeMocks/files");
require("./nativeMocks/location");
require("./nativeMocks/notifications");
require("./nativeMocks/devices");
