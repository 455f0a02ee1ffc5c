import {
  ADA,
  BO,
  launch as launchAccount,
  newPhone,
  phone,
  settle
} from '../../auth/__tests__/phone';
import storedTakes from '../../data/takes/__fixtures__/stored-v1.json';
import { disk, DOCUMENTS } from '../../testing/disk';

const ID = '5b0e1c1e-6f0a-4c57-9d3e-2a7c41f0b8d2';
const OTHER_ID = ID.replace('5b', '6c');
const FILE_BYTES = 1000;
const FORM_BYTES = 1200;
const POST = {
  id: 'p1',
  authorId: ADA.user.id,
  authorHandle: 'ada',
  authorAvatarUrl: null,
  recordingName: 'Sunrise',
  presetName: 'Night',
  videoUrl: '/media/posts/p1.mp4',
  hasVideo: true,
  durationMs: 1000,
  thumbnailUrl: '/media/catalogue/a.jpg',
  likeCount: 0,
  likedByMe: false,
  createdAt: '2027-01-02T03:04:05.000Z'
};

let app;

function putTake(id) {
  const { data } = JSON.parse(storedTakes[`recordings/${ID}`]);
  const [audioPath, videoPath] = ['a', 'v'].map((end) => `takes/${id}/${end}`);
  disk.makeFolder(`${DOCUMENTS}/takes/${id}`);
  for (const path of [audioPath, videoPath]) {
    disk.write(`${DOCUMENTS}/${path}`, Buffer.alloc(FILE_BYTES / 2));
  }
  Object.assign(data, { id, audioPath, videoPath, videoOffsetMs: -40.5 });
  Object.assign(data, { status: 'local', postId: null });
  phone.storage.set(`recordings/${id}`, JSON.stringify({ v: 1, data }));
}

async function launch(link?) {
  const account = launchAccount(link);
  jest.doMock('../../audio', () => ({
    DamagedSampleError: class extends Error {}
  }));
  jest.doMock('../../data/posts', () => ({ refreshPosts: jest.fn() }));
  const sharing = require('../sharing');
  const { findRecording } = require('../../data/takes');
  const { renderHook } = require('@testing-library/react-native/pure');
  await sharing.watchShares();
  app = {
    ...account,
    ...sharing,
    findRecording,
    state(id = ID) {
      const hook = renderHook(() => sharing.useShareState(findRecording(id)));
      hook.unmount();
      return hook.result.current;
    }
  };
}

async function start(...storedKeys) {
  newPhone(...storedKeys);
  [ID, OTHER_ID].forEach(putTake);
  await launch('djbeatmaking://signed-in?signInCode=code');
}

/** Answers with the upload as the native side gets it. */
async function share(id = ID) {
  app.shareTake(id);
  await settle();
  return app.calls.findLast(({ url }) => url.endsWith('/recordings'));
}

const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => start('session'));

test('the phone is handed the files by URI and type, and picks the form’s own type', async () => {
  const { body, headers } = await share();
  const file = (fieldName, end, type) => ({
    ...{ fieldName, type },
    uri: `file://${DOCUMENTS}/takes/${ID}/${end}`
  });
  expect(body.getParts()).toMatchObject([
    { fieldName: 'recordingId', string: ID },
    { fieldName: 'name', string: 'Sunrise' },
    { fieldName: 'presetName', string: 'Night' },
    { fieldName: 'packId', string: 'night' },
    { fieldName: 'videoOffsetMs', string: '-40.5' },
    file('audio', 'a', 'audio/wav'),
    file('video', 'v', 'video/mp4')
  ]);
  expect(headers).not.toHaveProperty('content-type');
});

test('a slow upload and a long wait for the MP4 still end as published', async () => {
  const upload = await share();
  for (let percent = 10; percent < 100; percent += 10) {
    upload.send((FILE_BYTES * percent) / 100, FORM_BYTES);
    await wait(25);
    expect(app.state()).toEqual({ stage: 'uploading', percent });
  }
  upload.send(FORM_BYTES, FORM_BYTES);
  await wait(300);
  expect(app.state().stage).toBe('publishing');
  expect(upload.timeoutMs).toBeGreaterThan(3_600_000);
  await app.answer(200, POST);
  await launch();
  expect(app.findRecording(ID)).toMatchObject({
    status: 'published',
    postId: POST.id
  });
});

test('the screen stays on until an upload has ended, even in failure', async () => {
  const screen = require('@sayem314/react-native-keep-awake');
  await share();
  expect(screen.activateKeepAwake).toHaveBeenCalled();
  expect(screen.deactivateKeepAwake).not.toHaveBeenCalled();
  await wait(31);
  expect(screen.deactivateKeepAwake).toHaveBeenCalled();
});

test('an upload that stops moving fails, and its retry names the same take', async () => {
  const upload = await share();
  upload.send(100, FORM_BYTES);
  await wait(31);
  expect(upload.isAborted).toBe(true);
  expect(app.findRecording(ID).status).toBe('failed');
  expect(app.state().message).toContain('didn’t finish');
  expect(app.showToast.mock.lastCall[0]).toContain('“Sunrise” wasn’t uploaded');
  const retry = await share();
  expect(retry.body.getAll('recordingId')).toEqual([ID]);
  await app.answer(200, POST);
  expect(app.state().stage).toBe('published');
});

test.each([
  [413, undefined, 'too large'],
  [422, { code: 'invalid_video' }, 'couldn’t read'],
  [429, { code: 'rate_limited', retryAfterSeconds: 61 }, 'in 2 minutes'],
  [500, { code: 'server_error' }, 'Something went wrong']
])('a refusal with %d is put into words', async (status, body, words) => {
  await share();
  await app.answer(status, body && { ...body, message: '' });
  expect(app.state().message).toContain(words);
});

test('a take whose file is gone fails without a request', async () => {
  disk.files.delete(`${DOCUMENTS}/takes/${ID}/a`);
  expect(await share()).toBeUndefined();
  expect(app.state().message).toContain('missing or damaged');
});

test('takes are uploaded one at a time, and a second tap adds nothing', async () => {
  await share();
  await share();
  await share(OTHER_ID);
  expect(app.calls).toHaveLength(1);
  await app.answer(500);
  await app.answer(200, POST);
  expect(app.calls).toHaveLength(2);
  expect(app.state(OTHER_ID).stage).toBe('published');
});

test('an upload that the app’s death cut off shows as failed at launch', async () => {
  await share();
  await launch();
  expect(app.state().stage).toBe('failed');
});

test('signing out stops every upload, so none goes out under the next account', async () => {
  const upload = await share();
  await share(OTHER_ID);
  app.signOut();
  await app.signInAs(BO);
  expect(upload.isAborted).toBe(true);
  expect(app.calls.filter(({ body }) => body?.getParts)).toEqual([upload]);
  expect([app.state().stage, app.state(OTHER_ID).stage]).toEqual([
    'failed',
    'failed'
  ]);
});

test('a waiting share of version 1 carries on when the provider’s link starts the app', async () => {
  await start('socialAttempt', 'waitingShare');
  await app.answer(200, ADA);
  app.navigationRef.goBack();
  await app.answer(200, POST);
  expect(app.state().stage).toBe('published');
  expect(phone.storage.getString('waitingShare')).toBeUndefined();
});
