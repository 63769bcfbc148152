import { readTypedNumber, typedNumber } from "./typedNumber";

test.each([
  ["1,500", 1500],
  ["1 500", 1500],
  [" 1500 FT ", 1500],
  ["1,5", 1.5],
  ["0,500", 0.5],
  [".5", 0.5],
  ["2 1/2", 2.5],
  ["1/4", 0.25],
  ["−4", -4],
  ["12,345.6", 12345.6],
])("%p reads as %p", (typed, value) => expect(readTypedNumber(typed, "ft")).toBe(value));

test.each(["2\u200b3O0", "1e3", "0x10", "1,2,3", "11/2", "-", "ten"])("%p is not a number", (typed) => {
  expect(readTypedNumber(typed)).toBeNaN();
});

test("blank is absent, never zero", () => {
  expect(typedNumber(0, 10).validateSync("  ")).toBeUndefined();
});
