/** One file from the backend, given up on when it stalls or outgrows its size. */
import { mediaUrl } from '../../lib/api';
import { files, type Transfer } from '../files';
import { DownloadFault } from './DownloadFault';

const STALL_MS = 15_000;

/** Resolves with whether the backend had the file. */
export async function fetchFile(
  url: string,
  path: string,
  maxBytes: number,
  { signal, onProgress }: Transfer
): Promise<boolean> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  let stallTimer = setTimeout(abort, STALL_MS);
  let isOversized = false;
  if (signal.aborted) abort();
  signal.addEventListener('abort', abort);
  try {
    const status = await files.download(mediaUrl(url), path, {
      signal: request.signal,
      onProgress(receivedBytes) {
        if (request.signal.aborted) return;
        isOversized = receivedBytes > maxBytes;
        if (isOversized) return abort();
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abort, STALL_MS);
        onProgress(receivedBytes);
      }
    });
    return status === 200;
  } catch (cause) {
    throw isOversized
      ? new DownloadFault('damaged', `${url} is over ${maxBytes} bytes`)
      : new DownloadFault('connection', `${url} broke off`, cause);
  } finally {
    // Also silences a progress event that arrives late.
    abort();
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abort);
  }
}
