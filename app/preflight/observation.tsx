import type { ReactElement } from "react";
import type { InferType } from "yup";
import { FormActions } from "@/components/common/FormActions";
import { goBack, Page } from "@/components/common/Page";
import { PlaceRow } from "@/components/common/PlaceRow";
import { Field } from "@/components/ui/Field";
import { Column, Row } from "@/components/ui/Row";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { TextAction } from "@/components/ui/TextAction";
import { Type } from "@/components/ui/Type";
import { MINUTE_MS, toIso } from "@/engine/core/time";
import { ageText } from "@/engine/core/wording";
import { useFocusAirport } from "@/hooks/places/useFocusPlace";
import { useForm } from "@/hooks/useForm";
import { useNow, weatherNowMs } from "@/hooks/useNow";
import { removeObservation, saveObservation, useObservation } from "@/hooks/pilot/usePilotChecks";
import { observationForm } from "@/schemas/forms/observation";

const BLANK = {
  minutesAgo: "0",
  windDirDeg: "",
  windKt: "",
  gustKt: "",
  visibilitySm: "",
  ceilingFt: "",
  noCeiling: false,
};

export default function ObservationScreen(): ReactElement {
  const ident = useFocusAirport()?.ident ?? "";
  const nowMs = useNow();
  const earlier = useObservation(ident);
  const form = useForm(`observation/${ident}`, observationForm, BLANK);

  function save({
    minutesAgo,
    windDirDeg,
    windKt,
    gustKt,
    visibilitySm,
    ceilingFt,
    noCeiling,
  }: InferType<typeof observationForm>): void {
    saveObservation({
      airportIdent: ident,
      observedAt: toIso(weatherNowMs() - minutesAgo * MINUTE_MS),
      windDirDeg: windDirDeg ?? null,
      windKt: windKt ?? null,
      gustKt: gustKt ?? null,
      visibilitySm: visibilitySm ?? null,
      ceilingFt: noCeiling ? "none" : (ceilingFt ?? null),
    });
    goBack();
  }

  if (!ident) {
    return (
      <Page title="Your Observation">
        <PlaceRow airportsOnly />
      </Page>
    );
  }
  return (
    <Page title={`Your Observation at ${ident}`}>
      <PlaceRow airportsOnly />
      <Type>
        What you saw or heard at the field, which counts where it has no report. Leave blank what you do not
        know.
      </Type>
      <Row>
        <Column>
          <Field
            caption="Wind From"
            unit="° true"
            keypad="number"
            hint="Blank if variable"
            {...form.field("windDirDeg")}
          />
        </Column>
        <Column>
          <Field caption="Wind Speed" unit="kt" keypad="number" hint="0 if calm" {...form.field("windKt")} />
        </Column>
      </Row>
      <Row>
        <Column>
          <Field caption="Gust" unit="kt" keypad="number" {...form.field("gustKt")} />
        </Column>
        <Column>
          <Field caption="Visibility" unit="SM" keypad="number" {...form.field("visibilitySm")} />
        </Column>
      </Row>
      <SwitchRow
        title="No Ceiling"
        size="row"
        on={form.typed.noCeiling}
        onChange={(noCeiling) => form.change({ noCeiling, ceilingFt: "" })}
      />
      {form.typed.noCeiling ? null : (
        <Field caption="Ceiling Above the Field" unit="ft" keypad="number" {...form.field("ceilingFt")} />
      )}
      <Field caption="Minutes Ago" keypad="number" {...form.field("minutesAgo")} />
      <FormActions form={form} onSave={save} />
      {earlier ? (
        <TextAction
          title="Withdraw the Last One"
          detail={`Observed ${ageText(Date.parse(earlier.observedAt), nowMs)}`}
          onPress={() => removeObservation(ident)}
        />
      ) : null}
    </Page>
  );
}
