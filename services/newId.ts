// By its own path, which leaves the library's hash functions out of the first screen.
import { v4 } from "react-native-uuid/dist/v4";

export function newId(): string {
  return v4() as string;
}
