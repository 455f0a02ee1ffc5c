/** Acid techno in B flat minor: a drum machine, and two squelching lines that open bar by bar. */
import * as band from '../instruments';
import * as fx from '../score';
import { hit, pad, padAs, play, type Recipe, withFill } from '../score';

const boxKick = band.kick({
  seconds: 0.27,
  punchHz: 120,
  punchS: 0.014,
  knockHz: 350,
  knock: 0.6,
  clickHz: 2500,
  snap: 0.25,
  drive: 1
});
const raveKick = band.kick({
  seconds: 0.36,
  punchHz: 210,
  punchS: 0.019,
  knock: 0.15,
  clickHz: 3000,
  snap: 0.5,
  drive: 6
});
const clap = band.clap({ hz: 1120, hands: 4, gapS: 0.012, tailS: 0.028, air: 3 });
const snare = band.snare({ hz: 175, body: 1, bodyS: 0.03, wiresHz: 3800, wiresS: 0.065, drive: 1.3 });
const openHat = band.hat({ decayS: 0.08, hz: 11_500, metalHz: 540, metal: 0.8 });
const closedHat = band.hat({ decayS: 0.024, hz: 12_000, metalHz: 540, metal: 0.8 });
const squelch = band.acid({ cutoffHz: 520, q: 9, drive: 4 });

const groove = {
  kick: pad('Box kick', hit(boxKick)),
  snare: pad('Clap', hit(clap), fx.room(-12)),
  hat: pad('Open hat', hit(openHat)),
  stab: pad('Squelch', play(squelch, 'X-~............. Bb3:0.5 Bb4'), fx.echo(0.75, -11, 0.3)),
  voice: pad(
    'Cowbell',
    play(
      band.pluck({ wave: 'square', voices: 1, spread: 0, cutoffHz: 2400, sweepOctaves: 1, decayS: 0.07 }),
      'X....... Db5+Ab5'
    ),
    fx.room(-10)
  ),
  fx: pad(
    'Boil over',
    play(band.riser({ tone: 0.7, octaves: 3, fromHz: 300, toHz: 6000, q: 10, pulsesPerBeat: 4 }), 'x Bb2 | -'),
    fx.echo(0.75, -10)
  ),
  bass: pad(
    'Acid bass',
    play(
      band.withSub(band.acid({ octave: 0.6, cutoffHz: 300 })),
      `x.xX~.x.xX.x~.Xx R R R R' R R Db2 R Ab1 R' R
       x.xX~.x.xX.x.xX~ R:0.3 R:0.3 R:0.3 R' R:0.3 R:0.3 Db2:0.5 R:0.3 R:0.3 F2:0.6 Eb2`
    ),
    fx.duck(0.5)
  ),
  chords: pad(
    'Haze',
    play(band.strings({ wave: 'square', voices: 3, attackS: 0.02, releaseS: 0.1 }), 'x *'),
    fx.gate('..x-..x-..x-.x.x'),
    fx.phaser(16, 600, 3000),
    fx.plate(-9)
  ),
  lead: pad(
    'Drips',
    play(
      band.chip({ wave: 'triangle', scoop: 7, scoopS: 0.005, decayS: 0.05, sustain: 0.1, drive: 2 }),
      'X.x..x.x........ F5 Bb5 Ab5 F5 | X.x..x.x..x..... F5 Db6 Bb5 F5 Eb5'
    ),
    fx.echo(0.75, -6, 0.5),
    fx.plate(-12)
  ),
  beat: pad(
    'Jack',
    play(clap, '.X.X | ....X..x....X.x.', -4, fx.room(-12)),
    play(band.rim({ hz: 1870, noisy: 0.1 }), '..x..x....x..x.x', -11),
    play(boxKick, 'XXXX'),
    play(closedHat, 'xoX.xoX.xoX.xoXo', -10)
  ),
  beat2: pad(
    'Electro',
    play(snare, withFill('.X.X', '....X.....x.X.xx'), -3),
    play(band.handDrum({ bend: 0.9, slap: 0 }), '.......x.....x.x F3 Db3 Bb2', -7),
    play(boxKick, 'X.....X.......x. | X.....X...X.....'),
    play(closedHat, 'X.xxX.x.X.xxX.x.', -10)
  ),
  tops: pad(
    'Fizz',
    play(band.panned(closedHat, 0.4), 'xx.xxx.xxx.xx2.x'),
    play(band.panned(openHat, -0.3), '..x-......x-.... | ..x-......x-..x-', -1)
  )
};

const drop = {
  kick: pad('Rave kick', hit(raveKick)),
  snare: pad('Snare', hit(snare), fx.room(-13)),
  hat: pad('Closed hat', hit(closedHat)),
  stab: pad(
    'Rave stab',
    play(band.piano({ ring: 0.4, bright: 1.5 }), 'X....... Bb3+F4+Bb4+Db5+F5'),
    fx.drive(2),
    fx.crush(4),
    fx.plate(-10)
  ),
  voice: pad(
    'Acid',
    play(band.singer({ size: 1.1, vibrato: 0, breath: 0.3 }), 'X-.x--.......... F4:a Bb3:ei'),
    fx.crush(5),
    fx.echo(0.75, -12, 0.3)
  ),
  fx: pad('Meltdown', hit(band.impact({ seconds: 2.8, boom: 0.3, fromHz: 9000, toHz: 200, q: 9 })), fx.echo(0.75, -9)),
  bass: pad(
    'Gallop bass',
    play(
      band.withSub(band.sawBass({ octave: 1.2, cutoffHz: 750, q: 3, drive: 2.5, decayS: 0.07, sustain: 0.4 }), 0.3),
      withFill('..Xx..Xx..Xx..Xx R', "..Xx..Xx.xXx.xX~ R R R R R R R R R' R")
    )
  ),
  chords: pad(
    'Rave organ',
    play(band.organ({ ring: 0.5 }), 'X..X..X.....x.x. * | ..X..X..X....... *'),
    fx.crush(3),
    fx.echo(0.75, -9),
    fx.plate(-11),
    fx.duck(0.4)
  ),
  lead: pad(
    'Acid line',
    play(
      squelch,
      `XxxX~xXxx~Xxx.X~ Bb3 Bb2 Bb2 Bb3 Db4 Bb2 Ab3 Bb2 Bb2 F3 Bb3 Bb2 Bb2 Eb4 Db4
       XxxX~xXxx~Xxx.X~ Bb3:0.6 Bb2:0.4 Bb2:0.4 Bb3:0.6 Db4 Bb2:0.5 Ab3:0.7 Bb2:0.5 Bb2:0.5 F3 Bb3:0.8 Bb2:0.6 Bb2:0.6 F4:0.9 Ab4
       XxxX~xXxx~Xxx.X~ Bb3:1.2 Bb2:1 Bb2:1 Bb3:1.2 Db4 Bb2:1 Gb3:1.3 Bb2:1.1 Bb2:1.1 Db3 Bb3:1.4 Bb2:1.2 Bb2:1.2 Eb4:1.4 Db4
       XxxX~xXxX~X~X~X~ Ab3:1.5 Ab2:1.3 Ab2:1.3 Ab3:1.5 C4 Ab2:1.3 Eb4:1.5 Ab2:1.2 Ab3:1.2 Ab4 F4:1 F3 Eb4:0.7 Eb3 C4:0.4 C3`
    ),
    fx.echo(0.75, -11),
    fx.room(-12),
    fx.duck(0.35)
  ),
  beat: pad(
    'Rave beat',
    play(clap, '.X.X', -4),
    play(snare, '.......x.x.....x | .......x..x..xxx', -7),
    fx.room(-9),
    play(raveKick, 'XXXX'),
    play(openHat, '.X.X.X.X', -7)
  ),
  beat2: padAs(
    'build',
    'Snare rush',
    play(
      snare,
      'X.xX.xX.xX.xX.xx | X.xX.xX.xX.xXxxx | XxxXxxXxxXxxXxxx T:-2 | XxXxXxXx2222XXXX T:3',
      0,
      fx.room(-8),
      fx.swell(-6)
    ),
    play(raveKick, 'XXXX | XXXX | XXXX | X...')
  ),
  tops: pad(
    'Sizzle',
    play(band.panned(band.hat({ decayS: 0.14, hz: 10_500, metalHz: 730 }), -0.3), 'X.xX.xX.xX.xX.x.'),
    play(band.panned(closedHat, 0.5), '.x..x..x..x..x.x', -3),
    fx.duck(0.4)
  )
};

export const litmus: Recipe = {
  id: 'litmus',
  name: 'Litmus',
  description: 'A jacking drum machine and an acid line that bites harder with every bar.',
  genre: 'techno',
  priceCoins: 150,
  weeksOld: 11,
  cover: { motif: 'meters', palette: ['#1C1A02', '#E4F222', '#FF4FA3'] },
  tracks: [
    {
      name: 'Litmus',
      bpm: 136,
      key: 'Bb minor',
      swing: 0.1,
      progression: ['Bb1 Db4 F4 Bb4', 'Bb1 Db4 F4 Ab4', 'Gb1 Db4 Gb4 Bb4', 'Ab1 C4 Eb4 Ab4'],
      groove,
      drop
    }
  ]
};
