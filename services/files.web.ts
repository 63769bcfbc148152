import { refuseOversized, safeFileName, type PickedFile } from "./fileLimits";

export async function pickFile({ maxBytes }: { maxBytes: number }): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement("input"), { type: "file", hidden: true });
  // Safari forgets a chooser whose input is not in the page.
  document.body.append(input);
  await new Promise((closed) => {
    input.addEventListener("change", closed);
    input.addEventListener("cancel", closed);
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  if (!file) return null;
  refuseOversized(file.name, file.size, maxBytes);
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

export async function saveFile(name: string, text: string, mimeType: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: safeFileName(name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export async function shareText(title: string, text: string): Promise<"shared" | "copied"> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return "copied";
  }
  await navigator.share({ title, text }).catch((error: Error) => {
    if (error.name !== "AbortError") throw error;
  });
  return "shared";
}

export async function printHtml(html: string): Promise<void> {
  const frame = Object.assign(document.createElement("iframe"), { title: "Print", srcdoc: html });
  frame.setAttribute("sandbox", "allow-same-origin allow-modals");
  frame.setAttribute("aria-hidden", "true");
  frame.style.cssText = "position:fixed;width:0;height:0;border:0;visibility:hidden";
  await new Promise((loaded) => {
    frame.addEventListener("load", loaded);
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener("afterprint", () => frame.remove());
  frame.contentWindow?.print();
}
