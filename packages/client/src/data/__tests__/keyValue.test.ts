import fc from 'fast-check';
import { z } from 'zod';

import { mainArea, storedCollection, storedValue } from '../keyValue';
import { storedState } from '../storedState';

const format = { key: 'volume', version: 1, schema: z.int() };

beforeEach(() => mainArea().clearAll());

it('stores a value with its version and reads it back', () => {
  storedValue(format).write(80);
  expect(mainArea().getString('volume')).toBe('{"v":1,"data":80}');
  expect(storedValue(format).read()).toBe(80);
});

it.each([
  ['cut off', '{"v":1,"da'],
  ['of the wrong shape', '{"v":1,"data":"loud"}'],
  ['from a later release', '{"v":2,"data":80}']
])('reads a value %s as absent, and keeps its text', (_, text) => {
  mainArea().set('volume', text);
  const stored = storedValue(format);
  expect(stored.read()).toBeUndefined();
  stored.write(1);
  expect(mainArea().getString('unreadable:volume')).toBe(text);
});

it('reads a damaged value as absent on a full disk too', () => {
  const set = () => {
    throw new Error('disk full');
  };
  const full = () => ({ getString: () => 'not json', set });
  expect(storedValue(format, full).read()).toBeUndefined();
});

it('drops a damaged cache', () => {
  mainArea().set('volume', 'not json');
  expect(storedValue({ ...format, isCache: true }).read()).toBeUndefined();
  expect(mainArea().getAllKeys()).toEqual([]);
});

it('keeps the other entries of a collection when one is damaged', () => {
  const volumes = storedCollection(format);
  volumes.at('kick').write(0);
  mainArea().set('volume/clap', '\u0000');
  mainArea().set('volume/%', '');
  volumes.at('hat').write(30);
  expect(volumes.readAll()).toEqual([0, 30]);
});

it('takes any text as an id', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (id) => {
      mainArea().clearAll();
      const volumes = storedCollection(format);
      volumes.at(id).write(5);
      expect([volumes.at(id).read(), volumes.readAll()]).toEqual([5, [5]]);
    })
  );
});

it('does not show a value that the disk refused', () => {
  const write = () => {
    throw new Error('disk full');
  };
  const state = storedState({ ...storedValue(format), write }, 50);
  expect(() => state.set(60)).toThrow('disk full');
  expect(state.get()).toBe(50);
});
