import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import type { InferType } from "yup";
import { FieldPairs } from "@/components/common/FieldPairs";
import { FormActions } from "@/components/common/FormActions";
import { Page } from "@/components/common/Page";
import { Choices, type Choice } from "@/components/ui/Choices";
import { Field } from "@/components/ui/Field";
import { Note } from "@/components/ui/Message";
import { Reading } from "@/components/ui/Reading";

import { MINUTE_MS, toIso } from "@/engine/core/time";
import { DASH } from "@/engine/core/wording";
import { encodePirep, INTENSITIES_OF, PIREP_TYPES, SKY_COVERS } from "@/engine/weather/pirepEncoding";
import { useAircraftProfiles } from "@/hooks/trips/useAircraft";
import { useFocusAirport } from "@/hooks/places/useFocusPlace";
import { useForm } from "@/hooks/useForm";
import { useNow } from "@/hooks/useNow";
import { useOwnPireps, useQueuePirep } from "@/hooks/pilot/useOwnPireps";
import { pirepFormRules } from "@/schemas/forms/pirep";
import { INTENSITY_WORDS } from "@/utils/weather/hazardText";
import { SKY_WORDS } from "@/utils/weather/pirepText";
import { capitalized } from "@/utils/weather/reportText";

const titled = (value: string, words: string): Choice<string> => ({ value, title: capitalized(words) });
const TYPES = PIREP_TYPES.map((type) => titled(type, type));
const SKIES = [titled("", "not given"), ...SKY_COVERS.map((cover) => titled(cover, SKY_WORDS[cover]))];
const BLANK = {
  altitudeFt: "",
  type: "",
  intensity: "",
  skyCover: "",
  cloudBaseFt: "",
  visibilitySm: "",
  tempC: "",
  remarks: "",
};

export default function SubmitPirepScreen(): ReactElement {
  const params = useLocalSearchParams();
  const nowMs = useNow();
  const queue = useQueuePirep();
  const lastType = useOwnPireps()[0]?.content.aircraftType;
  const profileType = useAircraftProfiles().find(({ example, typeCode }) => typeCode && !example)?.typeCode;
  const form = useForm("pirep", pirepFormRules, {
    ...BLANK,
    location: useFocusAirport()?.ident ?? "",
    aircraftType: lastType ?? profileType ?? "UNKN",
    minutesAgo: "0",
  });
  const { typed, checked } = form;
  const type = PIREP_TYPES.find((each) => each === typed.type);
  const intensities = (type ? INTENSITIES_OF[type] : []).map((each) =>
    titled(each, each === "NEG" ? "none" : INTENSITY_WORDS[each]),
  );
  const observedAtMs = (minutesAgo: number): number => nowMs - minutesAgo * MINUTE_MS;

  function choices(
    name: "type" | "intensity" | "skyCover",
    caption: string,
    options: Choice<string>[],
  ): ReactElement {
    const { error, ...field } = form.field(name);
    return (
      <>
        <Choices caption={caption} size="body" options={options} {...field} />
        {error ? <Note tone="bad" text={error} /> : null}
      </>
    );
  }

  function send({ minutesAgo, ...content }: InferType<typeof pirepFormRules>): void {
    queue(content, observedAtMs(minutesAgo));
    router.dismissTo({ pathname: "/hazards/pireps", params });
  }

  return (
    <Page title="Submit PIREP">
      <Field
        caption="Location"
        keypad="code"
        hint="An airport or navaid, with radial and miles if need be: DSM 090 20"
        {...form.field("location")}
      />
      <FieldPairs
        form={form}
        fields={{
          altitudeFt: { caption: "Altitude, MSL", unit: "ft" },
          aircraftType: { caption: "Aircraft Type", keypad: "code" },
          minutesAgo: { caption: "Minutes Ago" },
          tempC: { caption: "Outside Air", unit: "°C", keypad: "figures", placeholder: "Optional" },
        }}
      />
      {choices("type", "Type of Report", TYPES)}
      {intensities.length > 0 ? choices("intensity", "Intensity", intensities) : null}
      {type === "other" ? (
        <>
          {choices("skyCover", "Sky", SKIES)}
          {typed.skyCover && typed.skyCover !== "SKC" ? (
            <Field caption="Cloud Base, MSL" unit="ft" keypad="number" {...form.field("cloudBaseFt")} />
          ) : null}
          <Field caption="Flight Visibility" unit="SM" keypad="number" {...form.field("visibilitySm")} />
        </>
      ) : null}
      <Field caption="Remarks" keypad="code" placeholder="Optional" {...form.field("remarks")} />
      <Reading
        caption="Encoded Report"
        size="body"
        value={checked ? encodePirep(checked, toIso(observedAtMs(checked.minutesAgo))) : DASH}
        detail="A filed report is public, and other pilots will rely on it."
      />
      <FormActions form={{ ...form, dirty: false }} title="Submit" onSave={send} />
    </Page>
  );
}
