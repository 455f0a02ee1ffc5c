/** react-native-fs on the fake disk, failing where the native modules do. */
import { createHash } from 'node:crypto';
import { posix } from 'node:path';

import { CACHES, disk, DOCUMENTS } from './disk';

export { downloadFile, stopDownload } from './fakeDownloader';

export const DocumentDirectoryPath = DOCUMENTS;
export const CachesDirectoryPath = CACHES;

const plain = (path) => path.replace(/^file:\/\//, '');

function mustExist(path) {
  if (!disk.has(path)) throw new Error(`ENOENT: no such file '${path}'`);
}

function mustBeFreeOnIos(path) {
  if (disk.platform === 'ios' && disk.has(path)) {
    throw new Error(`An item with the same name already exists: '${path}'`);
  }
}

export const exists = async (path) => disk.has(path);
export const getFSInfo = async () => ({ freeSpace: disk.freeBytes });

export const readFile = async (path, encoding = 'utf8') =>
  disk.read(path).toString(encoding);

export const hash = async (path, algorithm) =>
  createHash(algorithm).update(disk.read(path)).digest('hex');

export async function stat(path) {
  mustExist(plain(path));
  return { size: disk.files.get(plain(path))?.length ?? 0 };
}

export async function readdir(path) {
  mustExist(path);
  return disk
    .under(path)
    .filter((child) => posix.dirname(child) === path)
    .map((child) => posix.basename(child));
}

export async function mkdir(path, options = {}) {
  disk.makeFolder(path);
  if (options.NSURLIsExcludedFromBackupKey) disk.unbacked.add(path);
}

export const writeFile = async (path, text, encoding = 'utf8') =>
  disk.write(path, Buffer.from(text, encoding));

export async function write(path, text, position = -1, encoding = 'utf8') {
  const old = disk.files.get(path) ?? Buffer.alloc(0);
  const added = Buffer.from(text, encoding);
  const from = position < 0 ? old.length : position;
  const head = Buffer.concat([old], from);
  const tail = old.subarray(from + added.length);
  disk.write(path, Buffer.concat([head, added, tail]));
}

export const appendFile = (path, text, encoding) =>
  write(path, text, -1, encoding);

export async function copyFile(from, to) {
  mustBeFreeOnIos(to);
  disk.write(to, disk.read(from));
}

export async function moveFile(source, to) {
  const from = plain(source);
  mustExist(from);
  mustExist(posix.dirname(to));
  mustBeFreeOnIos(to);
  disk.beforeChange(to);
  for (const path of disk.under(from)) {
    const moved = to + path.slice(from.length);
    if (disk.folders.delete(path)) disk.folders.add(moved);
    else disk.files.set(moved, disk.read(path));
    disk.files.delete(path);
  }
}

export async function unlink(path) {
  mustExist(path);
  disk.delete(path);
}
