import type { NavPoint } from "@/engine/core/aviation";
import { seekLine, sortedText } from "./sortedText";

export function packNavaids(navaids: NavPoint[]): string {
  return sortedText(
    navaids.map(({ ident, name, lat, lon }) => [ident, name, lat.toFixed(4), lon.toFixed(4)].join("|")),
  );
}

export function findNavaids(pack: string, ident: string): NavPoint[] {
  const lines = pack.slice(seekLine(pack, `${ident}|`), seekLine(pack, `${ident}}`)).split("\n");
  return lines.filter(Boolean).map((line) => {
    const [, name, lat, lon] = line.split("|");
    return { ident, kind: "navaid", name: name || null, lat: Number(lat), lon: Number(lon) };
  });
}
