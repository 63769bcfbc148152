import { mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { Database } from "node-sqlite3-wasm";

// This build of SQLite has no shared memory, so its write-ahead log needs the exclusive lock.
const SCHEMA = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA secure_delete = ON;
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -16000;
  PRAGMA temp_store = MEMORY;

  CREATE TABLE IF NOT EXISTS areas (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    token TEXT NOT NULL, areaId TEXT NOT NULL, platform TEXT NOT NULL,
    lat REAL NOT NULL, lon REAL NOT NULL, radiusMi INTEGER NOT NULL,
    UNIQUE (token, areaId)
  );

  CREATE TABLE IF NOT EXISTS events (
    id INTEGER PRIMARY KEY, eventKey TEXT NOT NULL UNIQUE, seenMs INTEGER NOT NULL
  );

  CREATE TABLE IF NOT EXISTS messages (
    id TEXT PRIMARY KEY, event INTEGER NOT NULL REFERENCES events ON DELETE CASCADE,
    title TEXT NOT NULL, body TEXT NOT NULL, rank INTEGER NOT NULL, endsMs INTEGER NOT NULL
  ) WITHOUT ROWID;

  -- A row is waiting to be sent while it names a message.
  CREATE TABLE IF NOT EXISTS deliveries (
    event INTEGER NOT NULL REFERENCES events ON DELETE CASCADE,
    area INTEGER NOT NULL,
    platform TEXT NOT NULL, sentRank INTEGER NOT NULL DEFAULT -1,
    message TEXT, attempts INTEGER NOT NULL DEFAULT 0, dueMs INTEGER NOT NULL,
    PRIMARY KEY (event, area)
  ) WITHOUT ROWID;
  CREATE INDEX IF NOT EXISTS waitingDeliveries ON deliveries (platform, dueMs) WHERE message IS NOT NULL;

  -- In place of a foreign key, whose index would double the time that a large warning takes to queue.
  CREATE TRIGGER IF NOT EXISTS forgetDeliveries AFTER DELETE ON areas BEGIN
    DELETE FROM deliveries WHERE event IN (SELECT id FROM events) AND area = old.id;
  END;
`;

const openHere = new Set<string>();

function isHeldByAnotherProcess(ownerFile: string): boolean {
  try {
    const pid = Number(readFileSync(ownerFile, "utf8"));
    // In a container each run has the same id, so our own is a dead run's. Signal 0 only asks.
    return pid > 0 && pid !== process.pid && process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** SQLite's lock here is a folder, which a killed process leaves behind. */
function takeOver(file: string): void {
  const ownerFile = `${file}.pid`;
  if (openHere.has(file) || isHeldByAnotherProcess(ownerFile))
    throw new Error(`another backend is using ${file}; if none is, delete ${ownerFile}`);
  mkdirSync(dirname(file), { recursive: true });
  rmSync(`${file}.lock`, { recursive: true, force: true });
  writeFileSync(ownerFile, String(process.pid));
}

/** In memory when `file` is null. It stays open until `closed` is aborted. */
export function openDatabase(file: string | null, closed: AbortSignal): Database {
  if (file) takeOver(file);
  const database = new Database(file ?? ":memory:");
  try {
    database.exec(SCHEMA);
  } catch (error) {
    database.close();
    throw error;
  }
  if (file) openHere.add(file);
  closed.addEventListener("abort", () => {
    database.close();
    if (file && openHere.delete(file)) rmSync(`${file}.pid`, { force: true });
  });
  return database;
}

export function inTransaction<T>(database: Database, work: () => T): T {
  database.exec("BEGIN");
  try {
    const result = work();
    database.exec("COMMIT");
    return result;
  } finally {
    if (database.inTransaction) database.exec("ROLLBACK");
  }
}
