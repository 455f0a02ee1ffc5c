/** The camera's side of a take: it rolls until the take ends. */
import type { Camera, VideoFile } from '../../lib/camera';

/** A camera that has not closed its file by then is given up on, so the sound is not held up. */
const CLOSING_MS = 10_000;

export type Footage = Promise<{ file: VideoFile; offsetMs: number }>;

export function filmTake(
  camera: Camera,
  elapsedMs: () => number,
  ended: Promise<unknown>
): Footage {
  const footage: Footage = new Promise((resolve, reject) => {
    let offsetMs = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;
    void ended.then(() => {
      timer = setTimeout(reject, CLOSING_MS, new Error('The camera hung'));
    });
    Promise.all([camera.film(ended, () => (offsetMs = elapsedMs())), ended])
      .then(([file]) => resolve({ file, offsetMs }), reject)
      .finally(() => clearTimeout(timer));
  });
  // A failure is dealt with when the take ends.
  footage.catch(() => undefined);
  return footage;
}
