/** The camera's side of a take: it rolls until the take ends. */
import type { Camera, VideoFile } from '../../lib/camera';

/** A camera that has not closed its file by then is given up on, so the sound is not held up. */
const CLOSING_MS = 10_000;

/** Call it once the take has ended. Rejects if the camera failed at any time. */
export type Footage = () => Promise<{ file: VideoFile; offsetMs: number }>;

export function filmTake(
  camera: Camera,
  elapsedMs: () => number,
  ended: Promise<unknown>
): Footage {
  let offsetMs = 0;
  const filming = camera.film(ended, () => (offsetMs = elapsedMs()));
  // A failure is dealt with when the take ends.
  filming.catch(() => undefined);
  return () =>
    new Promise((resolve, reject) => {
      const hung = new Error('The camera did not close its file');
      const timer = setTimeout(() => reject(hung), CLOSING_MS);
      void filming
        .then((file) => resolve({ file, offsetMs }), reject)
        .finally(() => clearTimeout(timer));
    });
}
