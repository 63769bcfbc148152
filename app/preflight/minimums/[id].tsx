import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { FormActions } from "@/components/common/FormActions";
import { goBack, Page } from "@/components/common/Page";
import { ConfirmedAction } from "@/components/ui/ConfirmedAction";
import { Field } from "@/components/ui/Field";
import { Column, Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import type { Minimums } from "@/engine/core/pilot";
import { useForm } from "@/hooks/useForm";
import { removeMinimums, saveMinimums, useMinimumsSets } from "@/hooks/pilot/useMinimums";
import { minimumsForm, STARTING_POINTS } from "@/schemas/forms/minimums";

const LIMITS = {
  ceilingFt: ["Ceiling", "ft"],
  visibilitySm: ["Visibility", "SM"],
  maxCrosswindKt: ["Crosswind", "kt"],
  maxGustKt: ["Peak Gust", "kt"],
  nightCeilingFt: ["Night Ceiling", "ft"],
  nightVisibilitySm: ["Night Visibility", "SM"],
  enrouteCeilingFt: ["En-Route Ceiling", "ft"],
  maxGustSpreadKt: ["Gust Spread", "kt"],
  minRunwayFt: ["Shortest Runway", "ft"],
  maxDensityAltitudeFt: ["Density Altitude", "ft"],
  fuelReserveMin: ["Fuel Reserve", "min"],
} as const;
type Limit = keyof typeof LIMITS;

function toTyped(
  minimums: Partial<Minimums> = {},
): Record<Limit | "name", string> & Record<"nightAllowed" | "pavedOnly", boolean> {
  const { name = "My Minimums", nightAllowed = false, pavedOnly = false } = minimums;
  const limits = Object.keys(LIMITS).map((limit) => [limit, String(minimums[limit as Limit] ?? "")]);
  return { ...Object.fromEntries(limits), name, nightAllowed, pavedOnly };
}

export default function MinimumsEditorScreen(): ReactElement {
  const { id, start } = useLocalSearchParams<{ id: string; start?: string }>();
  const saved = useMinimumsSets().find((set) => set.id === id);
  const form = useForm(
    `minimums/${id}/${start}`,
    minimumsForm,
    toTyped(saved ?? STARTING_POINTS.find(({ name }) => name === start)),
  );

  const fields = (...limits: Limit[]): ReactElement => (
    <Row>
      {limits.map((limit) => (
        <Column key={limit}>
          <Field caption={LIMITS[limit][0]} unit={LIMITS[limit][1]} keypad="number" {...form.field(limit)} />
        </Column>
      ))}
    </Row>
  );

  return (
    <Page title={saved ? "Edit Minimums" : "New Minimums"}>
      <Field caption="Name" keypad="text" {...form.field("name")} />
      {fields("ceilingFt", "visibilitySm")}
      {fields("maxCrosswindKt", "maxGustKt")}
      <SwitchRow
        title="Fly at Night"
        size="row"
        on={form.typed.nightAllowed}
        onChange={(nightAllowed) => form.change({ nightAllowed })}
      />
      <Section caption="Optional: a limit left blank is not checked">
        {fields("nightCeilingFt", "nightVisibilitySm")}
        {fields("enrouteCeilingFt", "maxGustSpreadKt")}
        {fields("minRunwayFt", "maxDensityAltitudeFt")}
        {fields("fuelReserveMin")}
        <SwitchRow
          title="Paved Only"
          size="row"
          on={form.typed.pavedOnly}
          onChange={(pavedOnly) => form.change({ pavedOnly })}
        />
      </Section>
      <FormActions
        form={form}
        onSave={(minimums) => {
          saveMinimums(minimums, saved?.id);
          goBack();
        }}
      />
      {saved ? (
        <ConfirmedAction
          title="Delete"
          question={`Delete ${saved.name}?`}
          onConfirm={() => {
            removeMinimums(saved.id);
            goBack();
          }}
        />
      ) : null}
    </Page>
  );
}
