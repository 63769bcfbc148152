import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { countText } from "@/engine/core/wording";
import type { LogEntry } from "@/engine/records/logbook/entry";
import { hoursText } from "@/utils/logbookText";
import { joinReadings } from "@/utils/unitText";

const REMARKS_SHOWN_CHARS = 80;

export function EntryRow({ entry, onPress }: { entry: LogEntry; onPress?(): void }): ReactElement {
  const { date, aircraftId, from, to, nightHr, ifrHr, remarks } = entry;
  const landings = entry.landingsDay + entry.landingsNight;
  const firstWords = remarks.slice(0, REMARKS_SHOWN_CHARS).replace(/\s+/g, " ");
  return (
    <ListRow
      lead={`${hoursText(entry.totalHr)} h`}
      title={[...new Set([from, to])].filter(Boolean).join(" to ") || "No route"}
      readings={[
        joinReadings(
          date,
          aircraftId,
          landings > 0 && countText(landings, "landing"),
          nightHr > 0 && `Night ${hoursText(nightHr)}`,
          ifrHr > 0 && `IFR ${hoursText(ifrHr)}`,
        ),
        remarks.length > REMARKS_SHOWN_CHARS ? `${firstWords}…` : firstWords,
      ]}
      onPress={onPress}
    />
  );
}
