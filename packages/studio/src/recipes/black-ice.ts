/** Trap in F sharp harmonic minor: a cold bell over long 808s, then slides and hat rolls. */
import * as band from '../instruments';
import * as fx from '../score';
import { hit, pad, padAs, play, type Recipe, withFill } from '../score';

const thud = band.kick({ seconds: 0.2, punchHz: 170, punchS: 0.016, knockHz: 280, clickHz: 2200, drive: 2.6 });
const hardThud = band.kick({ seconds: 0.36, punchHz: 260, punchS: 0.014, knockHz: 420, snap: 0.7, drive: 3.5 });
const clap = band.clap({ hz: 1550, hands: 2, gapS: 0.013, tailS: 0.035, air: 1 });
const snare = band.snare({ hz: 370, body: 0.8, bodyS: 0.025, wiresHz: 3600, wiresS: 0.04 });
const tick = band.hat({ decayS: 0.013, hz: 9500, metalHz: 410, metal: 0.85 });
const sizzle = band.hat({ decayS: 0.06, hz: 10_000, metalHz: 410, metal: 0.9 });
const bell = band.fm({ ratio: 4, index: 1.7, indexS: 0.2, decayS: 0.5, releaseS: 0.5 });
const horn = band.brass({ drive: 2.5, cutoffHz: 2200 });

const groove = {
  kick: pad('Thud', hit(thud)),
  snare: pad('Clap', hit(clap), fx.room(-14)),
  hat: pad('Open hat', hit(sizzle)),
  stab: pad('Brass hit', play(horn, 'X... F#3+C#4+F#4+A4'), fx.brighten(3), fx.plate(-12)),
  voice: pad('Hey', play(band.singer({ size: 1.1, breath: 0.4, scoop: 1.5 }), 'X....... C#4:ei'), fx.plate(-8)),
  fx: pad('Siren', play(band.riser({ tone: 1, octaves: 1, toHz: 4000 }), 'x F#4 | -'), fx.plate(-10)),
  bass: pad(
    'Long 808',
    play(
      band.eightOhEight(),
      `X---------x----- R
       X-----x---x---~- R R R C#2
       X---------x----- R
       X-----x---x-~--- R R R G#1`
    )
  ),
  chords: pad(
    'Dark choir',
    play(band.singer({ scoop: 0, attackS: 0.15, releaseS: 0.3 }), 'x *:oa'),
    fx.chorus(),
    fx.hall(-7)
  ),
  lead: pad(
    'Cold bell',
    play(
      bell,
      `X-.x-.x-x-..o... F#5 A5 G#5 F#5 C#5
       X-.x-.x-........ F#5 A5 D5
       X-.x-.x-x-..o... F#5 B5 A5 F#5 D5
       X-.x-.x-........ G#5 E#5 C#5`
    ),
    fx.echo(1.5, -13),
    fx.hall(-11)
  ),
  beat: pad(
    'Trap beat',
    play(clap, withFill('..X.', '........X.....o.'), -1, fx.room(-13)),
    play(thud, 'X.........X..... | X.....x...X.....'),
    play(tick, 'xxxxxxxx | x.x.x.x.x.x.x.22', -8)
  ),
  beat2: pad(
    'Slow creep',
    play(band.rim({ hz: 2100, noisy: 2 }), '..X. | ........X..o..x.', -4, fx.plate(-8)),
    play(thud, 'X..x............ | X.........x.....'),
    play(tick, 'x..x..x..xxx', -10)
  ),
  tops: pad('Triplets', play(band.panned(tick, 0.3), 'Xoo.ooXoo.oo | Xoo.oox22X..'), play(sizzle, '.... | ...x', -4))
};

const drop = {
  kick: pad('Hard kick', hit(hardThud)),
  snare: pad('Snare', hit(snare), fx.room(-14)),
  hat: pad('Tick', hit(tick)),
  stab: padAs('bassHit', '808 dive', play(band.eightOhEight({ drive: 10 }), "X--~---. T' T")),
  voice: pad(
    'Whoa',
    play(band.singer({ size: 1.2, breath: 0.25 }), 'X--~--.......... A3:uoa F#3'),
    fx.drive(2),
    fx.plate(-10)
  ),
  fx: pad('Boom', hit(band.impact({ seconds: 3, boomS: 0.6, boom: 0.3, fromHz: 6000, toHz: 500 })), fx.plate(-10)),
  bass: pad(
    'Gliding 808',
    play(
      band.eightOhEight({ drive: 12, grit: 1.3, topHz: 2800, decayS: 1.3 }),
      `X-----x-~-x--~-- R R R' R C#2
       X--x--x---x-~-~- R R R R A2 F#2
       X-----x-~-x--~-- R R R' R F#2
       X--x--x-~-x~x~-- R R R R' G#2 C#2 E#2 G#1`
    )
  ),
  chords: pad('Horns', play(horn, 'X--...x-..x-.... *+1, | X--x-.x-..x---.. *+1,'), fx.plate(-10)),
  lead: pad(
    'Shrill lead',
    play(
      band.chip({ wave: 'square', voices: 2, scoop: -3, scoopS: 0.012, vibrato: 0.3, cutoffHz: 6000 }),
      `..........x-x-x- C#6 D6 C#6
       x-......x-x-x~-. A5 A5 B5 A5 F#5
       ..........x-x-x- B5 D6 C#6
       x-......22x-x~-. G#5 C#6 C#6 B5 G#5 E#5`
    ),
    fx.echo(0.5, -12),
    fx.plate(-9)
  ),
  beat: pad(
    'Drop beat',
    play(snare, '..X. | ........X......x | ..X. | ........X..x.x22', -2),
    play(clap, '..X.', -5),
    fx.room(-12),
    play(hardThud, 'X.....X...X..... | X..x..X...X.....'),
    play(tick, 'x.x.x.22x.x.x.x. | x.x.x.x.x.33x.x.', -8)
  ),
  beat2: padAs(
    'build',
    'Snare run',
    play(snare, 'xxxx | xxxxxxxxxxxx T:1 | xxxxxxxxxxxxxxxx T:3 | 333333333... T:5', -1, fx.plate(-13), fx.swell(-8)),
    play(hardThud, 'X.X. | X.X. | XXXX | XX..')
  ),
  tops: pad(
    'Hat rolls',
    play(band.panned(tick, -0.3), 'Xoxo22Xo.oX.333X | Xo.oXo44X.22xo22'),
    play(sizzle, '.x...... | .x...x..', -3)
  )
};

export const blackIce: Recipe = {
  id: 'black-ice',
  name: 'Black Ice',
  description: 'A cold bell, a dark choir and 808s that slide, under hats that never sit still.',
  genre: 'trap',
  priceCoins: 150,
  weeksOld: 2,
  cover: { motif: 'peaks', palette: ['#070B14', '#9FDBF5', '#FFFFFF'] },
  tracks: [
    {
      name: 'Black Ice',
      bpm: 140,
      key: 'F# harmonic',
      progression: ['F#1 C#4 F#4 A4', 'D2 D4 F#4 A4', 'B1 D4 F#4 B4', 'C#2 C#4 E#4 G#4'],
      groove,
      drop
    }
  ]
};
