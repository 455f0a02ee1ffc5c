import { disk, CACHES } from '../../../testing/disk';
import { launch, newPhone, onDisk, settle } from './phone';

let app;

beforeEach(() => {
  newPhone();
  app = launch();
});
afterEach(() => jest.useRealTimers());

test('a video is moved beside its take, with the time at which it began', async () => {
  const { recording, isVideoLost } = await app.record(3, {
    async film(until, onRolling) {
      onRolling();
      await until;
      disk.write(`${CACHES}/clip.mp4`, Buffer.from('frames'));
      return `${CACHES}/clip.mp4`;
    }
  });
  expect(isVideoLost).toBe(false);
  expect(recording.videoOffsetMs).toBe(1000);
  expect(onDisk(recording.videoPath).toString()).toBe('frames');
});

test('a camera that fails costs the video, not the sound', async () => {
  const film = () => Promise.reject(new Error('The camera is in use'));
  expect(await app.record(3, { film })).toMatchObject({
    isVideoLost: true,
    recording: { durationMs: 3000, videoPath: null }
  });
});

test('a camera that never finishes is given up on', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const outcome = app.record(1, { film: () => new Promise(() => undefined) });
  await settle();
  await settle();
  await jest.runAllTimersAsync();
  expect(await outcome).toMatchObject({
    isVideoLost: true,
    recording: { durationMs: 1000 }
  });
});
