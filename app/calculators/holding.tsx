import type { ReactElement } from "react";
import { Answer } from "@/components/calculators/Answer";
import { HoldDrawing } from "@/components/calculators/HoldDrawing";
import { FieldPairs } from "@/components/common/FieldPairs";
import { Page } from "@/components/common/Page";
import { Choices } from "@/components/ui/Choices";
import { Note } from "@/components/ui/Message";
import { Row } from "@/components/ui/Row";
import { wrap360 } from "@/engine/core/angles";
import { directionText } from "@/engine/core/wording";
import { planHold, type Hold, type HoldPlan } from "@/engine/navigation/holding";
import { useForm } from "@/hooks/useForm";
import { holdingForm } from "@/schemas/forms/calculators";

const ENTRY_NAMES = { direct: "Direct", teardrop: "Teardrop", parallel: "Parallel" };
const GIVEN_AS = [
  { value: "inbound", title: "Inbound" },
  { value: "radial", title: "Radial" },
] as const;
const TURNS = [
  { value: "right", title: "Right" },
  { value: "left", title: "Left" },
] as const;
const BLANK = {
  courseDeg: "",
  headingDeg: "",
  givenAs: "inbound" as "inbound" | "radial",
  turns: "right" as Hold["turns"],
};

function entrySteps({ inboundCourseDeg, turns }: Hold, plan: HoldPlan): string {
  const [inbound, outbound] = [inboundCourseDeg, plan.outboundCourseDeg].map(directionText);
  const otherWay = turns === "right" ? "left" : "right";
  return {
    direct: `At the fix turn ${turns} to ${outbound}, then ${turns} to ${inbound} inbound.`,
    teardrop: `Fly ${directionText(plan.teardropHeadingDeg)} for a minute, then turn ${turns} to ${inbound} inbound.`,
    parallel: `Fly ${outbound} for a minute, then turn ${otherWay} to rejoin ${inbound} inbound.`,
  }[plan.entry];
}

export default function HoldingScreen(): ReactElement {
  const form = useForm("holding", holdingForm, BLANK);
  const { givenAs, turns } = form.typed;
  const given = form.checked;
  const hold = given && {
    inboundCourseDeg: wrap360(given.courseDeg + (givenAs === "radial" ? 180 : 0)),
    turns,
  };
  const plan = hold && planHold(hold, given.headingDeg);
  return (
    <Page title="Holding Entry">
      <Answer
        prompt="Enter the hold's course and your heading."
        answer={
          plan && {
            value: ENTRY_NAMES[plan.entry],
            lines: [
              entrySteps(hold, plan),
              plan.alsoAllowed && `Within 5° of ${plan.alsoAllowed}: either will do.`,
            ],
          }
        }
      />
      <FieldPairs
        form={form}
        fields={{
          courseDeg: { caption: givenAs === "radial" ? "Radial" : "Inbound Course", unit: "°" },
          headingDeg: { caption: "Heading to the Fix", unit: "°" },
        }}
      />
      <Row style={{ justifyContent: "space-between" }}>
        <Choices
          size="body"
          caption="Course Given As"
          options={GIVEN_AS}
          value={givenAs}
          onChange={(value) => form.change({ givenAs: value })}
        />
        <Choices
          size="body"
          caption="Turns"
          options={TURNS}
          value={turns}
          onChange={(value) => form.change({ turns: value })}
        />
      </Row>
      {plan ? (
        <HoldDrawing
          hold={hold}
          headingDeg={given.headingDeg}
          entry={plan.entry}
          summary={`A ${plan.entry} entry to a hold with ${turns} turns. ${entrySteps(hold, plan)}`}
        />
      ) : null}
      <Note text="The dashed arrow is your arrival. Headings are magnetic and allow for no wind. The inbound leg takes 1 min through 14,000 ft and 1½ min above." />
    </Page>
  );
}
