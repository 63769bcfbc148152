// A test sets `deviceLocation.position` to grant the permission; without one it is refused.
globalThis.deviceLocation = { position: null, timesAsked: 0 };

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  async requestForegroundPermissionsAsync() {
    globalThis.deviceLocation.timesAsked += 1;
    return { granted: globalThis.deviceLocation.position !== null };
  },
  async getCurrentPositionAsync() {
    const { lat, lon } = globalThis.deviceLocation.position;
    return { coords: { latitude: lat, longitude: lon } };
  },
}));
