import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { goBack, Page } from "@/components/common/Page";
import { Field } from "@/components/ui/Field";
import { Note } from "@/components/ui/Message";
import { Row } from "@/components/ui/Row";
import { TextAction } from "@/components/ui/TextAction";
import { Type } from "@/components/ui/Type";
import { IMSAFE_ITEMS, type ImsafeCheck, type ImsafeItem } from "@/engine/core/pilot";
import { toIso } from "@/engine/core/time";
import { useNow, weatherNowMs } from "@/hooks/useNow";
import { saveImsafe, useImsafe } from "@/hooks/pilot/usePilotChecks";
import { SPACE } from "@/theme/sizes";
import { currentAnswers, imsafeSummary } from "@/utils/trips/imsafeText";

const QUESTIONS: Record<ImsafeItem, [title: string, question: string]> = {
  illness: ["Illness", "Do you have any symptom that could affect your flying?"],
  medication: ["Medication", "Have you taken anything that could impair you?"],
  stress: ["Stress", "Is pressure or worry likely to distract you?"],
  alcohol: ["Alcohol", "Any in the last 8 hours, or do you still feel it?"],
  fatigue: ["Fatigue", "Are you too tired to be sharp for the whole flight?"],
  emotion: ["Emotion", "Are you upset enough to cloud your judgment?"],
};

const ALL_NO = Object.fromEntries(IMSAFE_ITEMS.map((item) => [item, false]));

export default function ImsafeScreen(): ReactElement {
  const nowMs = useNow();
  const check = useImsafe();
  const answers = currentAnswers(check, nowMs);
  const notes = check?.notes ?? "";
  const summary = imsafeSummary(check, nowMs);
  const answered = Object.values(answers);

  function save(change: Partial<ImsafeCheck>): void {
    // One new answer must not renew the other five, so a check keeps the time of its first.
    const createdAt = check && answered.length > 0 ? check.createdAt : toIso(weatherNowMs());
    saveImsafe({ createdAt, items: answers, notes, ...change });
  }

  function answerAllNo(): void {
    save({ createdAt: toIso(weatherNowMs()), items: ALL_NO });
    goBack();
  }

  return (
    <Page title="IMSAFE">
      {IMSAFE_ITEMS.map((item) => {
        const [title, question] = QUESTIONS[item];
        return (
          <View key={item} style={styles.item}>
            <View style={styles.question}>
              <Type size="row">{title}</Type>
              <Type size="caption">{question}</Type>
            </View>
            <View role="radiogroup" aria-label={`${title}. ${question}`} style={styles.answers}>
              {[false, true].map((yes) => (
                <TextAction
                  key={String(yes)}
                  role="radio"
                  size="row"
                  title={yes ? "Yes" : "No"}
                  label={`${title}: ${yes ? "Yes" : "No"}`}
                  tone={answers[item] !== yes ? "muted" : yes ? "bad" : "ink"}
                  selected={answers[item] === yes}
                  onPress={() => save({ items: { ...answers, [item]: yes } })}
                />
              ))}
            </View>
          </View>
        );
      })}
      <Field
        caption="Notes"
        keypad="text"
        multiline
        value={notes}
        onChange={(text) => save({ notes: text })}
      />
      <Note tone={summary.tone} text={`${summary.text}. Any yes is a No-Go, and answers last 12 hours.`} />
      <Row>
        {answered.includes(true) ? null : <TextAction title="No to All Six" onPress={answerAllNo} />}
        <TextAction title="Done" onPress={goBack} />
      </Row>
    </Page>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.medium,
    paddingVertical: SPACE.small,
  },
  question: { flexGrow: 1, flexBasis: 140 },
  answers: { flexDirection: "row" },
});
