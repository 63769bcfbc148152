import { Fragment, useState, type ComponentProps, type ReactElement } from "react";
import { View } from "react-native";
import { FindingRow } from "@/components/common/verdict/FindingRow";
import { Icon, type IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import type { Assessment, Leg, Movement } from "@/engine/core/assessment";
import { directionText, durationText, numberText, zuluText } from "@/engine/core/wording";
import { clockText, zoneText } from "@/utils/localTime";
import { windText } from "@/utils/weather/reportText";
import { legWindText } from "@/utils/trips/tripText";
import { joinReadings } from "@/utils/unitText";
import { mainReason, verdictTone, verdictWord } from "@/utils/trips/verdictText";

const FIRST_FINDINGS = 3;

const gallons = (fuelGal: number | null, words: string): string | null =>
  fuelGal === null ? null : `${numberText(fuelGal, 1)} gal ${words}`;

interface StepProps extends Pick<ComponentProps<typeof ListRow>, "lead" | "title"> {
  step: Leg | Movement;
  icon: IconName;
  lines: string[];
  assessment: Assessment;
}

/** A takeoff, leg or landing with its own verdict. A press lists all that was checked there. */
function Step({ step, icon, lines, assessment, ...row }: StepProps): ReactElement {
  const [open, setOpen] = useState(false);
  const objections = step.findings.filter(({ status }) => status === "fail" || status === "caution");
  const reasons =
    objections.length > 0
      ? objections.slice(0, FIRST_FINDINGS).map(({ text }) => text)
      : step.complete
        ? []
        : [mainReason(step)];
  return (
    <View>
      <ListRow
        {...row}
        icon={<Icon name={icon} tone={verdictTone(step)} />}
        status={[
          { word: verdictWord(step), tone: verdictTone(step) },
          step.category
            ? { word: step.category, tone: step.category }
            : { word: "Category unknown", tone: "caution" },
        ]}
        readings={[...lines, ...(open ? [] : reasons)]}
        expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open
        ? step.findings.map((finding, index) => (
            <FindingRow key={index} finding={finding} assessment={assessment} placed />
          ))
        : null}
    </View>
  );
}

function MovementStep({
  movement,
  assessment,
}: {
  movement: Movement;
  assessment: Assessment;
}): ReactElement {
  const { kind, at, timeZone, wind, favoredRunway, night, fuelGal } = movement;
  const timeMs = Date.parse(movement.time);
  return (
    <Step
      step={movement}
      assessment={assessment}
      lead={clockText(timeMs, timeZone)}
      icon={kind === "takeoff" ? "flight-takeoff" : "flight-land"}
      title={`${kind === "takeoff" ? "Leave" : "Land"} ${at}`}
      lines={[
        joinReadings(
          `${zoneText(timeMs, timeZone)}, ${zuluText(timeMs)}`,
          night && "Night",
          gallons(fuelGal, kind === "takeoff" ? "on board" : "left"),
        ),
        joinReadings(
          `Wind ${windText({ windDirDeg: wind?.dirDeg ?? null, windKt: wind?.kt ?? null, gustKt: wind?.gustKt ?? null }).toLowerCase()}`,
          favoredRunway && `Runway ${favoredRunway}`,
        ),
      ]}
    />
  );
}

function LegStep({
  leg,
  assessment,
  timeZone,
}: {
  leg: Leg;
  assessment: Assessment;
  timeZone: string;
}): ReactElement {
  const endMs = Date.parse(leg.endTime);
  const flown = leg.eteMin !== null;
  return (
    <Step
      step={leg}
      assessment={assessment}
      lead=""
      icon="south"
      title={`${leg.from}–${leg.to}`}
      lines={[
        joinReadings(
          `${numberText(leg.distanceNm)} NM`,
          directionText(leg.trueCourseDeg),
          `${numberText(leg.cruiseAltFt)} ft ${leg.rules}`,
          durationText(leg.eteMin),
        ),
        legWindText(leg),
        joinReadings(
          flown && `ETA ${clockText(endMs, timeZone)} ${zoneText(endMs, timeZone)}, ${zuluText(endMs)}`,
          gallons(leg.fuelLeftGal, "left"),
        ),
      ]}
    />
  );
}

/** The day in the order that it is flown. */
export function Timeline({ assessment }: { assessment: Assessment }): ReactElement {
  const { legs, movements } = assessment;
  const zoneAhead = (index: number): string =>
    movements.find(({ waypointIndex }) => waypointIndex > index)?.timeZone ?? "UTC";
  return (
    <Section caption="The Day">
      {[...legs, null].map((leg, index) => (
        <Fragment key={index}>
          {movements
            .filter(({ waypointIndex }) => waypointIndex === index)
            .map((movement) => (
              <MovementStep key={movement.kind} movement={movement} assessment={assessment} />
            ))}
          {leg ? <LegStep leg={leg} assessment={assessment} timeZone={zoneAhead(index)} /> : null}
        </Fragment>
      ))}
    </Section>
  );
}
