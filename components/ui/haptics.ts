import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function tapFeedback(): void {
  // Many tablets have no motor; the press goes on without it.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
