import { failedFeed } from "@/engine/core/feed";
import { keepAreaParts, toTripWeather } from "./area";

const copyFrom = (fetchedAt) => ({ data: [], fetchedAt, failure: null });
const PARTS = "metars tafs pireps sigmets airmets cwas tfrs winds guidance".split(" ");
const area = (parts) => ({
  ...Object.fromEntries(PARTS.map((part) => [part, failedFeed("unavailable")])),
  ...parts,
});

test("a part that has failed since keeps its earlier copy, with that copy's time", () => {
  const earlier = area({ metars: copyFrom("2027-01-06T17:00:00Z"), tfrs: copyFrom("2027-01-06T17:00:00Z") });
  const kept = keepAreaParts(area({ metars: copyFrom("2027-01-06T18:00:00Z") }), earlier);
  expect(kept.metars).toEqual(copyFrom("2027-01-06T18:00:00Z"));
  expect(kept.tfrs).toEqual({ ...copyFrom("2027-01-06T17:00:00Z"), failure: "unavailable" });
});

test("offline, each part is a cached copy of its own age, or is missing", () => {
  const data = area({ tfrs: copyFrom("2027-01-06T17:00:00Z") });
  const cached = toTripWeather({ data, fetchedAt: "2027-01-06T18:00:00Z", failure: "offline" }, {});
  expect(cached.tfrs).toEqual({ ...copyFrom("2027-01-06T17:00:00Z"), failure: "offline" });
  const never = toTripWeather(failedFeed("offline"), {});
  expect(PARTS.map((part) => never[part])).toEqual(PARTS.map(() => failedFeed("offline")));
});
