import AsyncStorage from "@react-native-async-storage/async-storage";

const writeAsUsual = AsyncStorage.multiSet.getMockImplementation();

export const storedTexts = () => AsyncStorage.__INTERNAL_MOCK_STORAGE__;

export const charsIn = (texts) => Object.values(texts).join("").length;

/** Runs `beforeWrite` ahead of each write until the test ends. It may wait, or throw to refuse. */
export function interceptWrites(beforeWrite) {
  AsyncStorage.multiSet.mockImplementation(async (entries) => {
    await beforeWrite(entries);
    return writeAsUsual(entries);
  });
}

export function limitStorage(maxChars) {
  interceptWrites((entries) => {
    if (charsIn({ ...storedTexts(), ...Object.fromEntries(entries) }) > maxChars)
      throw new Error("database or disk is full");
  });
}

afterEach(() => AsyncStorage.multiSet.mockImplementation(writeAsUsual));
