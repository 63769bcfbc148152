import fc from "fast-check";
import { positionAlong } from "@/engine/core/geometry";
import { distanceToRingNm } from "@/engine/core/polygons";
import { SM_PER_NM } from "@/engine/core/units";
import { ringAround } from "@/server/standin/storms/sampleStorms";
import { createAreaIndex } from "./areaIndex";

const between = (min, max) => fc.integer({ min, max });

test("finds the same areas as measuring to every ring, across the antimeridian too", () => {
  const middles = fc.record({ lat: between(-15, 70), lon: fc.constantFrom(-93.4, -179.8, 179.6, 0.2) });
  const offsets = fc.array(fc.tuple(between(0, 359), between(0, 130), between(1, 50)), {
    minLength: 30,
    maxLength: 60,
  });
  fc.assert(
    fc.property(
      middles,
      fc.array(between(3, 70), { minLength: 8, maxLength: 8 }),
      offsets,
      (middle, reachesNm, spots) => {
        const ring = ringAround(
          middle,
          reachesNm.map((reachNm, corner) => [corner * 45, reachNm]),
        );
        const areas = spots.map(([courseDeg, awayNm, radiusMi], id) => ({
          id,
          radiusMi,
          ...positionAlong(middle, courseDeg, awayNm),
        }));
        const index = createAreaIndex();
        areas.forEach(index.add);
        const measured = areas.filter((area) => distanceToRingNm(area, ring) * SM_PER_NM <= area.radiusMi);
        expect(new Set(index.touching([ring]))).toEqual(new Set(measured));
      },
    ),
    { seed: 5, numRuns: 200 },
  );
});
