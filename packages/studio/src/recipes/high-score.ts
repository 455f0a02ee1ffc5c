/** The arcade's prizes, on the sounds of an old games console. This first track is chip house in C major. */
import { ARCADE_PACK_ID } from 'shared';

import * as band from '../instruments';
import * as fx from '../score';
import { hit, pad, padAs, play, type Recipe, withFill } from '../score';
import { finalBoss } from './high-score-final-boss';

const blipKick = band.kick({ seconds: 0.18, punchHz: 190, punchS: 0.03, knock: 0, snap: 0.2, drive: 2.5 });
const powerKick = band.kick({ seconds: 0.26, punchHz: 450, punchS: 0.015, knock: 0.2, snap: 0.4, drive: 1.6 });
const noiseSnare = band.snare({ hz: 262, body: 0.4, bodyS: 0.02, wiresHz: 1300, wiresS: 0.05, drive: 1 });
const clap = band.clap({ hz: 1550, hands: 3, gapS: 0.017, tailS: 0.04 });
const openHat = band.hat({ decayS: 0.058, hz: 12_500, metal: 0 });
const closedHat = band.hat({ decayS: 0.012, hz: 9000, metal: 0 });
const square = band.chip({ wave: 'square', cutoffHz: 7000 });
const chip = band.chip({ vibrato: 0.25 });

const groove = {
  kick: pad('Blip kick', hit(blipKick), fx.crush(10)),
  snare: pad('Noise snare', hit(noiseSnare), fx.crush(7)),
  hat: pad('Open hat', hit(openHat)),
  stab: pad('Coin', play(square, 'Xx-............. G5 C6'), fx.echo(0.5, -14, 0.3)),
  voice: pad('Jump', play(band.chip({ slideS: 0.09 }), 'X~--............ G4 G5'), fx.room(-12)),
  fx: pad(
    'Level up',
    play(
      square,
      'oooooooooooooooo C4 E4 G4 C5 D4 G4 A4 D5 E4 G4 C5 E5 G4 C5 E5 G5 | xxxxxxxxXXXXXXXX C5 E5 G5 C6 D5 G5 A5 D6 E5 G5 C6 E6 G5 C6 E6 G6'
    ),
    fx.plate(-12)
  ),
  bass: pad(
    'Walk bass',
    play(
      band.withSub(band.transposed(band.chip({ wave: 'square', cutoffHz: 2200 }), 12)),
      "X.x.X.xx..x.X.x. R R' R R' R R' R R' | X.x.X.xx..x.x.x. R R' R R' R R' 1,, 2,,"
    )
  ),
  chords: pad(
    'Chip arp',
    play(band.chip({ releaseS: 0.008 }), "Xxxxxx..xxxx..xxXxxxxx..xxxxxx.. 1' 2' 3'"),
    fx.highCut(5000),
    fx.echo(0.75, -11),
    fx.duck(0.35)
  ),
  lead: pad(
    'Player one',
    play(
      chip,
      `X-.xx-x-x--..... E5 G5 C6 G5 A5
       X-.xx-x-........ G5 E5 B4 E5
       X-.xx-x-x--..... F5 A5 C6 A5 D6
       X-.xx-x-........ B5 A5 G5 D5`
    ),
    fx.echo(0.75, -11),
    fx.room(-12)
  ),
  beat: pad(
    'Stage one',
    play(noiseSnare, withFill('.X.X', '....X.....x.X.xx'), -3),
    play(blipKick, 'XXXX'),
    fx.crush(7),
    play(closedHat, '..xx..x...xx..x.', -9)
  ),
  beat2: pad(
    'Side scroll',
    play(noiseSnare, '....X..x....X... | ....X..x.x..X.22', -3),
    play(blipKick, 'X.x.....X.x..... | X.x.....x.X.....'),
    fx.crush(7),
    play(openHat, 'xoxoxoxo', -10)
  ),
  tops: pad(
    'Pixels',
    play(band.panned(closedHat, -0.5), 'X.xxX.x.X.xxX2x.'),
    play(band.panned(openHat, 0.5), '...x.... | ...x...x', -2)
  )
};

const drop = {
  kick: pad('Power kick', hit(powerKick)),
  snare: pad('Clap', hit(clap), fx.crush(5), fx.room(-11)),
  hat: pad('Closed hat', hit(closedHat)),
  stab: pad('Extra life', play(square, 'Xxxxx-.......................... C5 G5 E5 A5 C6'), fx.plate(-12)),
  voice: pad('Pew', play(band.chip({ scoop: 24, scoopS: 0.014, sustain: 0.2 }), 'X....... C5'), fx.echo(0.25, -9)),
  fx: pad('Explosion', hit(band.impact({ seconds: 1.3, boom: 0.3, fromHz: 4000, toHz: 300 })), fx.crush(20)),
  bass: pad(
    'Turbo bass',
    play(
      band.withSub(band.chip({ voices: 2, octave: 0.6, drive: 3, cutoffHz: 2600 })),
      withFill(".xX.xxX..xX.xX.x R R' R R R' R R' R R' R", ".xX.xxX..xxxxxxx R R' R R R' G1 A1 B1 D2 G2 D2 B1")
    ),
    fx.duck(0.5)
  ),
  chords: pad(
    'Star power',
    play(band.supersaw({ wave: 'square', voices: 4, cents: 12, releaseS: 0.04 }), "X-.X-.X-..x.X-x. *+1'"),
    fx.plate(-12),
    fx.duck(0.6)
  ),
  lead: pad(
    'Victory',
    play(
      band.chip({ wave: 'square', voices: 3, spread: 0.6, vibrato: 0.3, cutoffHz: 6500 }),
      `X--x--x-x-xxx-x- G5 C6 E6 D6 C6 D6 E6 C6
       X--x--x---xxx-x- B5 G5 E5 E5 G5 B5 G5
       X--x--x-x-xxx-x- A5 C6 F6 E6 D6 C6 A5 C6
       X-----x-x~--xxxx D6 B5 D6 G6 D6 B5 A5 F5`
    ),
    fx.echo(0.75, -11),
    fx.plate(-12),
    fx.duck(0.3)
  ),
  beat: pad(
    'Bonus round',
    play(clap, '.X.X', -3),
    play(band.handDrum({ bend: 1.2, slap: 0 }), withFill('.', '..........xxx.xx G4 E4 C4 A3 G3'), -4),
    fx.crush(5),
    play(powerKick, 'XXXX'),
    play(openHat, '..X..oX...X..oX.', -8)
  ),
  beat2: padAs(
    'build',
    'Countdown',
    play(noiseSnare, 'x.x. | xxxx T:3 | x.xxx.xxx.xxx.xx T:6 | xxxxxxxx4444.... T:12', -1, fx.crush(6), fx.swell(-6)),
    play(powerKick, 'X.X. | XXXX | XXXX | XXXX')
  ),
  tops: pad(
    'Combo',
    play(band.panned(closedHat, 0.4), 'xxXx2xXxxxXx33Xx'),
    play(band.panned(band.hat({ decayS: 0.13, hz: 8000, metal: 0 }), -0.4), 'x... | x..x', -2),
    fx.echo(0.5, -12)
  )
};

export const highScore: Recipe = {
  id: ARCADE_PACK_ID,
  name: 'High Score',
  description: 'Coins, lasers and square-wave heroics. Two tracks that cannot be bought: win them in the arcade.',
  genre: 'electro-house',
  priceCoins: 0,
  weeksOld: 15,
  cover: { motif: 'sprite', palette: ['#0A0A14', '#B45CFF', '#7CFF86'] },
  tracks: [
    {
      name: 'Insert Coin',
      bpm: 124,
      key: 'C major',
      progression: ['C2 C4 E4 G4', 'E1 B3 E4 G4', 'F1 C4 F4 A4', 'G1 B3 D4 G4'],
      groove,
      drop
    },
    finalBoss
  ]
};
