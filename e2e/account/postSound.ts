/** Listens to a published post. Needs ffmpeg. */
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const MAX_LAG_FRAMES = 2400;

export async function leftChannelOf(url: string) {
  const { stdout } = await promisify(execFile)(
    'ffmpeg',
    ['-v', 'error', '-i', url, '-af', 'pan=mono|c0=c0', '-f', 'f32le', '-'],
    { encoding: 'buffer', maxBuffer: 50e6 }
  );
  return new Float32Array(new Uint8Array(stdout).buffer);
}

/** The take's energy over that of the difference, where the two line up best. */
export function likeness(take: Float32Array, post: Float32Array) {
  const energy = take.reduce((sum, sample) => sum + sample ** 2, 0);
  let best = { lagFrames: NaN, snrDb: -Infinity };
  for (let lag = -MAX_LAG_FRAMES; lag <= MAX_LAG_FRAMES; lag++) {
    let noise = 0;
    for (let frame = 0; frame < take.length; frame++) {
      const at = frame + lag;
      noise +=
        (take[frame] - (at >= 0 && at < post.length ? post[at] : 0)) ** 2;
    }
    const snrDb = 10 * Math.log10(energy / noise);
    if (snrDb > best.snrDb) best = { lagFrames: lag, snrDb };
  }
  return best;
}
