import {
  CLIPPER_CEILING,
  CUT_LEAD_FRAMES,
  FADE_FRAMES,
  MASTER_GAIN
} from 'logic';

import {
  BEAT,
  BEAT_ONE,
  differenceDb,
  largestStep,
  lastSound,
  levelAt,
  onsets,
  peak,
  pulses,
  SECOND,
  sine,
  steady
} from './rig/signals';
import { expect, test } from './rig/test';

const everyPad = (pad) =>
  Object.fromEntries(
    Array.from({ length: 24 }, (_, slot) => [slot, pad(slot)])
  );

test('a hit sounds on the very next frame, exactly as sampled', async ({
  play
}) => {
  const [wave, right] = [steady(4800), sine(50, 4800)];
  const heard = await play(
    { seconds: 1, pads: { 0: { wave, right } } },
    async ({ pads, clock }) => {
      await clock.until(1280);
      pads.hit(0);
      await clock.wait(300);
    }
  );
  const asSampled = (channel) =>
    channel.subarray(1280).map((value) => value / MASTER_GAIN);
  expect(onsets(heard.left)).toEqual([1280]);
  expect(differenceDb(wave, asSampled(heard.left))).toBeLessThan(-90);
  expect(differenceDb(right, asSampled(heard.right))).toBeLessThan(-90);
});

test('a short hit sounds in full, though JavaScript stalled as it was being started', async ({
  play
}) => {
  const { left } = await play(
    {
      seconds: 1,
      pads: { 0: { wave: steady(2400) }, 1: { wave: steady(48) } }
    },
    async ({ pads, clock }) => {
      // Leaves the scheduler's timer overdue after the stall.
      pads.hit(1);
      await clock.stallJavaScript(200);
      clock.readOnceAsOf(clock.frame - 4800);
      pads.hit(0);
      await clock.wait(300);
    }
  );
  expect([onsets(left), lastSound(left)]).toEqual([[0, 9600], 9600 + 2399]);
});

test('three fingers at once give three sounds, and two on one pad give one', async ({
  play
}) => {
  const pads = everyPad((slot) => ({
    wave: steady(4800, 0.1 * 2 ** (slot % 12))
  }));
  const { left, right } = await play(
    { seconds: 1, pads },
    async ({ pads, clock }) => {
      [0, 1, 1, 14].forEach(pads.hit);
      await clock.wait(200);
    }
  );
  expect(levelAt(left, 100)).toBeCloseTo(0.7, 4);
  expect(levelAt(right, 100)).toBeCloseTo(0.7, 4);
});

test('a one-shot hit again restarts, on one voice', async ({ play }) => {
  const { left } = await play(
    { seconds: 2, pads: { 0: { wave: steady(SECOND) } } },
    async ({ pads, clock }) => {
      pads.hit(0);
      await clock.until(9600);
      pads.hit(0);
      await clock.wait(1200);
    }
  );
  expect(levelAt(left, 9600 + 480)).toBeCloseTo(0.5, 4);
  expect(lastSound(left)).toBe(9600 + SECOND - 1);
});

test('a slide plays a one-shot and leaves a loop alone', async ({ play }) => {
  const pads = {
    0: { wave: pulses(4800) },
    1: { wave: steady(BEAT), isLoop: true }
  };
  const { left } = await play({ seconds: 2, pads }, async ({ pads, clock }) => {
    [0, 1].forEach(pads.slideOnto);
    await clock.wait(1000);
  });
  expect(lastSound(left)).toBe(47);
});

for (const cut of ['stop', 'choke', 'steal', 'stop all', 'close']) {
  test(`"${cut}" fades a 100 Hz sine at its peak, with no step above 0.01`, async ({
    play
  }) => {
    // The phase puts a peak on the first frame of the fade.
    const [actFrame, fadeFrame] = [12_032, 12_032 + CUT_LEAD_FRAMES];
    const lead = 480 - ((fadeFrame - BEAT_ONE - 120) % 480);
    const wave = sine(100, BEAT + lead).slice(lead);
    const pads = everyPad((slot) => ({
      wave: steady(SECOND, 0),
      muteGroup: slot === 23 ? 1 : 0
    }));
    pads[0] = { wave, isLoop: true, muteGroup: 1 };
    const input = { cut, actFrame };
    const { left } = await play(
      { seconds: 1, pads, input },
      async ({ pads, clock, input }) => {
        pads.hit(0);
        await clock.until(input.actFrame);
        if (input.cut === 'stop') pads.hit(0);
        if (input.cut === 'choke') pads.hit(23);
        if (input.cut === 'stop all') pads.stopAll();
        if (input.cut === 'close') pads.close();
        for (let slot = 1; input.cut === 'steal' && slot <= 16; slot++)
          pads.hit(slot);
        await clock.wait(100);
      }
    );
    expect(levelAt(left, fadeFrame)).toBeCloseTo(0.5, 3);
    expect(largestStep(left.subarray(BEAT_ONE + 10))).toBeLessThan(0.01);
    expect(peak(left, fadeFrame + FADE_FRAMES)).toBe(0);
  });
}

test('a closed hat 200 ms after an open hat silences it by 210 ms, across scenes', async ({
  play
}) => {
  const pads = {
    2: { wave: sine(8000, SECOND), muteGroup: 1 },
    15: { wave: pulses(2400), muteGroup: 1 }
  };
  const { left } = await play({ seconds: 1, pads }, async ({ pads, clock }) => {
    pads.hit(2);
    await clock.wait(200);
    pads.hit(15);
    await clock.wait(300);
  });
  expect(peak(left, 0.199 * SECOND, 0.2 * SECOND)).toBeGreaterThan(0.4);
  expect(peak(left, 0.21 * SECOND)).toBe(0);
});

test('20 hits a second for 60 s never sound more than 16 voices and a fade', async ({
  play
}) => {
  const pads = everyPad(() => ({ wave: steady(2 * SECOND, 0.05) }));
  const { left, value } = await play(
    { seconds: 66, pads },
    async ({ pads, clock }) => {
      for (let hit = 0; hit < 1200; hit++) {
        pads.hit(hit % 24);
        await clock.wait(50);
      }
      await clock.wait(2500);
      return clock.timerCount;
    }
  );
  expect(peak(left)).toBeCloseTo(17 * 0.05, 3);
  expect(levelAt(left, 500 * 2432 + 1200)).toBeCloseTo(16 * 0.05, 3);
  expect(peak(left, left.length - 4800)).toBe(0);
  expect(value).toBe(0);
});

test('memory is back after a minute of drumming and 20 preset changes', async ({
  play,
  engine
}) => {
  test.skip(
    engine !== 'phone',
    'Only the phone copies a sample for each voice'
  );
  const wave = steady(4 * SECOND, 0.01);
  const pads = everyPad(() => ({ wave, right: wave }));
  const setup = { seconds: 90, pads, keepFromFrame: Infinity };
  const { value } = await play(setup, async ({ sound, source, clock }) => {
    const megabytesAfter = async (presets: number, hits: number) => {
      for (let preset = 0; preset < presets; preset++) {
        const pads = await sound.openPreset(source);
        for (let hit = 0; hit < hits; hit++) {
          pads.hit(hit % 24);
          await clock.wait(50);
        }
      }
      sound.instrument().stopAll();
      for (let round = 0; round < 5; round++) {
        await clock.wait(200);
        gc();
        await new Promise((resolve) => setTimeout(resolve, 50));
      }
      return process.memoryUsage.rss() / 1e6;
    };
    return [
      await megabytesAfter(1, 24),
      await megabytesAfter(1, 1200),
      await megabytesAfter(20, 10)
    ];
  });
  // One leaked preset is 37 MB, and one leaked copy a hit 1,800 MB.
  expect(Math.max(...value) - value[0]).toBeLessThan(30);
});

test('an overload is rounded off under the ceiling', async ({ play }) => {
  const pads = everyPad(() => ({ wave: sine(50, 9600, 0.25) }));
  const { left } = await play({ seconds: 1, pads }, async ({ pads, clock }) => {
    for (let slot = 0; slot < 16; slot++) pads.hit(slot);
    await clock.wait(200);
  });
  expect(peak(left) * MASTER_GAIN).toBeCloseTo(CLIPPER_CEILING, 3);
  // No steeper than the sum itself, as it would be if single blocks were turned down.
  expect(largestStep(left)).toBeLessThan((4.01 * 2 * Math.PI * 50) / SECOND);
});

test('a damaged sample is named', async ({ play }) => {
  const pads = { 5: { wave: steady(4800) } };
  const { value } = await play(
    { seconds: 1, pads },
    async ({ sound, source }) => {
      const openWith = (damage: (bytes: ArrayBuffer) => ArrayBuffer) => {
        const readSample = async (file: string) =>
          file === '5.flac'
            ? damage(await source.readSample(file))
            : source.readSample(file);
        return sound
          .openPreset({ ...source, readSample })
          .catch((error) => error.padName);
      };
      return [
        await openWith((bytes) => bytes.slice(0, 4044)),
        await openWith(() => new Uint8Array(500).fill(7).buffer),
        await openWith(() => new ArrayBuffer(0)),
        await openWith(() => {
          throw new Error('No such file');
        })
      ];
    }
  );
  expect(value).toEqual(['Pad 5', 'Pad 5', 'Pad 5', 'Pad 5']);
});
