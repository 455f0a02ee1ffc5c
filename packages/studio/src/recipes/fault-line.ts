/** Dubstep in E phrygian: a slow wobble and a skank, then growls that call and answer. */
import * as band from '../instruments';
import * as fx from '../score';
import { hit, pad, padAs, play, type Recipe, withFill } from '../score';

const deepKick = band.kick({ seconds: 0.4, punchHz: 190, punchS: 0.028, knockHz: 250, clickHz: 1800 });
const punchKick = band.kick({ seconds: 0.19, punchHz: 330, punchS: 0.017, clickHz: 5000, snap: 0.9, drive: 2.4 });
const crack = band.snare({ hz: 247, bodyS: 0.03, wiresHz: 1900, wiresS: 0.045 });
const bigSnare = band.snare({ hz: 165, body: 1, bodyS: 0.06, wiresHz: 2600, wiresS: 0.11, drive: 3 });
const openHat = band.hat({ decayS: 0.085, hz: 6800, metalHz: 260 });
const closedHat = band.hat({ decayS: 0.028, hz: 7000, metalHz: 260, metal: 0.4 });
const skank = band.organ({ ring: 0.4, bright: 1.2 });
const growl = band.withSub(band.growl());

const groove = {
  kick: pad('Deep kick', hit(deepKick)),
  snare: pad('Crack', hit(crack), fx.plate(-16)),
  hat: pad('Open hat', hit(openHat)),
  stab: padAs(
    'bassHit',
    'Wub',
    play(band.withSub(band.wobble({ wave: 'square', cutoffHz: 380, drive: 6 })), 'X-...... T:2')
  ),
  voice: pad(
    'Dub siren',
    play(band.chip({ wave: 'square', scoop: -12, scoopS: 0.008, cutoffHz: 3500 }), 'X............... B5'),
    fx.echo(0.75, -6, 0.33)
  ),
  fx: pad('Pressure', play(band.riser({ pulsesPerBeat: 2, tone: 0.9, fromHz: 250, toHz: 5000, q: 3 }), 'x E3 | -')),
  bass: pad(
    'Wobble',
    play(
      band.withSub(band.wobble()),
      `x-xx R:1 R:2 R:1
       xxxx R:1 R:3 G1:2 F1:2
       x-xx R:1 R:2 B1:3
       xxxx R:2 R:1 R:3 G1:4`
    ),
    fx.duck(0.6, 'x.x.', 0.35)
  ),
  chords: pad('Skank', play(skank, '....X.......X... * | ....X.......X.o. *'), fx.echo(0.75, -6, 0.5), fx.plate(-10)),
  lead: pad(
    'Melodica',
    play(
      band.chip({ voices: 2, cents: 6, cutoffHz: 2800, attackS: 0.02, sustain: 0.9, vibrato: 0.2 }),
      `X--x--x-x---.... B4 E5 F5 E5
       x--x--x-----.... G5 F5 E5
       X--x--x-x---.... C5 E5 G5 E5
       x--x--x---...... A5 G5 F5`
    ),
    fx.echo(0.75, -9),
    fx.hall(-11)
  ),
  beat: pad(
    'Half step',
    play(crack, withFill('..X.', '........X....o.x'), 0, fx.plate(-9)),
    play(deepKick, 'X... | X.........x..... | X..x............ | X.....x.........'),
    play(closedHat, '..x..ox..x.o | ..x..o..xx.x', -8)
  ),
  beat2: pad(
    'Steppers',
    play(band.rim({ hz: 1300 }), '...o....X..o..o.', -5, fx.echo(0.75, -9)),
    play(deepKick, withFill('XxXx', 'X...x...X..x..x.')),
    play(openHat, '.x.o.x.o', -9)
  ),
  tops: pad(
    'Skitter',
    play(band.panned(closedHat, 0.4), 'x.ox.o..ox.o | x.ox.o...xox'),
    play(band.shaker({ hz: 8500 }), '.x.x', -3),
    fx.echo(0.75, -10)
  )
};

const drop = {
  kick: pad('Punch kick', hit(punchKick)),
  snare: pad('Big snare', hit(bigSnare), hit(band.clap(), -6), fx.room(-9)),
  hat: pad('Closed hat', hit(closedHat)),
  stab: padAs('bassHit', 'Yoi', play(growl, 'X--..... T:ioi')),
  voice: pad(
    'Laser',
    play(band.supersaw({ voices: 3, scoop: 14, scoopS: 0.012, drive: 3, octave: 0 }), 'X....... E5'),
    fx.plate(-10)
  ),
  fx: pad('Quake', hit(band.impact({ zap: 0.3, seconds: 2, q: 2.5, toHz: 400 }))),
  bass: pad(
    'Growl',
    play(
      growl,
      `X---x-x-..x-x--- R:uao R:oi R:oi G1:ia R:uaiu
       X--x--x-........ R:oa R:oa F1:iau
       X---x-x-..x-x--- R:uao R:oi R:oi B1:ia R:uaiu
       X--x--x-........ R:oa R:oa R':iau`
    ),
    play(
      band.withSub(band.wobble({ wave: 'square', cutoffHz: 260, q: 4, drive: 5 })),
      `. | ..xx R:3 R':4
       . | ..xx R:4 G1:6`
    ),
    fx.duck(0.7, 'x.x.', 0.3)
  ),
  chords: pad(
    'Saw wall',
    play(band.supersaw({ drive: 1.5 }), "X---....x--..... *+1' | X-.x-...x-...... *+1'"),
    fx.hall(-10),
    fx.duck(0.7, 'x.x.')
  ),
  lead: pad(
    'Alarm',
    play(
      band.chip({ wave: 'saw', voices: 3, spread: 0.6, scoop: -5, scoopS: 0.01, drive: 3, cutoffHz: 5000 }),
      `.........xxx E5 E5 G5
       ......x.xx~- B5 B5 C6 B5
       .........xxx E5 E5 G5
       ......xxx333 C6 A5 F5 F5 F5 F5`
    ),
    fx.echo(1, -12),
    fx.plate(-9)
  ),
  beat: pad(
    'Drop beat',
    play(bigSnare, withFill('..X.', '......X..xxx'), 1, fx.plate(-11)),
    play(punchKick, 'X... | X.....x...X.....'),
    play(openHat, 'xxxx', -9)
  ),
  beat2: padAs(
    'build',
    'Wind-up',
    play(crack, '.x.x | xxxx T:2 | xxxxxxxx T:4 | xxxx2222xxxx.... T:7', -2, fx.plate(-9), fx.swell(-6)),
    play(punchKick, 'XXXX | XXXX | XXXXXXXX | XXXXXX..')
  ),
  tops: pad(
    'Crash ride',
    play(band.hat({ decayS: 0.28, hz: 6500, metalHz: 520, metal: 0.5 }), 'XxXx'),
    play(band.panned(closedHat, -0.5), '..o..o..o.oo', -3),
    fx.room(-8)
  )
};

export const faultLine: Recipe = {
  id: 'fault-line',
  name: 'Fault Line',
  description: 'A sound-system wobble in scene A. In B the ground opens: talking growls and a huge snare.',
  genre: 'dubstep',
  priceCoins: 200,
  weeksOld: 3,
  cover: { motif: 'waves', palette: ['#0B1A0D', '#7CFF4F', '#F5FFE8'] },
  tracks: [
    {
      name: 'Fault Line',
      bpm: 142,
      key: 'E phrygian',
      progression: ['E1 B3 E4 G4', 'E1 B3 D4 G4', 'C2 C4 E4 G4', 'F1 C4 F4 A4'],
      groove,
      drop
    }
  ]
};
