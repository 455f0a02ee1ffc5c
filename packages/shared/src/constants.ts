/** Figures and ids that the app, the backend and the studio must agree on. */

/** Packs are stored at this rate and the app forces it on its audio context. */
export const SAMPLE_RATE_HZ = 48_000;

export const PADS_PER_SCENE = 12;
export const MUTE_GROUP_COUNT = 4;

export const MIN_BPM = 60;
export const MAX_BPM = 200;

/** The one free pack. Arcade levels and the bundled lessons play on it. */
export const STARTER_PACK_ID = 'first-light';
export const STARTER_PRESET_ID = 'first-light-1';

/** The pack whose presets are won in the arcade and never sold. */
export const ARCADE_PACK_ID = 'high-score';
export const ARCADE_PRESET_IDS = ['high-score-1', 'high-score-2'] as const;
