import { PNG } from "pngjs";
import { expect, expectAccessible, seedRecords, test } from "@/tests/support/browser";
import { everyRoute, SWEEP_RECORDS } from "@/tests/support/everyRoute";

test.describe.configure({ timeout: 600_000 });

/** Opens every screen within one page load, and fails with all that `check` found. */
async function sweep(page, appearance, check) {
  await seedRecords(page, {
    ...SWEEP_RECORDS,
    appearance: [{ id: "only", inverted: null, nightMode: false, ...appearance }],
  });
  const advisories = await (await page.request.get("/api/advisories?kind=AIRMET")).json();
  await page.goto("/");
  const faults = [];
  for (const route of everyRoute(advisories.data.advisories[0].id)) {
    await page.evaluate((path) => {
      history.pushState(null, "", path);
      dispatchEvent(new PopStateEvent("popstate"));
      return new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
    }, route);
    const screen = page.getByRole("main");
    await expect(screen.getByRole("timer").first(), route).toBeVisible();
    await expect(screen.getByText(/^(Checking|Loading|Opening)\b.*…$/), route).toHaveCount(0);
    const title = await screen.getByRole("heading", { level: 1 }).innerText();
    if ((title === "Not Found") !== (route === "/not-found")) faults.push(`${route}: opened "${title}"`);
    await check(screen).catch((error) => faults.push(`${route}: ${error.message}`));
  }
  expect(faults.join("\n")).toBe("");
}

function refuse(found, what) {
  if (found.length > 0) throw new Error(`${what}: ${found.slice(0, 4).join(" | ")}`);
}

/** Text and controls that leave the window sideways, or that a box around them cuts off. */
function clippedParts(screen) {
  return screen.evaluate((main) => {
    const parts = [...main.querySelectorAll('[dir="auto"], input, select, button')];
    const isClipped = (part) => {
      const box = part.getBoundingClientRect();
      if (box.width === 0 || part.closest('svg, [role="img"], [role="application"]')) return false;
      const isText = part.matches("div");
      if (isText && part.scrollWidth > part.clientWidth + 2) return true;
      if (
        isText &&
        getComputedStyle(part).overflowY !== "visible" &&
        part.scrollHeight > part.clientHeight + 4
      )
        return true;
      for (let around = part.parentElement; around !== main; around = around.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(around);
        if (overflowX === "auto") return false;
        if (overflowY === "auto") break;
        const holdsIt = overflowY === "hidden" || around.matches("button");
        if (holdsIt && box.bottom > around.getBoundingClientRect().bottom + 2) return true;
      }
      return box.left < -1 || box.right > innerWidth + 1;
    };
    return parts.filter(isClipped).map((part) => part.ariaLabel ?? part.textContent.slice(0, 40));
  });
}

test(
  "check 12: with night mode on, every screen has only red pixels",
  { tag: "@devices" },
  async ({ page }) => {
    // Tall enough to show what a phone would scroll to.
    await page.setViewportSize({ width: 390, height: 2000 });
    await page.emulateMedia({ colorScheme: "light" });
    await sweep(page, { nightMode: true }, async () => {
      await page.waitForFunction(() => [...document.images].every((image) => image.complete));
      const { data, width } = PNG.sync.read(await page.screenshot());
      const others = [];
      let redCount = 0;
      for (let at = 0; at < data.length && others.length < 4; at += 4) {
        if (data[at + 1] > 8 || data[at + 2] > 8)
          others.push(
            `rgb(${data.subarray(at, at + 3).join()}) at ${(at / 4) % width},${Math.floor(at / 4 / width)}`,
          );
        if (data[at] > 128) redCount++;
      }
      refuse(others, "not red");
      expect(redCount).toBeGreaterThan(200);
    });
  },
);

test("every screen passes axe, fits 320 px and labels the sample", { tag: "@devices" }, async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.emulateMedia({ colorScheme: "light" });
  await sweep(page, {}, async (screen) => {
    await expect(screen.getByText("Sample weather, not for flight").first()).toBeVisible();
    refuse(await clippedParts(screen), "clipped");
    await expectAccessible(page);
  });
});

test("no screen clips its text at 200%", { tag: "@devices" }, async ({ page }) => {
  const browser = await page.context().newCDPSession(page);
  await browser.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
  await sweep(page, {}, async (screen) => {
    await expect(screen.getByRole("heading", { level: 1 })).toHaveCSS("font-size", "34px");
    refuse(await clippedParts(screen), "clipped");
  });
});
