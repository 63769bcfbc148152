import type { ForecastDay, ForecastParts, LocalDate } from "@/engine/core/forecast";
import { DAY_MS, toIso } from "@/engine/core/time";

export interface OutlookDay {
  date: LocalDate;
  /** Null when neither source reaches this day. */
  forecast: ForecastDay | null;
  guidance: boolean;
}

/** The forecasters' days, then guidance. Their last day may lack its night, and then guidance has it whole. */
export function tenDays({ days, guidanceDays }: ForecastParts, today: LocalDate): OutlookDay[] {
  return Array.from({ length: 10 }, (_, daysOn) => {
    const date = toIso(Date.parse(today) + daysOn * DAY_MS).slice(0, 10);
    const official = days.data?.find((day) => day.date === date);
    const model = guidanceDays.data?.find((day) => day.date === date);
    const guidance = model !== undefined && (official?.lowC ?? null) === null;
    return { date, forecast: (guidance ? model : official) ?? null, guidance };
  });
}
