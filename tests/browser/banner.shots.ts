import { readFileSync } from "node:fs";
import { expect, seedRecords, test } from "@/tests/support/browser";
import { IN_THE_TRAINER, pilotRecords, routeThrough } from "@/tests/support/pilotRecords";

const SCREENS = {
  "/preflight/go-no-go": "Within your minimums",
  "/routes/day": "Still:",
  "/station/KDEN": "OVC012",
  "/weather/forecast?name=Ames&lat=42.03&lon=-93.62": "Feels like",
};

const picture = (png, style) =>
  `<img style="${style}" src="data:image/png;base64,${png.toString("base64")}">`;

test.use({ deviceScaleFactor: 1.5 });

test("the README's banner", async ({ page }) => {
  const day = routeThrough("KAMW KIOW KDBQ KAMW", IN_THE_TRAINER);
  await seedRecords(page, pilotRecords({ day, "go-no-go": routeThrough("KAMW KALO") }));
  await page.setViewportSize({ width: 390, height: 700 });
  const shots = [];
  for (const [address, text] of Object.entries(SCREENS)) {
    await page.goto(address);
    await expect(page.getByText(text).first()).toBeVisible();
    await page.waitForLoadState("networkidle");
    shots.push(await page.screenshot());
  }
  await page.setViewportSize({ width: 1760, height: 950 });
  await page.evaluate(
    (html) => (document.body.outerHTML = html),
    `<body style="margin:0;background:#383838;color:#fff;font:44px PublicSans;text-align:center">
      <p style="margin:0;padding:48px">${picture(readFileSync("assets/images/icon.png"), "width:104px;vertical-align:middle;margin-right:20px")}GA Weather</p>
      ${shots.map((shot) => picture(shot, "width:390px;margin:0 14px")).join("")}</body>`,
  );
  await page.screenshot({ path: "assets/images/banner.png" });
});
