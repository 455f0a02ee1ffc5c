import { NEUTRAL_EFFECTS } from 'logic';

import { showToast } from '../../../components';
import { mainArea } from '../../../data/keyValue';
import kept from '../__fixtures__/tuning-v1.json';
import { keptEffects, restoreTuning } from '../tuning';

jest.mock('../../../components', () => ({ showToast: jest.fn() }));
jest.mock('../../../lib/crashReports', () => ({ reportError: jest.fn() }));

const PRESET = { packId: 'night-shift', id: 'night-shift-1' };
const QUIET = { volume: 40, muteGroup: 2, inCrossfade: false };

function open(preset = PRESET) {
  const heard = { effects: keptEffects(preset), pads: {} };
  const tuning = restoreTuning({
    preset,
    setEffects: (change) => (heard.effects = { ...heard.effects, ...change }),
    setPadSettings: (slot, settings) => (heard.pads[slot] = settings)
  });
  return { heard, tuning };
}

beforeEach(() => mainArea().clearAll());

it('opens what version 1 stored', () => {
  for (const [key, value] of Object.entries(kept)) {
    mainArea().set(key, JSON.stringify(value));
  }
  expect(open().heard).toMatchObject({
    effects: { pitchSemitones: 5, filterCutoff: 0.5, crossfade: 1 },
    pads: { 14: QUIET }
  });
});

it('plays an effect at once, and stores it only when asked', () => {
  const { heard, tuning } = open();
  tuning.setEffects({ pitchSemitones: 3 });
  expect(heard.effects.pitchSemitones).toBe(3);
  expect(keptEffects(PRESET)).toEqual(NEUTRAL_EFFECTS);
  tuning.keepEffects();
  expect(keptEffects(PRESET).pitchSemitones).toBe(3);
});

it('keeps presets apart, also two with one id in different packs', () => {
  open().tuning.keepPad(3, QUIET);
  expect(open({ ...PRESET, packId: 'skyline' }).heard.pads).toEqual({});
  expect(open({ ...PRESET, id: 'night-shift-2' }).heard.pads).toEqual({});
});

it('forgets a pad that is reset, and no other', () => {
  const { tuning } = open();
  tuning.keepPad(3, QUIET);
  tuning.keepPad(23, QUIET);
  tuning.keepPad(3, undefined);
  expect(open().heard.pads).toEqual({ 23: QUIET });
});

it('opens with neutral effects when they are damaged, and keeps the pads', () => {
  open().tuning.keepPad(3, QUIET);
  mainArea().set(Object.keys(kept)[0], '{"v":1,"data":{"pitchSemitones":99');
  expect(open().heard).toEqual({
    effects: NEUTRAL_EFFECTS,
    pads: { 3: QUIET }
  });
});

it('says so when the disk refuses a change, which still holds for now', () => {
  const { tuning } = open();
  jest.spyOn(mainArea(), 'set').mockImplementationOnce(() => {
    throw new Error('No space left');
  });
  tuning.keepPad(3, QUIET);
  expect(showToast).toHaveBeenCalledWith(
    expect.stringMatching(/couldn’t be saved/)
  );
  expect(tuning.changedPad(3)).toEqual(QUIET);
});
