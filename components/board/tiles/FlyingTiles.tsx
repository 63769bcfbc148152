import { useMemo, type ReactElement } from "react";
import { TileFace, type TileProps } from "@/components/board/TileFace";
import { MINUTE_MS } from "@/engine/core/time";
import { countText } from "@/engine/core/wording";
import { logTotals } from "@/engine/records/logbook/totals";
import { elapsedMs, useDeviceClock, useFlightTimer } from "@/hooks/pilot/useFlightTimer";
import { localDate, useLogEntries } from "@/hooks/pilot/useLogbook";
import { hoursText, stopwatchText } from "@/utils/logbookText";

export function DashboardTile(tile: TileProps): ReactElement {
  const timer = useFlightTimer();
  const nowMs = useDeviceClock(MINUTE_MS / 4);
  if (!timer?.startedAt) return <TileFace tile={tile} />;
  const hoursAndMinutes = stopwatchText(elapsedMs(timer, nowMs)).slice(0, -3);
  const line = timer.stoppedAt ? "Stopped, and ready to log" : "Timer running";
  return <TileFace tile={tile} value={hoursAndMinutes} lines={[line]} />;
}

export function LogbookTile(tile: TileProps): ReactElement {
  const entries = useLogEntries();
  const today = localDate();
  const totals = useMemo(
    () => entries && [null, 90].map((days) => hoursText(logTotals(entries, today, days).totalHr)),
    [entries, today],
  );
  if (!totals || !entries?.length) return <TileFace tile={tile} />;
  return (
    <TileFace
      tile={tile}
      value={`${totals[0]} h`}
      lines={[countText(entries.length, "flight"), `${totals[1]} h in 90 days`]}
    />
  );
}
