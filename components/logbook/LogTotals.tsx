import { useMemo, useState, type ReactElement } from "react";
import { Choices } from "@/components/ui/Choices";
import { Headline } from "@/components/ui/Headline";
import { Reading } from "@/components/ui/Reading";
import { Row } from "@/components/ui/Row";
import { countText, numberText } from "@/engine/core/wording";
import type { LogEntry } from "@/engine/records/logbook/entry";
import { logTotals } from "@/engine/records/logbook/totals";
import { localDate } from "@/hooks/pilot/useLogbook";
import { hoursText } from "@/utils/logbookText";

const PERIODS = [
  { value: null, title: "All Time" },
  { value: 90, title: "90 Days" },
  { value: 30, title: "30 Days" },
];

export function LogTotals({ entries }: { entries: readonly LogEntry[] }): ReactElement {
  const [lastDays, setLastDays] = useState<number | null>(null);
  const today = localDate();
  const totals = useMemo(() => logTotals(entries, today, lastDays), [entries, today, lastDays]);
  const hours = { PIC: totals.picHr, Night: totals.nightHr, IFR: totals.ifrHr };
  return (
    <>
      <Headline
        value={hoursText(totals.totalHr)}
        lines={[`Hours in ${countText(totals.flights, "flight")}`]}
      />
      <Choices tabs caption="Totals" options={PERIODS} value={lastDays} onChange={setLastDays} />
      <Row>
        {Object.entries(hours).map(([caption, totalHr]) => (
          <Reading key={caption} caption={caption} value={`${hoursText(totalHr)} h`} size="row" />
        ))}
      </Row>
      <Row>
        <Reading caption="Day Landings" value={numberText(totals.landingsDay)} size="row" />
        <Reading caption="Night Landings" value={numberText(totals.landingsNight)} size="row" />
      </Row>
    </>
  );
}
