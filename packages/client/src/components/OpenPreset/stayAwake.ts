/** Keeps the screen on while an instrument sounds. */
import type { Instrument, Unsubscribe } from '../../audio';
import { keepAwake } from '../../lib/keepAwake';

/** Bridges the silences between hits, which would each cost two native calls. */
const LINGER_MS = 10_000;

export function stayAwake(instrument: Instrument): Unsubscribe {
  let release: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const letSleep = (): void => {
    clearTimeout(timer);
    release?.();
    release = undefined;
  };
  const subscriptions = [
    instrument.on('lights', ({ isSounding }) => {
      clearTimeout(timer);
      if (isSounding) release ??= keepAwake();
      else if (release) timer = setTimeout(letSleep, LINGER_MS);
    }),
    instrument.on('interrupted', letSleep),
    letSleep
  ];
  return () => subscriptions.forEach((end) => end());
}
