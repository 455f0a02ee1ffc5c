import fc from 'fast-check';

import { encodeLogLine, parseTakeLog } from '../log';

const origin = {
  createdAt: '2027-01-02T03:04:05.000Z',
  packId: 'night',
  archiveSha256: 'a'.repeat(64),
  presetId: 'night-1',
  presetName: 'Two\nlines "and" 🎧'
};
const head = encodeLogLine({ type: 'origin', v: 1, ...origin });
const seconds = [1, 2, 3].map((voice) =>
  encodeLogLine({
    type: 'played',
    frames: voice * 48_000,
    commands: [{ type: 'cut', frame: voice * 48_000 - 1, voice }]
  })
);
const voicesIn = (text) => parseTakeLog(text).commands.map((cut) => cut.voice);

test('a log cut off anywhere keeps every whole line before the cut', () => {
  const body = seconds.join('');
  fc.assert(
    fc.property(fc.nat(body.length), (length) => {
      const whole = seconds.filter((line) =>
        body.slice(0, length).includes(line)
      ).length;
      const take = parseTakeLog(head + body.slice(0, length));
      expect(take).toMatchObject({ origin, frames: whole * 48_000 });
      expect(take.commands).toHaveLength(whole);
    })
  );
});

test('a torn or wrong line costs only itself', () => {
  const [one, two, three] = seconds;
  expect(voicesIn(head + one + two.slice(0, 30) + three)).toEqual([1, 3]);
  expect(voicesIn(head + one.replace('cut', 'odd') + two)).toEqual([2]);
});

test('a log of another version, or no log at all, is not read', () => {
  expect(parseTakeLog(head.replace('"v":1', '"v":2') + seconds[0])).toBeNull();
  fc.assert(fc.property(fc.json(), (text) => parseTakeLog(text) === null));
});
