import { readFileSync } from "node:fs";
import { EXAMPLE_AIRCRAFT } from "@/engine/performance/exampleAircraft";
import { launchApp, network, startBackend } from "@/tests/support/phone";

const trainer = EXAMPLE_AIRCRAFT[1].profile;
const storedRoutes = () => require("@/stores/records").routes.store.getState().live;
const identsOf = ({ waypoints }) => waypoints.map(({ ident }) => ident).join(" ");

test("check 6: a load above the maximum gross weight fails in red", async () => {
  const { screen, type } = await launchApp(
    "/aircraft/trainer/balance",
    ({ aircraftProfiles, appearance }) => {
      appearance.change({ inverted: false });
      aircraftProfiles.save(trainer, "trainer");
    },
  );
  await type("Front Seats, pounds", "400");
  expect(screen.getByText("Within Limits")).toBeTruthy();
  await type("Rear Seats, pounds", "390");
  expect(screen.getByText("Overweight")).toHaveStyle({ color: "#FF5A52" });
  expect(screen.getByText(/^110 lb over the maximum gross weight/)).toHaveStyle({ color: "#FF5A52" });
});

test("location is asked for only when chosen, and a refusal leads to manual search", async () => {
  const { screen, press, type } = await launchApp("/search/pick");
  expect(globalThis.deviceLocation.timesAsked).toBe(0);
  await press("Use Current Location");
  await screen.findByText(/Location is not allowed/);
  await type("Search for an airport or town", "ames, ia");
  await press(/^KAMW/);
  expect(require("@/stores/records").favorites.store.getState().live).toMatchObject([
    { icao: "KAMW", order: 0 },
  ]);
});

test("offline, a fix comes from the cache and a navaid from the bundled list, which is said", async () => {
  await startBackend();
  const first = await launchApp("/routes");
  await first.type("Route", "KAMW GUMBO KALO");
  await first.press("Check This Trip");
  await first.waitFor(() => expect(storedRoutes()).toHaveLength(1));

  network.online = false;
  const { screen, press, type } = await launchApp("/routes");
  await type("Route", "KAMW SILOS KALO");
  await press("Check This Trip");
  await screen.findByText(/Could not look up SILOS/);
  await type("Route", "KAMW TNU GUMBO KDBQ");
  await press("Check This Trip");
  await screen.findByText(/an older list was used for TNU/);
  await press("Accept");
  expect(storedRoutes().map(identsOf)).toContain("KAMW TNU GUMBO KDBQ");
});

test("the Go/No-Go trip takes a new aircraft, and keeps what was typed as its page closed", async () => {
  const trip = {
    name: "",
    aircraftId: null,
    leaveNow: true,
    departureTime: "2027-01-06T18:00:00Z",
    rules: "VFR",
    cruiseAltFt: null,
    waypoints: [{ ident: "KAMW", kind: "airport", lat: 41.99, lon: -93.62 }],
  };
  const { press, type } = await launchApp("/routes/go-no-go/edit", ({ routes }) =>
    routes.save(trip, "go-no-go"),
  );
  await press("Aircraft, Fuel and Load");
  await press(/^Aircraft: None/);
  await press(/^Two-Seat Trainer/);
  await press("Save");
  await press("Full");
  await type("Cruise Altitude, feet", "3500");
  await press("Back");
  expect(storedRoutes()).toMatchObject([{ id: "go-no-go", fuelOnBoardGal: 24, cruiseAltFt: 3500 }]);
});

test("a flight plan is imported with its aircraft and altitude, and shared again", async () => {
  globalThis.deviceFiles.toPick = {
    name: "trip.fpl",
    bytes: readFileSync("tests/fixtures/routes/route-foreflight.fpl"),
  };
  const first = await launchApp("/routes", ({ aircraftProfiles }) => {
    aircraftProfiles.save(trainer);
    aircraftProfiles.save({ ...trainer, tailNumber: "N0000X" }, "named");
  });
  await first.press("Import FPL or GPX");
  await first.waitFor(() =>
    expect(storedRoutes()).toMatchObject([{ aircraftId: "named", cruiseAltFt: 5500 }]),
  );

  const { press, waitFor } = await launchApp(`/routes/${storedRoutes()[0].id}/edit`);
  await press("Export Garmin FPL");
  await waitFor(() =>
    expect(globalThis.deviceFiles.shared).toMatchObject([
      { name: "KAMW TO KALO.fpl", text: expect.stringContaining("LAKE1") },
    ]),
  );
});
