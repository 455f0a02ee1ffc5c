import { mainArea } from '../../../data/keyValue';
import kept from '../__fixtures__/hint-v1.json';
import { hintSeen } from '../hintSeen';

it('opens what version 1 stored', () => {
  expect(hintSeen.read()).toBeFalsy();
  for (const [key, value] of Object.entries(kept)) {
    mainArea().set(key, JSON.stringify(value));
  }
  expect(hintSeen.read()).toBe(true);
});
