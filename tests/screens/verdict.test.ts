import { launchApp, network, startBackend } from "@/tests/support/phone";
import { IN_THE_TRAINER, routeThrough, seedPilot } from "@/tests/support/pilotRecords";

test("check 4: a 15 kt crosswind against a limit of 10 is a No-Go that names the crosswind", async () => {
  await startBackend();
  const { screen, press } = await launchApp(
    "/preflight/go-no-go",
    seedPilot({ "go-no-go": routeThrough("KTIW") }),
  );
  expect(await screen.findByText("No-Go")).toHaveStyle({ color: "#C8102E" });
  await press(/^Fails: Crosswind 15 knots on runway \d+, your limit is 10/);
  expect(screen.getByText(/METAR KTIW .*28015KT/)).toBeTruthy();
});

test("the advisor turns a day short of fuel into a Go in one press", async () => {
  await startBackend();
  const day = routeThrough("KAMW KIOW KALO KAMW", { ...IN_THE_TRAINER, fuelOnBoardGal: 18 });
  const { screen, press } = await launchApp("/routes/day", seedPilot({ day }));
  await screen.findByRole("status", { name: /^No-Go\. .*Fuel/ });
  await press(/^Go, .* gallons/);
  expect(await screen.findByRole("status", { name: /^Go\. Within your minimums/ })).toBeTruthy();
});

test("check 7: three waypoints give two legs, whose sum is the total", async () => {
  await startBackend();
  const { screen } = await launchApp(
    "/routes/day/nav-log",
    seedPilot({ day: routeThrough("KAMW KIOW KALO", IN_THE_TRAINER) }),
  );
  const labels = (await screen.findAllByLabelText(/Time en route/)).map(({ props }) => props["aria-label"]);
  expect(labels.map((label) => label.split(".")[0])).toEqual(["KAMW–KIOW", "KIOW–KALO", "Total"]);
  for (const figure of [/minutes (\d+)/, /gallons (\d+\.\d)/]) {
    const [first, second, total] = labels.map((label) => Number(figure.exec(label)[1]));
    expect(Math.min(first, second)).toBeGreaterThan(0);
    expect(total).toBeCloseTo(first + second, 6);
  }
});

test("check 8: a briefing is made online, and disabled offline", async () => {
  await startBackend();
  const online = await launchApp(
    "/routes/day/briefing",
    seedPilot({ day: routeThrough("KAMW KIOW", IN_THE_TRAINER) }),
  );
  await online.press(/^Route Briefing/);
  await online.screen.findByText("Adverse Conditions");

  network.online = false;
  const { screen } = await launchApp("/routes/day/briefing");
  await screen.findByText(/Offline\. Cached copy from \d\d:\d\dZ/);
  expect(screen.getByRole("button", { name: /^Route Briefing/ })).toBeDisabled();
  expect(screen.getByRole("button", { name: /^Full Briefing/ })).toBeDisabled();
});
