/** Films the built-in video tutorials from the built preview, into their folders. */
import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { SAMPLE_RATE_HZ, STARTER_PACK_ID } from 'shared';

import {
  download,
  launchChromium,
  openLibrary,
  PHONE,
  startCatalogue
} from '../../e2e/support';
import { recipeBundle } from '../../scripts/catalogue/recipeBundle';
import { run } from '../../scripts/lib/child';
import { STUDIO_DIR } from '../../scripts/lib/paths';
import type { Cue } from './cues';
import { Shoot } from './Shoot';
import { STORYBOARDS } from './storyboards';

const FRAMES_PER_SECOND = 30;
const FRAME_MS = 1000 / FRAMES_PER_SECOND;
const SMALL_PHONE = {
  ...PHONE,
  viewport: { width: 360, height: 680 },
  deviceScaleFactor: 1.5
};
const ENCODE = `ffmpeg -v error
  -framerate ${FRAMES_PER_SECOND} -i %d.png -f f32le -ar ${SAMPLE_RATE_HZ} -ac 2 -i sound.raw
  -vf scale=out_color_matrix=bt709 -colorspace bt709 -color_primaries bt709 -color_trc bt709
  -c:v libx264 -preset slow -tune animation -crf 26 -pix_fmt yuv420p
  -c:a aac -b:a 128k -movflags +faststart video.mp4`.split(/\s+/);

/** Writes the pictures and the sound into `folder`. The last cue ends the film. */
async function film(shoot: Shoot, cues: Cue[], bpm: number, folder: string) {
  const waiting = cues.toSorted((a, b) => a.beat - b.beat);
  const [fromMs, firstBeat] = [shoot.nowMs, waiting[0].beat];
  const msOf = ({ beat }: Cue) => fromMs + ((beat - firstBeat) * 60_000) / bpm;
  const endMs = msOf(waiting.at(-1));
  // A picture shows the middle of the time for which it stays on screen.
  const pictureMs = (frame: number) => fromMs + (frame + 0.5) * FRAME_MS;

  for (let frame = 0; pictureMs(frame) < endMs; frame++) {
    while (msOf(waiting[0]) <= pictureMs(frame)) {
      const cue = waiting.shift();
      await shoot.runTo(msOf(cue));
      await cue.act(shoot);
    }
    await shoot.runTo(pictureMs(frame));
    await shoot.picture(path.join(folder, `${frame}.png`));
  }
  await writeFile(path.join(folder, 'sound.raw'), await shoot.sound(fromMs));
}

async function makeVideo(page: Page, url: string, bpm: number, name: string) {
  const folder = await mkdtemp(path.join(tmpdir(), 'tutorial-video-'));
  try {
    const shoot = await Shoot.prepare(page);
    await openLibrary(page, url);
    await download(page, STARTER_PACK_ID);
    await shoot.openPads();
    await film(shoot, STORYBOARDS[name], bpm, folder);
    await run(ENCODE, { cwd: folder });
    const video = path.join(STUDIO_DIR, 'tutorials', name, 'video.mp4');
    await copyFile(path.join(folder, 'video.mp4'), video);
    console.log(video);
  } finally {
    await page.close();
    await rm(folder, { recursive: true });
  }
}

async function main() {
  const bundle = await recipeBundle(STARTER_PACK_ID);
  const catalogue = await startCatalogue([{ bundle }]);
  const browser = await launchChromium();
  try {
    for (const name of Object.keys(STORYBOARDS)) {
      console.error(`Filming ${name}…`);
      const page = await browser.newPage(SMALL_PHONE);
      await makeVideo(page, catalogue.url, bundle.listing.bpm, name);
    }
  } finally {
    await browser.close();
    await catalogue.close();
  }
}

void main();
