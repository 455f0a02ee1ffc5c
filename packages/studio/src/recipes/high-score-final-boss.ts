/** High Score's second track, in D harmonic minor: a castle organ, then a baroque chase over a crushed wobble. */
import * as band from '../instruments';
import * as fx from '../score';
import { hit, pad, padAs, play, type Track, withFill } from '../score';

const stompKick = band.kick({ seconds: 0.38, punchHz: 240, punchS: 0.036, knock: 0.1, snap: 0.3, drive: 1.4 });
const bossKick = band.kick({
  seconds: 0.2,
  punchHz: 500,
  punchS: 0.01,
  knockHz: 294,
  knock: 1,
  clickHz: 4500,
  drive: 5
});
const boneSnare = band.snare({ hz: 587, body: 0.6, bodyS: 0.02, wiresHz: 1800, wiresS: 0.03, drive: 2 });
const blastSnare = band.snare({ hz: 175, body: 0.5, bodyS: 0.07, wiresHz: 1100, wiresS: 0.1, drive: 3 });
const openHat = band.hat({ decayS: 0.095, hz: 8400, metalHz: 1170, metal: 1 });
const closedHat = band.hat({ decayS: 0.027, hz: 10_400, metalHz: 1170, metal: 1 });
const organ = band.organ({ ring: 6, releaseS: 0.1 });
const harpsichord = band.chip({ wave: 'saw', octave: 0.6, decayS: 0.1, sustain: 0.15, cutoffHz: 7000 });

const groove = {
  kick: pad('Stomp', hit(stompKick), fx.crush(14)),
  snare: pad('Bones', hit(boneSnare), fx.crush(5), fx.room(-10)),
  hat: pad('Open hat', hit(openHat)),
  stab: pad('Organ hit', play(organ, 'X... D4+A4+D5+F5'), fx.plate(-8)),
  voice: pad(
    'Evil laugh',
    play(band.singer({ size: 1.2, breath: 0.4, scoop: 2 }), 'X.x.x-.......... A3:a F3:a D3:ao'),
    fx.crush(8),
    fx.plate(-10)
  ),
  fx: pad(
    'Warning',
    play(band.riser({ tone: 3, octaves: 1.5, fromHz: 700, toHz: 4000, pulsesPerBeat: 1 }), 'x D4 | -'),
    fx.crush(6)
  ),
  bass: pad(
    'Dungeon bass',
    play(
      band.withSub(band.chip({ cutoffHz: 1400 }), 0.55),
      withFill("X.xxX.xxX.xxX.x. R R R R R R R R R R' R", 'X.xxX.xxx.x.x.x. R R R R R R A1 Bb1 C#2 E2')
    )
  ),
  chords: pad('Castle organ', play(organ, 'X-----------x-x- *'), fx.crush(3), fx.hall(-8)),
  lead: pad(
    'Haunting',
    play(
      band.chip({ wave: 'square', vibrato: 0.45, cutoffHz: 4000, sustain: 0.8 }),
      `xxX-----x-x-.... A5 G5 A5 F5 D5
       xxX-----........ Bb5 A5 Bb5
       xxX-----x-x-.... D6 C#6 D6 Bb5 F5
       X--x--x---...... E5 G5 C#5`
    ),
    fx.echo(1, -10),
    fx.plate(-10)
  ),
  beat: pad(
    'March',
    play(boneSnare, withFill('....X.xx....X...', '....X.xx..xxX.22'), -3, fx.room(-9)),
    play(stompKick, 'X.X.'),
    fx.crush(5),
    play(closedHat, 'xoxoxoxo', -10)
  ),
  beat2: pad(
    'Footsteps',
    play(blastSnare, '..X.', -2),
    play(stompKick, 'X..x............ | X..x.......x..x.'),
    fx.crush(9),
    play(closedHat, '..x.x..x..xx', -10)
  ),
  tops: pad(
    'Torches',
    play(band.panned(closedHat, 0.4), 'X..xX..xX..xXxxx | X..xX..xX.3.X.3.'),
    play(band.panned(openHat, -0.4), '.x.. | ...x', -3)
  )
};

const drop = {
  kick: pad('Boss kick', hit(bossKick)),
  snare: pad('Blast', hit(blastSnare), fx.crush(6)),
  hat: pad('Closed hat', hit(closedHat)),
  stab: padAs(
    'bassHit',
    'Roar',
    play(band.withSub(band.growl({ index: 9, size: 1.4 })), 'X--..... T:oaau'),
    fx.crush(10)
  ),
  voice: pad(
    'Fireball',
    play(harpsichord, 'Xxxxxx.......................... D6 A5 F5 D5 A4 D4'),
    fx.echo(0.5, -10, 0.3)
  ),
  fx: pad(
    'Game over',
    hit(band.impact({ seconds: 2.5, zap: 0.8, boom: 0.4, fromHz: 6000, toHz: 250 })),
    fx.crush(15),
    fx.plate(-10)
  ),
  bass: pad(
    'Boss wobble',
    play(
      band.withSub(band.wobble({ wave: 'pulse', cutoffHz: 240, q: 5 })),
      "xxxx R:2 R:4 R:2 R':3 | xxxx R:2 R:3 R':4 R:6"
    ),
    fx.crush(11),
    fx.duck(0.6, 'xxxx', 0.35)
  ),
  chords: pad(
    'Battle stabs',
    play(band.supersaw({ wave: 'pulse', voices: 4, cents: 14, releaseS: 0.03 }), "X.xxX-..X.xxX-x. *+1'"),
    fx.plate(-11),
    fx.duck(0.4)
  ),
  lead: pad(
    'The chase',
    play(
      harpsichord,
      `XxxxXxxxXxxxXxxx D6 A5 F5 A5 E6 A5 F5 A5 F6 A5 E6 A5 D6 A5 C#6 A5
       XxxxXxxxXxxxXxxx D6 Bb5 G5 Bb5 E6 Bb5 G5 Bb5 G6 Bb5 F6 Bb5 E6 Bb5 D6 Bb5
       XxxxXxxxXxxxXxxx D6 Bb5 F5 Bb5 F6 Bb5 F5 Bb5 D6 F5 Bb5 F5 A5 F5 G5 F5
       XxxxXxxxXxxxX--- E5 A5 C#6 E6 G6 F6 E6 D6 C#6 Bb5 A5 G5 A5`
    ),
    fx.highCut(5000),
    fx.echo(0.75, -13),
    fx.plate(-12),
    fx.duck(0.3)
  ),
  beat: pad(
    'Boss fight',
    play(blastSnare, withFill('.X.X', '....X...X.X.XxXx'), -2, fx.crush(6)),
    play(bossKick, 'X...X...X..xX... | X...X..xX...X.x.'),
    play(openHat, '.x.x.x.x', -9)
  ),
  beat2: pad(
    'Last life',
    play(boneSnare, withFill('.X.X.X.X', '..X...X.xxxx2222'), -3, fx.crush(4)),
    play(bossKick, 'X...Xx..X...Xx..'),
    play(closedHat, 'xxxxxxxx', -9)
  ),
  tops: pad(
    'Swords',
    play(band.panned(band.hat({ decayS: 0.15, hz: 7200, metalHz: 980, metal: 1 }), -0.4), 'X..X..X.X..X..X.'),
    play(band.panned(closedHat, 0.5), '.xx.xx.x.xx.xx.2', -3)
  )
};

export const finalBoss: Track = {
  name: 'Final Boss',
  bpm: 146,
  key: 'D harmonic',
  progression: ['D2 D4 F4 A4', 'G1 D4 G4 Bb4', 'Bb1 D4 F4 Bb4', 'A1 C#4 E4 A4'],
  groove,
  drop
};
