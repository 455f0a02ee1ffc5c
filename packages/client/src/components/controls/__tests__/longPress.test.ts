import { noteLanding, noteLift } from '../longPress';

const [PAD, FADER] = [1, 2];
const onHold = jest.fn();

function holdsAfter(ms: number) {
  jest.advanceTimersByTime(ms);
  return onHold.mock.calls.length;
}

beforeEach(() => {
  jest.useFakeTimers();
  onHold.mockClear();
  for (const tag of [PAD, FADER]) noteLift(tag, 0);
});

it('comes once, after 600 ms of one finger', () => {
  noteLanding(PAD, 1, onHold);
  expect([holdsAfter(599), holdsAfter(1), holdsAfter(5000)]).toEqual([0, 1, 1]);
});

it('counts from the last landing when a pad is drummed on', () => {
  noteLanding(PAD, 1, onHold);
  holdsAfter(400);
  noteLift(PAD, 0);
  noteLanding(PAD, 1, onHold);
  expect([holdsAfter(400), holdsAfter(200)]).toEqual([0, 1]);
});

it.each([
  ['the finger lifts', () => noteLift(PAD, 0)],
  ['a second lands on the same pad', () => noteLanding(PAD, 2, onHold)],
  [
    'another control is tapped',
    () => [noteLanding(FADER, 1), noteLift(FADER, 0)]
  ]
])('does not come if %s', (_, disturb) => {
  noteLanding(PAD, 1, onHold);
  disturb();
  expect(holdsAfter(5000)).toBe(0);
});

it('does not come beside a finger that was already down', () => {
  noteLanding(FADER, 1);
  noteLanding(PAD, 1, onHold);
  expect(holdsAfter(5000)).toBe(0);
});

it('still comes when an untouched control goes away', () => {
  noteLanding(PAD, 1, onHold);
  noteLift(FADER, 0);
  expect(holdsAfter(600)).toBe(1);
});
