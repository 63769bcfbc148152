import * as SecureStore from "expo-secure-store";

const KEY = "webdav-password";

export const PASSWORD_PLACE = "in this device's secure store";

export function readPassword(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY);
}

export function keepPassword(password: string | null): Promise<void> {
  return password === null ? SecureStore.deleteItemAsync(KEY) : SecureStore.setItemAsync(KEY, password);
}
