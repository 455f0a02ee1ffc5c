import { readFileSync } from 'node:fs';

import { disk, DOCUMENTS } from '../../../testing/disk';
import storedValues from '../__fixtures__/stored-v1.json';
import { fakeInstrument, launch, newPhone, onDisk, phone } from './phone';

const ID = '5b0e1c1e-6f0a-4c57-9d3e-2a7c41f0b8d2';
const LOG = readFileSync(`${__dirname}/../__fixtures__/log-v1.jsonl`, 'utf8');

let app;

async function relaunch() {
  app = launch();
  await app.recoverTakes();
}

function putLog(id, text) {
  disk.makeFolder(`${DOCUMENTS}/takes/${id}`);
  disk.write(`${DOCUMENTS}/takes/${id}/log.jsonl`, Buffer.from(text));
}

beforeEach(() => {
  newPhone();
  app = launch();
});

test('a take cut off by a crash is listed once, up to its last second', async () => {
  const instrument = fakeInstrument();
  app.toggleRecording(instrument);
  await instrument.play(5);
  await relaunch();
  await relaunch();
  expect(app.allRecordings()).toMatchObject([
    { durationMs: 5000, isSaved: false, presetName: 'Night' }
  ]);
  expect(phone.holds.size).toBe(1);
});

test('a damaged entry is rebuilt from its files, and takes no other with it', async () => {
  const { id } = (await app.record(2)).recording;
  const other = (await app.record(1)).recording;
  const { audioPath } = await app.saveTake(id);
  phone.storage.set(`recordings/${id}`, '{"v":1,"da');
  await relaunch();
  expect(app.findRecording(id)).toMatchObject({ audioPath, durationMs: 2000 });
  expect(app.findRecording(other.id)).toEqual(other);
});

test('a deletion that a crash cut short is finished, not undone', async () => {
  const { id } = (await app.record(1)).recording;
  await app.saveTake(id);
  disk.beforeChange = (path) => {
    if (path.endsWith('.wav')) throw new Error('Crash');
  };
  await expect(app.deleteTake(id)).rejects.toThrow();
  disk.beforeChange = () => undefined;
  await relaunch();
  expect(app.allRecordings()).toEqual([]);
  expect(disk.files.size).toBe(0);
});

test('a log from a newer version is left alone, and stops no other', async () => {
  putLog('newer', LOG.replace('"v":1', '"v":2'));
  putLog(ID, LOG);
  await relaunch();
  expect(onDisk('takes/newer/log.jsonl')).toBeDefined();
  expect(app.allRecordings()).toHaveLength(1);
});

test('a log of version 1 opens', async () => {
  putLog(ID, LOG);
  await relaunch();
  expect(app.findRecording(ID)).toMatchObject({
    durationMs: 1000,
    videoPath: `takes/${ID}/video.mp4`,
    videoOffsetMs: 120
  });
  expect((await app.openTake(ID)).frames).toBe(48_000);
});

test('an entry, a waveform and a pattern of version 1 open', async () => {
  for (const [key, text] of Object.entries(storedValues)) {
    phone.storage.set(key, text);
  }
  await relaunch();
  expect(app.findRecording(ID)).toMatchObject({ name: 'Sunrise', postId: '7' });
  expect(app.storedWaveform(ID)).toEqual([0, 0.5, 1]);
  const preset = { id: 'night-1', packId: 'night' };
  expect(require('../../patterns').readPattern(preset, 1).swing).toBe(25);
});
