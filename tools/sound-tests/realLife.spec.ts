import {
  BEAT,
  lastSound,
  onsets,
  pattern,
  peak,
  pulses,
  steady
} from './rig/signals';
import { expect, test } from './rig/test';

const pads = {
  0: { wave: pulses(480) },
  1: { wave: steady(BEAT), isLoop: true },
  2: { wave: pulses(480) }
};
const everyStep = pattern({ 2: [...Array(16).keys()] });

for (const reason of ['call', 'background', 'unplugged'] as const) {
  test(`after "${reason}" 5 s into a take, the take is kept, the next tap sounds, and nothing else does`, async ({
    play
  }) => {
    const input = { reason, everyStep };
    const { left, value } = await play(
      { seconds: 7, pads, input },
      async ({ pads, clock, input, record }) => {
        const told: string[] = [];
        pads.on('interrupted', (reason) => told.push(reason));
        const take = record();
        pads.setPattern(input.everyStep);
        pads.setSequencer(true);
        pads.setMetronome(true);
        pads.hit(1);
        await clock.wait(5000);
        clock.session.onInterrupted(input.reason);
        const lights = pads.lights();
        await clock.wait(3000);
        const timers = clock.timerCount;
        pads.hit(0);
        await clock.wait(1000);
        return { take, told, lights, timers };
      }
    );
    expect(value.take).toMatchObject({ frames: 240_000, ends: [reason] });
    expect(value).toMatchObject({ told: [reason], timers: 0 });
    expect(value.lights).toMatchObject({
      isSounding: false,
      isMetronomeOn: false,
      isSequencerOn: false
    });
    const after = left.subarray(240_000);
    expect([onsets(after), lastSound(after), peak(after).toFixed(3)]).toEqual([
      [0],
      47,
      '0.500'
    ]);
  });
}

test('a clock that stalls briefly is restarted, and the loop plays on', async ({
  play
}) => {
  const { left, value } = await play(
    { seconds: 2, pads },
    async ({ pads, clock }) => {
      pads.hit(1);
      await clock.wait(200);
      clock.isAudioStalled = true;
      const before = clock.activations;
      await clock.wait(600);
      clock.isAudioStalled = false;
      await clock.wait(1000);
      return [clock.activations - before, pads.lights().pads[1].state];
    }
  );
  expect(value).toEqual([1, 'playing']);
  expect(lastSound(left)).toBe(left.length - 1);
});

test('a clock that stays stalled leaves no pad lit, however hard they are hit, and the next tap sounds', async ({
  play
}) => {
  const { left, value } = await play(
    { seconds: 2, pads, input: everyStep },
    async ({ pads, clock, input }) => {
      const told: string[] = [];
      pads.on('interrupted', (reason) => told.push(reason));
      pads.hit(1);
      await clock.wait(200);
      clock.isAudioStalled = true;
      pads.setPattern(input);
      for (let hit = 0; hit < 1000; hit++) {
        pads.hit(0);
        pads.setSequencer(hit % 2 === 0);
      }
      await clock.wait(1500);
      const { isSounding } = pads.lights();
      clock.isAudioStalled = false;
      await clock.wait(100);
      pads.hit(0);
      await clock.wait(1000);
      return { told, isSounding };
    }
  );
  expect(value).toEqual({ told: ['stalled'], isSounding: false });
  expect(onsets(left.subarray(9600))).toEqual([0]);
  expect(lastSound(left)).toBe(9600 + 47);
});

test('while the output is held a tap lights nothing, and none is saved up for later', async ({
  play
}) => {
  const { left, value } = await play(
    { seconds: 2, pads },
    async ({ sound, pads, clock }) => {
      clock.session.onInterrupted('call');
      clock.isHeld = true;
      pads.hit(1);
      await clock.wait(1000);
      const held = [pads.status(), pads.lights().isSounding];
      clock.isHeld = false;
      sound.wake();
      await clock.wait(200);
      pads.hit(0);
      await clock.wait(600);
      return [...held, pads.status()];
    }
  );
  expect(value).toEqual(['held', false, 'ready']);
  expect([onsets(left), lastSound(left)]).toEqual([[9600], 9647]);
});

test('opening a preset closes the last, and one that is overtaken arrives closed', async ({
  play
}) => {
  const { left, value } = await play(
    { seconds: 2, pads },
    async ({ sound, source, pads, clock }) => {
      pads.hit(1);
      await clock.wait(200);
      const [first, second] = await Promise.all([
        sound.openPreset(source),
        sound.openPreset(source)
      ]);
      [pads, first].forEach((closed) => closed.hit(1));
      await clock.wait(800);
      return [
        pads.status(),
        first.status(),
        second.status(),
        sound.instrument() === second,
        clock.timerCount
      ];
    }
  );
  expect(value).toEqual(['closed', 'closed', 'ready', true, 0]);
  expect(lastSound(left)).toBeLessThan(9600 + 480);
});

test('the session is taken back after a video, but never in the middle of a sound', async ({
  play
}) => {
  const { value } = await play(
    { seconds: 3, pads },
    async ({ sound, pads, clock }) => {
      const counts = [clock.activations];
      for (const slot of [0, 1]) {
        pads.hit(slot);
        sound.videoClosed();
        await clock.wait(1000);
        counts.push(clock.activations);
      }
      return counts;
    }
  );
  expect(value).toEqual([1, 2, 2]);
});

test('a preview plays to its end, gives way to the next, and reports what is not audio', async ({
  play
}) => {
  const { left, value } = await play(
    { seconds: 3, pads },
    async ({ sound, source, pads, clock }) => {
      pads.close();
      const bytes = await source.readSample('1.flac');
      const ends: string[] = [];
      const preview = async (name: string, file: ArrayBuffer, ms: number) => {
        sound.playPreview(file, (error) =>
          ends.push(error ? `${name} failed` : name)
        );
        await clock.wait(ms);
      };
      await preview('first', bytes, 200);
      await preview('second', bytes, 1000);
      await preview('third', new ArrayBuffer(64), 100);
      return {
        ends,
        measured: await sound.measureSample(bytes),
        timers: clock.timerCount
      };
    }
  );
  expect(value).toEqual({
    ends: ['first', 'second', 'third failed'],
    measured: { frames: BEAT, channels: 1 },
    timers: 0
  });
  const [first, second] = onsets(left);
  expect([first, peak(left).toFixed(3), lastSound(left)]).toEqual([
    768,
    '0.500',
    second + BEAT - 1
  ]);
});
