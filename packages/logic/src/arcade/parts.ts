/**
 * What each level plays, in order of difficulty, on the starter's one-shots:
 *
 *   A: 0 kick       1 clap   2 open hat    3 keys stab   4 ooh   5 riser
 *   B: 0 club kick  1 snare  2 closed hat  3 piano stab  4 yeah  5 impact
 *
 * Two thumbs can play all of it, and two beats' rest precede a change of scene.
 */
import type { Bar } from './chart';

/** Four bars, as long as the backing's chords take to come round. */
const phrase = (bar: Bar, fill: Bar = bar): Bar[] => [bar, bar, bar, fill];

const FOUR = { A0: 'xxxx' };
const BACKBEAT = { A0: 'x.x.', A1: '.x.x' };
const OFF_BEAT = { A0: 'xxxx', A2: '.x.x.x.x' };
const HOUSE = { ...OFF_BEAT, A1: '.x.x' };
const CLUB = { B0: 'xxxx', B1: '.x.x', B2: '.x.x.x.x' };
const LAST_A = { A0: 'x...', A2: 'x...' };
const LAST_B = { B0: 'x...', B5: 'x...' };

export const FOUR_ON_THE_FLOOR: Bar[] = [
  ...phrase({ A0: 'x.x.' }),
  ...phrase(FOUR),
  ...phrase(FOUR, { A0: 'xxx.' }),
  { A0: 'x...' }
];

export const BACK_BEAT: Bar[] = [
  ...phrase(BACKBEAT),
  ...phrase(BACKBEAT, { A0: 'x...xx..', A1: '.x.x' }),
  ...phrase({ A0: 'x...xx..', A1: '.x.x' }, { A0: 'x.x.', A1: '..x...xx' }),
  { A0: 'x...' }
];

export const OPEN_HATS: Bar[] = [
  ...phrase({ A0: 'xxxx', A2: '.......x' }),
  ...phrase({ A0: 'xxxx', A2: '...x...x' }, { A0: 'xx..', A1: '..xx' }),
  ...phrase(OFF_BEAT, { A0: 'xx..', A2: '.x.x....', A1: '....x.xx' }),
  LAST_A
];

export const KEYS: Bar[] = [
  ...phrase({ A0: 'xxxx', A3: '...x....' }, { A0: 'xxx.', A4: '...x' }),
  ...phrase(
    { A0: 'xxxx', A3: '.x.x...x' },
    { A0: 'xxx.', A3: '.x.x....', A4: '...x' }
  ),
  ...phrase(
    { ...BACKBEAT, A3: '.x.x...x' },
    { ...BACKBEAT, A3: '.x.x....', A4: '.......x' }
  ),
  ...phrase(
    { ...BACKBEAT, A3: '.x.x.x.x' },
    { A0: 'x.x.', A3: '.x.x....', A4: '.x.x' }
  ),
  { A0: 'x...', A4: 'x...' }
];

export const BOTH_THUMBS: Bar[] = [
  ...phrase({ ...FOUR, A1: '.x.x' }),
  ...phrase(
    { ...FOUR, A1: '.x.x', A2: '.......x' },
    { ...FOUR, A1: '..x...xx' }
  ),
  ...phrase(
    { ...FOUR, A1: '.x.x', A3: '...x...x' },
    { A0: 'xxx.', A1: '.x..', A4: '...x' }
  ),
  ...phrase(HOUSE, { A0: 'xxx.', A1: '..x...xx', A2: '.x.x....' }),
  LAST_A
];

export const FLIP_SIDE: Bar[] = [
  ...phrase(OFF_BEAT),
  ...phrase(HOUSE, { A0: 'xxx.', A1: '.xx.', A2: '.x.x....' }),
  ...phrase(
    { B0: 'xxxx', B2: '.x.x.x.x' },
    { B0: 'xxx.', B2: '.x.x....', B4: '...x' }
  ),
  ...phrase(CLUB, { B0: 'xxx.', B1: '..x...xx', B2: '.x.x....' }),
  LAST_B
];

const BROKEN = { A0: 'x......x..x.....', A1: '.x.x', A2: '.x.....x' };
const TWO_STEP = { A0: 'x.....x...x..x..', A1: '.x.x', A2: '.x..x..x' };

export const BROKEN_BEAT: Bar[] = [
  ...phrase(BROKEN, { ...BROKEN, A4: '..x.' }),
  ...phrase(TWO_STEP, { ...BROKEN, A1: '....x.......x..x' }),
  ...phrase({ ...BROKEN, A3: 'x..x..x.........' }, { ...TWO_STEP, A4: 'x...' }),
  ...phrase(
    { ...TWO_STEP, A3: 'x..x............' },
    { A0: 'x.....x...x.....', A1: '....x.......xx.x', A4: 'x...' }
  ),
  LAST_A
];

const CALL = { A0: 'xxxx', A1: '.x.x', A3: 'x..x..x...x...x.' };
const ANSWER = {
  B0: 'xxxx',
  B1: '.x.x',
  B3: '..x..x...x......',
  B2: '.....x.x'
};

export const CALL_AND_ANSWER: Bar[] = [
  ...phrase(CALL, { A0: 'xxx.', A3: 'x..x..x.........', A4: '..x.' }),
  ...phrase(ANSWER, { B0: 'xxx.', B3: '..x..x..........', B4: '..x.' }),
  ...phrase(CALL, { A0: 'xxx.', A3: 'x..x..x.........', A4: '..x.' }),
  ...phrase(ANSWER, {
    B0: 'xxxx',
    B1: '....x.......x.xx',
    B3: '..x..x..........'
  }),
  LAST_B
];

/** A snare roll that doubles its pace, shared with the hat once one thumb can't keep up. */
const BUILD_UP: Bar[] = [
  { B0: 'xxxx', B1: 'xxxx' },
  { B0: 'xxxx', B1: 'xxxxxxxx' },
  { B0: 'xxxx', B1: 'xxxxxxxx' },
  { B1: 'xxxxxx..', B2: '.x.x.x.x.x.x....', B4: '...x' }
];
const DROP = { B0: 'xxxx', B1: '.x.x', B2: '.x.x.x.x', B3: 'x.....x.........' };
const LIFT = { A0: 'xxx.', A1: '.x..', A2: '.x.x....', A5: '..x.' };

export const THE_DROP: Bar[] = [
  ...phrase(HOUSE),
  ...phrase({ ...HOUSE, A3: '...x....' }, LIFT),
  ...BUILD_UP,
  { ...CLUB, B5: 'x...' },
  DROP,
  DROP,
  { ...CLUB, B4: '.......x' },
  ...phrase(DROP, { B0: 'xxxx', B1: '....x.....x.x.xx', B2: '.x.x....' }),
  LAST_B
];

const GROOVE = { ...HOUSE, A3: 'x..x..x.........' };
const PEAK = {
  B0: 'xxxx',
  B1: '.x.x',
  B2: '..x...x...x...xx',
  B3: 'x..x..x..x......'
};

export const SUNRISE: Bar[] = [
  ...phrase(GROOVE, { ...TWO_STEP, A3: 'x..x............', A4: '..x.' }),
  ...phrase({ ...TWO_STEP, A3: 'x..x............' }, LIFT),
  ...BUILD_UP,
  { ...DROP, B3: '...x....', B5: 'x...' },
  PEAK,
  PEAK,
  { B0: 'xxx.', B1: '....x..x........', B2: '.x.x....', B4: '..x.' },
  ...phrase(GROOVE, LIFT),
  ...phrase(PEAK),
  ...phrase(PEAK, {
    B0: 'xxxx',
    B1: '....x...x.x.x.x.',
    B2: '..x...x..x.x.x.x'
  }),
  LAST_B
];
