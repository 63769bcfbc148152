import { PNG } from "pngjs";
import { ECHO_LEVELS } from "@/engine/weather/radar";

/**
 * An index into `ECHO_LEVELS`. The mosaic's scale runs from gray through blue, green, yellow and red to
 * white and purple, so a color's hue gives its level where its brightness would not.
 */
export function echoLevel(red: number, green: number, blue: number): number {
  const weakest = Math.min(red, green, blue);
  const spread = Math.max(red, green, blue) - weakest;
  if (weakest > 220) return 4;
  if (spread < 45) return 0;
  const hueDeg = (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
  if (hueDeg < -105 || hueDeg > 165) return 0;
  if (hueDeg < -20) return 4;
  if (hueDeg < 20) return 3;
  // Pale tan is the very bottom of the scale; the yellows of heavy rain have almost no blue.
  if (hueDeg < 72) return blue > 75 ? 0 : 2;
  return 1;
}

/** The same picture in reds alone, brighter where the echo is stronger. */
export function toNightTile(tile: Buffer): Buffer {
  const picture = PNG.sync.read(tile);
  const { data } = picture;
  for (let offset = 0; offset < data.length; offset += 4) {
    const level = data[offset + 3]
      ? ECHO_LEVELS[echoLevel(data[offset]!, data[offset + 1]!, data[offset + 2]!)]
      : null;
    data[offset] = level?.nightRed ?? 0;
    data[offset + 1] = 0;
    data[offset + 2] = 0;
  }
  return PNG.sync.write(picture, { filterType: 0, deflateLevel: 4, deflateStrategy: 0 });
}
