import { numberText } from "@/engine/core/wording";

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export function refuseOversized(name: string, sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes)
    throw new Error(`${name} is too large. Choose a file of up to ${numberText(maxBytes / 1e6)} MB.`);
}

export function safeFileName(name: string): string {
  return name.replace(/[^\w .-]+/g, "-").replace(/^[ .-]+/, "");
}
