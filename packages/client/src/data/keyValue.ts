/**
 * The door to MMKV. Every value is stored as `{ v, data }` and validated on the
 * way out. One that cannot be read counts as absent, and is first set aside
 * under `unreadable:<key>` so that the next write does not destroy it.
 */
import { createMMKV, type MMKV } from 'react-native-mmkv';
import { z } from 'zod';

export interface StoredFormat<Value> {
  /** The key, or for a collection the prefix of its keys. */
  key: string;
  version: number;
  schema: z.ZodType<Value>;
  /** A cache can be fetched again, so a damaged one is simply dropped. */
  isCache?: boolean;
}

export interface StoredValue<Value> {
  read: () => Value | undefined;
  /** Throws when the disk refuses it. */
  write: (value: Value) => void;
  remove: () => void;
}

/** One key per entry, so that a damaged entry takes no other with it. */
export interface StoredCollection<Value> {
  at: (id: string) => StoredValue<Value>;
  readAll: () => Value[];
}

export type Area = () => MMKV;

/** A separate MMKV file, opened on first use. */
export function storageArea(id: string, folder?: string): Area {
  let instance: MMKV | undefined;
  return () => (instance ??= createMMKV({ id, path: folder }));
}

export const mainArea = storageArea('beats');

const envelopeSchema = z.object({ v: z.int(), data: z.unknown() });

export function storedValue<Value>(
  { key, version, schema, isCache = false }: StoredFormat<Value>,
  area = mainArea
): StoredValue<Value> {
  return {
    read() {
      const text = area().getString(key);
      if (text === undefined) return undefined;
      try {
        const { v, data } = envelopeSchema.parse(JSON.parse(text));
        if (v === version) return schema.parse(data);
      } catch {
        // Unreadable, like a version that this release does not know.
      }
      try {
        if (isCache) area().remove(key);
        else area().set(`unreadable:${key}`, text);
      } catch {
        // A full disk must not turn a read into a crash. The entry is still there.
      }
      return undefined;
    },
    write: (data) => area().set(key, JSON.stringify({ v: version, data })),
    remove: () => void area().remove(key)
  };
}

export function storedCollection<Value>(
  format: StoredFormat<Value>
): StoredCollection<Value> {
  const prefix = `${format.key}/`;
  const entry = (key: string): StoredValue<Value> =>
    storedValue({ ...format, key });
  return {
    at: (id) => entry(prefix + encodeURIComponent(id)),
    readAll: () =>
      mainArea()
        .getAllKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => entry(key).read())
        .filter((value) => value !== undefined)
  };
}
