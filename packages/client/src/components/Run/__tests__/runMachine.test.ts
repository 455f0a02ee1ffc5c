import { chartOf } from 'logic';
import { createActor } from 'xstate';

import { beatsToGo, runMachine } from '../runMachine';

const PIECE = {
  chart: chartOf(120, [{ A0: 'xxxx' }, { A0: 'x...' }]),
  backing: [{ scene: 1, pad: 6 }]
};

/** A started run on an instrument whose clock is moved by hand. */
function startRun(offsetMs = 0) {
  const listeners = {};
  const scores = [];
  const deck = { clockMs: null, backing: null };
  const instrument = {
    preset: { bpm: 120 },
    on(name, listener) {
      listeners[name] = listener;
      return () => (listeners[name] = undefined);
    },
    startBacking: (backing) => (deck.backing = backing),
    stopAll: () => Object.assign(deck, { clockMs: null, backing: null }),
    positionMs: () => deck.clockMs
  };
  const actor = createActor(
    runMachine.provide({
      actions: { announceScore: (_, score) => scores.push(score) }
    }),
    { input: { instrument, piece: PIECE } }
  ).start();
  actor.send({ type: 'START', offsetMs });
  return {
    ...{ actor, deck, listeners, scores },
    phase: () => actor.getSnapshot().value,
    tap: (...times) =>
      times.forEach((clockMs) => actor.send({ type: 'TAP', slot: 0, clockMs })),
    reach(clockMs) {
      deck.clockMs = clockMs;
      jest.advanceTimersByTime(100);
    }
  };
}

beforeEach(() => jest.useFakeTimers());

it('counts in, plays, and announces its score once, in silence', () => {
  const run = startRun();
  expect(run.deck.backing).toEqual({
    loopSlots: [18],
    fromBeat: 0,
    countInBeats: 4
  });
  run.reach(-1400);
  expect(run.phase()).toEqual({ running: 'countIn' });
  expect(beatsToGo(run.actor.getSnapshot().context)).toBe(3);
  run.reach(0);
  expect(run.phase()).toEqual({ running: 'playing' });
  run.tap(0, 500, 1000, 1500);
  run.reach(4000);
  run.reach(5000);
  expect(run.phase()).toBe('finished');
  expect(run.scores).toEqual([
    { notes: 5, hits: 4, strays: 0, percent: 80, stars: 2 }
  ]);
  expect(run.deck.backing).toBeNull();
  expect(jest.getTimerCount()).toBe(0);
});

it.each([
  [0, 0],
  [180, 100]
])(
  'with an offset of %i, scores hits 180 ms late at %i%%',
  (offset, percent) => {
    const run = startRun(offset);
    run.tap(180, 680, 1180, 1680, 2180);
    run.reach(5000);
    expect(run.scores).toMatchObject([{ percent }]);
  }
);

it('counts back in to where it paused, and neither forgives nor adds a miss', () => {
  const run = startRun();
  run.tap(0);
  run.reach(1250);
  for (const pausedAtMs of [1250, -900]) {
    run.reach(pausedAtMs);
    run.actor.send({ type: 'PAUSE' });
    expect(run.deck.backing).toBeNull();
    run.tap(1500, 1750);
    run.actor.send({ type: 'RESUME', offsetMs: 0 });
    expect(run.deck.backing.fromBeat).toBe(2);
    expect(run.phase()).toEqual({ running: 'countIn' });
  }
  run.tap(0, 500, 1000, 1500, 2000);
  run.reach(4000);
  expect(run.scores).toMatchObject([{ hits: 3, strays: 0, notes: 5 }]);
});

it.each([
  ['interrupted', 'call'],
  ['interrupted', 'background'],
  ['status', 'held']
])('pauses on %s: %s', (name, value) => {
  const run = startRun();
  run.reach(700);
  run.listeners[name](value);
  expect(run.phase()).toBe('paused');
});

it('starts again from the top with a clean score', () => {
  const run = startRun();
  run.tap(0, 250);
  run.reach(1250);
  run.actor.send({ type: 'PAUSE' });
  run.actor.send({ type: 'START', offsetMs: 0 });
  expect(run.deck.backing.fromBeat).toBe(0);
  run.reach(4000);
  expect(run.scores).toMatchObject([{ hits: 0, strays: 0 }]);
});

it('stops its backing, and announces nothing, when it is left', () => {
  const run = startRun();
  run.reach(1000);
  run.actor.stop();
  expect([run.deck.backing, run.scores, run.listeners]).toEqual([null, [], {}]);
});
