import AsyncStorage from "@react-native-async-storage/async-storage";
import { writeRecords } from "@/services/storage/recordStorage";

const KEY = "webdav-password";

export const PASSWORD_PLACE = "in this browser, which has no secure store";

export function readPassword(): Promise<string | null> {
  return AsyncStorage.getItem(KEY);
}

export function keepPassword(password: string | null): Promise<void> {
  return password === null ? AsyncStorage.removeItem(KEY) : writeRecords([[KEY, password]]);
}
