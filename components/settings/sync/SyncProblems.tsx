import type { ReactElement } from "react";
import { Platform } from "react-native";
import { Type } from "@/components/ui/Type";
import type { SyncProblem } from "@/hooks/shell/useSync";

const BROWSER_HINT =
  Platform.OS === "web" ? " In a browser, the server must also allow requests from this site (CORS)." : "";

const PROBLEM_TEXT: Record<SyncProblem, string> = {
  unreachable: `Could not reach your cloud. Check the connection and the address.${BROWSER_HINT}`,
  refused: "The server refused the user name or password. Enter them again.",
  "no-password": "This device no longer has the password. Enter it again.",
  "no-folder": "There is no WebDAV folder at this address. Check it with your cloud's help page.",
  "cloud-full": "Your cloud is full. Free some space there, then sync again.",
  "cloud-error": "Your cloud answered with an error. Try again later.",
  "no-icloud": "Sign in to iCloud and turn on iCloud Drive in this device's Settings.",
  "device-storage": "This device's storage is full or failing. Free some space and restart the app.",
  damaged: "A file in your cloud is damaged and was skipped. Sync your other devices to replace it.",
  newer: "Another device has a newer version of the app. Update this one to get all of its records.",
  waiting: "Some files have not arrived yet. They will be read in a moment.",
};

export function SyncProblems({ problems }: { problems: SyncProblem[] }): ReactElement[] {
  return problems.map((problem) => (
    <Type key={problem} role="alert" tone="caution">
      {PROBLEM_TEXT[problem]}
    </Type>
  ));
}
