import { launchApp, startBackend } from "@/tests/support/phone";

// The gesture helpers load the testing library again, inside a test, where it cannot add its hooks.
process.env.RNTL_SKIP_AUTO_CLEANUP = "true";

const TULSA = { kind: "place", icao: null, name: "Tulsa, OK", lat: 36.22, lon: -95.95, order: 0 };

test("on a phone the radar is red at night, shows a failed frame, pans, and opens a tapped polygon", async () => {
  await startBackend();
  const { screen, fireEvent, act, waitFor, press } = await launchApp(
    "/weather/radar",
    ({ favorites, appearance }) => {
      favorites.save(TULSA);
      appearance.change({ nightMode: true });
    },
  );
  // Compiled now: on a cold cache that takes longer than a query waits.
  require("@/components/map/MapDrawing");
  fireEvent(await screen.findByTestId("map"), "layout", { nativeEvent: { layout: { width: 330 } } });
  const hidden = { includeHiddenElements: true };
  const tiles = await screen.findAllByTestId("radar-tile", hidden);
  expect(tiles.filter(({ props }) => !props.source.uri.endsWith("/night.png"))).toEqual([]);

  await press("Pause");
  fireEvent(tiles[0], "error");
  act(() => tiles.slice(1).forEach(({ props }) => props.onLoad()));
  await screen.findByText("Frame failed to load");
  expect(screen.getByTestId("radar-missing", hidden)).toBeTruthy();

  const { fireGestureHandler, getByGestureTestId } = require("react-native-gesture-handler/jest-utils");
  const warning = { name: /^Tornado Warning/ };
  const drag = (translationX) =>
    act(async () =>
      fireGestureHandler(getByGestureTestId("map-pan"), [
        { translationX: 0 },
        { translationX: 0 },
        { translationX },
      ]),
    );
  await screen.findByRole("button", warning);
  await drag(-900);
  await waitFor(() => expect(screen.queryByRole("button", warning)).toBeNull());
  await press("Recenter the Map");
  // The gesture library takes up new handlers a tick after a render.
  await act(() => new Promise(setImmediate));

  const { height } = screen.getByTestId("map").props.style;
  await act(async () => fireGestureHandler(getByGestureTestId("map-tap"), [{ x: 165, y: height / 2 }]));
  await screen.findByText(/capable of producing a tornado is near Tulsa/);
}, 120_000);
