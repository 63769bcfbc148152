import { fahrenheitToCelsius, HPA_PER_INHG } from "@/engine/core/units";
import { densityAltitude, pressureAltitudeFt } from "./densityAltitude";

test.each([
  [5000, 29.92, 30, 5000, 8000],
  [2000, 995 / HPA_PER_INHG, 25, 2538, 4347],
  [5883, 30.1, fahrenheitToCelsius(70), 5703, 7805],
])(
  "%d ft, %d inHg and %d °C are %d ft by pressure and %d ft by density",
  (elevationFt, altimeterInHg, tempC, pressureFt, densityFt) => {
    expect(densityAltitude({ elevationFt, altimeterInHg, tempC })).toMatchObject({
      pressureAltitudeFt: expect.closeTo(pressureFt, 0),
      densityAltitudeFt: expect.closeTo(densityFt, 0),
    });
  },
);

test("an inch of mercury is 1,000 ft", () => {
  expect(pressureAltitudeFt({ elevationFt: 0, altimeterInHg: 29.7 })).toBeCloseTo(220);
  expect(pressureAltitudeFt({ elevationFt: 10_000, altimeterInHg: 31.12 })).toBeCloseTo(8800);
});
