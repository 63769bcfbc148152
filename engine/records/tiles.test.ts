import fc from "fast-check";
import { placeTiles, TILE_SIZES, tileIndexAt } from "./tiles";

const tilesOf = (sizes) => sizes.map((size, index) => ({ toolId: String(index), size }));

test("small tiles fill the room beside a large one", () => {
  const placed = placeTiles(tilesOf(["2x2", "2x1", "1x1", "1x1", "2x1"]), 4);
  expect(placed.map(({ column, row }) => `${column},${row}`)).toEqual(["0,0", "2,0", "2,1", "3,1", "0,2"]);
  expect(tileIndexAt(placed, { column: 3.5, row: 1.5 })).toBe(3);
  expect(tileIndexAt(placed, { column: 1, row: 9 })).toBe(4);
});

test("tiles never overlap, overflow or leave their order", () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...TILE_SIZES), { maxLength: 30 }),
      fc.integer({ min: 1, max: 6 }),
      (sizes, columns) => {
        const placed = placeTiles(tilesOf(sizes), columns);
        const cells = placed.flatMap(({ column, row, width, height }) =>
          Array.from(
            { length: width * height },
            (_, cell) => `${column + (cell % width)},${row + Math.floor(cell / width)}`,
          ),
        );
        const starts = placed.map(({ column, row }) => row * columns + column);
        expect(new Set(cells).size).toBe(cells.length);
        expect(placed.every(({ column, width }) => column + width <= columns)).toBe(true);
        expect(starts).toEqual([...starts].sort((a, b) => a - b));
      },
    ),
    { seed: 1 },
  );
});
