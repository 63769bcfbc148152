import { FeedError } from "@/server/backend";

export function requireGrib(holds: boolean, fault: string): asserts holds {
  if (!holds) throw new FeedError("unavailable", `GRIB2: ${fault}`);
}

/** GRIB keeps a sign bit and a magnitude, not two's complement. */
export function signedAt(bytes: Buffer, offset: number, length: number): number {
  const value = bytes.readUIntBE(offset, length);
  const signBit = 2 ** (8 * length - 1);
  return value >= signBit ? signBit - value : value;
}

const WIDEST_WINDOW = 25;

/** Reads whole numbers of any width up to 32 bits, most significant bit first. */
export class BitReader {
  private position: number;

  constructor(
    private readonly bytes: Buffer,
    byteOffset: number,
  ) {
    this.position = 8 * byteOffset;
  }

  /** Call it before a run of `read`, which checks nothing. */
  expect(count: number, width: number): void {
    requireGrib(width <= 32 && this.position + count * width <= 8 * this.bytes.length, "data cut short");
  }

  read(width: number): number {
    if (width === 0) return 0;
    if (width > WIDEST_WINDOW) return this.read(width - 16) * 2 ** 16 + this.read(16);
    const { bytes, position } = this;
    const at = position >>> 3;
    const window = (bytes[at]! << 24) | (bytes[at + 1]! << 16) | (bytes[at + 2]! << 8) | bytes[at + 3]!;
    this.position += width;
    return (window << (position & 7)) >>> (32 - width);
  }

  /** A list that is padded to a whole byte. */
  readList(count: number, width: number): Uint32Array {
    this.expect(count, width);
    const list = new Uint32Array(count);
    for (let index = 0; index < count; index++) list[index] = this.read(width);
    this.position = 8 * Math.ceil(this.position / 8);
    return list;
  }
}
