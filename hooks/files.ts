import { legacyHookDecode } from "@exodus/bytes/encoding-browser.js";

export { pickFile, printHtml, saveFile, shareText } from "@/services/files";

/** UTF-8, or UTF-16 where the file starts with its byte-order mark. */
export function bytesToText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, "utf-8");
}
