import { setImmediate as yieldToRequests } from "node:timers/promises";
import { HOUR_MS } from "@/engine/core/time";
import { FeedError } from "@/server/backend";

/** The version between "NBM" and the product is left out of newer bulletins. */
const BLOCK_HEADER =
  /^[^\w\n]?([\w-]{3,8}) +NBM +(?:V\S{1,8} +)?NB\w GUIDANCE +(\d\d?)\/(\d\d?)\/(\d{4}) +(\d\d)00 UTC/gm;
const CELL_WIDTH = 3;
const MISSING = -99;
const LONGEST_BLOCK_CHARS = 10_000;
const LONGEST_ROW_CHARS = 120;
const BYTES_AT_A_TIME = 100_000;

type Pieces = AsyncIterable<Buffer> | Iterable<Buffer>;

/** One column of a station's block, by row label. NaN is missing. */
export type NbmStep<Label extends string> = Record<Label, number> & { timeMs: number };

export interface NbmBulletin<Label extends string> {
  runAtMs: number;
  stationCount: number;
  /** In time order; empty for a station that the bulletin lacks. */
  stepsOf(stationId: string): NbmStep<Label>[];
}

interface Column {
  timeMs: number;
  /** Cells can touch, so each is found by where it ends. */
  end: number;
}

/** From the row of forecast hours or, in the hourly product, from the row of UTC hours. */
function readColumns(timeRow: string, runAtMs: number): Column[] {
  const countsFromRun = timeRow.includes("FHR");
  let timeMs = runAtMs;
  return [...timeRow.matchAll(/\d{1,3}/g)].map(({ 0: digits, index }) => {
    const hoursOn = ((Number(digits) - new Date(timeMs).getUTCHours() + 23) % 24) + 1;
    timeMs = countsFromRun ? runAtMs + Number(digits) * HOUR_MS : timeMs + hoursOn * HOUR_MS;
    return { timeMs, end: index + digits.length };
  });
}

function rowOf(block: string, label: string): string | undefined {
  const start = Math.max(block.indexOf(`\n ${label}`), block.indexOf(`\n${label}`)) + 1;
  const end = block.indexOf("\n", start);
  return start > 0 && end > 0 ? block.slice(start, end) : undefined;
}

function readCell(row: string, end: number): number {
  const cell = row.slice(end - CELL_WIDTH, end);
  return cell.length === CELL_WIDTH && /^ *-?\d+$/.test(cell) ? Number(cell) : MISSING;
}

/** Each station's block with its header. A block may run on from one piece into the next. */
async function* blocksIn(pieces: Pieces): AsyncGenerator<{ header: RegExpMatchArray; block: string }> {
  let unread = "";
  let last: RegExpExecArray | undefined;
  for await (const piece of pieces) {
    for (let start = 0; start < piece.length; start += BYTES_AT_A_TIME) {
      const text = unread + piece.toString("latin1", start, start + BYTES_AT_A_TIME);
      last = undefined;
      for (const header of text.matchAll(BLOCK_HEADER)) {
        if (last) yield { header: last, block: text.slice(last.index, header.index) };
        last = header;
      }
      unread = text.slice(last?.index ?? 0);
      if (unread.length > LONGEST_BLOCK_CHARS) throw new FeedError("unavailable", "not a bulletin");
      await yieldToRequests();
    }
  }
  if (!last || !/\n *$/.test(unread)) throw new FeedError("unavailable", "not a whole bulletin");
  yield { header: last, block: unread };
}

/** Keeps only the rows named, at two bytes a value. Throws unless the bulletin is whole. */
export async function readNbmBulletin<Label extends string>(
  pieces: Pieces,
  labels: readonly Label[],
): Promise<NbmBulletin<Label>> {
  const stations = new Map<string, { columns: Column[]; cells: Int16Array }>();
  const columnsByTimeRow = new Map<string, Column[]>();
  let runAtMs: number | undefined;

  for await (const { header, block } of blocksIn(pieces)) {
    const [, stationId, month, day, year, hour] = header;
    const blockRunMs = Date.UTC(Number(year), Number(month) - 1, Number(day), Number(hour));
    runAtMs ??= blockRunMs;
    const timeRow = rowOf(block, "FHR") ?? rowOf(block, "UTC");
    if (!timeRow || timeRow.length > LONGEST_ROW_CHARS || blockRunMs !== runAtMs) continue;
    const columns = columnsByTimeRow.get(timeRow) ?? readColumns(timeRow, runAtMs);
    columnsByTimeRow.set(timeRow, columns);
    const cells = new Int16Array(labels.length * columns.length);
    labels.forEach((label, rowIndex) => {
      const row = rowOf(block, label) ?? "";
      columns.forEach((column, at) => (cells[rowIndex * columns.length + at] = readCell(row, column.end)));
    });
    if (cells.some((cell) => cell !== MISSING)) stations.set(stationId!, { columns, cells });
  }
  if (stations.size === 0) throw new FeedError("unavailable", "no readable station in the bulletin");
  return indexOfStations(runAtMs!, labels, stations);
}

/** A function of its own, so that what it returns keeps no hold on the bulletin's text. */
function indexOfStations<Label extends string>(
  runAtMs: number,
  labels: readonly Label[],
  stations: Map<string, { columns: Column[]; cells: Int16Array }>,
): NbmBulletin<Label> {
  function stepsOf(stationId: string): NbmStep<Label>[] {
    const station = stations.get(stationId);
    return (station?.columns ?? []).map(({ timeMs }, at, { length }) => {
      const step: Record<string, number> = { timeMs };
      labels.forEach((label, rowIndex) => {
        const cell = station!.cells[rowIndex * length + at]!;
        step[label] = cell === MISSING ? NaN : cell;
      });
      return step as NbmStep<Label>;
    });
  }
  return { runAtMs, stationCount: stations.size, stepsOf };
}
