import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createSqlitePersistence } from './sqlite-persistence';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/app/SQLite',
  openDatabaseAsync: jest.fn(),
}));

function createFixture(fileNames = []) {
  let row = null;
  const database = {
    execAsync: jest.fn(async () => undefined),
    getFirstAsync: async () => row,
    runAsync: jest.fn(async (_sql, content) => (row = { content })),
    closeAsync: jest.fn(async () => undefined),
  };
  openDatabaseAsync.mockResolvedValue(database);
  File.mockImplementation((directoryUri, name) => ({
    exists: directoryUri === 'file:///app/SQLite' && fileNames.includes(name),
    rename: (newName) => fileNames.splice(fileNames.indexOf(name), 1, newName),
  }));
  return { persistence: createSqlitePersistence(), database, fileNames };
}

afterEach(() => jest.restoreAllMocks());

test('loads null on first launch', async () => {
  expect(await createFixture().persistence.loadContent()).toBeNull();
});

test('loads the newest save, even if an older save was slower', async () => {
  const { persistence, database } = createFixture();
  database.execAsync.mockImplementationOnce(() => new Promise(setImmediate));
  await Promise.all([persistence.saveContent('older'), persistence.saveContent('newer')]);
  expect(await persistence.loadContent()).toBe('newer');
});

test('rejects a load of a damaged file and closes the connection', async () => {
  const { persistence, database } = createFixture();
  database.execAsync.mockRejectedValue(new Error('file is not a database'));
  await expect(persistence.loadContent()).rejects.toThrow('file is not a database');
  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});

test('rejects a failed save and performs the next one', async () => {
  const { persistence, database } = createFixture();
  database.runAsync.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(persistence.saveContent('first')).rejects.toThrow('disk is full');
  await persistence.saveContent('second');
  expect(await persistence.loadContent()).toBe('second');
});

test('archives a database that cannot be opened, together with its journal', async () => {
  const { persistence, fileNames } = createFixture(['store.db', 'store.db-journal']);
  openDatabaseAsync.mockRejectedValue(new Error('unable to open database file'));
  jest.spyOn(Date, 'now').mockReturnValue(1700);
  await persistence.archiveContent();
  expect(fileNames).toEqual(['store-archived-1700.db', 'store-archived-1700.db-journal']);
});

test('rejects when the file cannot be renamed', async () => {
  const { persistence } = createFixture();
  File.mockImplementation(() => ({
    exists: true,
    rename: () => {
      throw new Error('read-only file system');
    },
  }));
  await expect(persistence.archiveContent()).rejects.toThrow('read-only');
});
