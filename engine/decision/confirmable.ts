import type { FindingItem } from "@/engine/core/assessment";
import type { Confirmation } from "@/engine/core/pilot";
import { zuluText } from "@/engine/core/wording";
import type { Check } from "./check";

/** Something that the app could not check: unknown until the pilot confirms having checked it elsewhere. */
export function confirmable(
  gap: { item: FindingItem; subject: Confirmation["subject"]; name: string; problem: string },
  confirmation: Confirmation | undefined,
): Check {
  const { item, subject, name, problem } = gap;
  if (!confirmation) {
    return {
      item,
      status: "unknown",
      remedy: subject === "notams" ? "confirm-notams" : "confirm-advisories",
      text: () => `${name} ${problem}`,
      receipt: () => ({ source: name, note: "Check them elsewhere, then confirm that you have." }),
    };
  }
  return {
    item,
    status: "pass",
    text: () => `You checked ${name} elsewhere at ${zuluText(Date.parse(confirmation.confirmedAt))}`,
    receipt: () => ({
      source: "Your confirmation",
      reportedAt: confirmation.confirmedAt,
      note: `${name} ${problem}. A confirmation holds for 6 hours.`,
    }),
  };
}
