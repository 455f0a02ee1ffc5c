/** Glitch hop in E dorian, heavily swung: clav funk, then a new bass sound on every eighth. */
import * as band from '../instruments';
import * as fx from '../score';
import { hit, pad, padAs, play, type Recipe, withFill } from '../score';

const boomBap = band.kick({
  seconds: 0.24,
  punchHz: 170,
  punchS: 0.034,
  knockHz: 220,
  knock: 0.8,
  clickHz: 1400,
  snap: 0.6,
  drive: 2
});
const crunchKick = band.kick({
  seconds: 0.31,
  punchHz: 290,
  punchS: 0.025,
  knockHz: 660,
  knock: 0.4,
  snap: 0.5,
  drive: 3
});
const funkSnare = band.snare({ hz: 220, body: 0.9, bodyS: 0.03, wiresHz: 1500, wiresS: 0.04, drive: 2.8 });
const fatSnare = band.snare({ hz: 147, body: 0.8, bodyS: 0.05, wiresHz: 3100, wiresS: 0.05, drive: 4 });
const openHat = band.hat({ decayS: 0.048, hz: 6000, metalHz: 430, metal: 0.7 });
const closedHat = band.hat({ decayS: 0.036, hz: 10_500, metalHz: 270, metal: 1 });
const clav = band.pluck({
  wave: 'pulse',
  voices: 1,
  spread: 0,
  cutoffHz: 1300,
  q: 3.5,
  sweepOctaves: 2,
  decayS: 0.1,
  releaseS: 0.02
});
const talker = band.withSub(band.growl({ index: 4, fold: 1.6, size: 1.05 }));
const horns = band.brass({ cutoffHz: 2000 });

const groove = {
  kick: pad('Boom kick', hit(boomBap)),
  snare: pad('Funk snare', hit(funkSnare), fx.room(-10)),
  hat: pad('Open hat', hit(openHat)),
  stab: pad('Horn stab', play(horns, 'X....... G4+B4+D5+F#5'), fx.room(-7)),
  voice: pad(
    'Scratch',
    play(
      band.singer({ breath: 0.9, scoop: 0, vibrato: 0, releaseS: 0.01 }),
      'Xx.X-........................... B4:ai E4:ia B4:aei'
    ),
    fx.crush(4),
    fx.room(-10)
  ),
  fx: pad('Wind up', play(band.riser({ tone: 1.5, octaves: 2, toHz: 3500, pulsesPerBeat: 2.5 }), 'x E3'), fx.crush(9)),
  bass: pad(
    'Slap bass',
    play(
      band.withSub(band.sawBass({ cutoffHz: 520, drive: 3, q: 4, sweepOctaves: 3, sweepS: 0.08 })),
      `X-.x..X.o.x~.oX. R R R' R G1 A1 A1 B1
       X-.x..X.o.x-.xx. R R R' R G2 E2 F#2
       X-.x..X.o.x~.oX. R R R' R B1 D2 D2 E2
       X-.x..X..xx.xxx. R R R' A2 F#2 D2 B1 G1`
    )
  ),
  chords: pad(
    'Clav',
    play(clav, 'X.ox.oX..ox.Xo.o 2+3+4 1 2+3 1 *:0.6 1 3+4 *:0.8 1 1'),
    fx.phaser(4, 700, 3000),
    fx.room(-9)
  ),
  lead: pad(
    'Whistle',
    play(
      band.chip({ wave: 'triangle', vibrato: 0.4, slideS: 0.05, sustain: 0.9, drive: 2 }),
      `X~-x.xx-........ A5 B5 G5 E5 G5
       X~-x.xx-........ B5 C#6 A5 G5 E5
       X~-x.xx-........ A5 B5 D6 E6 D6
       X-.xx~--........ B5 A5 F#5 D5`
    ),
    fx.echo(0.75, -12),
    fx.plate(-12)
  ),
  beat: pad(
    'Strut',
    play(funkSnare, withFill('....X..o.o..X...', '....X..o.o..X3.x'), -1, fx.room(-10)),
    play(boomBap, 'X..x......X..... | X..x....x.X..x..'),
    play(closedHat, 'x.xox.x.x.xox.xo', -9)
  ),
  beat2: pad(
    'Faulty',
    play(funkSnare, '....X.....4.X... | ..3.X..o....X.44 T:7 T T T T:5 T:9', -2),
    play(boomBap, 'X.2....x.x...... | X.....xx..2.....'),
    play(closedHat, '.x3.x..4x.x..x2.', -8),
    fx.crush(6),
    fx.tapeStop(1)
  ),
  tops: pad(
    'Spare parts',
    play(band.panned(closedHat, 0.5), 'X.o3..Xo.4.oX.oo | X.o..3Xo.o4.X2.o'),
    play(band.panned(openHat, -0.5), '.....x.. | .x.....x', -2),
    fx.room(-12)
  )
};

const drop = {
  kick: pad('Crunch kick', hit(crunchKick), fx.crush(8)),
  snare: pad('Fat snare', hit(fatSnare), hit(band.clap({ hz: 1700 }), -4), fx.room(-11)),
  hat: pad('Closed hat', hit(closedHat)),
  stab: padAs('bassHit', 'Wow', play(talker, 'X... T:oau')),
  voice: pad(
    'Stutter',
    play(
      band.singer({ size: 0.9, scoop: 0, releaseS: 0.005, attackS: 0.002 }),
      'X.X.X.X---...................... E4:a E4:a G4:e B4:io'
    ),
    fx.crush(7),
    fx.room(-9)
  ),
  fx: pad(
    'Crash test',
    hit(band.impact({ seconds: 1.1, boomS: 0.14, zap: 0.2, toHz: 500 })),
    fx.crush(12),
    fx.echo(0.25, -6, 0.6)
  ),
  bass: pad(
    'Talking bass',
    play(talker, "X-......x-...x-. R:oa R:iu R':ai | X-.x....x--..... R:oa R:i R:uaou"),
    play(
      band.withSub(band.wobble({ cutoffHz: 280, drive: 5 })),
      "..x-......x-.... R:4 R':6 | ......x-....x--- R':4 R:3"
    ),
    play(
      band.withSub(band.fm({ ratio: 5, index: 5, indexS: 0.05, tine: 0, releaseS: 0.02 })),
      ".....x.x.......3 R' R'' R' | .....x.....x.... R'",
      -2,
      fx.crush(8)
    ),
    play(band.withSub(band.reese({ drive: 7, cutoffHz: 2400, scoop: 7 })), '......x......... R | .', -2),
    fx.tapeStop(0.75),
    fx.duck(0.5, 'x...x.....x.x...', 0.3)
  ),
  chords: pad('Horn section', play(horns, 'X-....x..x...... * | ...x..X-....x.22 *'), fx.plate(-12), fx.tapeStop(0.75)),
  lead: pad(
    'Talk box',
    play(
      band.singer({ size: 1.05, breath: 0, vibrato: 0.4, releaseS: 0.02 }),
      `........x.xx~-x. E4:ua G4:i A4:oa B4 D5:au
       ........x-3.x~-. C#5:uai A4:a G4:oa E4
       ........x.xx~-x. G4:ua B4:i D5:oa E5 D5:au
       ........xx44x~-- B4:i A4:o F#4:a F#4:a D4:uai B4`
    ),
    fx.drive(3),
    fx.echo(0.5, -13),
    fx.room(-10)
  ),
  beat: pad(
    'Heavy strut',
    play(fatSnare, withFill('....X.......X..o', '....X....x..X.33'), 0),
    play(band.clap({ hz: 1700 }), '.X.X', -6),
    fx.room(-10),
    play(crunchKick, 'X..X......X..... | X..X...x..X.....'),
    play(openHat, 'xoxoxoxo', -9)
  ),
  beat2: padAs(
    'build',
    'Malfunction',
    play(
      fatSnare,
      '.X.X | x..x..x.x..x.x.x T:2 | x.2.x.3.x.2.x.4. T:5 | 2222333344444444 T:8',
      -1,
      fx.crush(5),
      fx.swell(-6)
    ),
    play(crunchKick, 'X..X....X..X.... | XXXX | XXXX | XXXXXXXX'),
    fx.tapeStop(1.5)
  ),
  tops: pad(
    'Ratchet',
    play(band.panned(band.shaker({ hz: 8200, attackS: 0.003, decayS: 0.012 }), -0.4), 'xoX4xoXoxo3oxoX2'),
    play(band.panned(band.hat({ decayS: 0.1, hz: 8500, metalHz: 760 }), 0.4), 'x..x..x......... | x..x..x...x.....', -2)
  )
};

export const looseScrews: Recipe = {
  id: 'loose-screws',
  name: 'Loose Screws',
  description: 'Swung robot funk: clav, horns and a talking bass that stutters, crunches and grinds to a halt.',
  genre: 'glitch-hop',
  priceCoins: 200,
  weeksOld: 12,
  cover: { motif: 'slices', palette: ['#1B0B2E', '#FF9F1C', '#2EF2E0'] },
  tracks: [
    {
      name: 'Loose Screws',
      bpm: 108,
      key: 'E dorian',
      swing: 0.3,
      progression: ['E1 G3 D4 F#4 B4', 'A1 G3 C#4 E4 B4', 'G1 G3 D4 F#4 B4', 'B1 A3 D4 F#4 B4'],
      groove,
      drop
    }
  ]
};
