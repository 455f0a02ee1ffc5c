import {
  fakeInstrument,
  launch,
  newPhone,
  phone,
  settle
} from '../../data/takes/__tests__/phone';
import { disk } from '../../testing/disk';

let app;
let instrument;

const lastToast = () => app.showToast.mock.lastCall[0];
const durations = () => app.allRecordings().map((take) => take.durationMs);

beforeEach(() => {
  newPhone();
  app = launch();
  instrument = fakeInstrument();
});

test('Record captures before the disk has answered, and Stop opens Review', async () => {
  app.toggleRecording(instrument);
  expect(instrument.isCapturing()).toBe(true);
  await instrument.play(2);
  app.toggleRecording(instrument);
  await settle();
  const [{ id }] = app.allRecordings();
  expect(app.navigate.mock.calls).toEqual([['Review', { takeId: id }]]);
  expect(app.isRecording()).toBe(false);
});

test('a take stops itself at 10 minutes, with a toast, and leaves the player on the pads', async () => {
  app.toggleRecording(instrument);
  await instrument.play(700);
  expect(durations()).toEqual([600_000]);
  expect(lastToast()).toContain('10-minute limit');
  expect(app.navigate).not.toHaveBeenCalled();
});

test('a call 5 s into a take keeps a 5 s take, and another can follow', async () => {
  app.toggleRecording(instrument);
  await instrument.play(5);
  instrument.end('call');
  await settle();
  expect(durations()).toEqual([5000]);
  app.toggleRecording(instrument);
  expect(instrument.isCapturing()).toBe(true);
});

test('under 50 MB free, nothing is captured or left behind', async () => {
  disk.capacityBytes = 49_999_999;
  app.toggleRecording(instrument);
  await settle();
  expect(lastToast()).toContain('needs 50 MB');
  expect([app.isRecording(), instrument.isCapturing()]).toEqual([false, false]);
  expect(disk.files.size + phone.holds.size).toBe(0);
});

test('a disk that fills in the middle of a line ends the take at the line before', async () => {
  app.toggleRecording(instrument);
  await instrument.play(3);
  disk.capacityBytes -= disk.freeBytes - 20;
  await instrument.play(5);
  expect(lastToast()).toContain('Storage is full');
  expect(durations()).toEqual([3000]);
  expect((await app.openTake(app.allRecordings()[0].id)).frames).toBe(144_000);
});

test('a stop before any time has passed leaves nothing', async () => {
  app.toggleRecording(instrument);
  app.toggleRecording(instrument);
  await settle();
  expect(lastToast()).toBe('Nothing was recorded.');
  expect(disk.files.size + phone.holds.size).toBe(0);
});
