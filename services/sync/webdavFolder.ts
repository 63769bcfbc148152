import { createClient, getPatcher, type WebDAVClientError } from "webdav";
import type { WebdavAccount } from "@/schemas/forms/webdav";
import { FOLDER_NAME, SyncError, type CloudFolder, type SyncFailure } from "./cloudFolder";

const TIMEOUT_MS = 30_000;
const MAX_FILE_BYTES = 16 * 1024 * 1024;
const FAILURE_BY_STATUS: Record<number, SyncFailure> = {
  401: "refused",
  403: "refused",
  404: "no-folder",
  405: "no-folder",
  409: "no-folder",
  413: "cloud-full",
  501: "no-folder",
  507: "cloud-full",
};

// A browser would otherwise keep a half-written file in its cache, and open its own password dialog.
getPatcher().patch("fetch", (url, init) =>
  fetch(url as string, { ...(init as RequestInit), cache: "no-store", credentials: "omit" }).catch(() => {
    throw new SyncError("unreachable");
  }),
);

/** The library takes one character for one byte, and servers expect UTF-8. */
const asUtf8Bytes = (text: string): string => String.fromCharCode(...new TextEncoder().encode(text));

async function send<T>(
  request: (options: { signal: AbortSignal }) => Promise<T>,
  ifAbsent?: () => Promise<T>,
): Promise<T> {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
  try {
    return await request({ signal: deadline.signal });
  } catch (error) {
    if (error instanceof SyncError) throw error;
    const { status } = error as WebDAVClientError;
    if (status === 404 && ifAbsent) return await ifAbsent();
    if (status) throw new SyncError(FAILURE_BY_STATUS[status] ?? "cloud-error");
    throw new SyncError(deadline.signal.aborted || error instanceof TypeError ? "unreachable" : "no-folder");
  } finally {
    clearTimeout(timer);
  }
}

export function webdavFolder({ address, username, password }: WebdavAccount): CloudFolder {
  const client = createClient(address, { username: asUtf8Bytes(username), password: asUtf8Bytes(password) });
  const folder = `/${FOLDER_NAME}`;
  return {
    async list() {
      const entries = await send(
        (options) => client.getDirectoryContents(folder, options),
        () => send((options) => client.createDirectory(folder, options)).then(() => []),
      );
      return entries
        .filter(({ type, size }) => type === "file" && size <= MAX_FILE_BYTES)
        .map(({ basename, size, etag, lastmod }) => ({ name: basename, tag: `${size} ${etag ?? lastmod}` }));
    },
    read: (name) =>
      send<string | null>(
        async (options) =>
          String(await client.getFileContents(`${folder}/${name}`, { ...options, format: "text" })),
        async () => null,
      ),
    async write(name, text) {
      await send((options) =>
        client.putFileContents(`${folder}/${name}`, text, { ...options, contentLength: false }),
      );
    },
    remove: (name) =>
      send(
        (options) => client.deleteFile(`${folder}/${name}`, options),
        async () => {},
      ),
  };
}
