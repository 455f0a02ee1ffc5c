/** Warehouse techno in G phrygian, over one pedal note: rumble, a dub chord and a hypnotic bleep. */
import * as band from '../instruments';
import * as fx from '../score';
import { hit, pad, play, type Recipe, withFill } from '../score';

const boomKick = band.kick({
  seconds: 0.42,
  punchHz: 150,
  punchS: 0.03,
  knockHz: 200,
  knock: 0.7,
  clickHz: 900,
  snap: 0.7,
  drive: 2.8
});
const pressKick = band.kick({
  seconds: 0.33,
  punchHz: 340,
  punchS: 0.016,
  knockHz: 470,
  knock: 0.9,
  clickHz: 2000,
  snap: 0.8,
  drive: 5
});
const clap = band.clap({ hz: 780, hands: 2, gapS: 0.016, tailS: 0.08, air: 7 });
const clank = band.rim({ hz: 1175, decayS: 0.035, noisy: 1.4 });
const openHat = band.hat({ decayS: 0.06, hz: 8000, metalHz: 205, metal: 1 });
const closedHat = band.hat({ decayS: 0.015, hz: 6200, metalHz: 205, metal: 0.7 });
const dub = band.pluck({ cutoffHz: 650, q: 2.5, sweepOctaves: 2.8, sweepS: 0.06, decayS: 0.08, drive: 1.5 });
const bleep = band.fm({ ratio: 2, index: 2.6, indexS: 0.03, tine: 0, decayS: 0.07, releaseS: 0.1 });

const groove = {
  kick: pad('Boom kick', hit(boomKick)),
  snare: pad('Clap', hit(clap), fx.room(-7)),
  hat: pad('Open hat', hit(openHat)),
  stab: pad('Dub stab', play(dub, 'X....... G3+Bb3+D4+G4+Bb4'), fx.brighten(3), fx.echo(0.75, -7, 0.3), fx.plate(-10)),
  voice: pad('Bleep', play(bleep, 'X....... G5'), fx.plate(-9)),
  fx: pad('Steam', play(band.riser({ tone: 0, fromHz: 900, toHz: 6500, q: 7 }), 'x G3 | -'), fx.plate(-5)),
  bass: pad(
    'Rumble',
    play(band.rumble({ topHz: 900 }), withFill('.oXx.oXx.oXx.xXo R', ".oXx.oXx.xXx.XxX R R R R R R R R R R' R Ab1")),
    fx.boost(450, 4),
    fx.drive(2.5),
    fx.duck(0.85)
  ),
  chords: pad(
    'Dub chords',
    play(
      dub,
      '..X.......o..... *:0.3 * | ..X....x.....o.. *:0.8 *:0.3 * | ..X.......o..x.. *:1.3 *:0.5 *:0.9 | ..X..x.......... *:0.8 *'
    ),
    fx.echo(0.75, -4, 0.55),
    fx.hall(-8),
    fx.duck(0.5)
  ),
  lead: pad(
    'Signal',
    play(bleep, 'X..o..x..o..x... G5 G5 D5 G5 G5 | X..o..x..o...... G5 G5 D5 Ab5'),
    fx.echo(1.25, -9),
    fx.hall(-11),
    fx.duck(0.3)
  ),
  beat: pad(
    'Floor',
    play(boomKick, withFill('XXXX', 'X...X...X...X..x')),
    play(closedHat, '..X...X...X..oX.', -7),
    play(clank, '.......o..x..... | .......o......x.', -8, fx.plate(-8))
  ),
  beat2: pad(
    'Broken',
    play(boomKick, 'X..X..X...X..... | X..X..X......X..'),
    play(clap, '...X', -3, fx.hall(-8)),
    play(closedHat, 'xoxxoxxoxoxxoxxo', -8)
  ),
  tops: pad(
    'Conveyor',
    play(band.panned(band.hat({ decayS: 0.02, hz: 7500, metal: 0.2 }), -0.3), 'xoXoxoXoxoXoxxXo'),
    fx.phaser(8, 5000, 11_000),
    fx.room(-8)
  )
};

const drop = {
  kick: pad('Press kick', hit(pressKick)),
  snare: pad('Clank', hit(clank), fx.room(-7)),
  hat: pad('Closed hat', hit(closedHat)),
  stab: pad(
    'Warehouse',
    play(band.brass({ drive: 4, scoop: 0, cutoffHz: 1100, q: 3, decayS: 0.1, sustain: 0.2 }), 'X... G3+D4+F4+Bb4'),
    fx.hall(-10)
  ),
  voice: pad(
    'Order',
    play(band.singer({ size: 1.25, breath: 0.5, vibrato: 0, scoop: 1 }), 'X....... G3:ao'),
    fx.drive(3),
    fx.echo(0.75, -8, 0.3)
  ),
  fx: pad(
    'Steel door',
    hit(band.impact({ seconds: 1.2, boom: 0.6, boomS: 0.2, fromHz: 5000, toHz: 700 })),
    hit(clank, -3),
    fx.hall(-3)
  ),
  bass: pad(
    'Engine',
    play(band.rumble({ drive: 9, topHz: 1300 }), '.xxx.xxx.xxx.xxx R', -2),
    play(
      band.withSub(band.sawBass({ drive: 5, q: 3 })),
      "..X..x....X..x.x R' R R' R R' | ..X..x....X...x- R' R R' Ab1"
    ),
    fx.drive(2.5),
    fx.duck(0.8)
  ),
  chords: pad(
    'Pistons',
    play(
      band.brass({ drive: 3, scoop: 0, cutoffHz: 1200, q: 2, decayS: 0.07, sustain: 0.1 }),
      'X..x..x..x..X.x. * | X..x..x..x.x..x. *'
    ),
    fx.breathe(1500, 7000),
    fx.hall(-9),
    fx.duck(0.55)
  ),
  lead: pad(
    'Sequence',
    play(
      band.pluck({ wave: 'square', cutoffHz: 900, q: 4, sweepOctaves: 2.2, decayS: 0.06, drive: 2 }),
      `xxXxxXxxXxxXxxXx G4 G4 D5
       xXxxXxxXxxXxxXxx G4:0.4 Eb5:0.6 G4:0.4
       XxxXxxXxxXxxXxxX G5:1 G4:0.8 G4:0.8
       xxXxxXxxXxxXxXXX G4:0.5 G4:0.5 Ab5:1.2`
    ),
    fx.echo(0.75, -10),
    fx.plate(-11),
    fx.duck(0.5)
  ),
  beat: pad(
    'Peak time',
    play(clap, withFill('.X.X', '....X....x..X.x.'), -4),
    play(clank, '...x......o...x.', -9),
    fx.plate(-10),
    play(pressKick, withFill('XXXX', 'X.X.X..X')),
    play(openHat, '.X.X.X.X', -6)
  ),
  beat2: pad(
    'Tribal',
    play(
      band.handDrum({ decayS: 0.08, bend: 0.6, slap: 0.7 }),
      '..xo.x.o..xo.xox G3 G3 D3 G3 | ..xo.x.o.x.xx.xx G3 G3 Bb3 D3',
      -3,
      fx.drive(2),
      fx.room(-7)
    ),
    play(pressKick, 'XXXX'),
    play(closedHat, 'oxXxoxXxoxXxoxXx', -7)
  ),
  tops: pad(
    'Iron ride',
    play(band.panned(band.hat({ decayS: 0.24, hz: 7600, metalHz: 375, metal: 1 }), 0.3), 'xXxXxXxX'),
    play(band.panned(closedHat, -0.5), '...x..x....x.x.x', -3),
    fx.duck(0.7)
  )
};

export const concrete: Recipe = {
  id: 'concrete',
  name: 'Concrete',
  description: 'A kick, its rumble and one dub chord, echoing round an empty warehouse until the machines start.',
  genre: 'techno',
  priceCoins: 100,
  weeksOld: 6,
  cover: { motif: 'tunnel', palette: ['#17181B', '#C9CCD1', '#FF6A1F'] },
  tracks: [
    {
      name: 'Concrete',
      bpm: 132,
      key: 'G phrygian',
      swing: 0.05,
      progression: ['G1 Bb3 D4 G4 Bb4', 'G1 Bb3 D4 F4 Bb4', 'G1 Bb3 D4 G4 C5', 'G1 Ab3 C4 F4 C5'],
      groove,
      drop
    }
  ]
};
