/** Follows the audio clock, which only the JavaScript thread can read. */
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Calls `onFrame` whenever `isRunning` changes, and on every frame while it is true. */
export function useEveryFrame(isRunning: boolean, onFrame: () => void): void {
  const handleFrame = useLatestCallback(onFrame);
  useEffect(() => {
    let request = 0;
    const tick = (): void => {
      handleFrame();
      if (isRunning) request = requestAnimationFrame(tick);
    };
    tick();
    return () => cancelAnimationFrame(request);
  }, [isRunning, handleFrame]);
}
