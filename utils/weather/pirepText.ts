import { numberText, zuluText } from "@/engine/core/wording";
import type { OwnPirep, PirepContent } from "@/engine/weather/pirepEncoding";
import { INTENSITY_WORDS } from "./hazardText";

export const SKY_WORDS = { SKC: "clear", FEW: "few", SCT: "scattered", BKN: "broken", OVC: "overcast" };

function locationWords(location: string): string {
  const [, ident, radial, miles] = /^(\w{3,5})(\d{3})(\d{3})$/.exec(location) ?? [];
  return ident ? `On the ${ident} ${radial} radial at ${Number(miles)} miles` : `Over ${location}`;
}

function weatherWords(content: PirepContent): (string | false | undefined)[] {
  const { type, intensity, skyCover, cloudBaseFt, visibilitySm, tempC } = content;
  return [
    skyCover &&
      `sky ${SKY_WORDS[skyCover]}${cloudBaseFt === undefined ? "" : ` at ${numberText(cloudBaseFt)} feet`}`,
    visibilitySm !== undefined && `visibility ${visibilitySm} miles`,
    tempC !== undefined && `temperature ${numberText(tempC).replace("-", "minus ")}`,
    intensity && `${intensity === "NEG" ? "negative" : INTENSITY_WORDS[intensity]} ${type}`,
  ];
}

/** The report in the words that a pilot would say on the radio. */
export function pirepReadOut({ content, observedAt }: OwnPirep): string {
  const parts = [
    locationWords(content.location),
    `time ${zuluText(Date.parse(observedAt))}`,
    `${numberText(content.altitudeFt)} feet`,
    `type ${content.aircraftType}`,
    ...weatherWords(content),
    content.remarks && `remarks ${content.remarks}`,
  ];
  return `${parts.filter(Boolean).join(", ")}.`;
}
