import { byLevel, tutorialAfter } from '../course';

const kicks = { id: 'kicks', level: 'beginner', kind: 'interactive' };
const effects = { id: 'effects', level: 'advanced', kind: 'video' };
const stabs = { id: 'stabs', level: 'advanced', kind: 'interactive' };
const claps = { id: 'claps', level: 'beginner', kind: 'interactive' };
const published = [effects, kicks, stabs, claps];

test('beginners come first, and a level with nothing in it is left out', () => {
  expect(byLevel(published)).toEqual([
    { level: 'beginner', data: [kicks, claps] },
    { level: 'advanced', data: [effects, stabs] }
  ]);
  expect(byLevel([stabs])).toEqual([{ level: 'advanced', data: [stabs] }]);
});

test('each tutorial leads to the next on the screen, and the last to none', () => {
  expect(tutorialAfter('kicks', published, true)).toBe(claps);
  expect(tutorialAfter('claps', published, true)).toBe(effects);
  expect(tutorialAfter('stabs', published, true)).toBeUndefined();
});

test('offline, the next tutorial is never a video', () => {
  expect(tutorialAfter('claps', published, false)).toBe(stabs);
});
