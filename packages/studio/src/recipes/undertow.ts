/** Drum & bass. This first track is liquid, in F dorian: airy keys, a warm reese and a rolling break. */
import * as band from '../instruments';
import * as fx from '../score';
import { hit, pad, play, type Recipe, withFill } from '../score';
import { riptide } from './undertow-riptide';

const softKick = band.kick({ seconds: 0.25, punchHz: 150, punchS: 0.02, knockHz: 300, knock: 0.6, clickHz: 1500 });
const breakKick = band.kick({ seconds: 0.21, punchHz: 200, punchS: 0.03, knockHz: 230, knock: 0.7, clickHz: 3800 });
const rimshot = band.rim({ hz: 1560, decayS: 0.018, noisy: 1.2 });
const snare = band.snare({ hz: 311, body: 0.7, bodyS: 0.035, wiresHz: 2500, wiresS: 0.055, drive: 2.4 });
const openHat = band.hat({ decayS: 0.045, hz: 9000, metalHz: 230, metal: 0.75 });
const closedHat = band.hat({ decayS: 0.024, hz: 6400, metalHz: 230, metal: 0.75 });
const keys = band.fm({ index: 1.9, tine: 0.22, decayS: 1.4, releaseS: 0.25 });
const soul = band.singer({ size: 0.95, breath: 0.22, vibrato: 0.3, releaseS: 0.12 });

const groove = {
  kick: pad('Soft kick', hit(softKick)),
  snare: pad('Rimshot', hit(rimshot), fx.room(-9)),
  hat: pad('Open hat', hit(openHat)),
  stab: pad('Keys', play(keys, 'X... Ab4+C5+Eb5+G5'), fx.chorus(), fx.plate(-9)),
  voice: pad('Sigh', play(soul, 'X-~--... Eb5:ao C5'), fx.plate(-10)),
  fx: pad('Swell', play(band.riser({ tone: 0, fromHz: 600, toHz: 5000, q: 0.7 }), 'x F3 | -'), fx.hall(-5)),
  bass: pad(
    'Warm sub',
    play(
      band.eightOhEight({ drive: 4, decayS: 2, topHz: 900, grit: 0.9 }),
      withFill('X-------..x----. R', 'X-----x-..x-~--. R R C2 G1')
    )
  ),
  chords: pad(
    'Liquid keys',
    play(keys, 'X---------x----- * | X-----o---x----- *'),
    play(band.strings(), "x 3'+4'", -7),
    fx.chorus(),
    fx.hall(-9)
  ),
  lead: pad(
    'Droplets',
    play(
      band.piano({ bright: 0.6, releaseS: 0.3 }),
      `x-.x-.x-........ C6 Ab5 G5
       x-.x-.x-........ C6 G5 Eb5
       x-.x-.x-........ Bb5 G5 F5
       x-.x-.o-........ D5 F5 C6`
    ),
    fx.echo(1.5, -8),
    fx.hall(-8)
  ),
  beat: pad(
    'Two-step',
    play(rimshot, withFill('.X.X', '....X.......X..x'), -2, fx.plate(-12)),
    play(softKick, withFill('X.........X.....', 'X.x.......X.....')),
    play(closedHat, 'XxXxXxXx', -9)
  ),
  beat2: pad(
    'Half-time',
    play(snare, '..X. | ........X.....o.', -2, fx.hall(-10)),
    play(softKick, 'X..x............ | X....x....x.....'),
    play(closedHat, 'x.oox.o.x.oox.o.', -10)
  ),
  tops: pad(
    'Shaker',
    play(band.panned(band.shaker({ hz: 7800, attackS: 0.008, decayS: 0.018 }), 0.4), 'XoxoXoxxXoxoXxox'),
    play(band.panned(openHat, -0.4), '...x.... | ...x..x.', -4)
  )
};

const drop = {
  kick: pad('Break kick', hit(breakKick)),
  snare: pad('Snare', hit(snare), fx.room(-11)),
  hat: pad('Closed hat', hit(closedHat)),
  stab: pad(
    'Rave chord',
    play(band.organ({ bright: 0.7 }), 'X....... F4+Ab4+C5+Eb5'),
    fx.echo(0.75, -8),
    fx.plate(-11)
  ),
  voice: pad('Oh yeah', play(soul, 'X-.o----........ Ab4:o F4:iea'), fx.plate(-8)),
  fx: pad('Spray', hit(band.impact({ seconds: 2.2, boom: 0.2, boomS: 0.15, fromHz: 9000, toHz: 3500 })), fx.plate(-6)),
  bass: pad(
    'Reese',
    play(
      band.withSub(band.reese({ cutoffHz: 1500 }), 0.36),
      `X---------x---~- R R G1
       X---------x-~--- R R C2
       X---------x---~- R R C2
       X-----x-~-x-~--- R R R' C2 G1`
    ),
    fx.phaser(8, 400, 1800),
    fx.duck(0.4, 'x.........x.....')
  ),
  chords: pad(
    'Strings',
    play(band.strings({ cutoffHz: 5000, attackS: 0.08, releaseS: 0.25 }), "X-----x--------- 2+3+4+1'"),
    fx.hall(-7),
    fx.duck(0.35, '.x.x')
  ),
  lead: pad(
    'Soul hook',
    play(
      soul,
      `........x-x-x-~- Ab4:u Bb4:e C5:ia Eb5
       ----....x-x-x--- C5:o Bb4:e C5:ao
       ........x-x-x-~- G4:u Bb4:e Eb5:ia F5
       --~---..x-~---.. D5 C5:ao Bb4`
    ),
    fx.echo(1.5, -10),
    fx.hall(-8)
  ),
  beat: pad(
    'Roller',
    play(snare, '....X..o.o..X... | ....X..o.o..X..o | ....X..o.o..X... | .o..X..o.oX..oXx', -1),
    play(closedHat, 'X.xoX.x.X.xoX.xo', -8),
    play(openHat, '.....x.. | .x......', -11),
    fx.room(-10),
    play(breakKick, 'X.........X..... | X.x.......Xx....')
  ),
  beat2: pad(
    'Chopped break',
    play(
      snare,
      '....X..x.x..X..x | ....X..x.x....X. | .x..X..x.x....X. T:3 | ..X..X..X.22XxXx T:0 T:0 T:0 T:5 T:5 T:3 T:2',
      -1
    ),
    play(openHat, 'xxxxxxxx', -9),
    fx.room(-8),
    play(breakKick, 'X.X.......XX.... | X.X.......X..... | ..XX......X..... | X..X..X.........'),
    fx.drive(1.5)
  ),
  tops: pad(
    'Ride',
    play(band.panned(band.hat({ decayS: 0.22, hz: 7500, metalHz: 610, metal: 0.9 }), 0.4), 'X.x.X.xoX.x.X.xo'),
    play(band.panned(band.shaker(), -0.4), '.x.x', -3)
  )
};

export const undertow: Recipe = {
  id: 'undertow',
  name: 'Undertow',
  description: 'Two tracks at full speed: liquid keys over a warm reese, then a darker one that tears it apart.',
  genre: 'drum-and-bass',
  priceCoins: 300,
  weeksOld: 1,
  cover: { motif: 'halftone', palette: ['#032B30', '#19D3B5', '#E6FFF7'] },
  tracks: [
    {
      name: 'Undertow',
      bpm: 174,
      key: 'F dorian',
      swing: 0.06,
      progression: ['F1 Ab3 C4 Eb4 G4', 'Ab1 G3 C4 Eb4 Bb4', 'Eb2 G3 Bb3 D4 F4', 'Bb1 Bb3 C4 D4 F4'],
      groove,
      drop
    },
    riptide
  ]
};
