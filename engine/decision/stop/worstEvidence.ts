import { SEVERITY } from "@/engine/decision/check";
import { weighed, type Evidence } from "@/engine/decision/evidence/evidence";
import type { Standing } from "@/engine/decision/limits";

export interface Rated {
  standing: Standing;
  /** Settles a tie: the higher, the worse. */
  badness: number;
}

/** The worst evidence wins, each counted only as far as it may count. `rate` leaves out what says nothing. */
export function worstEvidence<Rating extends Rated>(
  evidence: readonly Evidence[],
  rate: (evidence: Evidence) => Rating | null,
): { evidence: Evidence; rating: Rating; status: Standing } | null {
  let worst = null;
  for (const each of evidence) {
    const rating = rate(each);
    if (!rating) continue;
    const status = weighed(rating.standing, each);
    const worse = worst
      ? SEVERITY[status] - SEVERITY[worst.status] || rating.badness - worst.rating.badness
      : 1;
    // Of equals, what holds at the planned time is the better reason.
    if (worse > 0 || (!worse && each.canFail && !worst!.evidence.canFail))
      worst = { evidence: each, rating, status };
  }
  return worst;
}
