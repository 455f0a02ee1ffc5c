/** The browser preview's files, kept across reloads. */
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { unzipSync } from 'fflate';

import type {
  ArchiveEntry,
  Bytes,
  Files,
  OpenFile,
  Transfer
} from './contract';
import {
  appendBlob,
  listFolder,
  moveParts,
  patchBlob,
  readBlob,
  removeParts,
  writeBlob
} from './parts.web';

const blobOf = (data: string | Uint8Array): Blob => new Blob([data as Bytes]);

async function existing(path: string, mediaType?: string): Promise<Blob> {
  const blob = await readBlob(path, mediaType);
  if (!blob) throw new Error(`There is no file ${path}`);
  return blob;
}

async function read(path: string): Promise<Bytes> {
  return new Uint8Array(await (await existing(path)).arrayBuffer());
}

function opened(blob: Blob): OpenFile {
  const uri = URL.createObjectURL(blob);
  return { uri, blob, close: () => URL.revokeObjectURL(uri) };
}

async function eachChunk(
  stream: ReadableStream<Bytes> | null,
  onChunk: (chunk: Bytes) => void
): Promise<void> {
  await stream?.pipeTo(new WritableStream({ write: onChunk }));
}

async function download(
  url: string,
  path: string,
  { signal, onProgress }: Transfer
): Promise<number> {
  const response = await fetch(url, { signal, cache: 'no-store' });
  if (!response.ok) return response.status;
  const chunks: Bytes[] = [];
  let receivedBytes = 0;
  await eachChunk(response.body, (chunk) => {
    chunks.push(chunk);
    onProgress((receivedBytes += chunk.length));
  });
  await writeBlob(path, new Blob(chunks));
  return response.status;
}

export const files: Files = {
  read,
  readText: async (path) => (await existing(path)).text(),
  size: async (path) => (await readBlob(path))?.size ?? null,
  list: listFolder,
  async freeBytes() {
    // A page served over plain HTTP to another device is told nothing.
    const estimate = isSecureContext ? await navigator.storage.estimate() : {};
    return (estimate.quota ?? Infinity) - (estimate.usage ?? 0);
  },
  async sha256(path) {
    const hash = sha256.create();
    const stream = (await existing(path)).stream();
    await eachChunk(stream, (chunk) => hash.update(chunk));
    return bytesToHex(hash.digest());
  },

  write: (path, data) => writeBlob(path, blobOf(data)),
  append: (path, data) => appendBlob(path, blobOf(data)),
  writeAt: (path, bytes, offset) => patchBlob(path, blobOf(bytes), offset),
  move: moveParts,
  remove: removeParts,
  adopt: (source, path) => writeBlob(path, source as Blob),

  open: async (path, mediaType) => opened(await existing(path, mediaType)),
  openForSharing: async (path, type, fileName) =>
    opened(new File([await existing(path)], fileName, { type })),
  unbackedFolder: () => undefined,

  download,
  async listArchive(path) {
    const entries: ArchiveEntry[] = [];
    unzipSync(await read(path), {
      filter({ name, originalSize }) {
        entries.push({ path: name, sizeBytes: originalSize });
        return false;
      }
    });
    return entries;
  },
  async unzip(path, folder) {
    const entries = Object.entries(unzipSync(await read(path)));
    await Promise.all(
      entries.map(([name, bytes]) =>
        writeBlob(`${folder}/${name}`, blobOf(bytes))
      )
    );
  }
};
