/** The keys that play the browser preview, by their place on the keyboard. */
export interface Shortcut {
  /** A `KeyboardEvent.code`. */
  code: string;
  /** What a US keyboard has printed there. */
  cap: string;
  repeats?: boolean;
}

export const SHORTCUTS = {
  sceneA: { code: 'BracketLeft', cap: '[' },
  sceneB: { code: 'BracketRight', cap: ']' },
  metronome: { code: 'KeyM', cap: 'M' },
  stopAll: { code: 'Escape', cap: 'Esc' },
  pitchDown: { code: 'Minus', cap: '−', repeats: true },
  pitchReset: { code: 'Digit0', cap: '0' },
  pitchUp: { code: 'Equal', cap: '+', repeats: true }
} satisfies Record<string, Shortcut>;

/** Bottom row first, so that the keys lie as the pads do. */
const PAD_CAPS = { 3: 'ZXCASDQWE123', 4: 'ZXCVASDFQWER' };

export function padShortcut(pad: number, columns: 3 | 4): Shortcut {
  const cap = PAD_CAPS[columns].charAt(pad);
  return { code: (/\d/.test(cap) ? 'Digit' : 'Key') + cap, cap };
}
