// Runs in the page before the app, and counts what the app does in `window.work`.
window.work = { commits: 0, frames: 0, timers: 0 };

window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: () => window.work.commits++
};

{
  const requestFrame = window.requestAnimationFrame;
  let lastFrameMs;
  window.requestAnimationFrame = (draw) =>
    requestFrame((frameMs) => {
      if (frameMs !== lastFrameMs) window.work.frames++;
      lastFrameMs = frameMs;
      draw(frameMs);
    });

  for (const name of ['setTimeout', 'setInterval']) {
    const schedule = window[name];
    window[name] = (run, ...rest) =>
      schedule(
        (...args) => {
          window.work.timers++;
          run(...args);
        },
        ...rest
      );
  }
}
