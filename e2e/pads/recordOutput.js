// Runs in the page before the app, and records the left channel of all that it plays.
{
  const RECORDER = `registerProcessor('recorder', class extends AudioWorkletProcessor {
    process([[samples = new Float32Array(128)]]) {
      this.port.postMessage(samples.slice());
      return true;
    }
  })`;
  const blocks = [];
  let input;

  window.AudioContext = class extends AudioContext {
    constructor(options) {
      super(options);
      input = new GainNode(this);
      window.output.context = this;
      const script = new Blob([RECORDER], { type: 'text/javascript' });
      this.audioWorklet.addModule(URL.createObjectURL(script)).then(() => {
        const recorder = new AudioWorkletNode(this, 'recorder');
        recorder.port.onmessage = ({ data }) => blocks.push(data);
        input.connect(recorder);
      });
    }
  };

  const { connect } = AudioNode.prototype;
  AudioNode.prototype.connect = function (target, ...rest) {
    if (target === input?.context.destination) connect.call(this, input);
    return connect.call(this, target, ...rest);
  };

  window.output = {
    blockCount: () => blocks.length,
    /** Waits for the audio clock, so a busy machine changes nothing that is heard. */
    async read(from, blocksAhead) {
      const to = blocks.length + blocksAhead;
      while (blocks.length < to) await new Promise((go) => setTimeout(go, 10));
      return blocks.slice(from, to).flatMap((block) => [...block]);
    }
  };
}
