import AxeBuilder from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";
import { startDemo } from "@/server/demo";
import { SAMPLE_NOON } from "./sampleTime";

export { expect };

/** Each test gets its own backend and stand-in. Set them with `test.use({ scenario, settings })`. */
export const test = base.extend({
  scenario: [{}, { option: true }],
  settings: [{}, { option: true }],
  /** The scenario being served, which a test may change as it goes. */
  weather: ({ scenario }, provide) => provide({ at: SAMPLE_NOON, ...structuredClone(scenario) }),
  baseURL: async ({ weather, settings }, provide) => {
    const demo = await startDemo({ scenario: weather, settings, webDir: "dist/web" });
    await provide(demo.origin);
    demo.close();
  },
  page: async ({ page, baseURL }, provide) => {
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.message));
    page.on("request", (request) => {
      const url = new URL(request.url());
      if (url.protocol.startsWith("http") && url.hostname !== new URL(baseURL).hostname)
        faults.push(`asked ${url.host}`);
    });
    await provide(page);
    expect(faults).toEqual([]);
  },
});

/** Stores records before the app first opens, as `{ favorites: [{ id, ... }] }`. A singleton's id is "only". */
export async function seedRecords(page, collections) {
  await page.addInitScript((seeded) => {
    for (const [name, records] of Object.entries(seeded)) {
      for (const record of records) {
        const key = `r:${name}:${record.id}`;
        const stamped = { updatedAt: "2026-01-01T00:00:00.000Z", formatVersion: 1, ...record };
        if (localStorage.getItem(key) === null) localStorage.setItem(key, JSON.stringify(stamped));
      }
    }
  }, collections);
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html.slice(0, 160)).join(" | ")}`),
  ).toEqual([]);
}
