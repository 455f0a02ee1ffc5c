/** Downtempo in B flat major: dusty keys stepping down the scale, then a fuller beat and a kalimba. */
import * as band from '../instruments';
import * as fx from '../score';
import { hit, pad, play, type Recipe, withFill } from '../score';

const dustyKick = band.kick({
  seconds: 0.2,
  punchHz: 100,
  punchS: 0.02,
  knockHz: 262,
  knock: 0.8,
  clickHz: 700,
  snap: 0.5,
  drive: 1.3
});
const warmKick = band.kick({
  seconds: 0.48,
  punchHz: 150,
  punchS: 0.021,
  knockHz: 350,
  knock: 0.9,
  clickHz: 1700,
  snap: 0.3,
  drive: 1.8
});
const stick = band.rim({ hz: 1400, decayS: 0.016, noisy: 0.5 });
const brush = band.snare({ hz: 233, body: 0.55, wiresHz: 1500, wiresS: 0.1, drive: 0.8 });
const openHat = band.hat({ decayS: 0.1, hz: 6200, metalHz: 385, metal: 0.25 });
const closedHat = band.hat({ decayS: 0.013, hz: 6600, metalHz: 385, metal: 0.25 });
const keys = band.fm({ index: 2.8, indexS: 0.6, tine: 0.16, decayS: 1.8, releaseS: 0.2 });
const kalimba = band.musicBox({ ring: 0.45, bright: 0.8, chiff: 0.3 });

const groove = {
  kick: pad('Dusty kick', hit(dustyKick)),
  snare: pad('Side stick', hit(stick), fx.room(-8)),
  hat: pad('Open hat', hit(openHat)),
  stab: pad('Keys', play(keys, 'X... D4+F4+A4+C5'), fx.chorus(), fx.plate(-12)),
  voice: pad(
    'Hum',
    play(band.singer({ breath: 0.3, scoop: -0.7, releaseS: 0.2 }), 'X-~-............ C5:ou D5'),
    fx.plate(-11)
  ),
  fx: pad(
    'Night air',
    play(band.riser({ tone: 0.15, octaves: 1, fromHz: 500, toHz: 2800, q: 2 }), 'x Bb4'),
    fx.hall(-4)
  ),
  bass: pad(
    'Upright',
    play(
      band.withSub(band.transposed(band.guitar({ ring: 1.6, releaseS: 0.06 }), 12), 0.5),
      'X-----.x--x---.. R R Bb1 | X-----.x--x---.. R R A1 | X-----.x--x---.. R R G1 | X-----.x--x-.ox- R F1 R C2 D2'
    )
  ),
  chords: pad(
    'Dusty keys',
    play(keys, 'X---------o----. * 3+4 | X------o-------. * 2+3+4'),
    fx.chorus(),
    fx.plate(-12)
  ),
  lead: pad(
    'Night guitar',
    play(
      band.guitar({ bright: 0.8, ring: 1.4, vibrato: 0.12, releaseS: 0.3 }),
      `x-ox--x-........ G5 F5 D5 Bb4
       x-ox~---........ F5 D5 C5 D5
       x-ox--x-........ G5 Bb5 G5 D5
       x--x----........ C5 D5`
    ),
    fx.echo(0.75, -11),
    fx.plate(-9)
  ),
  beat: pad(
    'Slow beat',
    play(stick, withFill('.X.X', '....X.......X..o'), -4, fx.room(-8)),
    play(dustyKick, 'X......x..X..... | X......x..X..o..'),
    play(closedHat, 'x.o.x.oox.o.x.o.', -9)
  ),
  beat2: pad(
    'Clicks',
    play(band.rim({ hz: 2800, decayS: 0.004, noisy: 0.2 }), '..x..o.x...x.ox. | ..x..o...x.x..2.', -7),
    play(band.handDrum({ decayS: 0.03, bend: -0.4, slap: 0 }), '....x......o.... F5 Bb5', -7),
    play(dustyKick, 'XoXo'),
    play(closedHat, '.x.x.x.x', -10)
  ),
  tops: pad(
    'Vinyl',
    play(band.crackle, 'x', -4),
    play(band.panned(band.shaker({ hz: 7400, attackS: 0.03, decayS: 0.04 }), 0.3), '..x...xo..x..ox.')
  )
};

const drop = {
  kick: pad('Warm kick', hit(warmKick)),
  snare: pad('Brush', hit(brush)),
  hat: pad('Closed hat', hit(closedHat)),
  stab: pad('Kalimba', play(kalimba, 'X....... F5+Bb5'), fx.plate(-10)),
  voice: pad(
    'Strum',
    play(band.guitar({ ring: 1.3 }), 'Xxxx---------................... Bb3+F4 Bb4 D5 F5'),
    fx.plate(-9)
  ),
  fx: pad(
    'Far thunder',
    hit(band.impact({ seconds: 3.8, boom: 0.15, boomS: 0.5, fromHz: 2200, toHz: 260 })),
    fx.plate(-6)
  ),
  bass: pad(
    'Warm bass',
    play(
      band.withSub(band.sawBass({ octave: 1, cutoffHz: 640, sweepOctaves: 1, isSteep: true, slideS: 0.1 })),
      'X--x-..x--x-~-.. R R R R Bb2 | X--x-..x--x-.ox. R R R A1 C2 D2 | X--x-..x--x-~-.. R R R R G2 | X--x-..x--x-x-x- R R R F1 Bb1 D2'
    )
  ),
  chords: pad(
    'Tape strings',
    play(band.strings({ voices: 3, cutoffHz: 3400, attackS: 0.35, vibrato: 0.08 }), "x 2+3+4+1'"),
    fx.plate(-8),
    fx.duck(0.4, 'x......x..x.....')
  ),
  lead: pad(
    'Kalimba tune',
    play(
      kalimba,
      `o.....o.X.xo.xx. Bb5 G5 D6 C6 Bb5 G5 Bb5
       o.....o.X.xo.x.. A5 F5 C6 A5 F5 D5
       o.....o.X.xo.xx. G5 Eb5 D6 F6 D6 Bb5 C6
       o.....o.X..x..o. F5 D5 Bb5+D6 A5 F5`
    ),
    fx.echo(0.75, -10),
    fx.plate(-10)
  ),
  beat: pad(
    'Head nod',
    play(brush, withFill('....X....o..X...', '....X....o..X.ox'), -3),
    play(stick, '.X.X', -7),
    play(warmKick, 'X..o...x..X..... | X......x.oX.....'),
    play(closedHat, 'XoxoXoxoXoxoXo..', -9),
    play(openHat, '.......x', -13)
  ),
  beat2: pad(
    'Drift',
    play(brush, '..X. | ........X....o.o', -3, fx.plate(-9)),
    play(band.handDrum({ decayS: 0.07 }), '...o.x.....o..x. F4 Bb3', -7),
    play(warmKick, 'X.........x..... | X.....o.........'),
    play(closedHat, 'x.xx.xx.x.xx.xx.', -10)
  ),
  tops: pad(
    'Soft ride',
    play(band.panned(band.hat({ decayS: 0.3, hz: 6800, metalHz: 495, metal: 0.85 }), -0.3), 'X...x..oX...x..o'),
    play(band.panned(closedHat, 0.4), '.x.x', -5),
    play(band.crackle, 'x', -9)
  )
};

export const paperMoon: Recipe = {
  id: 'paper-moon',
  name: 'Paper Moon',
  description: 'Dusty keys, vinyl crackle and a kalimba, with room to breathe. The easiest tempo to drum along to.',
  genre: 'downtempo-minimal',
  priceCoins: 100,
  weeksOld: 13,
  cover: { motif: 'moon', palette: ['#1F3347', '#F6E7C1', '#9DC3D9'] },
  tracks: [
    {
      name: 'Paper Moon',
      bpm: 90,
      key: 'Bb major',
      swing: 0.24,
      progression: ['Eb2 G3 Bb3 D4 F4', 'D2 A3 C4 F4 A4', 'C2 Bb3 D4 Eb4 G4', 'Bb1 A3 C4 D4 F4'],
      groove,
      drop
    }
  ]
};
