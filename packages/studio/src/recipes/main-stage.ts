/** Big room house in F minor: anthem chords, then a tuned kick tail under one hollow hook. */
import * as band from '../instruments';
import * as fx from '../score';
import { hit, pad, padAs, play, type Recipe, withFill } from '../score';

const shortKick = band.kick({ seconds: 0.2, punchHz: 210, punchS: 0.026, knock: 0.3, clickHz: 4200, snap: 0.7 });
const hugeKick = band.kick({
  seconds: 0.46,
  punchHz: 380,
  punchS: 0.024,
  knockHz: 520,
  knock: 0.8,
  snap: 0.9,
  drive: 3.2
});
const crowdClap = band.clap({ hz: 1150, hands: 5, gapS: 0.011, tailS: 0.07, air: 2 });
const snare = band.snare({ hz: 262, body: 0.6, bodyS: 0.06, wiresHz: 3400, wiresS: 0.085, drive: 2.2 });
const openHat = band.hat({ decayS: 0.09, hz: 9200, metalHz: 345, metal: 0.45 });
const closedHat = band.hat({ decayS: 0.032, hz: 9800, metalHz: 345, metal: 0.45 });
const hollow = band.pluck({ wave: 'square', scoop: 5, scoopS: 0.008, cutoffHz: 1300, q: 2, drive: 2.5, decayS: 0.09 });
const anthem = band.supersaw({ cents: 25 });

const groove = {
  kick: pad('Kick', hit(shortKick)),
  snare: pad('Crowd clap', hit(crowdClap), fx.plate(-16)),
  hat: pad('Open hat', hit(openHat)),
  stab: pad('Anthem hit', play(anthem, 'X... F3+C4+F4+Ab4+C5'), fx.plate(-8)),
  voice: pad(
    'Crowd',
    play(band.singer({ breath: 0.5, size: 1.08 }), 'X--..... F3+C4+F4:oa'),
    fx.chorus(),
    fx.plate(-9)
  ),
  fx: pad('Lift-off', play(band.riser({ tone: 0.8, fromHz: 700, toHz: 7000, q: 0.9 }), 'x F4 | -'), fx.hall(-8)),
  bass: pad(
    'Anthem bass',
    play(band.withSub(band.reese({ cents: 11, cutoffHz: 1700 })), 'X-.X-.X-.X-.x-x- R'),
    fx.duck(0.6)
  ),
  chords: pad('Anthem', play(anthem, "X-.X-.X-.X-.x-x- *+1'"), fx.hall(-10), fx.duck(0.55)),
  lead: pad(
    'Hands up',
    play(
      band.supersaw({ voices: 5, octave: 0.3, cutoffHz: 7000 }),
      `X-.X-.X-.X-.x-x- C6 C6 Ab5 F5 Ab5 Bb5
       X-.X-.X-----.... Ab5 Ab5 F5
       X-.X-.X-.X-.x-x- C6 C6 Ab5 Eb5 C6 Eb6
       X-.X-.X-----.... Bb5 Bb5 G5`
    ),
    fx.echo(0.75, -12),
    fx.hall(-9),
    fx.duck(0.45)
  ),
  beat: pad(
    'Stomp',
    play(crowdClap, withFill('xXxX', 'x.X.xxXx'), -4, fx.hall(-13)),
    play(shortKick, 'XXXX'),
    play(closedHat, '.x.x.x.x', -11)
  ),
  beat2: padAs(
    'build',
    'Snare build',
    play(
      snare,
      'X.xxX.xxX.xxX.xx | X.xxX.xxX.xxXxxx T:2 | XxxxXxxxXxxxXxxx T:4 | 222222222222X... T:7',
      -2,
      fx.plate(-10),
      fx.swell(-10)
    ),
    play(shortKick, 'XXXX | XXXX | XXXX | XXXXXX..')
  ),
  tops: pad(
    'Lights',
    play(band.panned(openHat, 0.3), '.X.X.X.X'),
    play(band.panned(band.shaker({ hz: 9000 }), -0.5), 'xo.oxo.oxo.oxoxo | xo.oxo.oxoxoxxxx', -3),
    fx.plate(-12)
  )
};

const drop = {
  kick: pad('Huge kick', hit(hugeKick)),
  snare: pad('Stadium snare', hit(snare), fx.plate(-15)),
  hat: pad('Closed hat', hit(closedHat)),
  stab: pad('Hollow hit', play(hollow, 'X....... F4+F5'), fx.hall(-7)),
  voice: pad(
    'Horn',
    play(band.brass({ scoop: -4, scoopS: 0.012, drive: 4, cutoffHz: 3000 }), 'X.X.X---........ C5+F4'),
    fx.plate(-11)
  ),
  fx: pad('Pyro', hit(band.impact({ seconds: 3.6, boom: 0.7, boomS: 0.22, fromHz: 13_000, toHz: 2500 })), fx.hall(-8)),
  bass: pad(
    'Kick tail',
    play(band.hardKick({ drive: 4, punch: 0.15, fromHz: 520, toHz: 300, sub: 1.1 }), withFill('XXXX R', 'X-X-X-xx R')),
    fx.highCut(1100),
    fx.duck(0.85, 'xxxx', 0.3)
  ),
  chords: pad(
    'Pump wall',
    play(band.strings({ attackS: 0.01, releaseS: 0.05, cutoffHz: 5000, hiss: 0.1 }), "x 2+3+1'+2'"),
    fx.plate(-10),
    fx.duck(0.95, 'xxxx', 0.95)
  ),
  lead: pad(
    'Drop hook',
    play(
      hollow,
      `X..X..X...x.x... F4+F5 F4+F5 F4+F5 Ab4+Ab5 F4+F5
       X..X..X..x..x.x. F4+F5 F4+F5 F4+F5 F4+F5 Eb4+Eb5 F4+F5
       X..X..X...x.x... Eb4+Eb5 Eb4+Eb5 Eb4+Eb5 Ab4+Ab5 C5+C6
       X.xX.xX.xxxx Bb4+Bb5 Bb4+Bb5 Bb4+Bb5 G4+G5 G4+G5 G4+G5 Eb4+Eb5 Eb4+Eb5 G4+G5`
    ),
    fx.hall(-8),
    fx.duck(0.65)
  ),
  beat: pad(
    'Main beat',
    play(crowdClap, '.X.X', -4),
    play(snare, withFill('.', '............X.Xx'), -5),
    fx.plate(-11),
    play(hugeKick, 'XXXX'),
    play(openHat, '.x.x.x.x', -9)
  ),
  beat2: pad(
    'Jump beat',
    play(snare, '...X.x...X.. | ...X.x...Xxx', -4),
    play(band.handDrum({ decayS: 0.09, bend: 0.6 }), '..x.....x..x F3 Ab3 F3', -7),
    fx.plate(-11),
    play(hugeKick, 'XXXX'),
    play(closedHat, 'x.xx.xx.xx.x', -10)
  ),
  tops: pad(
    'Big ride',
    play(band.hat({ decayS: 0.3, hz: 8200, metalHz: 440, metal: 0.7 }), 'XXXX'),
    play(band.panned(closedHat, 0.5), '.x.x.x.x | ..x...x...x..xxx', -2),
    fx.room(-8),
    fx.duck(0.5)
  )
};

export const mainStage: Recipe = {
  id: 'main-stage',
  name: 'Main Stage',
  description: 'Festival chords and a snare build, then a kick the size of a field and a hook that fills it.',
  genre: 'big-room-house',
  priceCoins: 200,
  weeksOld: 5,
  cover: { motif: 'rays', palette: ['#3A0620', '#FF3D6E', '#FFE9A8'] },
  tracks: [
    {
      name: 'Main Stage',
      bpm: 130,
      key: 'F minor',
      progression: ['F1 Ab3 C4 F4', 'Db2 Ab3 Db4 F4', 'Ab1 Ab3 C4 Eb4', 'Eb2 G3 Bb3 Eb4'],
      groove,
      drop
    }
  ]
};
