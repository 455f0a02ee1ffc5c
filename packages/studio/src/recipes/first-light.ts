/** The starter: deep house in A minor. Its one-shots are dry and short, for finger drumming. */
import { STARTER_PACK_ID } from 'shared';

import * as band from '../instruments';
import * as fx from '../score';
import { hit, pad, padAs, play, type Recipe, withFill } from '../score';

const softKick = band.kick({ seconds: 0.3, knock: 0.6, snap: 0.35 });
const clubKick = band.kick({
  seconds: 0.24,
  punchHz: 300,
  snap: 0.6,
  drive: 2.2
});
const clap = band.clap({ hz: 1250 });
const snare = band.snare({ hz: 220, wiresS: 0.05 });
const openHat = band.hat({ decayS: 0.07 });
const closedHat = band.hat({ decayS: 0.02 });
const shaker = band.panned(band.shaker(), 0.4);
const rim = band.panned(band.rim(), -0.4);
const conga = band.panned(band.handDrum(), -0.3);
const keys = band.fm({ index: 3.2, indexS: 0.25, tine: 0.3, decayS: 1.1 });
const singer = band.singer();

const HOOK = `......x.x-.x-.x- G4:e A4:ia C5:o A4:ea
              --......x-.x-.x- A4:ia G4:o E4:oa
              -.....x.x-.x-.x- G4:e A4:ia C5:o D5:ea
              --......x-x-x-x- E5:ia D5:o B4:a G4:o`;

const groove = {
  kick: pad('Kick', hit(softKick)),
  snare: pad('Clap', hit(clap), fx.room(-13)),
  hat: pad('Open hat', hit(openHat)),
  stab: pad('Keys stab', play(keys, 'X-.............. A3+C4+E4+G4+C5'), fx.chorus(), fx.plate(-13)),
  voice: pad('Ooh', play(singer, 'X--............. A4:uo'), fx.echo(0.75, -13), fx.plate(-12)),
  fx: pad('Riser', play(band.riser({ tone: 0.2 }), 'x A3|-'), fx.plate(-9)),
  bass: pad(
    'Deep bass',
    play(
      band.withSub(
        band.transposed(band.fm({ index: 4, indexS: 0.12, tine: 0, decayS: 0.5, releaseS: 0.03 }), 12),
        0.55
      ),
      `x--..x-...x-..x. R R R R'
       x--..x-...x-.x-. R R R C2
       x--..x-...x-..x. R R R A1
       x--..x-...x-x.x. R R R G1 B1`
    ),
    fx.duck(0.55)
  ),
  chords: pad(
    'Warm keys',
    play(keys, 'X-----x-----..o. * | X--.x-----..x--. *'),
    play(band.strings({ cutoffHz: 4500 }), "x 2'+4'", -8),
    fx.chorus(),
    fx.plate(-11),
    fx.duck(0.4)
  ),
  lead: pad(
    'Bells',
    play(
      band.musicBox({ ring: 0.6 }),
      `x..x..x......... E5 G5 A5
       x..x..x......... C6 A5 E5
       x..x..x......... D5 E5 A5
       x..x..x......... G5 E5 D5`
    ),
    fx.echo(0.75, -8),
    fx.hall(-12)
  ),
  beat: pad(
    'Beat',
    play(clap, withFill('.x.x', '....x.......x..o'), -4, fx.room(-11)),
    play(softKick, withFill('XXXX', 'X...X...X...X.o.')),
    play(closedHat, '..X...X...X...Xo', -10)
  ),
  beat2: pad(
    'Half beat',
    play(rim, '...o....X.....o. | ...o....X..o.x..', -6),
    play(clap, '..x.', -4),
    fx.plate(-13),
    play(softKick, 'X......x..X..... | X.........X.....'),
    play(closedHat, 'x.o.x.o.x.o.x.oo', -11)
  ),
  tops: pad(
    'Shaker',
    play(shaker, 'ooXoooXoooXooxXo'),
    play(band.panned(closedHat, -0.4), '.......x.......x | .......x..x..x..', -4),
    fx.room(-14)
  )
};

const drop = {
  kick: pad('Club kick', hit(clubKick)),
  snare: pad('Snare', hit(snare), hit(clap, -7), fx.room(-14)),
  hat: pad('Closed hat', hit(closedHat)),
  stab: pad('Piano stab', play(band.piano(), 'X-.............. E4+A4+C5+E5'), fx.plate(-13)),
  voice: pad('Yeah', play(singer, 'X-~-............ G4:iea A4'), fx.echo(0.75, -13), fx.plate(-12)),
  fx: pad('Impact', hit(band.impact()), fx.hall(-10)),
  bass: pad(
    'Organ bass',
    play(
      band.withSub(band.transposed(band.organ(), 12), 0.5),
      `X-.x-.x-..x-.x-. R R R' R G2
       X-.x-.x-..x-.xx. R R R' R C2 E2
       X-.x-.x-..x-.x-. R R R' R A2
       X-.x-.x-..x.x.x. R R R' B1 D2 G1`
    ),
    fx.duck(0.5)
  ),
  chords: pad(
    'Piano',
    play(
      band.piano({ bright: 1.3 }),
      `..X-.x-..x-.X-.. G3+C4+E4+A4
       ..X-.x-.x-.x-.x. A3+C4+E4+A4
       ..X-.x-..x-.X-.. A3+C4+F4+A4
       ..X-.x-.x-.x-.x. B3+D4+E4+G4`
    ),
    fx.chorus(),
    fx.plate(-12),
    fx.duck(0.45)
  ),
  lead: pad(
    'Vocal hook',
    play(band.singer({ size: 0.9 }), HOOK),
    fx.chorus(),
    play(band.transposed(band.pluck({ wave: 'square' }), 12), HOOK.replace(/:\w+/g, ''), -5),
    fx.echo(0.75, -10),
    fx.plate(-10),
    fx.duck(0.3)
  ),
  beat: pad(
    'Club beat',
    play(clap, '.x.x', -3),
    play(snare, withFill('....x..o....x...', '....x..o.o..x.xx'), -7),
    play(conga, '...x......o..x.. A3 E4 E4 | ...x..o...x..o.o A3 A3 E4', -10),
    fx.room(-11),
    play(clubKick, 'XXXX'),
    play(openHat, '.x.x.x.x', -8)
  ),
  beat2: padAs(
    'build',
    'Build-up',
    play(snare, 'xxxx | xxxxxxxx | xoxoxoxoxoxoxoxo | xxxxxxxx2222X...', -1, fx.plate(-11), fx.swell(-9)),
    play(clubKick, withFill('XXXX', 'XX..'))
  ),
  tops: pad(
    'Ride',
    play(band.panned(band.hat({ decayS: 0.2, hz: 7000, metalHz: 410, metal: 0.8 }), 0.3), 'oXoXoXoX'),
    play(band.panned(closedHat, -0.4), 'xo.oxo.oxo.oxo.x | xo.oxo.oxo.ox2.x', -2),
    fx.duck(0.4)
  )
};

export const firstLight: Recipe = {
  id: STARTER_PACK_ID,
  name: 'First Light',
  description:
    'Warm keys, a bouncing organ bass and a vocal hook at sunrise. Start Beat, add the bass, then tap anything: it all fits.',
  genre: 'deep-house',
  priceCoins: 0,
  weeksOld: 14,
  cover: { motif: 'sunrise', palette: ['#2A1240', '#FD7A59', '#FFD98A'] },
  tracks: [
    {
      name: 'First Light',
      bpm: 122,
      key: 'A minor',
      swing: 0.16,
      progression: ['A1 G3 B3 C4 E4', 'F1 A3 C4 E4 G4', 'D2 F3 A3 C4 E4', 'E1 G3 B3 D4 E4'],
      groove,
      drop
    }
  ]
};
