import { commandSchema } from 'shared';

import { compareWithLive, DJ_KIT, DJ_PATTERN } from './rig/djSet';
import {
  BEAT,
  BEAT_ONE,
  differenceDb,
  lastSound,
  levelAt,
  onsets,
  pattern,
  peak,
  pulses,
  SECOND,
  slope
} from './rig/signals';
import { expect, test } from './rig/test';

test('a rendered take is the live sound to within -60 dB, across borders, sweeps and pitch changes', async ({
  play
}) => {
  const { take, borders, differenceDb } = await compareWithLive(play);
  expect(borders.length).toBeGreaterThan(5);
  expect(differenceDb).toBeLessThan(-60);
  expect(commandSchema.array().parse(take.commands)).toEqual(take.commands);
  const frames = take.commands.map((command) => command.frame);
  expect(frames).toEqual(frames.toSorted((a, b) => a - b));
});

test('24 full rows at 200 BPM and +12 render as they sounded', async ({
  play
}) => {
  const pads = Object.fromEntries(
    Array.from({ length: 24 }, (_, slot) => [
      slot,
      { wave: pulses(9600, 700, 0.03) }
    ])
  );
  const rows = Array(12).fill([...Array(16).keys()]);
  const input = [pattern(rows), pattern(rows, { sceneIndex: 1, swing: 30 })];
  const { left, value } = await play(
    { bpm: 200, seconds: 3, pads, input },
    async ({ pads, clock, input, record, render }) => {
      pads.setEffects({ pitchSemitones: 12 });
      await clock.wait(64);
      const take = record();
      input.forEach(pads.setPattern);
      pads.setSequencer(true);
      await clock.wait(2000);
      take.stop();
      pads.stopAll();
      return (await render(take)).left;
    }
  );
  expect(differenceDb(value, left.subarray(3072))).toBeLessThan(-60);
});

test('10 s recorded with only the metronome on are all 0', async ({ play }) => {
  const { left, value } = await play(
    { seconds: 11, pads: {} },
    async ({ pads, clock, record, render }) => {
      pads.setMetronome(true);
      const take = record();
      await clock.wait(10_000);
      take.stop();
      pads.stopAll();
      return (await render(take)).left;
    }
  );
  expect(onsets(left)).toHaveLength(20);
  expect([value.length, peak(value)]).toEqual([10 * SECOND, 0]);
});

test('a take is handed over every second, and ends by itself at its limit', async ({
  play
}) => {
  const { value } = await play(
    { seconds: 6, pads: {} },
    async ({ pads, clock, record }) => {
      const take = record(3.5 * 48_000);
      await clock.wait(3504);
      pads.hit(0);
      await clock.wait(1000);
      take.stop();
      return { take, timers: clock.timerCount };
    }
  );
  expect(
    value.take.handOvers.map((frames) => (frames / SECOND).toFixed(1))
  ).toEqual(['0.0', '1.0', '2.0', '3.0', '3.5']);
  expect(value.take).toMatchObject({ frames: 3.5 * SECOND, ends: ['limit'] });
  expect(value.take.commands.map(({ type }) => type)).toEqual([
    'rate',
    'levels'
  ]);
  expect(value.timers).toBe(0);
});

test('rendering waits while a loop plays, and through the rests between hits', async ({
  play
}) => {
  const pads = {
    0: { wave: pulses(BEAT), isLoop: true },
    1: { wave: pulses(480) }
  };
  const { value } = await play(
    { seconds: 9, pads },
    async ({ sound, source, pads, clock }) => {
      const take = await sound.loadTake(source, { commands: [], frames: 4800 });
      pads.hit(0);
      const chunk = take.renderChunk(0);
      await clock.wait(3000);
      pads.stopAll();
      for (let hit = 0; hit < 3; hit++) {
        await clock.wait(1000);
        pads.hit(1);
      }
      const whilePlaying = clock.offlineContexts;
      await clock.wait(2500);
      return [whilePlaying, (await chunk).left.length];
    }
  );
  expect(value).toEqual([0, 4800]);
});

test('a take plays back as it sounded', async ({ play }) => {
  const { left, value } = await play(
    { ...DJ_KIT, seconds: 8, input: DJ_PATTERN },
    async ({ sound, source, pads, clock, input, record }) => {
      const take = record();
      pads.setPattern(input);
      pads.setSequencer(true);
      [4, 17].forEach(pads.hit);
      for (let move = 0; move < 150; move++) {
        await clock.wait(16);
        pads.setEffects({
          pitchSemitones: Math.round(move / 20),
          filterCutoff: 1 - move / 300,
          crossfade: move / 150
        });
      }
      take.stop();
      pads.stopAll();
      await clock.wait(500);

      const states: boolean[] = [];
      const player = (await sound.loadTake(source, take)).createPlayer((isOn) =>
        states.push(isOn)
      );
      const playFrame = clock.frame;
      player.play();
      await clock.wait(3000);
      return {
        playFrame,
        frames: take.frames,
        states,
        timers: clock.timerCount
      };
    }
  );
  const replayed = left.subarray(value.playFrame + BEAT_ONE);
  expect(differenceDb(left.subarray(0, value.frames), replayed)).toBeLessThan(
    -60
  );
  expect(value).toMatchObject({ states: [true, false], timers: 0 });
});

test('a seek picks a loop up where it was, and a pause holds the place', async ({
  play
}) => {
  const pads = { 0: { wave: slope(16 * BEAT), isLoop: true } };
  const { left, value } = await play(
    { seconds: 3, pads },
    async ({ sound, source, clock }) => {
      const commands = [
        {
          type: 'start',
          frame: 0,
          voice: 1,
          slot: 0,
          offsetFrames: 0,
          loops: true,
          fadesIn: false
        },
        { type: 'rate', frame: 60 * 48_000, rate: 2 }
      ] as const;
      const take = await sound.loadTake(source, {
        commands: [...commands],
        frames: 600 * 48_000
      });
      const player = take.createPlayer(() => {});
      player.play();
      await clock.wait(200);
      player.seek(500_000);
      await clock.wait(1000);
      const { frame } = clock;
      player.pause();
      await clock.wait(500);
      return { frame, positionMs: player.positionMs() };
    }
  );
  expect(value.positionMs).toBeGreaterThan(500_940);
  const playedSeconds = 60 + 2 * (value.positionMs / 1000 - 60);
  expect(levelAt(left, value.frame)).toBeCloseTo((playedSeconds % 8) / 8, 4);
  expect(lastSound(left)).toBeLessThan(value.frame + 480);
});
