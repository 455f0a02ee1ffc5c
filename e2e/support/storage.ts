/** The browser's file store, from outside the app. */
import type { Page } from '@playwright/test';

/** Runs `script` on the object store `parts`, where `settled` awaits a request. */
const onParts = (page: Page, script: string) =>
  page.evaluate(`(async () => {
    const settled = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const db = await settled(indexedDB.open('files'));
    const parts = db.transaction('parts', 'readwrite').objectStore('parts');
    try { ${script} } finally { db.close(); }
  })()`);

/** A file's path comes once for each of its parts. */
export const storedPaths = (page: Page): Promise<string[]> =>
  onParts(
    page,
    'return (await settled(parts.getAllKeys())).map(([path]) => path);'
  );

/** Replaces a file with `pieces`, as if each had been appended in turn. */
export const storeFile = (page: Page, path: string, pieces: string[]) =>
  onParts(
    page,
    `const [path, pieces] = ${JSON.stringify([path, pieces])};
    parts.delete(IDBKeyRange.bound([path], [path, Infinity]));
    let offset = 0;
    for (const blob of pieces.map((piece) => new Blob([piece]))) {
      parts.put({ path, offset, blob });
      offset += blob.size;
    }
    await new Promise((done) => (parts.transaction.oncomplete = done));`
  );
