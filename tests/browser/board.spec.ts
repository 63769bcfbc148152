import { DEFAULT_TILES, TOOLS } from "@/components/board/tools";
import { expect, expectAccessible, seedRecords, test } from "@/tests/support/browser";
import { AMES, LAST_TRIP } from "@/tests/support/toolRecords";

const tile = (page, title) => page.getByRole("button", { name: new RegExp(`^${title},`) });
const press = (page, name) => page.getByRole("button", { name }).first().click();

test.describe("board", { tag: "@pilot-tools" }, () => {
  test("check 1: on a fresh install every data tile asks for a place, and adding one fills them", async ({
    page,
  }) => {
    await page.goto("/");
    const dataTiles = DEFAULT_TILES.map(({ toolId }) => TOOLS[toolId]).filter(({ needsPlace }) => needsPlace);
    for (const { title } of [TOOLS["go-no-go"], TOOLS.advisor, ...dataTiles]) {
      await expect(tile(page, title)).toContainText("Add an airport or place");
    }
    await expectAccessible(page);

    await tile(page, "Station").click();
    await page.getByRole("textbox").fill("kamw");
    await press(page, /KAMW/);
    await expect(tile(page, "Station")).toContainText(/VFR.*\d+ min ago • KAMW/s);
    await expect(tile(page, "Forecast")).toContainText(/\d+°/);
    await expect(page.getByText("Add an airport or place")).toHaveCount(0);
    await expectAccessible(page);
  });

  test("check 11: a tile that is dragged and resized stays so after a relaunch", async ({ page }) => {
    await page.goto("/");
    await tile(page, "Station").click({ delay: 800 });
    const editable = (title) => page.getByRole("group", { name: new RegExp(`^${title}, `) });
    await editable("Station").hover();
    await page.mouse.down();
    const target = await editable("Go/No-Go").boundingBox();
    await page.mouse.move(target.x + 80, target.y + 100, { steps: 12 });
    await page.mouse.up();
    await expect(editable("Station")).toHaveAccessibleName(/, 1 of /);
    await press(page, "Resize Station");
    await press(page, "Move Forecast earlier");
    await press(page, "Remove Go/No-Go");
    await press(page, "Add a Tile");
    await press(page, "Holding Entry");
    await expect(editable("Holding Entry")).toBeAttached();
    await expectAccessible(page);

    await page.reload();
    const tiles = page.getByRole("main").getByRole("button", { name: /,/ });
    await expect(tiles.first()).toHaveAccessibleName(/^Station/);
    await expect(tiles.nth(1)).toHaveAccessibleName(/^Forecast/);
    await expect(tiles.last()).toHaveAccessibleName(/^Holding Entry/);
    await expect(tile(page, "Go/No-Go")).toHaveCount(0);
    const [wide, narrow] = [await tiles.first().boundingBox(), await tiles.nth(1).boundingBox()];
    expect(wide.width).toBeGreaterThan(2 * narrow.width);

    await page.setViewportSize({ width: 1024, height: 768 });
    await expect
      .poll(async () => (await tiles.nth(1).boundingBox()).y)
      .toBe((await tiles.first().boundingBox()).y);
  });

  test("every tool opens from the Tools tab", async ({ page }) => {
    await seedRecords(page, LAST_TRIP);
    await page.goto("/tools");
    for (const { title, path } of Object.values(TOOLS)) {
      await tile(page, title).click();
      await expect(page).toHaveURL(
        path.replace("[airport]", "KAMW").replace("[route]", "day").replace("[aircraft]", "trainer"),
      );
      await expect(page.getByRole("heading", { level: 1 })).not.toHaveText(/^(Tools|Not Found)$/);
      await page.goBack();
    }
    await expectAccessible(page);
  });

  test.describe("in a crosswind", () => {
    test.use({ scenario: { reports: ["KAMW 061753Z 07025KT 10SM CLR 10/01 A2992"] } });

    test("the last trip's verdict and its reason show with no taps", async ({ page }) => {
      await seedRecords(page, LAST_TRIP);
      await page.goto("/");
      await expect(tile(page, "Go/No-Go")).toContainText(/KAMW KIOW KALONo-Go.*Crosswind 2\d kt/);
      await tile(page, "Go/No-Go").click();
      await expect(page).toHaveURL("/routes/day");
    });
  });

  test.describe("with a stale report and failing feeds", () => {
    test.use({
      scenario: {
        reports: ["KAMW 061453Z 27005KT 10SM CLR 10/01 A2992"],
        faults: { sigmet: "500", aircraftreports: "html", "/nms/": "500" },
      },
    });

    test("nothing looks current, and no count is 0", async ({ page }) => {
      await seedRecords(page, { favorites: [AMES] });
      await page.goto("/");
      await expect(tile(page, "Station")).toContainText(/StaleWas VFR.*3 h \d+ min ago/);
      for (const title of ["AIRMETs, SIGMETs", "PIREPs", "NOTAMs"]) {
        await expect(tile(page, title)).toContainText("–Could not check");
      }
    });
  });
});
