import { router } from "expo-router";
import type { ReactElement } from "react";
import { FindingRow } from "@/components/common/verdict/FindingRow";
import { JudgedPage, type JudgedRoute } from "@/components/routes/advisor/JudgedPage";
import { Message, Note } from "@/components/ui/Message";
import { Reading } from "@/components/ui/Reading";
import { Column, Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import { Type } from "@/components/ui/Type";
import { DASH, numberText } from "@/engine/core/wording";
import { fuelPlan } from "@/engine/decision/briefing/fuelPlan";

function gallons(caption: string, fuelGal: number | null): ReactElement {
  return (
    <Column>
      <Reading
        caption={caption}
        size="row"
        value={fuelGal === null ? DASH : `${numberText(fuelGal, 1)} gal`}
      />
    </Column>
  );
}

function FuelPlan({ route, question, assessment }: JudgedRoute): ReactElement {
  const openPlan = (): void => router.push(`/routes/${route.id}/plan`);
  if (!question.aircraft) {
    return (
      <>
        <Message text="Fuel is worked out from an aircraft's burn and tanks." />
        <TextAction title="Choose an Aircraft" onPress={openPlan} />
      </>
    );
  }
  return (
    <>
      <Reading
        caption={`On Board, of ${numberText(question.aircraft.usableFuelGal, 1)} gal Usable`}
        value={
          route.fuelOnBoardGal === undefined ? "Not entered" : `${numberText(route.fuelOnBoardGal, 1)} gal`
        }
        onPress={openPlan}
      />
      {fuelPlan(question, assessment).map((flight, index) => (
        <Section key={index}>
          <Type
            size="action"
            role="heading"
            aria-level={2}
            tone={flight.blocked ? "bad" : "ink"}
          >{`${flight.from}–${flight.to}${flight.blocked ? ": Blocked" : ""}`}</Type>
          {flight.findings.map((finding) => (
            <FindingRow key={finding.text} finding={finding} assessment={assessment} placed />
          ))}
          <Row>
            {gallons("Taxi", flight.taxiGal)}
            {gallons("Trip", flight.tripGal)}
          </Row>
          <Row>
            {gallons("Reserve and Alternate", flight.reserveGal)}
            {gallons("Required", flight.requiredGal)}
          </Row>
          <Row>
            {gallons("At Engine Start", flight.startGal)}
            {gallons("Left on Landing", flight.leftGal)}
          </Row>
        </Section>
      ))}
      <Section>
        <TextAction title="Change Fuel or Reserve" onPress={openPlan} />
        <TextAction title="Refuel at a Stop" onPress={() => router.push(`/routes/${route.id}/edit`)} />
        <Note text="The reserve is 30 min by day and 45 min at night or under IFR, or your own if larger. Fuel for the climb is not included." />
      </Section>
    </>
  );
}

export default function RouteFuelScreen(): ReactElement {
  return <JudgedPage title="Fuel">{(judged) => <FuelPlan {...judged} />}</JudgedPage>;
}
