/**
 * The phone's disk under Jest, shared by the fakes of react-native-fs and
 * zip-archive. It outlives `jest.resetModules()`, which stands for a restart.
 */
import { posix } from 'node:path';

export const DOCUMENTS = '/phone/Documents';
export const CACHES = '/phone/Caches';

/** What the fake downloader gets from a URL. */
export interface Served {
  status?: number;
  body?: Uint8Array | string;
  /** What happens once half of the body has arrived. */
  midway?: 'drop' | 'stall';
}

class Disk {
  /** Which native implementation the fakes behave like. */
  platform: 'ios' | 'android' = 'ios';
  capacityBytes = 64e9;
  /** By absolute path. */
  files = new Map<string, Buffer>();
  folders = new Set(['/phone', DOCUMENTS, CACHES]);
  unbacked = new Set<string>();
  /** By URL. Any other is a 404. */
  served = new Map<string, Served>();
  requested: string[] = [];
  /** Called before every change. Throw from it to fail that change. */
  beforeChange: (path: string) => void = () => undefined;

  reset() {
    Object.assign(this, new Disk());
  }

  get freeBytes() {
    const sizes = [...this.files.values()].map((file) => file.length);
    return sizes.reduce((free, size) => free - size, this.capacityBytes);
  }

  has(path: string) {
    return this.files.has(path) || this.folders.has(path);
  }

  /** The path itself and all below it. */
  under(path: string) {
    return [...this.folders, ...this.files.keys()].filter(
      (other) => other === path || other.startsWith(`${path}/`)
    );
  }

  read(path: string) {
    const file = this.files.get(path);
    if (!file) throw new Error(`ENOENT: no such file, open '${path}'`);
    return file;
  }

  /** Like a real disk, it keeps what fitted when it runs out of room. */
  write(path: string, bytes: Uint8Array) {
    if (!this.folders.has(posix.dirname(path))) {
      throw new Error(`ENOENT: no such directory, open '${path}'`);
    }
    this.beforeChange(path);
    const room =
      Math.max(0, this.freeBytes) + (this.files.get(path)?.length ?? 0);
    this.files.set(path, Buffer.from(bytes.subarray(0, room)));
    if (bytes.length > room) throw new Error('ENOSPC: no space left on device');
  }

  makeFolder(path: string) {
    if (this.folders.has(path) || path === '/') return;
    this.makeFolder(posix.dirname(path));
    this.folders.add(path);
  }

  delete(path: string) {
    for (const gone of this.under(path).reverse()) {
      this.beforeChange(gone);
      this.files.delete(gone);
      this.folders.delete(gone);
    }
  }
}

export const disk: Disk = (globalThis.phoneDisk ??= new Disk());
