import { createHash } from "node:crypto";
import type { ChartChoice, ChartImage } from "@/engine/core/aviation";
import { HOUR_MS } from "@/engine/core/time";
import { twoDigits } from "@/engine/core/wording";
import { badReply, type Backend } from "@/server/backend";

/** The pictures are redrawn every 3 hours. */
const FROZEN_AFTER_MS = 6 * HOUR_MS;

export interface HeldChart {
  image: ChartImage;
  png: Buffer;
}

export function chartFile({ product, region, hour }: ChartChoice): string {
  return `F${twoDigits(hour)}_gfa_${product}_${region}.png`;
}

export async function loadChart(backend: Backend, file: string): Promise<HeldChart> {
  const png = await backend.ask("awc", `/data/products/gfa/${file}`, {
    maxBytes: 2_000_000,
    freshness: { header: "Last-Modified", maxAgeMs: FROZEN_AFTER_MS },
    userDriven: true,
  });
  if (png.toString("latin1", 1, 4) !== "PNG" || !png.subarray(-8).includes("IEND"))
    throw badReply("not a whole PNG");
  const version = createHash("sha1").update(png).digest("hex").slice(0, 12);
  return { png, image: { version, widthPx: png.readUInt32BE(16), heightPx: png.readUInt32BE(20) } };
}
