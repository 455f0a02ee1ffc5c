/** Progressive house in A flat major: plucked chords in threes behind a filter, which then opens wide. */
import * as band from '../instruments';
import * as fx from '../score';
import { hit, pad, padAs, play, type Recipe, withFill } from '../score';

const feltKick = band.kick({
  seconds: 0.34,
  punchHz: 140,
  punchS: 0.024,
  knockHz: 415,
  knock: 0.45,
  clickHz: 1200,
  drive: 1.1
});
const fullKick = band.kick({
  seconds: 0.28,
  punchHz: 250,
  punchS: 0.027,
  knock: 0.2,
  clickHz: 3600,
  snap: 0.55,
  drive: 1.9
});
const softClap = band.clap({ hz: 900, gapS: 0.007, tailS: 0.06, air: 6 });
const snare = band.snare({ hz: 233, body: 0.45, bodyS: 0.05, wiresHz: 1700, wiresS: 0.09, drive: 1.4 });
const openHat = band.hat({ decayS: 0.075, hz: 5400, metal: 0.1 });
const closedHat = band.hat({ decayS: 0.026, hz: 8800, metal: 0.1 });
const pluck = band.pluck({ cutoffHz: 520, sweepOctaves: 4.8, sweepS: 0.11, octave: 0.4, decayS: 0.18 });
const THREES = 'X-.x-.x-.x-.x-.x * | -.x-.x-.x-.x-.x. *';

const groove = {
  kick: pad('Felt kick', hit(feltKick)),
  snare: pad('Soft clap', hit(softClap), fx.room(-8)),
  hat: pad('Open hat', hit(openHat)),
  stab: pad(
    'Pluck chord',
    play(pluck, 'X....... Ab3+Eb4+Bb4+C5'),
    fx.brighten(3),
    fx.echo(0.75, -11, 0.3),
    fx.plate(-10)
  ),
  voice: pad(
    'Glass',
    play(band.fm({ ratio: 3, index: 1.2, decayS: 0.25, releaseS: 0.4 }), 'X... Eb5+Ab5'),
    fx.plate(-8)
  ),
  fx: pad(
    'Headlights',
    play(band.riser({ tone: 0.25, octaves: 1, fromHz: 300, toHz: 4500, q: 1.1, pulsesPerBeat: 0.5 }), 'x Ab3 | -'),
    fx.hall(-7)
  ),
  bass: pad(
    'Pulse bass',
    play(
      band.withSub(band.sawBass({ octave: 0.8, cutoffHz: 520, sweepOctaves: 1.6, drive: 1.2 })),
      withFill('xXxXxXxX R', 'xXxXxXxX R R R R R R Bb1 C2')
    ),
    fx.duck(0.75)
  ),
  chords: pad(
    'Plucks',
    play(pluck, THREES),
    fx.breathe(1400, 8000),
    fx.brighten(2),
    fx.echo(0.5, -12),
    fx.hall(-12),
    fx.duck(0.45)
  ),
  lead: pad(
    'Guitar',
    play(
      band.guitar(),
      `X-x-x-x-........ Ab5 Eb5 F5 C5
       X-x-x-x-........ Ab5 Eb5 C6 Ab5
       X-x-x-x-........ Ab5 Eb5 Bb5 C6
       X-x-x---........ Bb5 G5 Eb5`
    ),
    fx.echo(0.75, -5, 0.5),
    fx.hall(-10)
  ),
  beat: pad(
    'Cruise',
    play(softClap, withFill('.x.x', '....x......ox...'), -5, fx.plate(-9)),
    play(feltKick, 'XXXX'),
    play(closedHat, '.oX..oX..oX..oXo', -9)
  ),
  beat2: pad(
    'Heartbeat',
    play(band.rim({ hz: 1250, noisy: 1.5 }), '...x | ......o.....x...', -5),
    play(band.handDrum({ decayS: 0.1 }), '.......x..x...o. Ab3 Eb3 Ab3', -7),
    fx.hall(-10),
    play(feltKick, 'X..o....X..o....'),
    play(closedHat, 'oxoxoxox', -10)
  ),
  tops: pad(
    'Road noise',
    play(band.panned(band.shaker({ hz: 6600, attackS: 0.02, decayS: 0.035 }), -0.3), 'oxXxoxXxoxXxoxXx'),
    play(band.panned(closedHat, 0.5), 'x..x..x..x..x..x | ..x..x..x..x..x.', -2),
    fx.duck(0.5)
  )
};

const drop = {
  kick: pad('Full kick', hit(fullKick)),
  snare: pad('Snare', hit(snare), fx.room(-10)),
  hat: pad('Closed hat', hit(closedHat)),
  stab: pad('Piano chord', play(band.piano(), 'X... Ab3+Ab4+C5+Eb5+Ab5'), fx.plate(-8)),
  voice: pad('Home', play(band.singer({ size: 1.05 }), 'X-~---.......... Bb4:oau C5'), fx.chorus(), fx.plate(-7)),
  fx: pad(
    'Arrival',
    hit(band.impact({ seconds: 3.2, boom: 0.4, fromHz: 8000, toHz: 1600 })),
    play(band.musicBox(), 'X... Ab5+Eb6', -6),
    fx.hall(-6)
  ),
  bass: pad(
    'Wide bass',
    play(
      band.withSub(band.reese({ cents: 9, octave: 0.7, cutoffHz: 1500, drive: 1.6 })),
      withFill("X--------x-.x--- R R R'", "X-----x--x-.x-x- R R R R' Bb1")
    ),
    fx.duck(0.9, 'xxxx', 0.7)
  ),
  chords: pad(
    'Open chords',
    play(band.supersaw({ voices: 5, cents: 15, cutoffHz: 3000, sweepOctaves: 2, sustain: 0.5 }), THREES),
    play(band.piano(), THREES, -5),
    fx.hall(-9),
    fx.duck(0.6)
  ),
  lead: pad(
    'Homecoming',
    play(
      band.supersaw({ voices: 5, cents: 13, octave: 0.4, cutoffHz: 6000, vibrato: 0.12 }),
      `X--x--x-x--x--x- F5 Ab5 Bb5 C6 Bb5 Ab5
       X-----..x--x--x- C6 Eb6 C6 Bb5
       X--x--x-x--x--x- Ab5 Bb5 C6 Eb6 C6 Ab5
       X-----..x--x--x- Bb5 Bb5 G5 Eb5`
    ),
    fx.echo(0.75, -10),
    fx.hall(-8),
    fx.duck(0.5)
  ),
  beat: pad(
    'Open road',
    play(snare, withFill('.X.X', '....X.....o.X.xo'), -4),
    play(softClap, '.X.X', -6),
    fx.plate(-10),
    play(fullKick, 'XXXX'),
    play(openHat, '..X...X..oX...X.', -7)
  ),
  beat2: padAs(
    'build',
    'Tom build',
    play(band.handDrum({ decayS: 0.11, bend: 0.5, slap: 0.8 }), 'X..x..x.X..x..x. Eb3 | X..x..x.X.x.x.x. Ab3 Eb3', -4),
    play(snare, '.x.x | xxxx | oxoxxxxx | oxoxxxxxxxxxXXX.', -1),
    fx.plate(-9),
    fx.swell(-6),
    play(fullKick, 'X.X. | X.X. | XXXX | XXX.')
  ),
  tops: pad(
    'Tambourine',
    play(band.panned(band.hat({ decayS: 0.045, hz: 9500, metalHz: 880, metal: 0.9 }), 0.4), 'xoooXoooxoooXoox'),
    play(band.panned(openHat, -0.4), '.x.x.x.x', -4),
    fx.room(-9)
  )
};

export const longWayHome: Recipe = {
  id: 'long-way-home',
  name: 'Long Way Home',
  description:
    'Plucked chords and an echoing guitar that open out, slowly, into a melody for the last song of the night.',
  genre: 'progressive',
  priceCoins: 100,
  weeksOld: 10,
  cover: { motif: 'skyline', palette: ['#17123A', '#B592FF', '#FFD98A'] },
  tracks: [
    {
      name: 'Long Way Home',
      bpm: 126,
      key: 'Ab major',
      progression: ['Db2 Ab3 Db4 F4 C5', 'F1 Ab3 C4 F4 C5', 'Ab1 Ab3 C4 Eb4 C5', 'Eb2 G3 Bb3 Eb4 Bb4'],
      groove,
      drop
    }
  ]
};
