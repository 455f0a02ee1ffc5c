/** zip-archive on the fake disk. A failure leaves what was unpacked so far. */
import { posix } from 'node:path';
import { unzipSync } from 'fflate';

import { disk } from './disk';

const failure = (code) => Object.assign(new Error(code), { code });

function unpack(source, options?) {
  try {
    return unzipSync(disk.read(source), options);
  } catch {
    throw failure(disk.platform === 'ios' ? 'ERR_FILE_NOT_FOUND' : 'ERR_UNZIP');
  }
}

export async function listContents(source) {
  const entries = [];
  unpack(source, {
    filter({ name, originalSize }) {
      entries.push({ path: name, size: originalSize });
      return false;
    }
  });
  return entries;
}

export async function unzip(source, target) {
  for (const [name, bytes] of Object.entries(unpack(source))) {
    const path = posix.join(target, name);
    if (!path.startsWith(`${target}/`)) throw failure('ERR_UNSAFE_PATH');
    disk.makeFolder(posix.dirname(path));
    disk.write(path, bytes);
  }
  return target;
}
