/** Sends a saved take to the community. The backend makes one post of it, however often it is sent. */
import { type Post, postSchema, type UploadFields } from 'shared';

import { ApiFailure, request } from '../../lib/api';
import { keepAwake } from '../../lib/keepAwake';
import { files, type OpenFile } from '../files';
import { DamagedTakeError } from './faults';
import { AUDIO_TYPE, VIDEO_TYPE } from './folder';
import { requireRecording } from './rendering';
import { saveTake } from './saving';

const STALL_MS = 30_000;
/** The backend is silent while it makes the MP4. */
const PUBLISHING_MS = 10 * 60_000;
/** The backend's own limit. It covers the whole call on Android, and only silence on iOS. */
const WHOLE_UPLOAD_MS = 2 * 3_600_000;

export interface Upload {
  signal: AbortSignal;
  /** 100 means that all is sent, not that the post is made. */
  onProgress: (percent: number) => void;
}

interface Form {
  data: FormData;
  fileBytes: number;
}

/** Uploads take turns, since iOS holds each whole form in memory. */
let lastUpload: Promise<unknown> = Promise.resolve();

/** Adds each file that it opens to `opened`, for the caller to close. */
async function formOf(id: string, opened: OpenFile[]): Promise<Form> {
  const { audioPath, videoPath, ...take } = requireRecording(id);
  const { name, presetName, packId, videoOffsetMs } = take;
  const fields = { recordingId: id, name, presetName, packId, videoOffsetMs };
  const form = { data: new FormData(), fileBytes: 0 };
  for (const [key, value] of Object.entries(fields satisfies UploadFields)) {
    form.data.append(key, String(value));
  }
  for (const [key, path, type] of [
    ['audio', audioPath, AUDIO_TYPE],
    ['video', videoPath, VIDEO_TYPE]
  ] as const) {
    if (path === null) continue;
    const bytes = await files.size(path);
    if (!bytes) throw new DamagedTakeError();
    const file = await files.open(path, type);
    opened.push(file);
    // React Native reads a file from its URI, and Android needs its type.
    const part = (file.blob ?? { uri: file.uri, name: key, type }) as Blob;
    form.data.append(key, part);
    form.fileBytes += bytes;
  }
  return form;
}

/** A slow line may take as long as it needs. Only one that has stopped moving is given up on. */
async function send(
  { data, fileBytes }: Form,
  { signal, onProgress }: Upload
): Promise<Post> {
  const call = new AbortController();
  const abort = (): void => call.abort();
  // A phone that locks itself suspends the app, and the upload with it.
  const letSleep = keepAwake();
  let stall = setTimeout(abort, STALL_MS);
  signal.addEventListener('abort', abort);
  if (signal.aborted) abort();
  try {
    return await request(postSchema, {
      method: 'POST',
      url: '/recordings',
      data,
      signal: call.signal,
      timeout: WHOLE_UPLOAD_MS,
      onUploadProgress({ loaded }) {
        // axios may deliver its last report after the answer.
        if (call.signal.aborted) return;
        clearTimeout(stall);
        stall = setTimeout(
          abort,
          loaded < fileBytes ? STALL_MS : PUBLISHING_MS
        );
        onProgress(Math.min(100, Math.floor((100 * loaded) / fileBytes)));
      }
    });
  } catch (error) {
    const hasStalled = call.signal.aborted && !signal.aborted;
    throw hasStalled ? new ApiFailure('unreachable') : error;
  } finally {
    clearTimeout(stall);
    abort();
    letSleep();
  }
}

/** Saves the take first if need be. */
export async function uploadTake(id: string, upload: Upload): Promise<Post> {
  await saveTake(id);
  const opened: OpenFile[] = [];
  const turn = lastUpload
    .then(async () => send(await formOf(id, opened), upload))
    .finally(() => opened.forEach(({ close }) => close()));
  lastUpload = turn.catch(() => undefined);
  return turn;
}
