/** Future bass in E major: a music box and soft keys, then a pulsing wall of chords and vocal chops. */
import * as band from '../instruments';
import * as fx from '../score';
import { hit, pad, padAs, play, type Recipe, withFill } from '../score';

const pillowKick = band.kick({
  seconds: 0.29,
  punchHz: 180,
  punchS: 0.015,
  knockHz: 494,
  knock: 0.5,
  snap: 0.2,
  drive: 1.2
});
const popKick = band.kick({
  seconds: 0.26,
  punchHz: 360,
  punchS: 0.021,
  knock: 0.35,
  clickHz: 5500,
  snap: 0.6,
  drive: 2
});
const snap = band.clap({ hz: 1700, hands: 1, tailS: 0.03, air: -3 });
const snare = band.snare({ hz: 415, body: 0.9, bodyS: 0.045, wiresHz: 2900, wiresS: 0.08, drive: 2.5 });
const openHat = band.hat({ decayS: 0.042, hz: 11_500, metalHz: 640, metal: 0.5 });
const closedHat = band.hat({ decayS: 0.014, hz: 12_000, metalHz: 640, metal: 0.5 });
const droplet = band.chip({ wave: 'sine', scoop: -12, scoopS: 0.006, decayS: 0.06, sustain: 0 });
const chop = band.singer({ size: 0.78, scoop: -2.5, vibrato: 0.35, releaseS: 0.03 });
const wall = band.supersaw({ cutoffHz: 380, isSteep: true, wobbleOctaves: 5.2, scoop: -1, releaseS: 0.03, sustain: 1 });
const KICKS = 'X.....x....X.... | X.....x...X...x.';

const groove = {
  kick: pad('Pillow kick', hit(pillowKick)),
  snare: pad('Snap', hit(snap), fx.room(-7)),
  hat: pad('Open hat', hit(openHat)),
  stab: pad(
    'Sparkle',
    play(band.musicBox({ ring: 0.5 }), 'Xooo............................ E5+B5 G#5 B5 E6'),
    fx.plate(-9)
  ),
  voice: pad('Droplet', play(droplet, 'X....... B5'), fx.plate(-8)),
  fx: pad(
    'Fizz up',
    play(band.riser({ tone: 0.5, fromHz: 1200, toHz: 7000, q: 2.5, pulsesPerBeat: 1.5 }), 'x E4 | -'),
    fx.plate(-8)
  ),
  bass: pad(
    'Soft 808',
    play(band.eightOhEight({ drive: 5, topHz: 1100, decayS: 0.7 }), 'X-----x----x---. R | X-----x---x---~- R R R G#1')
  ),
  chords: pad(
    'Candy keys',
    play(band.fm({ ratio: 3, index: 1.1, tine: 0.2, decayS: 0.6 }), 'X-----x----x---. * | X-----x---x-o-.. *'),
    fx.chorus(),
    fx.hall(-11)
  ),
  lead: pad(
    'Music box',
    play(
      band.musicBox({ bright: 1.2 }),
      `X.x.x.x..x.x.... G#5 B5 C#6 E6 C#6 B5
       X..x..x......... F#5 G#5 B5
       X.x.x.x..x.x.... G#5 B5 D#6 F#6 D#6 B5
       X..x..x......... E6 C#6 G#5`
    ),
    fx.echo(0.75, -11),
    fx.hall(-11)
  ),
  beat: pad(
    'Tiptoe',
    play(snap, '..X.', -2),
    play(droplet, '.............x.. E6 | ...x..........xx B5 E6 G#6', -10),
    fx.plate(-9),
    play(pillowKick, KICKS),
    play(closedHat, 'x.x.x.xox.x.x.x.', -10)
  ),
  beat2: pad(
    'Skip',
    play(snap, '....X..x....X... | ....X..x.x..X...', -3, fx.room(-8)),
    play(pillowKick, 'X...X...X..X..X.'),
    play(openHat, '.x.x.x.x', -10)
  ),
  tops: pad(
    'Sprinkles',
    play(band.panned(closedHat, -0.4), 'X.oo.oX.33X.o.oo | X.oo.oX.o.222.X.'),
    play(band.panned(openHat, 0.5), '...x....', -4),
    fx.echo(0.75, -12)
  )
};

const drop = {
  kick: pad('Pop kick', hit(popKick)),
  snare: pad('Snare', hit(snare), fx.plate(-14)),
  hat: pad('Closed hat', hit(closedHat)),
  stab: pad('Sugar chord', play(band.supersaw({ scoop: -2, scoopS: 0.02 }), 'X... E4+G#4+B4+D#5+F#5'), fx.plate(-10)),
  voice: pad('Chop', play(chop, 'X-~............. B4:ia E5'), fx.echo(0.75, -11, 0.3), fx.plate(-10)),
  fx: pad(
    'Pop',
    hit(band.impact({ seconds: 1.4, boom: 0.5, boomS: 0.25, fromHz: 12_000, toHz: 4000 })),
    play(droplet, 'xxxxx........................... E6 B5 G#6 E6 B6', -4),
    fx.hall(-8)
  ),
  bass: pad(
    'Big 808',
    play(
      band.eightOhEight({ drive: 9, grit: 1.2, topHz: 2400, decayS: 1.6 }),
      "X-----x-..x-x--- R R R R | X--x--x-..x---~- R R R R R'"
    ),
    play(band.reese({ cents: 12 }), "X-----x-..x-x--- R'' | X--x--x-..x---.. R''", -7)
  ),
  chords: pad(
    'Chord wall',
    play(wall, 'X-----x-..x-x--- *:0.67 *:2 *:2 *:4 | X--x--x-..x----- *:1.33 *:1.33 *:2 *:3'),
    fx.plate(-12),
    fx.duck(0.6, 'x.x.', 0.4)
  ),
  lead: pad(
    'Vocal chops',
    play(
      chop,
      `X-.x..x-..xxx~-. E5:a C#5:i E5:oa B4:e C#5:i E5:ia F#5
       ..x.x-..x-x-22x- F#5:a D#5:eo B4:u F#5:ia G#5:a G#5:a F#5:o
       X-.x..x-..xxx~-. D#5:a B4:i D#5:oa G#4:e B4:i F#5:ia G#5
       ..x.x-..x~--x~-. G#5:a E5:eo D#5:ia E5 C#5:ou B4`
    ),
    fx.echo(0.5, -12),
    fx.plate(-9)
  ),
  beat: pad(
    'Drop beat',
    play(snare, withFill('..X.', '........X...x.xx T T:5 T:2 T'), 0),
    play(snap, '..X.', -6),
    fx.plate(-11),
    play(popKick, KICKS),
    play(closedHat, 'x.x.x.x.x.22x.x. | x.x.33x.x.x.x.44', -8)
  ),
  beat2: padAs(
    'build',
    'Sugar high',
    play(snare, 'xxxx T:-5 | xxxxxxxx T:-3 | xxxxxxxxxxxx | xxxxxxxx222..... T:3', -2, fx.plate(-10), fx.swell(-7)),
    play(popKick, 'X... | X.X. | XXXX | XXXXX...')
  ),
  tops: pad(
    'Glitter',
    play(band.hat({ decayS: 0.25, hz: 10_500, metalHz: 820, metal: 0.4 }), 'X.x.'),
    play(band.panned(closedHat, 0.5), '.oxo.oxo.oxo2222 | .oxo.oxo.33.x.x.', -1),
    fx.room(-8)
  )
};

export const sugarRush: Recipe = {
  id: 'sugar-rush',
  name: 'Sugar Rush',
  description: 'A music box tiptoes in, then a wall of pulsing chords and pitched-up vocal chops bursts through.',
  genre: 'future-bass',
  priceCoins: 100,
  weeksOld: 0,
  cover: { motif: 'bubbles', palette: ['#FFD6EC', '#FF5CB8', '#5CC8FF'] },
  tracks: [
    {
      name: 'Sugar Rush',
      bpm: 152,
      key: 'E major',
      progression: ['A1 A3 E4 G#4 B4 C#5', 'B1 B3 D#4 F#4 G#4 C#5', 'G#1 G#3 D#4 F#4 B4 D#5', 'C#2 G#3 E4 G#4 B4 D#5'],
      groove,
      drop
    }
  ]
};
