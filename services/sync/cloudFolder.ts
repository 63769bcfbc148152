export interface CloudFile {
  name: string;
  /** Changes whenever the file does. */
  tag: string;
}

/** A folder in the user's own cloud. Its calls reject with a `SyncError`. */
export interface CloudFolder {
  list(): Promise<CloudFile[]>;
  /** Null when the file has gone since it was listed, or has not reached this device yet. */
  read(name: string): Promise<string | null>;
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export type SyncFailure =
  | "unreachable"
  | "refused"
  | "no-folder"
  | "cloud-full"
  | "cloud-error"
  | "no-icloud"
  | "device-storage"
  | "no-password";

export class SyncError extends Error {
  constructor(readonly failure: SyncFailure) {
    super(failure);
  }
}

export const FOLDER_NAME = "GA Weather";
