/** Covers, drawn in code. They hold no text, so they need no fonts. */
import sharp from 'sharp';

import { type Random, seededRandom } from '../synth/random';
import * as patterns from './patterns';
import * as scenes from './scenes';
import { box, type Palette } from './shapes';

const COVER_PIXELS = 720;
const MOTIFS = { ...patterns, ...scenes };

export interface CoverDesign {
  motif: keyof typeof MOTIFS;
  palette: Palette;
}

function inventDesign(random: Random): CoverDesign {
  const motifs = Object.keys(patterns).sort() as CoverDesign['motif'][];
  const hue = Math.floor(360 * random());
  return {
    motif: motifs[Math.floor(motifs.length * random())]!,
    palette: [
      `hsl(${hue},55%,13%)`,
      `hsl(${(hue + 30) % 360},90%,66%)`,
      `hsl(${(hue + 170) % 360},95%,76%)`
    ]
  };
}

/** A square PNG, always the same for one `id`. Without a design, the id chooses one. */
export function drawCover(id: string, design?: CoverDesign): Promise<Buffer> {
  const random = seededRandom(id);
  const { motif, palette } = design ?? inventDesign(random);
  const picture =
    box([0, 0], [100, 100], palette[0]) + MOTIFS[motif](palette, random);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${COVER_PIXELS}" height="${COVER_PIXELS}">${picture}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
