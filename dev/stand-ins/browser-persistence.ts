import type { Persistence } from '../../src/domain/services';

export const STORAGE_KEY = 'av-receiver-remote';

/** Turns an exception of `localStorage` into the rejection that `Persistence` requires. */
function runAsync<Result>(accessStorage: () => Result): Promise<Result> {
  return Promise.resolve().then(accessStorage);
}

export function createBrowserPersistence(): Persistence {
  return {
    loadContent: () => runAsync(() => localStorage.getItem(STORAGE_KEY)),
    saveContent: (content) => runAsync(() => localStorage.setItem(STORAGE_KEY, content)),
    archiveContent: () =>
      runAsync(() => {
        localStorage.setItem(`${STORAGE_KEY} damaged`, localStorage.getItem(STORAGE_KEY) ?? '');
        localStorage.removeItem(STORAGE_KEY);
      }),
  };
}
