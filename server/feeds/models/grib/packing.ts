import { BitReader, requireGrib, signedAt } from "./bits";

const SIMPLE = 0;
const COMPLEX_WITH_DIFFERENCES = 3;
const DATA_START = 5;

type Scale = (packed: number) => number;

function unpackSimple(packing: Buffer, data: Buffer, values: Float32Array, scale: Scale): void {
  const width = packing.readUInt8(19);
  const bits = new BitReader(data, DATA_START);
  bits.expect(values.length, width);
  for (let index = 0; index < values.length; index++) values[index] = scale(bits.read(width));
}

/** Template 5.3: groups of first or second differences, each group with its own width. */
function unpackComplex(packing: Buffer, data: Buffer, values: Float32Array, scale: Scale): void {
  requireGrib(packing.length >= 49, "packing cut short");
  const referenceWidth = packing.readUInt8(19);
  const missingMode = packing.readUInt8(22);
  const groupCount = packing.readUInt32BE(31);
  const order = packing.readUInt8(47);
  const startBytes = packing.readUInt8(48);
  if (groupCount === 0) return void values.fill(scale(0));
  requireGrib(missingMode <= 1 && order >= 1 && order <= 2, "unknown kind of complex packing");
  const groupsAt = DATA_START + (order + 1) * startBytes;
  requireGrib(startBytes >= 1 && startBytes <= 4 && groupsAt <= data.length, "bad first values");
  requireGrib(groupCount <= values.length, "more groups than values");

  const startValue = (index: number): number => signedAt(data, DATA_START + index * startBytes, startBytes);
  const leastDifference = startValue(order);
  const bits = new BitReader(data, groupsAt);
  const references = bits.readList(groupCount, referenceWidth);
  const widths = bits.readList(groupCount, packing.readUInt8(36));
  const lengths = bits.readList(groupCount, packing.readUInt8(46));
  const widthBase = packing.readUInt8(35);
  const lengthBase = packing.readUInt32BE(37);
  const lengthStep = packing.readUInt8(41);

  let index = 0;
  let presentCount = 0;
  let last = 0;
  let beforeLast = 0;
  for (let group = 0; group < groupCount; group++) {
    const reference = references[group]!;
    const width = widthBase + widths[group]!;
    const length =
      group === groupCount - 1 ? packing.readUInt32BE(42) : lengthBase + lengthStep * lengths[group]!;
    requireGrib(index + length <= values.length, "groups hold too many values");
    bits.expect(length, width);
    // All ones marks a missing value: in the value itself, or in the reference of a constant group.
    const missing = missingMode ? (width ? reference + 2 ** width : 2 ** referenceWidth) - 1 : -1;
    for (const end = index + length; index < end; index++) {
      const packed = reference + bits.read(width);
      if (packed === missing) {
        values[index] = NaN;
        continue;
      }
      const expected = order === 1 ? last : 2 * last - beforeLast;
      beforeLast = last;
      last = presentCount < order ? startValue(presentCount) : expected + packed + leastDifference;
      presentCount++;
      values[index] = scale(last);
    }
  }
  requireGrib(index === values.length, "groups hold too few values");
}

/** In place, from the end: the stored values start out at the front. */
function spreadOverBitmap(values: Float32Array, storedCount: number, bitmap: Buffer): void {
  requireGrib(8 * bitmap.length >= values.length, "bitmap cut short");
  let left = storedCount;
  for (let point = values.length - 1; point >= 0; point--) {
    values[point] = bitmap[point >>> 3]! & (0x80 >> (point & 7)) ? values[--left]! : NaN;
  }
  requireGrib(left === 0, "bitmap does not match the data");
}

/** A DAFS field takes 8 MB, and dozens are read in a row, so all are unpacked into the same memory. */
let workspace = new Float32Array(0);

interface PackedField {
  /** Section 5. */
  packing: Buffer;
  bitmap: Buffer | null;
  /** Section 7. */
  data: Buffer;
  pointCount: number;
}

/** One value for each point of the grid. NaN is missing. */
export function unpackField({ packing, bitmap, data, pointCount }: PackedField): Float32Array {
  const storedCount = packing.readUInt32BE(5);
  const template = packing.readUInt16BE(9);
  requireGrib(bitmap ? storedCount <= pointCount : storedCount === pointCount, "data does not fit the grid");
  requireGrib(template === SIMPLE || template === COMPLEX_WITH_DIFFERENCES, `packing 5.${template}`);

  const decimalFactor = 10 ** -signedAt(packing, 17, 2);
  const base = packing.readFloatBE(11) * decimalFactor;
  const step = 2 ** signedAt(packing, 15, 2) * decimalFactor;
  requireGrib(Number.isFinite(base + step), "bad scale");

  if (workspace.length < pointCount) workspace = new Float32Array(pointCount);
  const values = workspace.subarray(0, pointCount);
  const unpack = template === SIMPLE ? unpackSimple : unpackComplex;
  unpack(packing, data, values.subarray(0, storedCount), (packed) => base + packed * step);
  if (bitmap) spreadOverBitmap(values, storedCount, bitmap);
  return values;
}
