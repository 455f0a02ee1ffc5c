/** Undertow's second track, in F sharp phrygian: sonar in the dark, then a torn, talking reese. */
import * as band from '../instruments';
import * as fx from '../score';
import { hit, pad, padAs, play, type Track, withFill } from '../score';

const dryKick = band.kick({ seconds: 0.27, punchHz: 260, punchS: 0.012, knockHz: 560, knock: 0.4, drive: 2 });
const steelKick = band.kick({
  seconds: 0.23,
  punchHz: 420,
  punchS: 0.013,
  knockHz: 190,
  clickHz: 8000,
  snap: 1,
  drive: 4
});
const tin = band.snare({ hz: 494, body: 0.9, bodyS: 0.05, wiresHz: 4200, wiresS: 0.03 });
const snare = band.snare({ hz: 208, body: 1.1, bodyS: 0.028, wiresHz: 3900, wiresS: 0.07, drive: 3.6 });
const openHat = band.hat({ decayS: 0.038, hz: 7000, metalHz: 590, metal: 0.95 });
const closedHat = band.hat({ decayS: 0.012, hz: 8000, metalHz: 590, metal: 0.95 });
const sonar = band.fm({ ratio: 2, index: 0.9, tine: 0, decayS: 0.12, releaseS: 0.3 });
const torn = band.withSub(band.reese({ cents: 28, cutoffHz: 2600, drive: 8 }));
const hoover = band.supersaw({ wave: 'pulse', voices: 5, cents: 28, scoop: -5, scoopS: 0.015, cutoffHz: 5000 });

const groove = {
  kick: pad('Dry kick', hit(dryKick)),
  snare: pad('Tin snare', hit(tin), fx.room(-12)),
  hat: pad('Open hat', hit(openHat)),
  stab: pad('Sonar', play(sonar, 'X....... C#6'), fx.echo(0.75, -8), fx.plate(-9)),
  voice: padAs(
    'bassHit',
    'Foghorn',
    play(band.withSub(band.brass({ spread: 0, octave: 0.8, drive: 6, cutoffHz: 900 }), 0.28), 'X--. T')
  ),
  fx: pad(
    'Surfacing',
    play(band.riser({ tone: 0.5, octaves: 1, fromHz: 200, toHz: 3000, q: 5, pulsesPerBeat: 1 }), 'x F#3 | -'),
    fx.plate(-6)
  ),
  bass: pad(
    'Stalker',
    play(
      band.withSub(band.wobble({ cutoffHz: 240, wobbleOctaves: 2.8, q: 1.5 })),
      'X--x--x-----.... R:1.33 R:1.33 R:0.67 | X--x--x---..x--- R:1.33 R:1.33 R:1 A1:2'
    )
  ),
  chords: pad(
    'Deep water',
    play(band.strings({ wave: 'pulse', cutoffHz: 3800, attackS: 0.4 }), 'x *'),
    fx.phaser(16, 500, 3500),
    fx.hall(-5)
  ),
  lead: pad(
    'Pings',
    play(
      sonar,
      'X..o..x......... F#5 F#5 C#6 | X..o..x......... F#5 F#5 D6 | X..o..x......... F#5 F#5 A5 | X..o..x..x...... E5 E5 B5 G5'
    ),
    fx.echo(0.75, -6, 0.5),
    fx.hall(-10)
  ),
  beat: pad(
    'Stepper',
    play(tin, '.X.X | ....X.....X.....', -6, fx.room(-10)),
    play(dryKick, 'X.........X..... | X.....X.......x.', -1),
    play(closedHat, 'x.X.x.Xox.X.xoX.', -9)
  ),
  beat2: pad(
    'Slow tide',
    play(snare, '..X.', -2, fx.plate(-8)),
    play(dryKick, withFill('X.....x....x....', 'X..x..x....x.xx.')),
    play(openHat, 'x..x..x...x.x...', -10)
  ),
  tops: pad('Ticks', play(band.panned(closedHat, 0.5), 'XooXooXoXooXo2Xo | XooXooXo.oX.33X.'), fx.echo(0.75, -10))
};

const drop = {
  kick: pad('Steel kick', hit(steelKick)),
  snare: pad('Whip snare', hit(snare), fx.room(-13)),
  hat: pad('Closed hat', hit(closedHat)),
  stab: pad('Hoover', play(hoover, 'X-.. F#3+F#4+C#5'), fx.plate(-11)),
  voice: padAs(
    'bassHit',
    'Snarl',
    play(band.withSub(band.growl({ ratio: 2, index: 4, fold: 3, size: 1.3 })), 'X-.. T:aiou')
  ),
  fx: pad(
    'Depth charge',
    hit(band.impact({ seconds: 2.6, boom: 0.45, boomS: 0.4, fromHz: 3500, toHz: 300, q: 2 })),
    fx.plate(-7)
  ),
  bass: pad(
    'Torn reese',
    play(
      torn,
      `X-----..x-~-.... R R R'
       X--x--x-........ R R F#1
       X-----..x-~-.... R R A2
       X--x--x~~-...... R R R' G1 R`
    ),
    fx.phaser(2, 350, 2400),
    play(band.withSub(band.growl({ index: 8, size: 1 })), "............x--- R:oiu | ..........x-x-x- R:ia R:ia R':ou"),
    fx.duck(0.5, 'x...x.....x.x...', 0.3)
  ),
  chords: pad(
    'Panic stabs',
    play(band.brass({ drive: 3, cutoffHz: 2600, scoop: 0 }), 'X.....X......... * | X.....X...x..x.. *'),
    fx.echo(0.75, -8),
    fx.plate(-9)
  ),
  lead: pad(
    'Hoover riff',
    play(
      hoover,
      '........x-x-x~-- C#5 F#5 E5 F#5 | ........x-x-x--- G5 F#5 D5 | ........x-x-x~-- D5 F#5 A5 F#5 | ..........x-x~-- G5 E5 B4'
    ),
    fx.echo(1.5, -11),
    fx.plate(-10)
  ),
  beat: pad(
    'Tech step',
    play(snare, withFill('....X....o..X..o', '....X..x..X.X.22'), -1, fx.room(-12)),
    play(steelKick, 'X.........X..... | X.....x...X.....'),
    play(openHat, 'xXxXxXxX', -8)
  ),
  beat2: padAs(
    'build',
    'Red alert',
    play(tin, '.x.x | xxxx | xxxxxxxx T:2 | xxxxxxxxxxxx.... T:4', -3, fx.plate(-10), fx.swell(-5)),
    play(steelKick, 'X.....X.....X... | X.....X.....X... | XXXX | XXXXXX..'),
    play(openHat, 'xxxxxxxx', -11)
  ),
  tops: pad(
    'Razor hats',
    play(band.panned(closedHat, -0.4), 'xxXxxxXxxxXxxx22'),
    play(
      band.panned(band.hat({ decayS: 0.16, hz: 6600, metalHz: 700 }), 0.4),
      'X.....x......... | X.....x.....x...',
      -1
    )
  )
};

export const riptide: Track = {
  name: 'Riptide',
  bpm: 172,
  key: 'F# phrygian',
  progression: ['F#1 C#4 F#4 A4', 'G1 D4 F#4 B4', 'D2 D4 F#4 A4', 'E1 B3 E4 G4'],
  groove,
  drop
};
