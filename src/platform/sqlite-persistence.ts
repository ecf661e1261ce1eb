import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Persistence } from '../domain/services';

const DATABASE_NAME = 'store.db';
/** The database, and the files that SQLite pairs with it by name. */
const FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

const CREATE_TABLE_SQL =
  'CREATE TABLE IF NOT EXISTS store (id INTEGER PRIMARY KEY CHECK (id = 1), content TEXT NOT NULL)';
const SELECT_CONTENT_SQL = 'SELECT content FROM store WHERE id = 1';
const REPLACE_CONTENT_SQL = 'INSERT OR REPLACE INTO store (id, content) VALUES (1, ?)';

/** No connection outlives its query, so a retry reopens the file and `archiveContent` can rename it. */
async function runQuery<Result>(
  query: (database: SQLiteDatabase) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  try {
    await database.execAsync(CREATE_TABLE_SQL);
    return await query(database);
  } finally {
    await database.closeAsync();
  }
}

async function loadContent(): Promise<string | null> {
  const row = await runQuery((database) =>
    database.getFirstAsync<{ content: string }>(SELECT_CONTENT_SQL),
  );
  return row?.content ?? null;
}

async function saveContent(content: string): Promise<void> {
  await runQuery((database) => database.runAsync(REPLACE_CONTENT_SQL, content));
}

/** Does not use SQLite, which may be unable to open the file. */
function archiveDatabaseFiles(): void {
  const archiveName = `store-archived-${Date.now()}.db`;
  for (const suffix of FILE_SUFFIXES) {
    const file = new File(`file://${defaultDatabaseDirectory}`, DATABASE_NAME + suffix);
    if (file.exists) file.rename(archiveName + suffix);
  }
}

/** Operations run one at a time in call order, so an older save never replaces a newer one. */
export function createSqlitePersistence(): Persistence {
  let lastOperation: Promise<unknown> = Promise.resolve();
  function enqueueOperation<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }
  return {
    loadContent: () => enqueueOperation(loadContent),
    saveContent: (content) => enqueueOperation(() => saveContent(content)),
    archiveContent: () => enqueueOperation(archiveDatabaseFiles),
  };
}
