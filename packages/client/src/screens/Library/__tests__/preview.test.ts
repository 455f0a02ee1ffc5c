import { listing } from '../../../../../../tools/fixturePacks';
import { sound } from '../../../audio';
import { showToast } from '../../../components';
import { request } from '../../../lib/api';
import { startPreview, stopPreview, usePreview } from '../preview';

jest.mock('../../../audio', () => ({ sound: { wake() {} } }));
jest.mock('../../../components', () => ({ showToast: jest.fn() }));
jest.mock('../../../lib/api', () => ({ request: jest.fn() }));

const [first, second] = [listing('First'), listing('Second')];
const settled = () => new Promise(setImmediate);

let fetches;
/** What is sounding, with the way to end it. */
let playing;

beforeEach(() => {
  stopPreview();
  jest.clearAllMocks();
  fetches = [];
  playing = new Map();
  request.mockImplementation(
    () => new Promise((resolve, reject) => fetches.push({ resolve, reject }))
  );
  sound.playPreview = (bytes, onEnd) => {
    const end = (error?) => playing.delete(bytes) && onEnd(error);
    playing.set(bytes, end);
    return () => end();
  };
});

test('only the last one asked for plays, whichever arrives last', async () => {
  startPreview(first);
  startPreview(second);
  fetches[1].resolve('second');
  fetches[0].resolve('first');
  await settled();
  expect([...playing.keys()]).toEqual(['second']);
  expect(usePreview.getState()).toMatchObject({
    packId: 'second',
    isLoading: false
  });
});

test('one that is stopped while it loads never sounds', async () => {
  startPreview(first);
  stopPreview();
  fetches[0].resolve('first');
  await settled();
  expect(playing.size).toBe(0);
  expect(showToast).not.toHaveBeenCalled();
});

test('its button comes back when it ends', async () => {
  startPreview(first);
  fetches[0].resolve('first');
  await settled();
  playing.get('first')();
  expect(usePreview.getState()).toBeNull();
});

test('one that cannot be fetched says so', async () => {
  startPreview(first);
  fetches[0].reject(new Error('404'));
  await settled();
  expect(usePreview.getState()).toBeNull();
  expect(showToast).toHaveBeenCalledWith(
    'The preview of First couldn’t be played.'
  );
});
