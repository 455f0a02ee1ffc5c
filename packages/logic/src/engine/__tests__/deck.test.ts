import fc from 'fast-check';

import {
  BLOCK_FRAMES,
  catchUp,
  createDeckState,
  decide,
  indexReplay,
  isAtRest,
  lightsAt,
  MAX_VOICES,
  NEUTRAL_EFFECTS,
  plan
} from '..';

const BEAT = 24_000;
/** Every third pad is a loop; every fourth is in mute group 1. */
const PADS = Array.from({ length: 24 }, (_, slot) => ({
  mode: slot % 3 === 0 ? 'loop' : 'oneShot',
  frames: slot % 3 === 0 ? 4 * BEAT : 30_000 + 4000 * slot,
  volume: 100,
  muteGroup: slot % 4 === 0 ? 1 : 0,
  inCrossfade: true
}));

/** Drives the rules as the app does, and keeps both what was ordered and what was logged. */
function createDeck() {
  const deck = {
    state: createDeckState(120, PADS, NEUTRAL_EFFECTS),
    frame: 0,
    log: [],
    ordered: []
  };
  const order = ({ state, cues }) => {
    deck.state = state;
    for (const cue of cues) {
      const { type, voice } = cue.cue ?? cue;
      // As in the player: a cut replaces a cut, and a start takes its cut away with it.
      if (cue.type === 'withdraw' || cue.type === 'cut') {
        deck.ordered = deck.ordered.filter(
          (held) =>
            held.voice !== voice || (type === 'cut' && held.type !== 'cut')
        );
      }
      if (cue.type !== 'withdraw' && cue.type !== 'click')
        deck.ordered.push(cue);
    }
  };
  const act = (action?, spareVoices = 44) => {
    const { state, played } = catchUp(deck.state, deck.frame);
    deck.state = state;
    deck.log.push(...played);
    if (action) order(decide(deck.state, action, deck.frame));
    order(plan(deck.state, deck.frame, spareVoices));
  };
  return Object.assign(deck, {
    act,
    hit: (...slots) => slots.forEach((slot) => act({ type: 'hit', slot })),
    states: (...slots) =>
      slots.map((slot) => lightsAt(deck.state, deck.frame, 0).pads[slot].state),
    wait(frames) {
      for (const end = deck.frame + frames; deck.frame < end; act())
        deck.frame += 10 * BLOCK_FRAMES;
    }
  });
}

test('the clock rests after its last loop, and the next loop is beat 1 again', () => {
  const deck = createDeck();
  deck.hit(3);
  deck.wait(1.5 * BEAT);
  deck.hit(3);
  deck.wait(BEAT);
  expect(isAtRest(deck.state)).toBe(true);

  deck.hit(6);
  expect(deck.ordered.at(-1)).toMatchObject({
    slot: 6,
    frame: deck.frame + 768,
    offsetFrames: 0,
    fadesIn: false
  });
});

test('of two loops of one mute group queued for one beat, only the later sounds', () => {
  const deck = createDeck();
  deck.hit(12, 0);
  deck.wait(BEAT);
  expect(deck.states(12, 0)).toEqual(['idle', 'playing']);
  expect(deck.log.map(({ slot }) => slot)).toEqual([0]);
});

test('a hit switches off a running loop of its group, and spares a queued one', () => {
  const deck = createDeck();
  deck.hit(0, 3);
  deck.wait(BEAT / 2);
  deck.hit(12, 4);
  expect(deck.states(0, 12, 4)).toEqual(['idle', 'queued', 'playing']);
});

test('rejoin brings back a loop that a tap stopped, and never stops one', () => {
  const deck = createDeck();
  deck.hit(3, 6);
  deck.wait(BEAT / 2);
  deck.hit(3);
  for (const slot of [3, 6, 1]) deck.act({ type: 'rejoin', slot });
  deck.wait(BEAT);
  expect(deck.states(3, 6, 1)).toEqual(['playing', 'playing', 'idle']);
});

test('a slot that does not exist does nothing', () => {
  const deck = createDeck();
  deck.hit(-1, 24, 1.5, NaN);
  expect([deck.ordered, isAtRest(deck.state)]).toEqual([[], true]);
});

describe('in random playing, with stalls and a player short of voices', () => {
  const slot = fc.nat(23);
  const action = (type, fields = {}) =>
    fc.record({ type: fc.constant(type), ...fields });
  const row = fc.array(fc.boolean(), { minLength: 16, maxLength: 16 });
  const pattern = fc.record({
    sceneIndex: fc.nat(1),
    length: fc.constant(16),
    swing: fc.nat(50),
    steps: fc.array(row, { minLength: 12, maxLength: 12 })
  });
  const moves = fc.array(
    fc.tuple(
      fc.constantFrom(0, 1, 2, 10, 10, 40, 200),
      fc.oneof(
        { weight: 8, arbitrary: action('hit', { slot }) },
        action('effects', {
          effects: fc.record({
            pitchSemitones: fc.integer({ min: -12, max: 12 })
          })
        }),
        action('pattern', { pattern }),
        action('sequencer', { isOn: fc.boolean() }),
        action('metronome', { isOn: fc.boolean() }),
        action('realign')
      ),
      fc.constantFrom(44, 44, 44, 3, 0)
    ),
    { maxLength: 120, size: 'max' }
  );
  const afterAnySet = (check) =>
    fc.assert(
      fc.property(moves, (set) => {
        const deck = createDeck();
        for (const [blocks, next, spareVoices] of set) {
          deck.frame += blocks * BLOCK_FRAMES;
          deck.act(next, spareVoices);
        }
        deck.act({ type: 'stopAll' });
        deck.wait(BEAT);
        check(deck);
      })
    );

  test('the log is exactly what the player was left holding, in time order', () => {
    afterAnySet(({ log, ordered }) => {
      const sorted = (commands) =>
        commands.map((command) => JSON.stringify(command)).sort();
      expect(sorted(log)).toEqual(sorted(ordered));
      expect(log).toEqual(log.toSorted((a, b) => a.frame - b.frame));
    });
  });

  test('no voice outlives Stop all, and at most 16 sound besides fades', () => {
    afterAnySet(({ log, state, frame }) => {
      const { spans } = indexReplay(
        log,
        PADS.map(({ frames }) => frames),
        Infinity
      );
      expect(isAtRest(state)).toBe(true);
      expect(
        spans.filter(({ toFrame }) => toFrame > frame - BEAT + 500)
      ).toEqual([]);
      for (const { fromFrame } of spans) {
        const sounding = spans.filter(
          (span) =>
            span.fromFrame <= fromFrame && span.toFrame > fromFrame + 500
        );
        expect(sounding.length).toBeLessThanOrEqual(MAX_VOICES);
      }
    });
  });
});
