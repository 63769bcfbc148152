import { Platform } from "react-native";

/** react-native-web presses only buttons with Space, and no link with Enter. */
export function keyPresses(role: string, press: () => void): object | null {
  if (Platform.OS !== "web" || role === "button") return null;
  const key = role === "link" ? "Enter" : " ";
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== key || event.target !== event.currentTarget) return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
}
