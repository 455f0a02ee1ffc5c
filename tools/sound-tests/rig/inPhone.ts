/** The child process in which scripts run on the phone's engine. */
import { setImmediate } from 'node:timers/promises';

import { SAMPLE_RATE_HZ } from 'shared';

import { loadPhoneEngine } from '../../phone-dsp';
import type { HandEngine } from './HandClock';
import { rehearse, type Setup } from './rehearse';

const phone = loadPhoneEngine();
/** Never closed or collected, as in the app: after heavy use, that crashes the library. */
const contexts = [];

function createEngine({ keepFromFrame = 0 }: Setup<unknown>): HandEngine {
  const context = new phone.AudioContext({ sampleRate: SAMPLE_RATE_HZ });
  contexts.push(context);
  const kept: Float32Array[][] = [];
  let rendered = 0;
  return {
    context,
    createOfflineContext: (frames) =>
      new phone.OfflineAudioContext(2, frames, SAMPLE_RATE_HZ),
    decode: (bytes) => phone.decodeAudioData(bytes, SAMPLE_RATE_HZ),
    async render(frames) {
      const channels = phone.pull(frames);
      const skipped = Math.max(0, keepFromFrame - rendered);
      if (skipped < frames) kept.push(channels.map((at) => at.slice(skipped)));
      rendered += frames;
      // Collected nodes are freed only when the event loop turns.
      await setImmediate();
    },
    async finish() {
      await context.suspend();
      const join = (channel: number) => {
        const joined = new Float32Array(Math.max(0, rendered - keepFromFrame));
        let at = 0;
        for (const piece of kept) {
          joined.set(piece[channel], at);
          at += piece[channel].length;
        }
        return joined;
      };
      return [join(0), join(1)];
    }
  };
}

process.on('disconnect', () => process.exit());
process.on('message', ([setup, script]: [Setup<unknown>, string]) => {
  rehearse(createEngine(setup), setup, script).then(
    (heard) => process.send?.({ heard }),
    (error) => process.send?.({ error })
  );
});
