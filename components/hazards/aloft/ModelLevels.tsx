import { useState, type ReactElement } from "react";
import { FeedState } from "@/components/common/FeedState";
import { Choices } from "@/components/ui/Choices";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import type { Position } from "@/engine/core/geometry";
import { HAZARD_HOURS_AHEAD, type HazardColumn, type ModelHazard } from "@/engine/core/models";
import type { PirepIntensity } from "@/engine/core/reports";
import { numberText } from "@/engine/core/wording";
import { modelIntensity } from "@/engine/weather/modelHazards";
import { useNow } from "@/hooks/useNow";
import { useHazardColumn } from "@/hooks/weather/useWindsAloft";
import type { Tone } from "@/theme/palettes";
import { INTENSITY_WORDS, zuluDayText } from "@/utils/weather/hazardText";
import { capitalized } from "@/utils/weather/reportText";
import { altitudeColumn } from "./altitudeColumn";
import { ModelRunNote } from "./ModelRunNote";

const TIMES = HAZARD_HOURS_AHEAD.map((hours) => ({
  value: hours as number,
  title: hours ? `+${hours} h` : "Now",
}));
const TONES: Partial<Record<PirepIntensity, Tone>> = { MOD: "caution", SEV: "bad", EXTRM: "bad" };
const READING: Record<ModelHazard, string> = {
  icing: "A level without data may still hold ice.",
  turbulence: "Rated for light aircraft. A level without data may be rough.",
};

function LevelRow({
  hazard,
  altitudeFt,
  value,
}: HazardColumn["levels"][number] & { hazard: ModelHazard }): ReactElement {
  const intensity = modelIntensity(hazard, value);
  const title = !intensity
    ? "No data"
    : intensity === "NEG"
      ? "None forecast"
      : capitalized(INTENSITY_WORDS[intensity]);
  return (
    <ListRow
      lead={altitudeColumn(altitudeFt)}
      title={title}
      tone={intensity ? TONES[intensity] : "muted"}
      label={`${numberText(altitudeFt)} ft, ${title}`}
    />
  );
}

/** The DAFS model's forecast over the place, highest level first. */
export function ModelLevels({ hazard, place }: { hazard: ModelHazard; place: Position }): ReactElement {
  const nowMs = useNow();
  const [hoursAhead, setHoursAhead] = useState(0);
  const feed = useHazardColumn(hazard, place, hoursAhead);
  return (
    <Section>
      <Choices
        caption="Model Forecast, Feet MSL"
        options={TIMES}
        value={hoursAhead}
        onChange={setHoursAhead}
      />
      <FeedState feed={feed} what={`the ${hazard} model`}>
        {({ levels, runAt, validAt }) => (
          <>
            {[...levels].reverse().map((level) => (
              <LevelRow key={level.altitudeFt} hazard={hazard} {...level} />
            ))}
            <ModelRunNote
              model="DAFS"
              runAt={runAt}
              text={`The worst around this place at ${zuluDayText(validAt, nowMs)}. ${READING[hazard]}`}
            />
          </>
        )}
      </FeedState>
    </Section>
  );
}
