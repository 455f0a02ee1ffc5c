// Runs in the page: a player who listens for the first click, and touches on the audio clock.
window.player ??= (() => {
  const { start } = AudioBufferSourceNode.prototype;
  const { now } = Date;
  let planned = [];

  AudioBufferSourceNode.prototype.start = function (...args) {
    const [whenS, offsetS = 0] = args;
    const { context, loop } = this;
    if (whenS > 0) planned.push({ context, loop, topS: whenS - offsetS });
    return start.apply(this, args);
  };

  async function until(isTrue) {
    while (!isTrue()) await new Promise((go) => setTimeout(go, 2));
  }

  /**
   * A phone stamps a touch on a thread of its own, however busy JavaScript is. So
   * does this: when a loaded machine delivers one late, it bears the time it was due.
   */
  async function touch(testId, overdueMs) {
    const view = document.querySelector(`[data-testid="${testId}"]`);
    const { x, y, width, height } = view.getBoundingClientRect();
    const [clientX, clientY] = [x + width / 2, y + height / 2];
    const target = document.elementFromPoint(clientX, clientY);
    // Only a pointer that the browser knows can be captured, and it always knows 1.
    const finger = { clientX, clientY, pointerId: 1 };
    const send = (type) =>
      target.dispatchEvent(
        new PointerEvent(type, {
          ...finger,
          pointerType: 'touch',
          bubbles: true
        })
      );
    const dueMs = now() - overdueMs();
    Date.now = () => dueMs;
    send('pointerdown');
    Date.now = now;
    await null;
    send('pointerup');
  }

  return {
    listen: () => void (planned = []),
    /** Times count from `leadMs` after the first click, or from the top of the first loop. */
    async play(touches, { leadMs, followsLoop }) {
      const first = () => planned.find(({ loop }) => loop === followsLoop);
      await until(first);
      const { context, topS } = first();
      const nowMs = () => 1000 * (context.currentTime - topS) - leadMs;
      for (const { testId, timeMs } of touches) {
        await until(() => nowMs() >= timeMs);
        await touch(testId, () => nowMs() - timeMs);
      }
    }
  };
})();
