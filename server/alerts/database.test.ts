import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { backendOnStandIn } from "@/tests/support/modelsBackend";
import { createAreaStore } from "./areaStore";
import { openDatabase } from "./database";
import { createCourier } from "./delivery";

test("a database of the first release opens with its areas, and its waiting push goes out", async () => {
  const folder = mkdtempSync(join(tmpdir(), "alerts-"));
  const file = join(folder, "alerts.sqlite");
  copyFileSync("tests/fixtures/stored/v1/files/alerts.sqlite", file);
  const { backend } = backendOnStandIn({}, { sample: undefined });
  const database = openDatabase(file, backend.closed);
  const areas = createAreaStore(database, 10);
  const send = jest.fn(async () => "sent");
  await createCourier(backend, database, areas, { ios: { send }, android: { send } })();
  backend.close();
  rmSync(folder, { recursive: true });

  expect(areas.all.count()).toBe(2);
  expect(send.mock.calls).toMatchObject([["a".repeat(64), { message: { title: "Tornado Warning" } }]]);
});
