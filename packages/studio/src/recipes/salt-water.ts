/** Tropical house in G major: marimba and finger snaps, then a flute over steel pans. */
import * as band from '../instruments';
import * as fx from '../score';
import { hit, pad, padAs, play, type Recipe, withFill } from '../score';

const sandKick = band.kick({
  seconds: 0.23,
  punchHz: 130,
  punchS: 0.025,
  knockHz: 294,
  knock: 0.55,
  snap: 0.12,
  drive: 1
});
const sunKick = band.kick({
  seconds: 0.37,
  punchHz: 200,
  punchS: 0.017,
  knockHz: 392,
  knock: 0.7,
  clickHz: 2800,
  drive: 1.3
});
const snap = band.rim({ hz: 1250, decayS: 0.011, noisy: 2.2 });
const clap = band.clap({ hz: 1400, hands: 2, gapS: 0.02, tailS: 0.055, air: 0 });
const openHat = band.hat({ decayS: 0.07, hz: 9800, metalHz: 900, metal: 0.85 });
const closedHat = band.hat({ decayS: 0.03, hz: 6000, metal: 0 });
const wood = band.panned(band.rim({ hz: 1175, noisy: 0.2 }), 0.3);
const bongo = band.panned(band.handDrum({ decayS: 0.04, bend: 0.15 }), -0.4);
const marimba = band.marimba({ bright: 1.3 });

const groove = {
  kick: pad('Soft kick', hit(sandKick)),
  snare: pad('Snap', hit(snap), fx.room(-6)),
  hat: pad('Tambourine', hit(openHat)),
  stab: pad('Marimba', play(marimba, 'X....... G4+B4+D5'), fx.plate(-12)),
  voice: pad(
    'Bird',
    play(band.flute({ attackS: 0.008, scoop: -3, scoopS: 0.015 }), 'X-o-............ D6 G6'),
    fx.echo(0.75, -13, 0.25),
    fx.plate(-10)
  ),
  fx: pad('Wave', play(band.riser({ tone: 0, fromHz: 250, toHz: 3500, q: 0.5 }), 'x G3 | -'), fx.plate(-5)),
  bass: pad(
    'Round bass',
    play(
      band.withSub(band.transposed(band.guitar({ releaseS: 0.04, ring: 1.3 }), 12), 0.5),
      withFill('X--x--..X--x--x- R', 'X--x--..X--x-.x- R R R D2 A1')
    ),
    fx.duck(0.45)
  ),
  chords: pad(
    'Beach guitar',
    play(band.guitar(), 'X--x--x-.ox-x-o- 1+2+3 2+3+4 * 1 2+3+4 * 3+4'),
    fx.chorus(),
    fx.plate(-12),
    fx.duck(0.3)
  ),
  lead: pad(
    'Marimba tune',
    play(
      marimba,
      `X..x..x.x.x..... B4+G5 D5 B4+G5 A5 B5
       X..x..x......... D5+A5 F#5 D5
       X..x..x.x.x..... B4+G5 E5 B4+G5 A5 B5
       X..x..x...oo.... E5+G5 E5 D5 E5 E5`
    ),
    fx.echo(0.75, -12),
    fx.plate(-10)
  ),
  beat: pad(
    'Barefoot',
    play(snap, '.X.X', -6, fx.plate(-8)),
    play(sandKick, 'XXXX'),
    play(wood, withFill('...x..x....x..x.', '...x..x....x.xxo'), -9),
    play(closedHat, '.x.x.x.x', -11)
  ),
  beat2: pad(
    'Bongos',
    play(bongo, 'X.oxo.X.o.xoX.xo G4 G4 D4 | X.oxo.X.xxo.X22x G4 D4 D4 B4', -3),
    play(snap, '..X.', -5),
    fx.room(-9),
    play(sandKick, 'X.....x...x.....'),
    play(closedHat, 'oxoxoxox', -11)
  ),
  tops: pad(
    'Maracas',
    play(band.panned(band.shaker({ hz: 6400, attackS: 0.018 }), -0.4), 'X.oXo.XoX.oXo.Xo'),
    play(band.panned(band.shaker({ hz: 9000 }), 0.5), '.x..x..x.x..x.xx', -4)
  )
};

const drop = {
  kick: pad('Kick', hit(sunKick)),
  snare: pad('Clap', hit(clap), fx.room(-10)),
  hat: pad('Shaker', hit(closedHat)),
  stab: pad('Steel pan', play(band.steelPan(), 'X... D5+G5'), fx.plate(-11)),
  voice: pad(
    'Eh-oh',
    play(band.singer({ size: 0.85 }), 'X-o-............ D5:e B4:o'),
    fx.echo(0.75, -13, 0.25),
    fx.plate(-10)
  ),
  fx: pad(
    'Dive in',
    hit(band.impact({ seconds: 1.8, boom: 0.25, boomS: 0.12, fromHz: 5000, toHz: 2200 })),
    play(band.musicBox(), 'xxxx............................ G6 D6 B5 G5', -3),
    fx.hall(-7)
  ),
  bass: pad(
    'Bounce bass',
    play(
      band.withSub(band.sawBass({ wave: 'square', octave: 0.8, cutoffHz: 450, sweepOctaves: 2, drive: 1 }), 0.5),
      withFill("X-.x-.x-X-.x-.x. R R R' R R R'", "X-.x-.x-X-.x.xx. R R R' R E2 D2 A1")
    ),
    fx.duck(0.55)
  ),
  chords: pad(
    'Island stabs',
    play(band.steelPan({ ring: 0.6, releaseS: 0.15 }), '...X..X....X..X. 2+3+4'),
    play(band.pluck(), 'X..x..x.X..x..x. *', -2),
    fx.plate(-10),
    fx.duck(0.5)
  ),
  lead: pad(
    'Flute hook',
    play(
      band.flute(),
      `X-.x-.x...xx~-x. D6 B5 G5 B5 D6 E6 D6
       X-.x-.x-..x.x.x. D6 B5 A5 A5 B5 D6
       X-.x-.x...xx~-x. E6 B5 G5 B5 E6 G6 E6
       X-.x-.x~--..x.x. E6 D6 A5 G5 A5 B5`
    ),
    fx.echo(0.75, -11),
    fx.hall(-11),
    fx.duck(0.35)
  ),
  beat: pad(
    'Island beat',
    play(clap, '.X.X', -5),
    play(band.snare({ hz: 330, wiresS: 0.025 }), withFill('...x..x....x..x.', '...x..x...xx.xxx'), -6),
    fx.room(-9),
    play(sunKick, 'XXXX'),
    play(openHat, '.x.x.x.x', -10)
  ),
  beat2: padAs(
    'build',
    'Carnival',
    play(bongo, 'x.xx.xx.x.xx.xx. D4 G4 G4 | xxoxxoxxxxoxxoxx G4 B4 D4', -3),
    play(clap, '.x.x | xxxx | xxxxxxxx | xxxxxxxxx.x.X...', -1),
    fx.plate(-11),
    fx.swell(-6),
    play(sunKick, withFill('X..x....X..x....', 'XXX.'))
  ),
  tops: pad(
    'Jingles',
    play(band.panned(openHat, 0.4), '..x.X..o..x.X.o.'),
    play(band.panned(closedHat, -0.4), 'xooxooxoxooxooxo', -2),
    fx.room(-10)
  )
};

export const saltWater: Recipe = {
  id: 'salt-water',
  name: 'Salt Water',
  description: 'Marimba, steel pans and a flute you will be whistling later. Slow, bright and barefoot.',
  genre: 'tropical-house',
  priceCoins: 100,
  weeksOld: 8,
  cover: { motif: 'fronds', palette: ['#19B8B0', '#06473F', '#FFE27A'] },
  tracks: [
    {
      name: 'Salt Water',
      bpm: 106,
      key: 'G major',
      swing: 0.08,
      progression: ['G1 G3 D4 G4 B4', 'B1 F#3 D4 F#4 B4', 'E1 G3 E4 G4 B4', 'C2 G3 E4 G4 D5'],
      groove,
      drop
    }
  ]
};
