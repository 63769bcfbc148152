import * as yup from "yup";
import type { AircraftProfile } from "@/engine/core/aircraft";
import { AVGAS_LB_PER_GAL } from "@/engine/performance/exampleAircraft";
import { readTypedNumber, REQUIRED, typedNumber } from "./typedNumber";

export const MAX_ROWS = 12;

/** A table's cells are entries such as `stations2armIn`; the entry `stations` lists the rows, as "0,2". */
export type AircraftEntries = Record<string, string | boolean>;
type Figures = Record<string, unknown>;

const weight = typedNumber(100, 30_000, "lb");
const arm = typedNumber(-200, 1_000, "in");
const code = yup.string().transform((typed: string) => typed.replace(/\s/g, "").toUpperCase());

const FIGURES = {
  tailNumber: code.required(REQUIRED).matches(/^[A-Z0-9-]{0,10}$/, "Enter up to 10 letters and digits."),
  typeCode: code
    .transform((typed: string) => typed.replace(/-/g, ""))
    .matches(/^([A-Z0-9]{2,4})?$/, "Enter the ICAO type, such as C172."),
  cruiseTasKt: typedNumber(30, 500, "kt").required(REQUIRED),
  cruiseBurnGph: typedNumber(0.5, 300, "gph").required(REQUIRED),
  usableFuelGal: typedNumber(1, 2_000, "gal").required(REQUIRED),
  fuelLbPerGal: typedNumber(5, 8, "lb/gal"),
  emptyWeightLb: weight,
  emptyArmIn: arm,
  fuelArmIn: arm,
  maxGrossLb: weight.test(
    "above-empty",
    "Enter more than the empty weight.",
    (grossLb, { parent }) => !(grossLb! <= parent.emptyWeightLb),
  ),
};

const CELLS = {
  stations: {
    name: yup.string().trim().required(REQUIRED).max(40, "Enter up to 40 letters."),
    armIn: arm.required(REQUIRED),
    maxLb: typedNumber(1, 5_000, "lb"),
  },
  envelope: {
    weightLb: weight.required(REQUIRED),
    fwdCgIn: arm.required(REQUIRED),
    aftCgIn: arm.required(REQUIRED),
  },
};
export type Table = keyof typeof CELLS;

export const cellName = (table: Table, row: string, column: string): string => table + row + column;

export function rowsOf(entries: Figures, table: Table): string[] {
  return String(entries[table] ?? "")
    .split(",")
    .filter(Boolean);
}

/** A row that was added and left blank is no row. */
function filledRows(entries: Figures, table: Table): string[] {
  return rowsOf(entries, table).filter((row) =>
    Object.keys(CELLS[table]).some((column) => String(entries[cellName(table, row, column)] ?? "").trim()),
  );
}

function stationRules(typed: AircraftEntries): [string, yup.AnySchema][] {
  const nameOf = (row: string): string =>
    String(typed[cellName("stations", row, "name")])
      .trim()
      .toLowerCase();
  return filledRows(typed, "stations").flatMap((row, index, rows) => {
    const isRepeat = rows.slice(0, index).some((other) => nameOf(other) === nameOf(row));
    const name = CELLS.stations.name.test("own", "Give each station its own name.", () => !isRepeat);
    return rowRules("stations", row, { ...CELLS.stations, name });
  });
}

function envelopeRules(typed: AircraftEntries): [string, yup.AnySchema][] {
  const figure = (row: string, column: string, unit: string): number =>
    readTypedNumber(String(typed[cellName("envelope", row, column)]), unit);
  return filledRows(typed, "envelope").flatMap((row, index, rows) => {
    const isRepeat = rows
      .slice(0, index)
      .some((other) => figure(other, "weightLb", "lb") === figure(row, "weightLb", "lb"));
    const isCrossed = figure(row, "aftCgIn", "in") <= figure(row, "fwdCgIn", "in");
    return rowRules("envelope", row, {
      ...CELLS.envelope,
      weightLb: CELLS.envelope.weightLb.test("own", "This weight is listed already.", () => !isRepeat),
      aftCgIn: CELLS.envelope.aftCgIn.test("aft", "Enter more than the forward limit.", () => !isCrossed),
    });
  });
}

function rowRules(
  table: Table,
  row: string,
  columns: Record<string, yup.AnySchema>,
): [string, yup.AnySchema][] {
  return Object.entries(columns).map(([column, rule]) => [cellName(table, row, column), rule]);
}

export const aircraftForm = yup.lazy((typed: AircraftEntries) =>
  yup.object({ ...FIGURES, ...Object.fromEntries([...stationRules(typed), ...envelopeRules(typed)]) }),
) as unknown as yup.ObjectSchema<Figures>;

/** Every possible cell is listed, so that the form can tell a blank one from a changed one. */
export function toEntries(profile: AircraftProfile | undefined): AircraftEntries {
  const entries: AircraftEntries = { icingApproved: profile?.icingApproved ?? false };
  const figures: Figures = { fuelLbPerGal: AVGAS_LB_PER_GAL, ...profile };
  for (const name of Object.keys(FIGURES)) entries[name] = String(figures[name] ?? "");
  for (const table of ["stations", "envelope"] as const) {
    const rows: Figures[] = profile?.[table] ?? [];
    entries[table] = rows.map((_, row) => row).join();
    for (let row = 0; row < Math.max(MAX_ROWS, rows.length); row++)
      for (const column of Object.keys(CELLS[table]))
        entries[cellName(table, String(row), column)] = String(rows[row]?.[column] ?? "");
  }
  return entries;
}

export function withRowAdded(entries: AircraftEntries, table: Table): AircraftEntries {
  const rows = rowsOf(entries, table);
  let free = 0;
  while (rows.includes(String(free))) free++;
  const blanks = Object.keys(CELLS[table]).map((column) => [cellName(table, String(free), column), ""]);
  return { ...Object.fromEntries(blanks), [table]: [...rows, free].join() };
}

export function withRowRemoved(entries: AircraftEntries, table: Table, row: string): AircraftEntries {
  return {
    [table]: rowsOf(entries, table)
      .filter((other) => other !== row)
      .join(),
  };
}

/** What the form does not show, such as the handbook figures, is kept from `earlier`. */
export function toProfile(checked: Figures, earlier: AircraftProfile | undefined): AircraftProfile {
  const pick = (names: string[], entryName = (name: string): string => name): Figures =>
    Object.fromEntries(names.map((name) => [name, checked[entryName(name)] ?? null]));
  const tableOf = (table: Table): Figures[] =>
    filledRows(checked, table).map((row) =>
      pick(Object.keys(CELLS[table]), (column) => cellName(table, row, column)),
    );
  const profile = {
    takeoffFigures: [],
    landingFigures: [],
    ...earlier,
    ...pick(Object.keys(FIGURES)),
    fuelLbPerGal: checked.fuelLbPerGal ?? AVGAS_LB_PER_GAL,
    icingApproved: checked.icingApproved,
    stations: tableOf("stations"),
    envelope: tableOf("envelope"),
  } as AircraftProfile;
  // No two aircraft weigh the same, so a new empty weight is the sign of a real one's figures.
  const example = Boolean(earlier?.example) && profile.emptyWeightLb === earlier?.emptyWeightLb;
  return { ...profile, example, envelope: profile.envelope.sort((a, b) => a.weightLb - b.weightLb) };
}
