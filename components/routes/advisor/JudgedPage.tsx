import type { ReactElement, ReactNode } from "react";
import { NotJudged } from "@/components/common/verdict/VerdictHeadline";
import { RoutePage } from "@/components/routes/RoutePage";
import { Note } from "@/components/ui/Message";
import type { Assessment, TripQuestion } from "@/engine/core/assessment";
import type { Saved } from "@/engine/core/records";
import type { Route } from "@/engine/core/trips";
import { useJudgement, type Judgement } from "@/hooks/trips/useJudgement";
import { feedAgeText, isOldCopy } from "@/utils/feedText";

export interface JudgedRoute extends Pick<Judgement, "area" | "refresh"> {
  route: Saved<Route>;
  question: TripQuestion;
  assessment: Assessment;
}

interface JudgedPageProps {
  title: string;
  /** Also looks up the weather this far around each stop. */
  aroundStopsNm?: number;
  children(judged: JudgedRoute): ReactNode;
}

function Judging({
  route,
  aroundStopsNm,
  children,
}: Omit<JudgedPageProps, "title"> & { route: Saved<Route> }): ReactNode {
  const judgement = useJudgement(route, aroundStopsNm);
  const { question, assessment, area } = judgement;
  if (!question || !assessment) return <NotJudged judgement={judgement} />;
  return (
    <>
      {area.data && isOldCopy(area, question.nowMs) ? (
        <Note tone="caution" text={feedAgeText(area, question.nowMs)} />
      ) : null}
      {children({ ...judgement, route, question, assessment })}
    </>
  );
}

/** A page that draws on the same judgement as the advisor, so that their figures always agree. */
export function JudgedPage({ title, ...judging }: JudgedPageProps): ReactElement {
  return <RoutePage title={title}>{(route) => <Judging route={route} {...judging} />}</RoutePage>;
}
