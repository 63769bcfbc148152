import { fitCamera, pointInWindow, positionAt, zoomed } from "./camera";
import { outlinePath, townsInWindow } from "./basemap";
import { areaAt, linePath, ringPath } from "./paths";

const SIZE = { width: 330, height: 260 };
const windowOn = (...points) => ({ ...fitCamera(points, SIZE), ...SIZE });
const xsOf = (path) => [...path.matchAll(/[ML](-?[\d.]+)/g)].map(([, x]) => Number(x));
// prettier-ignore
const box = (west, south, east, north) => [[west, south], [east, south], [east, north], [west, north], [west, south]];

test("a route and an area across the antimeridian are drawn the short way, over the islands", () => {
  const [adak, shemya] = [
    { lat: 51.88, lon: -176.64 },
    { lat: 52.71, lon: 174.11 },
  ];
  const window = windowOn(adak, shemya);
  const route = xsOf(linePath(window, { points: [adak, shemya] }));
  const area = xsOf(ringPath(window, box(178, 51, -178, 53)));
  expect(route[0] - route.at(-1)).toBeGreaterThan(SIZE.width / 2);
  expect(area).toHaveLength(4);
  expect([...route, ...area].filter((x) => x < 0 || x > SIZE.width)).toEqual([]);
  const [antimeridianX] = pointInWindow(window, { lat: 52, lon: 180 });
  expect(new Set(xsOf(outlinePath(window)).map((x) => x > antimeridianX))).toEqual(new Set([true, false]));
});

test("zooming keeps the spot under the fingers in place", () => {
  const window = windowOn({ lat: 40, lon: -95 }, { lat: 43, lon: -90 });
  const [before, after] = [window, zoomed(window, 3, 100, -60)].map((camera) => positionAt(camera, 100, -60));
  expect(after.lat).toBeCloseTo(before.lat, 6);
  expect(after.lon).toBeCloseTo(before.lon, 6);
});

test("a tap goes to an urgent area, else the smallest, and never to a hole", () => {
  const window = windowOn({ lat: 38, lon: -100 }, { lat: 44, lon: -90 });
  const area = (id, polygon, urgent) => ({ id, polygon, urgent, onPress() {} });
  const large = area("large", box(-99, 39, -91, 43));
  const small = area("small", box(-96, 40, -94, 42));
  const holed = area("holed", [...large.polygon, ...small.polygon, large.polygon[0]]);
  expect(areaAt(window, [large, small], 0, 0).id).toBe("small");
  expect(areaAt(window, [{ ...large, urgent: true }, small], 0, 0).id).toBe("large");
  expect(areaAt(window, [holed], 0, 0)).toBeUndefined();
  expect(ringPath(window, holed.polygon).match(/M[^MZ]+Z/g)).toHaveLength(2);
});

test("the largest towns come first, and smaller ones as the map closes in", () => {
  const names = (window) => townsInWindow(window, 3).map(({ text }) => text);
  expect(names(windowOn())).toContain("Los Angeles");
  expect(names(windowOn({ lat: 42.03, lon: -93.62 }))).toContain("Ames");
});
