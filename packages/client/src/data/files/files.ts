/** The phone's files. Evens out where iOS and Android differ. */
import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { listContents, unzip } from 'react-native-zip-archive';

import { reportError } from '../../lib/crashReports';
import type { Bytes, Files, OpenFile, Transfer } from './contract';

const PROGRESS_EVERY_MS = 100;
/** Android lets other apps read only from the cache. */
const SHARED_FOLDER = `${fs.CachesDirectoryPath}/shared`;
/** What a disk forbids in a name, and what an unescaped URI would misread. */
const UNSAFE_IN_NAME = /^\.+|[\p{Cc}"#%*/:<>?\\|]/gu;

const absolute = (path: string): string =>
  `${fs.DocumentDirectoryPath}/${path}`;

const opened = (target: string): OpenFile => ({
  uri: `file://${target}`,
  close: () => undefined
});

function encoded(data: string | Uint8Array): [string, 'utf8' | 'base64'] {
  return typeof data === 'string'
    ? [data, 'utf8']
    : [fromByteArray(data), 'base64'];
}

/** The absolute path, once its folder exists. */
async function prepared(path: string): Promise<string> {
  const target = absolute(path);
  await fs.mkdir(target.slice(0, target.lastIndexOf('/')));
  return target;
}

async function unlinkIfThere(target: string): Promise<void> {
  if (await fs.exists(target)) await fs.unlink(target);
}

async function moveOver(source: string, path: string): Promise<void> {
  // Checked first, so that a missing source never costs the file at `path`.
  await fs.stat(source);
  const target = await prepared(path);
  await unlinkIfThere(target);
  await fs.moveFile(source, target);
}

/** Settles by itself: iOS leaves its promise pending whenever it could resume. */
async function download(
  fromUrl: string,
  path: string,
  { signal, onProgress }: Transfer
): Promise<number> {
  const toFile = await prepared(path);
  return new Promise((resolve, reject) => {
    const interrupt = (): void => reject(new Error('The download broke off'));
    if (signal.aborted) return interrupt();
    const { jobId, promise } = fs.downloadFile({
      fromUrl,
      toFile,
      cacheable: false,
      progressInterval: PROGRESS_EVERY_MS,
      progress: ({ bytesWritten }) => onProgress(bytesWritten),
      resumable: interrupt
    });
    const stop = (): void => {
      fs.stopDownload(jobId);
      interrupt();
    };
    signal.addEventListener('abort', stop);
    promise
      .finally(() => signal.removeEventListener('abort', stop))
      .then(({ statusCode }) => resolve(statusCode), reject);
  });
}

export const files: Files = {
  read: async (path) =>
    toByteArray(await fs.readFile(absolute(path), 'base64')) as Bytes,
  readText: (path) => fs.readFile(absolute(path), 'utf8'),
  async size(path) {
    const target = absolute(path);
    return (await fs.exists(target)) ? (await fs.stat(target)).size : null;
  },
  async list(folder) {
    const target = absolute(folder);
    return (await fs.exists(target)) ? fs.readdir(target) : [];
  },
  freeBytes: async () => (await fs.getFSInfo()).freeSpace,
  sha256: (path) => fs.hash(absolute(path), 'sha256'),

  write: async (path, data) =>
    fs.writeFile(await prepared(path), ...encoded(data)),
  append: async (path, data) =>
    fs.appendFile(await prepared(path), ...encoded(data)),
  writeAt: (path, bytes, offset) =>
    fs.write(absolute(path), fromByteArray(bytes), offset, 'base64'),
  move: (from, to) => moveOver(absolute(from), to),
  remove: (path) => unlinkIfThere(absolute(path)),
  adopt: (source, path) => moveOver(source as string, path),

  async open(path) {
    await fs.stat(absolute(path));
    return opened(absolute(path));
  },
  async openForSharing(path, _mediaType, fileName) {
    const copy = `${SHARED_FOLDER}/${fileName.replace(UNSAFE_IN_NAME, '_')}`;
    await unlinkIfThere(SHARED_FOLDER);
    await fs.mkdir(SHARED_FOLDER);
    await fs.copyFile(absolute(path), copy);
    return opened(copy);
  },
  unbackedFolder(folder) {
    const target = absolute(folder);
    fs.mkdir(target, { NSURLIsExcludedFromBackupKey: true }).catch(reportError);
    return target;
  },

  download,
  listArchive: async (path) =>
    (await listContents(absolute(path))).map((entry) => ({
      path: entry.path,
      sizeBytes: entry.size
    })),
  async unzip(path, folder) {
    await unzip(absolute(path), absolute(folder));
  }
};
