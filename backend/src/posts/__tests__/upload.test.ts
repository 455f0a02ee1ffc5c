import { request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { postSchema } from 'shared';

import {
  callerOf,
  DAY_MS,
  onEachDatabase,
  refusal
} from '../../__tests__/support/backend';
import { packBundle } from '../../__tests__/support/content';
import { played, takeForm, wav } from '../../__tests__/support/media';
import { startProcess } from '../../__tests__/support/process';
import { publishPack, seedDemoPosts, withdrawPack } from '../..';
import { tidyUp } from '../../housekeeping';

const audio = wav();
const share = (user, parts) =>
  user.post('/recordings', takeForm({ audio, ...parts }));
const postFiles = ({ mediaFiles }) =>
  mediaFiles().filter((file) => file.startsWith('posts'));

async function until(condition) {
  while (!condition()) await sleep(10);
}

/** Sends half of an upload and leaves the connection open. */
async function sendHalf(url, token, headers = {}) {
  const form = new Response(takeForm({ audio, recordingId: 'take-2' }));
  const body = Buffer.from(await form.arrayBuffer());
  const upload = request(`${url}/recordings`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': form.headers.get('content-type'),
      'content-length': body.length,
      ...headers
    }
  });
  upload.on('error', () => undefined).write(body.subarray(0, body.length >> 1));
  return upload;
}

onEachDatabase(({ start, onCleanUp }) => {
  async function setUp() {
    const backend = await start();
    await publishPack(backend.store, packBundle('night'));
    return { ...backend, ada: await backend.newUser() };
  }

  it("publishes a take to Latest, under its pack's cover, with its name as typed", async () => {
    const { guest, ada } = await setUp();
    const name = `<b>Rave’s</b> "end"'; -- 🎧`;
    const post = postSchema.parse((await share(ada, { name })).body);
    expect(post).toMatchObject({
      authorId: ada.id,
      recordingName: name,
      presetName: 'Night Shift',
      likeCount: 0
    });
    expect((await guest.get('/feed')).body.posts).toEqual([post]);
    expect(String((await guest.get(post.thumbnailUrl)).body)).toBe(
      'cover night 1'
    );
    const part = await guest.get(post.videoUrl, { range: 'bytes=4-7' });
    expect(part).toMatchObject({
      status: 206,
      headers: { 'content-type': 'video/mp4' }
    });
    expect(String(part.body)).toBe('ftyp');
  });

  it('makes one post of a take that is sent twice at once and again later', async () => {
    const backend = await setUp();
    const { ada } = backend;
    const answers = [
      ...(await Promise.all([share(ada), share(ada)])),
      await share(ada)
    ];
    const [{ id }, ...others] = (await ada.get('/feed')).body.posts;
    expect(others).toEqual([]);
    expect(answers.map(({ body }) => body.id)).toEqual([id, id, id]);
    expect(postFiles(backend)).toEqual([`posts/${id}.mp4`]);
  });

  it("never answers with another user's post for the same take id", async () => {
    const { ada, newUser, addPost } = await setUp();
    await addPost(await newUser(), { recording_id: 'take-1' });
    expect((await share(ada)).body.authorId).toBe(ada.id);
  });

  it('keeps a thumbnail through the withdrawal and the replacement of its pack', async () => {
    const { guest, store, ada, wait } = await setUp();
    await withdrawPack(store, 'night');
    const { id, thumbnailUrl } = (await share(ada)).body;
    await publishPack(store, packBundle('night', { edition: 2 }));
    wait(2 * DAY_MS);
    await tidyUp(store);
    expect(String((await guest.get(thumbnailUrl)).body)).toBe('cover night 1');
    await ada.delete(`/posts/${id}`);
    wait(2 * DAY_MS);
    await tidyUp(store);
    expect((await guest.get(thumbnailUrl)).status).toBe(404);
  });

  it('gives a plain thumbnail to a take from a pack that it never had', async () => {
    const { guest, ada } = await setUp();
    const { thumbnailUrl } = (await share(ada, { packId: 'unknown' })).body;
    expect((await guest.get(thumbnailUrl)).headers['content-type']).toBe(
      'image/jpeg'
    );
  });

  it('names the field at fault, and keeps nothing', async () => {
    const backend = await setUp();
    const faults = [
      { name: ' ' },
      { name: 'a'.repeat(41) },
      { name: 'a\0b' },
      { presetName: 'a\0b' },
      { packId: '../night' },
      { recordingId: undefined },
      { videoOffsetMs: 'soon' },
      { audio: undefined },
      { extra: audio }
    ];
    for (const fault of faults) {
      const { status, body } = await share(backend.ada, fault);
      expect([400, 422]).toContain(status);
      expect(body.message).toContain(Object.keys(fault)[0]);
    }
    expect(await backend.ada.post('/recordings', {})).toMatchObject(
      refusal(400, 'invalid_request')
    );
    expect([...postFiles(backend), ...backend.scratchFiles()]).toEqual([]);
  });

  it('refuses an upload that is too large before receiving it', async () => {
    const { url, ada } = await setUp();
    const upload = await sendHalf(url, ada.token, { 'content-length': 1e9 });
    const response = await new Promise((resolve) =>
      upload.on('response', resolve)
    );
    expect(response.statusCode).toBe(413);
    upload.destroy();
  });

  it('clears away an upload whose caller hung up', async () => {
    const { url, ada, scratchFiles } = await setUp();
    const upload = await sendHalf(url, ada.token);
    await until(() => scratchFiles().length > 0);
    await sleep(50);
    upload.destroy();
    await until(() => scratchFiles().length === 0);
    expect((await ada.get('/feed')).body.posts).toEqual([]);
  });

  it('loses nothing that it acknowledged when it is killed mid-upload', async () => {
    const backend = await setUp();
    const { ada, store, guest, scratchFiles } = backend;
    const doomed = await startProcess(backend.env);
    onCleanUp(doomed.kill);
    const phone = callerOf(doomed.url, ada.token);
    const { body: post } = await share(phone);
    await sendHalf(doomed.url, ada.token);
    const encoding = share(phone, {
      recordingId: 'take-3',
      audio: wav(60)
    }).catch(() => 'cut off');
    await until(() =>
      scratchFiles({ recursive: true }).some((file) => file.endsWith('.mp4'))
    );
    await doomed.kill();

    expect(await encoding).toBe('cut off');
    expect((await guest.get('/feed')).body.posts).toEqual([post]);
    expect(played((await guest.get(post.videoUrl)).body).codecs).toEqual([
      'aac'
    ]);
    expect((await share(ada, { recordingId: 'take-3' })).status).toBe(200);
    backend.wait(2 * DAY_MS);
    await tidyUp(store);
    expect(scratchFiles()).toEqual([]);
    expect(postFiles(backend)).toHaveLength(2);
  });

  it('seeds the stand-in with audible posts by an account called demo', async () => {
    const { guest, store } = await setUp();
    await seedDemoPosts(store);
    const { posts } = (await guest.get('/feed')).body;
    expect(posts.map(({ authorHandle }) => authorHandle)).toEqual([
      'demo',
      'demo',
      'demo'
    ]);
    const { samples } = played((await guest.get(posts[0].videoUrl)).body);
    expect(samples.some((value) => value > 0.3)).toBe(true);
  });
});
