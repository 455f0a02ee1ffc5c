/** Hardstyle in G sharp minor: reverse bass and screeches, then distorted kicks pitched under an anthem. */
import * as band from '../instruments';
import * as fx from '../score';
import { hit, pad, padAs, play, type Recipe, withFill } from '../score';

const tok = band.kick({ seconds: 0.21, punchHz: 300, punchS: 0.012, knockHz: 620, knock: 0.7, snap: 0.6, drive: 4 });
const hardKick = band.hardKick();
const clap = band.clap({ hz: 1750, hands: 3, gapS: 0.009, tailS: 0.06, air: -1 });
const snare = band.snare({ hz: 277, body: 1, bodyS: 0.055, wiresHz: 2000, wiresS: 0.06, drive: 4.5 });
const openHat = band.hat({ decayS: 0.075, hz: 7400, metalHz: 480, metal: 0.9 });
const closedHat = band.hat({ decayS: 0.035, hz: 7800, metalHz: 480, metal: 0.9 });
const screech = band.acid({
  voices: 3,
  cents: 20,
  spread: 0.5,
  cutoffHz: 1100,
  q: 5,
  sweepOctaves: 1.3,
  drive: 7,
  scoop: -4,
  scoopS: 0.01
});
const anthem = band.supersaw({ cents: 30, drive: 1.6, scoop: -1, scoopS: 0.015, cutoffHz: 8000 });

const groove = {
  kick: pad('Tok', hit(tok)),
  snare: pad('Clap', hit(clap), fx.room(-9)),
  hat: pad('Open hat', hit(openHat)),
  stab: pad('Screech', play(screech, 'X... G#4'), fx.plate(-10)),
  voice: pad(
    'Anvil',
    play(band.fm({ ratio: 7, index: 1.3, indexS: 0.06, decayS: 0.16, releaseS: 0.4 }), 'X... G#4+D#5'),
    fx.room(-6)
  ),
  fx: pad(
    'Furnace',
    play(band.riser({ tone: 2, octaves: 2.5, fromHz: 500, toHz: 5000, pulsesPerBeat: 3 }), 'x G#3 | -'),
    fx.drive(2),
    fx.plate(-10)
  ),
  bass: pad(
    'Reverse bass',
    play(
      band.withSub(
        band.sawBass({
          voices: 1,
          octave: 0.9,
          cutoffHz: 1500,
          sweepOctaves: -3,
          q: 3,
          drive: 7,
          attackS: 0.09,
          sustain: 1
        })
      ),
      withFill('.x--.x--.x--.x-- R', ".x--.x--.x--.x~- R R R R R'")
    ),
    fx.duck(0.9, 'xxxx', 0.5)
  ),
  chords: pad(
    'Cathedral',
    play(band.organ({ ring: 8, attackS: 0.04, releaseS: 0.2, bright: 0.7 }), 'x *'),
    fx.chorus(),
    fx.hall(-6),
    fx.duck(0.6)
  ),
  lead: pad(
    'Screeches',
    play(
      screech,
      `..x-..x-.xx.x~-- G#4 G#4:0.4 G#4 G#4 G#4:0.6 B4
       ..x-..x-........ G#4 G#4:0.7
       ..x-..x-.xx.x~-- F#4 F#4:0.4 F#4 F#4 F#4:0.6 C#5
       ..x-..x-3333.... D#4 D#4:0.7 D#5 D#5 F#5 F#5`
    ),
    fx.echo(0.75, -11),
    fx.plate(-11),
    fx.duck(0.4)
  ),
  beat: pad(
    'Hammer',
    play(clap, '.X.X', -4, fx.plate(-12)),
    play(tok, withFill('XXXX', 'X...X...X.X.XxXx')),
    play(closedHat, '.X.X.X.X', -9)
  ),
  beat2: pad(
    'War drums',
    play(snare, '..X. | ......X..oxx', -3),
    play(band.handDrum({ decayS: 0.14, bend: 0.7, slap: 0.6 }), '...x.x...x.x D#3 B2 G#2 G#2', -4),
    fx.hall(-10),
    play(tok, 'X.xX........ | X.xX.x......'),
    play(openHat, 'xxxx', -11)
  ),
  tops: pad(
    'Chains',
    play(band.panned(closedHat, 0.4), 'x.Xxx.Xxx.XxxxX.'),
    play(band.panned(openHat, -0.4), '...x | .x.x', -2)
  )
};

const drop = {
  kick: padAs('hardKick', 'Hard kick', hit(hardKick)),
  snare: pad('Snare', hit(snare), fx.room(-10)),
  hat: pad('Closed hat', hit(closedHat)),
  stab: pad('Anthem stab', play(anthem, 'X... G#3+G#4+B4+D#5'), fx.plate(-7)),
  voice: padAs(
    'hardKick',
    'High kick',
    play(band.hardKick({ drive: 24, fromHz: 1200, toHz: 600, sub: 1 }), 'X... D#2')
  ),
  fx: pad(
    'Forge',
    hit(band.impact({ seconds: 1.9, boom: 0.6, fromHz: 7000, toHz: 1400, q: 4 })),
    fx.drive(2),
    fx.hall(-9)
  ),
  bass: pad(
    'Kick tails',
    play(
      band.hardKick({ punch: 0.5, sub: 1.1 }),
      'XXXX R | X-X-X-xx R | XXXX R | X---X---X-X-xxxx R R R R R R F#2 F#2'
    ),
    fx.duck(0.6, 'xxxx', 0.22)
  ),
  chords: pad(
    'Power saws',
    play(band.supersaw({ voices: 5, cents: 26 }), 'X-xX-xX-xX-x *'),
    fx.hall(-9),
    fx.duck(0.75)
  ),
  lead: pad(
    'Anthem',
    play(
      anthem,
      `X-xX-xX-xX-x G#5 G#5 D#5 G#5 B5 A#5 G#5 D#5
       X-xX-xX--X-x G#5 G#5 E5 G#5 B5 C#6 B5
       X-xX-xX-xX-x A#5 A#5 F#5 A#5 C#6 B5 A#5 F#5
       X--X-xX--xxx D#6 C#6 B5 A#5 F#5 G#5 A#5`
    ),
    fx.echo(1, -11),
    fx.hall(-7),
    fx.duck(0.55)
  ),
  beat: pad(
    'Drop beat',
    play(clap, 'xXxX', -4),
    play(snare, withFill('.x.x', '....x...x.x.xxxx'), -6),
    fx.plate(-12),
    play(tok, 'XXXX | X-X-X-xx | XXXX | X...X...X.X.xxxx'),
    play(openHat, '.x.x.x.x', -8)
  ),
  beat2: padAs(
    'build',
    'Kick roll',
    play(
      band.hardKick({ drive: 8, sub: 2 }),
      'XXXX | XXXX | XXXXXXXX | XXXXXXXXXXXX.... T T T T B1 B1 B1 B1 C#2 C#2 D#2 D#2'
    ),
    play(snare, '.x.x | xxxx T:1 | xxxxxxxxxxxx T:3 | 222222222X.. T:6', -1, fx.plate(-10), fx.swell(-8))
  ),
  tops: pad(
    'Hard ride',
    play(band.hat({ decayS: 0.19, hz: 7000, metalHz: 660, metal: 0.6 }), 'XXXX'),
    play(band.panned(closedHat, -0.5), '..x..x..x..x | ..x..x..xxxx', -2),
    fx.room(-7)
  )
};

export const anvil: Recipe = {
  id: 'anvil',
  name: 'Anvil',
  description: 'Reverse bass and screeches, then distorted kicks that carry the tune under a galloping anthem.',
  genre: 'harder-styles',
  priceCoins: 250,
  weeksOld: 7,
  cover: { motif: 'shards', palette: ['#160505', '#E8261C', '#FFB02E'] },
  tracks: [
    {
      name: 'Anvil',
      bpm: 150,
      key: 'G# minor',
      progression: ['G#1 B3 D#4 G#4', 'E1 B3 E4 G#4', 'F#1 A#3 C#4 F#4', 'D#2 A#3 D#4 F#4'],
      groove,
      drop
    }
  ]
};
