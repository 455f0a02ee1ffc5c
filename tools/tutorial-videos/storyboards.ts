/** The built-in videos, by their folder. The first loop starts the clock, on beat 0. */
import { type Cue, doubleTap, say, tap, touch } from './cues';

const CLAP = 'pad-1';
const HAT = 'pad-2';
const STAB = 'pad-3';
const VOICE = 'pad-4';
const BASS = 'pad-6';
const KEYS = 'pad-7';
const BEAT = 'pad-9';

export const STORYBOARDS: Record<string, Cue[]> = {
  '01-ten-second-beat': [
    say(-5, 'Open First Light. Its top two rows are loops.'),
    say(-1, 'Tap Beat once. It keeps playing.'),
    tap(BEAT, 0),
    say(5, 'Add the bass. It waits for the next beat.'),
    tap(BASS, 7.2),
    say(12, 'Now add the keys.'),
    tap(KEYS, 15.2),
    say(17, 'That’s a beat, in time and in key.'),
    say(22, 'The bottom two rows play once. Tap along!'),
    tap(HAT, 24.5, 25.5, 26.5, 27.5),
    tap(STAB, 28, 29.5, 31, 32, 33.5),
    tap(VOICE, 35),
    say(37, 'Tap a loop to stop it, and again to bring it back.'),
    tap(BEAT, 40, 43.4),
    tap(CLAP, 42, 42.5, 43),
    say(47, 'The square stops everything.'),
    tap('stop-all', 52),
    say(53, 'Your turn!'),
    say(56, '')
  ].flat(),

  '05-scenes-and-effects': [
    say(-2, 'Start a groove in scene A.'),
    tap(BEAT, 0),
    tap(BASS, 1.4),
    tap(KEYS, 3.4),
    say(5, 'Swipe Mix left, so that only scene A is heard.'),
    touch('fx-mix', 7, 9, -90),
    say(11, 'Start scene B’s loops. They are silent for now.'),
    tap('scene-b', 12),
    tap(BEAT, 14.4),
    tap(BASS, 15.4),
    tap(KEYS, 16.4),
    say(19, 'Swipe Mix right to fade into B.'),
    touch('fx-mix', 21, 28, 160),
    say(31, 'Filter to the left muffles the highs…'),
    touch('fx-filter', 32, 37, -55),
    say(39, '…and to the right it cuts the bass.'),
    touch('fx-filter', 39, 45, 105),
    say(45, 'Double-tap to reset it, right on the drop.'),
    doubleTap('fx-filter', 48),
    say(52, 'Pitch is a turntable. Higher is faster…'),
    touch('fx-pitch', 53, 57, 62),
    say(59, '…and lower is slower. The loops stay together.'),
    touch('fx-pitch', 60, 65, -125),
    say(67, 'Double-tap to come back to 0.'),
    doubleTap('fx-pitch', 69),
    tap('stop-all', 74),
    say(76, '')
  ].flat()
};
