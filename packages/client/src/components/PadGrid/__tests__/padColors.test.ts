import { colord } from 'colord';
import fc from 'fast-check';

import { PALETTES } from '../../../theme';
import { padColors } from '../padColors';

const { text, canvas } = PALETTES.dark;
const channel = fc.nat(255);

it('leaves a bright colour as the pack gave it', () => {
  expect(padColors('#FD8863').lit).toBe('#fd8863');
});

it('keeps the name readable in every state, on any colour', () => {
  fc.assert(
    fc.property(fc.record({ r: channel, g: channel, b: channel }), (rgb) => {
      const { lit, idle, queued } = padColors(colord(rgb).toHex());
      expect(colord(canvas).contrast(lit)).toBeGreaterThanOrEqual(4.5);
      expect(colord(text).contrast(idle)).toBeGreaterThanOrEqual(4.5);
      expect(colord(text).contrast(queued)).toBeGreaterThanOrEqual(4.5);
    })
  );
});
