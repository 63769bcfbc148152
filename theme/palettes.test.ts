import { readFileSync } from "node:fs";
import { PALETTES } from "./palettes";

function luminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const share = parseInt(hex, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const pairs = Object.entries(PALETTES).flatMap(([name, { background, ...tones }]) =>
  Object.entries(tones).map(([tone, color]) => [name, tone, color, background]),
);

test.each(pairs)("%s %s has WCAG's contrast of 4.5 for text", (_name, _tone, color, background) => {
  const [darker, lighter] = [color, background].map(luminance).sort((a, b) => a - b);
  expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
});

test("night has no green or blue", () => {
  expect(Object.values(PALETTES.night).filter((color) => !color.endsWith("0000"))).toEqual([]);
});

test.each(Object.keys(PALETTES))("the web page's first frame has the %s palette's colors", (name) => {
  const page = readFileSync("public/index.html", "utf8");
  const rule = (selector) => page.split(`${selector} {`)[1]?.split("}")[0] ?? "";
  const declared = rule(`html[data-palette="${name}"]`) + rule("html");
  for (const role of ["ink", "background"])
    expect(declared.match(`--${role}: (#\\w+)`)[1].toUpperCase()).toBe(PALETTES[name][role]);
});
