/** The shades of one pad, from whatever colour its pack gave it. */
import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import mix from 'colord/plugins/mix';

import { PALETTES } from '../../theme';

extend([a11y, mix]);

/** Dark ink stays readable on a colour this bright, also as its glow fades. */
const LEAST_LUMINANCE = 0.28;

export interface PadColors {
  lit: string;
  idle: string;
  queued: string;
  edge: string;
  halo: string;
  track: string;
  litTrack: string;
}

export function padColors(color: string): PadColors {
  let lit = colord(color);
  while (lit.luminance() < LEAST_LUMINANCE) lit = lit.lighten(0.02);
  const ground = colord(PALETTES.dark.screen);
  return {
    lit: lit.toHex(),
    idle: ground.mix(lit, 0.19).toHex(),
    queued: ground.mix(lit, 0.33).toHex(),
    edge: ground.mix(lit, 0.5).toHex(),
    halo: lit.alpha(0.5).toRgbString(),
    track: lit.alpha(0.28).toRgbString(),
    litTrack: ground.alpha(0.22).toRgbString()
  };
}
