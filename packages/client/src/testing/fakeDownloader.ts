/**
 * react-native-fs's downloader. An error status resolves. Android writes as it
 * goes and notices a stop only at the next chunk. iOS moves the file in at the
 * end, even if that fails, and never settles once it has data to resume from.
 */
import { disk } from './disk';

const never = () => new Promise(() => undefined);
const stoppers = new Map<number, () => void>();

async function transfer({ fromUrl, toFile, progress, resumable }, jobId) {
  disk.requested.push(fromUrl);
  const served = disk.served.get(fromUrl) ?? { status: 404 };
  const { status: statusCode = 200, midway } = served;
  const body = Buffer.from(served.body ?? '');
  const isIos = disk.platform === 'ios';
  let isStopped = false;
  stoppers.set(jobId, () => {
    isStopped = true;
    if (isIos) resumable?.({ jobId });
  });
  await Promise.resolve();
  if (statusCode >= 300) return { jobId, statusCode, bytesWritten: 0 };

  const half = body.subarray(0, body.length >> 1);
  if (!isIos) disk.write(toFile, half);
  progress?.({ jobId, contentLength: -1, bytesWritten: half.length });
  await Promise.resolve();
  if (midway === 'drop' && isIos) resumable?.({ jobId });
  if (midway === 'stall' || (isIos && (midway || isStopped))) return never();
  if (isStopped) throw new Error('Download has been aborted');
  if (midway === 'drop') throw new Error('unexpected end of stream');

  if (!isIos || body.length <= disk.freeBytes) disk.write(toFile, body);
  return { jobId, statusCode, bytesWritten: body.length };
}

export function downloadFile(options) {
  const jobId = stoppers.size + 1;
  return { jobId, promise: transfer(options, jobId) };
}

export function stopDownload(jobId) {
  stoppers.get(jobId)?.();
}
