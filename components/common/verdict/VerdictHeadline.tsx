import { router } from "expo-router";
import type { ReactElement } from "react";
import { SampleOffer } from "@/components/common/FeedState";
import { Headline } from "@/components/ui/Headline";
import { Message, Note } from "@/components/ui/Message";
import { TextAction } from "@/components/ui/TextAction";
import type { Judgement } from "@/hooks/trips/useJudgement";
import { useNow } from "@/hooks/useNow";
import { isOutlook } from "@/utils/trips/tripText";
import { feedAgeText, feedProblemText, isOldCopy } from "@/utils/feedText";
import { mainReason, missingItemsText, VERDICT_WORDS, verdictTone } from "@/utils/trips/verdictText";

/** What a page shows in place of an assessment that is not there yet. */
export function NotJudged({ judgement }: { judgement: Judgement }): ReactElement {
  if (!judgement.needsMinimums)
    return <Headline value="Checking" size="figure" tone="muted" lines={["Looking up the weather…"]} />;
  return (
    <>
      <Message text="A verdict needs your personal minimums." />
      <TextAction title="Set Your Minimums" onPress={() => router.push("/preflight/minimums")} />
    </>
  );
}

/** The verdict as one large word, with its main reason and the state of the weather behind it. */
export function VerdictHeadline({ judgement }: { judgement: Judgement }): ReactElement {
  const nowMs = useNow();
  const { assessment, question, area } = judgement;
  if (!assessment || !question) return <NotJudged judgement={judgement} />;

  const { metars } = question.weather;
  const missing = missingItemsText(assessment.findings);
  const onlyMissing =
    missing !== "" && !assessment.findings.some(({ status }) => status === "fail" || status === "caution");
  return (
    <>
      <Headline
        value={VERDICT_WORDS[assessment.verdict]}
        tone={verdictTone(assessment)}
        lines={[
          assessment.verdict === "caution" && missing && `Incomplete · missing ${missing}`,
          onlyMissing ? isOutlook(question) && "An outlook: nothing against it yet" : mainReason(assessment),
        ]}
      />
      {metars.data === null ? <Note tone="caution" text={feedProblemText(metars, "the weather")} /> : null}
      {metars.data !== null && isOldCopy(metars, nowMs) ? (
        <Note tone="caution" text={feedAgeText(metars, nowMs)} />
      ) : null}
      <SampleOffer feed={area.data ? metars : area} />
    </>
  );
}
