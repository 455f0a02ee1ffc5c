// Runs in the page before the app. Its audio output renders only when told to, and keeps it all.
{
  const SAMPLE_RATE_HZ = 48_000;
  const BLOCK_FRAMES = 128;
  const TAPE_SECONDS = 180;
  const { resume, suspend } = OfflineAudioContext.prototype;
  let output;
  let rendered;

  window.AudioContext = class extends OfflineAudioContext {
    constructor() {
      super(2, TAPE_SECONDS * SAMPLE_RATE_HZ, SAMPLE_RATE_HZ);
    }
    get state() {
      return 'running';
    }
    async resume() {
      window.tape.load(this);
    }
    async suspend() {}
    async close() {}
  };

  window.tape = {
    load: (context) => (output = context),

    async runTo(seconds) {
      const blocks = Math.round((seconds * SAMPLE_RATE_HZ) / BLOCK_FRAMES);
      const frame = blocks * BLOCK_FRAMES;
      if (frame <= Math.round(output.currentTime * SAMPLE_RATE_HZ)) return;
      // Chromium rounds up to a block, so half a frame less is safe from float error.
      const reached = suspend.call(output, (frame - 0.5) / SAMPLE_RATE_HZ);
      if (rendered) await resume.call(output);
      else rendered = output.startRendering();
      await reached;
    },

    /** Ends the tape. Gives a stretch of it as interleaved 32-bit floats, in base 64. */
    async cut(fromSeconds, toSeconds) {
      await resume.call(output);
      const buffer = await rendered;
      const channels = [0, 1].map((channel) => buffer.getChannelData(channel));
      const from = Math.round(fromSeconds * SAMPLE_RATE_HZ);
      const samples = Float32Array.from(
        { length: 2 * (Math.round(toSeconds * SAMPLE_RATE_HZ) - from) },
        (_, at) => channels[at % 2][from + (at >> 1)]
      );
      return new Uint8Array(samples.buffer).toBase64();
    }
  };
}
