import * as v from "valibot";
import type { NavPoint } from "@/engine/core/aviation";
import type { Backend } from "@/server/backend";
import { point } from "./advisories/shapes";
import { jsonRecords, label } from "./wire";

const FIX_ID_LENGTH = 5;

const navRecord = v.object({ id: v.string(), name: label, ...point.entries });

async function lookUp(backend: Backend, kind: NavPoint["kind"], idents: string[]): Promise<NavPoint[]> {
  if (idents.length === 0) return [];
  const body = await backend.ask("awc", `/api/data/${kind}?ids=${idents.join()}&format=json`, {
    maxBytes: 1_000_000,
    userDriven: true,
  });
  return v
    .parse(v.array(navRecord), jsonRecords(body))
    .map(({ id, name, lat, lon }) => ({ ident: id, kind, name, lat, lon }))
    .filter(({ ident }) => idents.includes(ident));
}

export async function loadNavPoints(backend: Backend, idents: string[]): Promise<NavPoint[]> {
  const navaids = idents.filter(({ length }) => length < FIX_ID_LENGTH);
  const fixes = idents.filter(({ length }) => length === FIX_ID_LENGTH);
  return (await Promise.all([lookUp(backend, "navaid", navaids), lookUp(backend, "fix", fixes)])).flat();
}
