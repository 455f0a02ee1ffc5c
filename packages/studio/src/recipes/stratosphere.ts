/** Trance in B minor: an arpeggio over a gated pad, then a rolling bass and an open supersaw melody. */
import * as band from '../instruments';
import * as fx from '../score';
import { hit, pad, padAs, play, type Recipe, withFill } from '../score';

const roundKick = band.kick({ seconds: 0.25, punchHz: 160, punchS: 0.018, knock: 0.35, knockHz: 460, clickHz: 4800 });
const driveKick = band.kick({
  seconds: 0.18,
  punchHz: 230,
  punchS: 0.015,
  knock: 0.25,
  clickHz: 7000,
  snap: 0.8,
  drive: 2.2
});
const clap = band.clap({ hz: 1500, gapS: 0.012, tailS: 0.075 });
const snare = band.snare({ hz: 185, body: 0.7, bodyS: 0.03, wiresHz: 3300, wiresS: 0.045, drive: 1.6 });
const openHat = band.hat({ decayS: 0.065, hz: 10_500, metalHz: 295, metal: 0.35 });
const closedHat = band.hat({ decayS: 0.018, hz: 11_000, metalHz: 295, metal: 0.35 });
const pluck = band.pluck({ cutoffHz: 900, decayS: 0.1 });
const angel = band.singer({ breath: 0.2, vibrato: 0.2, scoop: -0.8, releaseS: 0.2 });

const groove = {
  kick: pad('Kick', hit(roundKick)),
  snare: pad('Clap', hit(clap), fx.plate(-17)),
  hat: pad('Open hat', hit(openHat)),
  stab: pad('Pluck', play(pluck, 'X....... B3+F#4+B4+D5'), fx.echo(0.75, -9, 0.3), fx.plate(-12)),
  voice: pad('Angel', play(angel, 'X-.. F#5:ao'), fx.plate(-10)),
  fx: pad('Ascent', play(band.riser({ tone: 0.1, fromHz: 250, toHz: 10_000, q: 3.5 }), 'x B3 | -'), fx.hall(-6)),
  bass: pad(
    'Offbeat bass',
    play(band.withSub(band.sawBass({ cutoffHz: 700 })), withFill('.X.X.X.X R', "..X-..X-..X-.xXx R R R R R' R"))
  ),
  chords: pad(
    'Gated pad',
    play(band.strings({ attackS: 0.01, releaseS: 0.05, cutoffHz: 6000 }), 'x *'),
    fx.gate('x-xxx-xxx-x-xxx-'),
    fx.hall(-12),
    fx.duck(0.45)
  ),
  lead: pad(
    'Arpeggio',
    play(
      pluck,
      withFill(
        "XxxXxxXxxXxxXxXx 3' 1' 2' 3' 1' 2' 1'' 1' 2' 3' 1' 2' 2'' 2' 1'' 3'",
        "XxxXxxXxXxxxXxxx 3' 1' 2' 3' 1' 2' 1'' 1' 1' 2' 3' 1'' 2'' 1'' 3' 2'"
      )
    ),
    fx.breathe(2200, 9000),
    fx.echo(0.75, -9),
    fx.hall(-13),
    fx.duck(0.35)
  ),
  beat: pad(
    'Beat',
    play(clap, withFill('.X.X', '....X.......X.x.'), -5, fx.hall(-12)),
    play(roundKick, withFill('XXXX', 'X.X.X.Xx')),
    play(closedHat, 'ooXoooXoooXoooXo', -10)
  ),
  beat2: pad(
    'Breakbeat',
    play(snare, '....X..o.o..X... | ....X..o....X.oo', -3, fx.plate(-10)),
    play(roundKick, 'X.....x...X..... | X.x.......X..x..'),
    play(openHat, '.o.x.o.x', -10)
  ),
  tops: pad(
    'Air',
    play(band.panned(closedHat, -0.5), 'X.xxX.xxX.xxX.xx'),
    play(band.panned(openHat, 0.5), '...x...x | ...x.x.x', -2),
    fx.echo(0.75, -9)
  )
};

const drop = {
  kick: pad('Drive kick', hit(driveKick)),
  snare: pad('Snare', hit(snare), fx.plate(-16)),
  hat: pad('Closed hat', hit(closedHat)),
  stab: pad('Saw stab', play(band.supersaw(), 'X....... D4+F#4+B4+D5'), fx.echo(0.75, -10, 0.3), fx.plate(-9)),
  voice: pad('Acid lick', play(band.acid({ cutoffHz: 700 }), 'XxX~............ B3 B3 B4 F#4'), fx.echo(0.75, -9, 0.3)),
  fx: pad('Afterglow', hit(band.impact({ seconds: 3, boom: 0.35, toHz: 350, q: 3 })), fx.hall(-6)),
  bass: pad(
    'Rolling bass',
    play(
      band.withSub(
        band.sawBass({ octave: 0.8, cutoffHz: 520, sweepOctaves: 3.4, sweepS: 0.035, decayS: 0.06, sustain: 0.3 }),
        0.35
      ),
      ".xXx.xXx.xXx.xXx R R' R R R' R R R' R R R' R'"
    )
  ),
  chords: pad(
    'Wide saws',
    play(band.supersaw({ voices: 5, cents: 18, cutoffHz: 7000, sustain: 1 }), 'x *+1,'),
    fx.hall(-9),
    fx.duck(0.8, 'xxxx', 0.8)
  ),
  lead: pad(
    'Uplift',
    play(
      band.supersaw({ octave: 0.35, sustain: 0.5 }),
      `X-oX-oX-oX-oX-X- B5 B4 B5 B4 A5 B4 F#5 B4 A5 B5
       X-oX-oX-oX-oX-X- G5 B4 G5 B4 F#5 B4 E5 B4 F#5 G5
       X-oX-oX-oX-oX-X- F#5 B4 F#5 B4 B5 B4 D6 B4 C#6 B5
       X-oX-oX-oX-oX-X- C#6 A4 C#6 A4 A5 A4 E5 A4 F#5 A5`
    ),
    fx.echo(0.75, -9),
    fx.hall(-8),
    fx.duck(0.45)
  ),
  beat: pad(
    'Full beat',
    play(clap, '.X.X', -4),
    play(snare, withFill('.x.x', '....x...o.ooxxxx'), -6),
    fx.plate(-11),
    play(driveKick, 'XXXX'),
    play(openHat, '.X.X.X.X', -7),
    play(closedHat, 'xx.xxx.xxx.xxx.x', -13)
  ),
  beat2: padAs(
    'build',
    'Long roll',
    play(
      snare,
      'xoxoxoxoxoxoxoxo | xxxoxxxoxxxoxxxo | xxxxxxxxxxxxxxxx | XXXXXXXX22222222',
      -1,
      fx.hall(-10),
      fx.swell(-15)
    ),
    play(driveKick, withFill('XXXX', 'XXXXXXXX'))
  ),
  tops: pad(
    'Rides',
    play(band.panned(band.hat({ decayS: 0.17, hz: 9000, metalHz: 560, metal: 0.85 }), -0.3), 'XxXxXxXx'),
    play(band.panned(band.shaker({ hz: 8000, decayS: 0.015 }), 0.5), '.x.x.x.x.x.x.xxx', -3),
    fx.duck(0.35)
  )
};

export const stratosphere: Recipe = {
  id: 'stratosphere',
  name: 'Stratosphere',
  description: 'A glittering arpeggio and a gated pad climb to a rolling bass and a wide-open supersaw melody.',
  genre: 'trance',
  priceCoins: 150,
  weeksOld: 4,
  cover: { motif: 'rings', palette: ['#0A1A4A', '#59D2FF', '#FFFFFF'] },
  tracks: [
    {
      name: 'Stratosphere',
      bpm: 138,
      key: 'B minor',
      progression: ['G1 B3 D4 G4', 'E1 B3 E4 G4', 'B1 B3 D4 F#4', 'A1 A3 C#4 E4'],
      groove,
      drop
    }
  ]
};
