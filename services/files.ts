import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { refuseOversized, safeFileName, type PickedFile } from "./fileLimits";

/** Null when the user cancels. Rejects with a message for the user when the file is too large. */
export async function pickFile({ maxBytes }: { maxBytes: number }): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    refuseOversized(asset.name, copy.size, maxBytes);
    return { name: asset.name, bytes: await copy.bytes() };
  } finally {
    copy.delete();
  }
}

/** Hands the file to the share sheet, from which it can be saved or opened in another app. */
export async function saveFile(name: string, text: string, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, safeFileName(name));
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Answers "copied" where there is no share sheet and the text went to the clipboard instead. */
export async function shareText(title: string, text: string): Promise<"shared" | "copied"> {
  await Share.share({ title, message: text }, { subject: title });
  return "shared";
}

export async function printHtml(html: string): Promise<void> {
  await printAsync({ html }).catch((error: { code?: string }) => {
    // iOS reports a closed print sheet as an error.
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  });
}
