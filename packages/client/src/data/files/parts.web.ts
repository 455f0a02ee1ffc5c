/**
 * A browser's files, in IndexedDB. A file is a run of Blobs keyed by path and
 * offset, so that adding to it never copies or loads what is already there.
 * Every change is one transaction.
 */
import { type DBSchema, type IDBPObjectStore, openDB } from 'idb';

const DATABASE_VERSION = 1;

interface Part {
  path: string;
  offset: number;
  blob: Blob;
}

interface Schema extends DBSchema {
  parts: { key: [string, number]; value: Part };
}

type Parts = IDBPObjectStore<Schema, ['parts'], 'parts', 'readwrite'>;

const database = openDB<Schema>('files', DATABASE_VERSION, {
  upgrade: (db) =>
    db.createObjectStore('parts', { keyPath: ['path', 'offset'] })
});

const fileUpTo = (path: string, offset = Infinity): IDBKeyRange =>
  IDBKeyRange.bound([path], [path, offset]);

/** "0" is the character after "/". */
const inFolder = (folder: string): IDBKeyRange =>
  IDBKeyRange.bound([`${folder}/`], [`${folder}0`]);

const endOf = (part: Part): number => part.offset + part.blob.size;

/** A full disk shows only as the commit fails, so that is awaited too. */
async function change(work: (parts: Parts) => Promise<unknown>): Promise<void> {
  const { store, done } = (await database).transaction('parts', 'readwrite');
  await Promise.all([work(store), done]);
}

async function clear(parts: Parts, path: string): Promise<void> {
  await parts.delete(fileUpTo(path));
  await parts.delete(inFolder(path));
}

export async function readBlob(path: string, type = ''): Promise<Blob | null> {
  const parts = await (await database).getAll('parts', fileUpTo(path));
  const blobs = parts.map((part) => part.blob);
  return blobs.length > 0 ? new Blob(blobs, { type }) : null;
}

export async function listFolder(folder: string): Promise<string[]> {
  const keys = await (await database).getAllKeys('parts', inFolder(folder));
  const names = keys.map(([path]) =>
    path.slice(folder.length + 1).replace(/\/.*/, '')
  );
  return [...new Set(names)];
}

export function writeBlob(path: string, blob: Blob): Promise<void> {
  return change(async (parts) => {
    await clear(parts, path);
    await parts.put({ path, offset: 0, blob });
  });
}

export function appendBlob(path: string, blob: Blob): Promise<void> {
  return change(async (parts) => {
    const last = await parts.openCursor(fileUpTo(path), 'prev');
    await parts.put({ path, offset: last ? endOf(last.value) : 0, blob });
  });
}

export function patchBlob(
  path: string,
  blob: Blob,
  offset: number
): Promise<void> {
  const end = offset + blob.size;
  return change(async (parts) => {
    const kept: Part[] = [{ path, offset, blob }];
    let cursor = await parts.openCursor(fileUpTo(path, end), 'prev');
    while (cursor && endOf(cursor.value) > offset) {
      const old = cursor.value;
      if (old.offset < offset) {
        kept.push({ ...old, blob: old.blob.slice(0, offset - old.offset) });
      }
      if (endOf(old) > end) {
        kept.push({
          path,
          offset: end,
          blob: old.blob.slice(end - old.offset)
        });
      }
      await cursor.delete();
      cursor = await cursor.continue();
    }
    for (const part of kept) await parts.put(part);
  });
}

export function moveParts(from: string, to: string): Promise<void> {
  return change(async (parts) => {
    const moved = [
      ...(await parts.getAll(fileUpTo(from))),
      ...(await parts.getAll(inFolder(from)))
    ];
    if (moved.length === 0) throw new Error(`There is no file ${from}`);
    await clear(parts, from);
    await clear(parts, to);
    for (const part of moved) {
      await parts.put({ ...part, path: to + part.path.slice(from.length) });
    }
  });
}

export function removeParts(path: string): Promise<void> {
  return change((parts) => clear(parts, path));
}
