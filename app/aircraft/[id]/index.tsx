import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { MissingAircraft } from "@/components/aircraft/MissingAircraft";
import { ProfileTable } from "@/components/aircraft/ProfileTable";
import { FieldPairs } from "@/components/common/FieldPairs";
import { FormActions } from "@/components/common/FormActions";
import { goBack, Page } from "@/components/common/Page";
import { ConfirmedAction } from "@/components/ui/ConfirmedAction";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { TextAction } from "@/components/ui/TextAction";
import { EXAMPLE_AIRCRAFT } from "@/engine/performance/exampleAircraft";
import { removeAircraft, saveAircraft, useAircraft } from "@/hooks/trips/useAircraft";
import { useForm } from "@/hooks/useForm";
import { changeRoute } from "@/hooks/trips/useRoutes";
import { aircraftForm, toEntries, toProfile } from "@/schemas/forms/aircraft";
import { EXAMPLE_WARNING } from "@/utils/trips/aircraftText";

const ESSENTIALS = {
  tailNumber: { caption: "Tail Number", keypad: "code" },
  cruiseTasKt: { caption: "Cruise Speed", unit: "kt" },
  cruiseBurnGph: { caption: "Fuel Burn", unit: "gph" },
  usableFuelGal: { caption: "Usable Fuel", unit: "gal" },
} as const;

const OPTIONAL = {
  emptyWeightLb: { caption: "Empty Weight", unit: "lb" },
  emptyArmIn: { caption: "Empty Arm", unit: "in", keypad: "figures" },
  maxGrossLb: { caption: "Maximum Gross", unit: "lb" },
  fuelArmIn: { caption: "Fuel Arm", unit: "in", keypad: "figures" },
  fuelLbPerGal: { caption: "Fuel Weight", unit: "lb/gal" },
  typeCode: { caption: "Type", keypad: "code", placeholder: "C172" },
} as const;

/** The id "new" adds a profile: from `?example=`, and for `?route=`, where those are given. */
export default function AircraftProfileScreen(): ReactElement {
  const { id, example, route } = useLocalSearchParams<{ id: string; example?: string; route?: string }>();
  const saved = useAircraft(id);
  const earlier = saved ?? EXAMPLE_AIRCRAFT[Number(example)]?.profile;
  const form = useForm(`aircraft:${id}:${example}`, aircraftForm, toEntries(earlier));
  if (!saved && id !== "new") return <MissingAircraft />;

  function save(checked: Record<string, unknown>): void {
    const aircraftId = saveAircraft(toProfile(checked, earlier), saved?.id);
    if (!route) return goBack();
    changeRoute(route, (latest) => ({ ...latest, aircraftId }));
    router.dismissTo(`/routes/${route}/plan`);
  }

  function remove(): void {
    router.dismissTo("/aircraft");
    form.discard();
    removeAircraft(id);
  }

  return (
    <Page title={saved?.tailNumber ?? "New Aircraft"}>
      {earlier?.example ? <Note tone="caution" text={EXAMPLE_WARNING} /> : null}
      <FieldPairs form={form} fields={ESSENTIALS} />
      <SwitchRow
        size="row"
        title="Approved for Icing"
        on={form.typed.icingApproved === true}
        onChange={(icingApproved) => form.change({ icingApproved })}
      />
      <Section caption="Weight and Balance (Optional)">
        <FieldPairs form={form} fields={OPTIONAL} />
      </Section>
      <ProfileTable form={form} table="stations" />
      <ProfileTable form={form} table="envelope" />
      <FormActions form={form} onSave={save} />
      {saved ? (
        <Section>
          <TextAction title="Handbook Figures" onPress={() => router.push(`/aircraft/${id}/handbook`)} />
          <ConfirmedAction
            title="Delete"
            question={`Delete ${saved.tailNumber}? Its routes will have no aircraft.`}
            onConfirm={remove}
          />
        </Section>
      ) : null}
    </Page>
  );
}
