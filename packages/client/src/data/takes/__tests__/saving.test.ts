import { disk, DOCUMENTS } from '../../../testing/disk';
import {
  launch,
  newPhone,
  onDisk,
  phone,
  sampleAt,
  SECOND,
  settle
} from './phone';

let app;
let id;

const renderedSeconds = () =>
  app.beforeChunk.mock.calls.map(([frame]) => frame / SECOND);

function expectWholeWav() {
  const wav = onDisk(app.findRecording(id).audioPath);
  const left = Array.from({ length: (wav.length - 44) / 4 }, (_, frame) =>
    wav.readInt16LE(44 + 4 * frame)
  );
  expect(left.length).toBe(3 * SECOND);
  expect(left.findIndex((value, at) => value !== sampleAt(at))).toBe(-1);
}

async function crashAfterTwoChunks() {
  app.beforeChunk.mockImplementation(
    (frame) => frame === 2 * SECOND && new Promise(() => undefined)
  );
  void app.saveTake(id);
  await settle();
  app = launch();
}

beforeEach(async () => {
  newPhone();
  app = launch();
  ({ id } = (await app.record(3)).recording);
});

test('a take holds its pack until its WAV is whole, under a relative path', async () => {
  expect(phone.holds).toEqual(new Set([id]));
  const saved = await app.saveTake(id);
  expect(saved).toMatchObject({
    isSaved: true,
    durationMs: 3000,
    audioPath: `takes/${id}/audio.wav`
  });
  expectWholeWav();
  expect(phone.holds.size).toBe(0);
  expect(app.storedWaveform(id)).not.toEqual([]);
});

test('saving several times at once, or again later, renders once', async () => {
  await Promise.all([app.saveTake(id), app.saveTake(id)]);
  await app.saveTake(id);
  expect(renderedSeconds()).toEqual([0, 1, 2]);
});

test('after a crash, saving carries on where it was', async () => {
  await crashAfterTwoChunks();
  await app.recoverTakes();
  expect(renderedSeconds()).toEqual([2]);
  expectWholeWav();
});

test('a file that lost its end in the crash is rendered from the top', async () => {
  await crashAfterTwoChunks();
  const path = `takes/${id}/audio.wav`;
  disk.write(`${DOCUMENTS}/${path}`, onDisk(path).subarray(0, 1000));
  await app.recoverTakes();
  expect(renderedSeconds()).toEqual([0, 1, 2]);
  expectWholeWav();
});

test('a disk that fills midway says what is needed, and a retry finishes', async () => {
  app.beforeChunk.mockImplementationOnce(() => (disk.capacityBytes = 300_000));
  const error = await app.saveTake(id).catch((thrown) => thrown);
  expect(app.describeTakeFault(error)).toContain('needs 5.4 MB');
  expect(app.findRecording(id)).toMatchObject({
    isSaved: true,
    audioPath: null
  });
  disk.capacityBytes = 1e9;
  await app.saveTake(id);
  expectWholeWav();
});

test('deleting a take while it is saved leaves nothing, and the next is still saved', async () => {
  const other = (await app.record(1)).recording;
  app.beforeChunk.mockImplementationOnce(() => app.deleteTake(id));
  const [deleted, next] = [app.saveTake(id), app.saveTake(other.id)];
  await expect(deleted).rejects.toThrow(app.TakeDeletedError);
  expect((await next).audioPath).not.toBeNull();
  expect(disk.under(`${DOCUMENTS}/takes/${id}`)).toEqual([]);
  expect(phone.storage.getAllKeys().join()).not.toContain(id);
  expect(phone.holds.size).toBe(0);
});

test('a take whose log is gone says so', async () => {
  disk.delete(`${DOCUMENTS}/takes/${id}/log.jsonl`);
  const error = await app.openTake(id).catch((thrown) => thrown);
  expect(app.describeTakeFault(error)).toContain('missing or damaged');
});

test('the screen stays on for as long as a take is being saved', async () => {
  const screen = require('@sayem314/react-native-keep-awake');
  await app.saveTake(id);
  const [firstChunk] = app.beforeChunk.mock.invocationCallOrder;
  const lastChunk = app.beforeChunk.mock.invocationCallOrder.at(-1);
  const [on] = screen.activateKeepAwake.mock.invocationCallOrder;
  const [off] = screen.deactivateKeepAwake.mock.invocationCallOrder;
  expect(on).toBeLessThan(firstChunk);
  expect(off).toBeGreaterThan(lastChunk);
});
