import { router, useLocalSearchParams } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { BalanceResult, type LoadedFlight } from "@/components/aircraft/BalanceResult";
import { EnvelopeChart } from "@/components/aircraft/EnvelopeChart";
import { MissingAircraft } from "@/components/aircraft/MissingAircraft";
import { FieldPairs, type FieldLook } from "@/components/common/FieldPairs";
import { Page } from "@/components/common/Page";
import { Headline } from "@/components/ui/Headline";
import { Message, Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import type { AircraftProfile } from "@/engine/core/aircraft";
import type { Saved } from "@/engine/core/records";
import { DASH, numberText } from "@/engine/core/wording";
import { weightAndBalance } from "@/engine/performance/balance";
import { useAircraft } from "@/hooks/trips/useAircraft";
import { useForm } from "@/hooks/useForm";
import { balanceForm, loadEntry } from "@/schemas/forms/balance";
import { EXAMPLE_WARNING } from "@/utils/trips/aircraftText";

function flightOf(
  aircraft: AircraftProfile,
  figures: Record<string, number | undefined>,
): LoadedFlight | null {
  const { takeoffFuelGal = 0, landingFuelGal = 0 } = figures;
  const loadsLb = Object.fromEntries(
    aircraft.stations.map(({ name }, index) => [name, figures[loadEntry(index)] ?? 0]),
  );
  const takeoff = weightAndBalance(aircraft, loadsLb, takeoffFuelGal);
  const landing = weightAndBalance(aircraft, loadsLb, landingFuelGal);
  return (
    takeoff && landing && { takeoff, landing, takeoffFuelGal, loaded: Object.values(loadsLb).some(Boolean) }
  );
}

function LoadSheet({ aircraft }: { aircraft: Saved<AircraftProfile> }): ReactElement {
  const { id, stations, usableFuelGal, envelope } = aircraft;
  const schema = useMemo(() => balanceForm(aircraft), [aircraft]);
  const fields: Record<string, FieldLook> = {
    takeoffFuelGal: { caption: "Fuel at Takeoff", unit: "gal" },
    landingFuelGal: { caption: "Fuel at Landing", unit: "gal", placeholder: "0" },
  };
  stations.forEach(({ name, maxLb }, index) => {
    fields[loadEntry(index)] = {
      caption: name,
      unit: "lb",
      hint: maxLb ? `Up to ${numberText(maxLb)} lb.` : undefined,
    };
  });
  const blanks = Object.fromEntries(Object.keys(fields).map((name) => [name, ""]));
  // Named by its stations, so that loads never move to another station when the profile changes.
  const draftName = `balance:${id}:${stations.map(({ name }) => name).join()}`;
  const form = useForm<Record<string, string>, typeof schema>(draftName, schema, {
    ...blanks,
    takeoffFuelGal: String(usableFuelGal),
  });
  const flight = form.checked && flightOf(aircraft, form.checked);
  return (
    <>
      {flight ? (
        <BalanceResult aircraft={aircraft} flight={flight} />
      ) : (
        <Headline size="figure" value={DASH} lines={["Check the figures below."]} />
      )}
      <FieldPairs form={form} fields={fields} />
      {stations.length === 0 ? (
        <Note tone="caution" text="Add stations to the profile to enter people and bags." />
      ) : null}
      {flight && envelope.length > 0 ? (
        <EnvelopeChart aircraft={aircraft} takeoff={flight.takeoff} landing={flight.landing} />
      ) : null}
    </>
  );
}

export default function BalanceScreen(): ReactElement {
  const aircraft = useAircraft(useLocalSearchParams<{ id: string }>().id);
  if (!aircraft) return <MissingAircraft />;
  return (
    <Page title={`${aircraft.tailNumber} Weight and Balance`}>
      {weightAndBalance(aircraft, {}, 0) ? (
        <LoadSheet aircraft={aircraft} />
      ) : (
        <Message text="To check a load, add the empty weight and arm, the maximum gross weight and the fuel arm to the profile." />
      )}
      {aircraft.example ? <Note tone="caution" text={EXAMPLE_WARNING} /> : null}
      <Section>
        <TextAction title="Edit Profile" onPress={() => router.push(`/aircraft/${aircraft.id}`)} />
        <TextAction
          title="Handbook Figures"
          onPress={() => router.push(`/aircraft/${aircraft.id}/handbook`)}
        />
      </Section>
    </Page>
  );
}
