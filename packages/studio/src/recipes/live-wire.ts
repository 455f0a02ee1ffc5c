/** Electro house in G minor: a filtered riff, then a bass that changes its voice on every beat. */
import * as band from '../instruments';
import * as fx from '../score';
import { hit, pad, padAs, play, type Recipe, withFill } from '../score';

const tightKick = band.kick({ seconds: 0.22, punchHz: 240, punchS: 0.018, knockHz: 390, clickHz: 2600, drive: 1.2 });
const slamKick = band.kick({ seconds: 0.3, punchHz: 280, punchS: 0.02, knock: 0.3, clickHz: 6000, snap: 1, drive: 3 });
const clap = band.clap({ hz: 1050, hands: 4, gapS: 0.008, tailS: 0.04, air: 8 });
const snare = band.snare({ hz: 196, body: 0.9, wiresHz: 2200, wiresS: 0.075, drive: 3.2 });
const openHat = band.hat({ decayS: 0.05, hz: 7600, metalHz: 365, metal: 0.3 });
const closedHat = band.hat({ decayS: 0.016, hz: 7600, metalHz: 365, metal: 0.3 });
const buzz = band.withSub(band.sawBass({ cutoffHz: 1500, q: 2, drive: 5 }));
const pulse = band.chip({ voices: 3, cents: 9, spread: 0.6, drive: 1.5 });

const groove = {
  kick: pad('Tight kick', hit(tightKick)),
  snare: pad('Clap', hit(clap), fx.room(-11)),
  hat: pad('Open hat', hit(openHat)),
  stab: pad(
    'Power chord',
    play(band.brass({ drive: 5, scoop: 0, cents: 6 }), 'X....... G3+D4+G4'),
    fx.brighten(4),
    fx.room(-9)
  ),
  voice: pad(
    'Robot',
    play(band.singer({ scoop: 0, vibrato: 0, breath: 0.03 }), 'X... G3+D4:oai'),
    fx.crush(6),
    fx.echo(0.5, -12)
  ),
  fx: pad('Charge', play(band.riser({ tone: 1.2, octaves: 3, pulsesPerBeat: 1 }), 'x G2 | -'), fx.room(-8)),
  bass: pad(
    'Octave bass',
    play(
      band.withSub(band.sawBass({ cutoffHz: 700 })),
      withFill("x.X.x.X.x.X.xxX. R R' R R' R R' R R R'", "x.X.x.X.x.Xx.xX. R R' R R' R R' C2 D2 F2")
    ),
    fx.duck(0.65)
  ),
  chords: pad(
    'Filter riff',
    play(band.supersaw({ voices: 4, cents: 12, releaseS: 0.03 }), 'X-.x-.x.X-.x-.x. *'),
    fx.breathe(1100, 8000),
    fx.plate(-14),
    fx.duck(0.7)
  ),
  lead: pad(
    'Pulse lead',
    play(
      pulse,
      `X.x.x.xx-....... G5 D5 G5 Bb5 G5
       X.x.x.xx-....... F5 D5 F5 Bb5 F5
       X.x.x.xx-....... G5 Eb5 G5 C6 G5
       X.x.x.xx-....... G5 Eb5 Bb5 G5 F5`
    ),
    fx.highCut(5000),
    fx.echo(0.5, -11),
    fx.duck(0.4)
  ),
  beat: pad(
    'Beat',
    play(clap, withFill('.X.X', '....X.......X.xx'), -3, fx.room(-10)),
    play(tightKick, 'XXXX'),
    play(closedHat, '..Xo..X...Xo.oX.', -9)
  ),
  beat2: pad(
    'Robot funk',
    play(snare, withFill('.X.X', '....X..o.o..X.x.'), -2, fx.crush(5)),
    play(tightKick, 'X.....x...X..x.. | X.....x.x.X.....'),
    play(closedHat, 'x.xxx.xxx.xxx.xo', -10)
  ),
  tops: pad(
    'Static',
    play(band.panned(closedHat, -0.4), 'oxXooxXooxXo.xX2'),
    play(band.panned(openHat, 0.4), '.......x | ...x...x', -3)
  )
};

const drop = {
  kick: pad('Slam kick', hit(slamKick)),
  snare: pad('Fat snare', hit(snare), fx.room(-12)),
  hat: pad('Closed hat', hit(closedHat)),
  stab: padAs('bassHit', 'Buzz', play(buzz, "X-~-.... T T'")),
  voice: pad(
    'Zap',
    play(band.chip({ scoop: 19, scoopS: 0.012, q: 3, cutoffHz: 4000 }), 'X............... D5'),
    fx.echo(0.25, -5, 0.5)
  ),
  fx: pad('Blackout', hit(band.impact({ seconds: 1.5, zap: 0.5, boomS: 0.18, fromHz: 14_000 })), fx.crush(4)),
  bass: pad(
    'Chop bass',
    play(buzz, withFill("X-.x....X-...... R R' R", "X-.x....X-.x.... R R' R R'")),
    play(
      band.withSub(band.growl({ ratio: 2, index: 3, size: 1 })),
      '....x---........ R:oia | ....x-x-........ R:ai R:ai'
    ),
    play(
      band.withSub(band.wobble({ wave: 'square', cutoffHz: 300 })),
      "...x R:4 | ...x R':3 | ...x R:4 | ............x-~- R':6 F1"
    ),
    play(
      band.withSub(band.fm({ ratio: 3, index: 7, indexS: 0.08, tine: 0, releaseS: 0.02 })),
      "..........xx.... R' R'' | ..........x-.... R'' | ..........xx.... R' R'' | ..........x..... R''",
      -3
    ),
    fx.duck(0.6, 'xxxx', 0.35)
  ),
  chords: pad(
    'Shock stabs',
    play(band.supersaw({ cents: 16, releaseS: 0.04 }), "..X...X..x.X..X. *+1' | ..X...X..x.X-... *+1'"),
    fx.plate(-12),
    fx.duck(0.5)
  ),
  lead: pad(
    'Siren lead',
    play(
      band.supersaw({
        voices: 3,
        cents: 12,
        octave: 0,
        drive: 2.5,
        scoop: -2,
        scoopS: 0.012,
        slideS: 0.05,
        releaseS: 0.03
      }),
      `........x~x.x.x- Bb5 D6 D6 C6 Bb5
       ........x~x.x-x. Bb5 D6 F6 D6 C6
       ........x~x.x.x- C6 Eb6 D6 C6 G5
       ........xxxxx~~- Bb5 G5 Bb5 C6 D6 F6 G5`
    ),
    fx.highCut(6000),
    fx.echo(0.75, -11),
    fx.duck(0.4)
  ),
  beat: pad(
    'Drop beat',
    play(snare, withFill('.X.X', '....X.....x.XxXx'), -2),
    play(clap, '.X.X', -6),
    fx.room(-11),
    play(slamKick, withFill('XXXX', 'XXX.')),
    play(openHat, '.x.x.x.x', -8)
  ),
  beat2: padAs(
    'build',
    'Overload',
    play(
      snare,
      'x..x..x.x..x..x. | x..x..x.x.x.x.x. T:2 | xxxxxxxxxxxxxxxx T:4 | xxxx22223333.... T:6',
      -2,
      fx.swell(-7)
    ),
    play(slamKick, 'XXXX | XXXX | XXXX | X..X')
  ),
  tops: pad(
    'Sparks',
    play(band.panned(band.hat({ decayS: 0.12, hz: 9500, metalHz: 470 }), 0.3), 'XoXoXoXo'),
    play(band.panned(closedHat, -0.5), '.x.x...x.x.x..2x', -2),
    fx.duck(0.6)
  )
};

export const liveWire: Recipe = {
  id: 'live-wire',
  name: 'Live Wire',
  description: 'Buzzing octave bass, a pulse-wave riff, and a drop that swaps its bass sound on every beat.',
  genre: 'electro-house',
  priceCoins: 100,
  weeksOld: 9,
  cover: { motif: 'bolt', palette: ['#0E1040', '#3D6BFF', '#FFE83D'] },
  tracks: [
    {
      name: 'Live Wire',
      bpm: 128,
      key: 'G minor',
      progression: ['G1 Bb3 D4 G4', 'Bb1 Bb3 D4 F4', 'C2 C4 Eb4 G4', 'Eb2 Bb3 Eb4 G4'],
      groove,
      drop
    }
  ]
};
