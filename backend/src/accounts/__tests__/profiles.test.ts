import { MAX_AVATAR_BYTES, profileSchema } from 'shared';
import sharp from 'sharp';

import {
  formOf,
  onEachDatabase,
  refusal
} from '../../__tests__/support/backend';

const picture = (width = 600, height = 400) =>
  sharp({ create: { width, height, channels: 3, background: 'red' } });
const setAvatar = (user, avatar) => user.put('/me/avatar', formOf({ avatar }));

onEachDatabase(({ start }) => {
  it('counts the posts and likes of a profile, and follows a new handle', async () => {
    const { guest, newUser, addPost } = await start();
    const [ada, bo] = [await newUser(), await newUser()];
    for (const id of [await addPost(ada), await addPost(ada)])
      await bo.post(`/posts/${id}/like`);
    await ada.patch('/me', { handle: ' DJ_Ada ' });
    expect(
      profileSchema.parse((await guest.get(`/users/${ada.id}`)).body)
    ).toEqual({
      id: ada.id,
      handle: 'dj_ada',
      avatarUrl: null,
      postCount: 2,
      totalLikes: 2,
      blockedByMe: false
    });
    expect((await guest.get(`/users/${bo.id}`)).body).toMatchObject({
      postCount: 0,
      totalLikes: 0
    });
    expect((await guest.get('/feed')).body.posts[0].authorHandle).toBe(
      'dj_ada'
    );
  });

  it('gives a handle to one of two who ask at once', async () => {
    const { newUser } = await start();
    const users = [await newUser(), await newUser()];
    const answers = await Promise.all(
      users.map((user) => user.patch('/me', { handle: 'bass' }))
    );
    expect(answers.map(({ body }) => body.handle ?? body.code).sort()).toEqual([
      'bass',
      'handle_taken'
    ]);
    const loser = users[answers.findIndex(({ status }) => status === 409)];
    expect((await loser.patch('/me', { handle: 'bass2' })).status).toBe(200);
  });

  it('refuses an invalid handle', async () => {
    const ada = await (await start()).newUser();
    for (const handle of ['ab', 'a'.repeat(21), 'dj ada', 'dj-ada', 'adà', 7]) {
      expect(await ada.patch('/me', { handle })).toMatchObject(
        refusal(400, 'invalid_handle')
      );
    }
  });

  it('shows an email address nowhere', async () => {
    const { signIn, addPost } = await start();
    const [ada, bo] = [
      await signIn('ada@example.com'),
      await signIn('bo@example.com')
    ];
    await addPost(ada);
    const paths = [
      '/me',
      '/feed',
      '/feed?tab=top',
      `/users/${ada.id}`,
      `/users/${ada.id}/posts`
    ];
    const answers = await Promise.all(paths.map((path) => bo.get(path)));
    await bo.post(`/users/${ada.id}/block`);
    answers.push(await bo.get('/me/blocks'));
    expect(answers.every(({ status }) => status === 200)).toBe(true);
    expect(JSON.stringify(answers)).not.toContain('example.com');
  });

  it('redraws an avatar without its tags, and deletes the one before', async () => {
    const { guest, newUser, mediaFiles } = await start();
    const ada = await newUser();
    await setAvatar(ada, await picture().png().toBuffer());
    const photo = picture().withExif({ IFD0: { Copyright: 'at home' } });
    const { avatarUrl } = (await setAvatar(ada, await photo.jpeg().toBuffer()))
      .body;
    const served = await sharp((await guest.get(avatarUrl)).body).metadata();
    expect(served).toMatchObject({ format: 'jpeg', width: 256, height: 256 });
    expect(served.exif).toBeUndefined();
    expect(mediaFiles()).toHaveLength(1);
  });

  it('keeps the old avatar when the new one is no picture or too large', async () => {
    const { newUser, scratchFiles } = await start();
    const ada = await newUser();
    const jpeg = await picture().jpeg().toBuffer();
    const { body: before } = await setAvatar(ada, jpeg);
    const svg =
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const file of [
      Buffer.from(svg),
      Buffer.alloc(0),
      jpeg.subarray(0, 600),
      undefined
    ]) {
      expect(await setAvatar(ada, file)).toMatchObject(
        refusal(422, 'invalid_image')
      );
    }
    for (const bytes of [MAX_AVATAR_BYTES + 1, 2 * MAX_AVATAR_BYTES]) {
      expect(await setAvatar(ada, Buffer.alloc(bytes))).toMatchObject(
        refusal(413, 'too_large')
      );
    }
    expect((await ada.get('/me')).body).toEqual(before);
    expect(scratchFiles()).toEqual([]);
  });

  it("hides a blocked author's posts from the blocker alone, until unblocked", async () => {
    const { guest, newUser, addPost } = await start();
    const [ada, bo] = [await newUser(), await newUser()];
    await addPost(bo);
    const seen = async (user, path = '/feed') =>
      (await user.get(path)).body.posts.length;
    await ada.post(`/users/${bo.id}/block`);
    expect((await ada.post(`/users/${bo.id}/block`)).status).toBe(204);
    expect([
      await seen(ada),
      await seen(ada, '/feed?tab=top'),
      await seen(guest),
      await seen(bo)
    ]).toEqual([0, 0, 1, 1]);
    expect((await ada.get(`/users/${bo.id}`)).body.blockedByMe).toBe(true);
    expect((await ada.get('/me/blocks')).body).toMatchObject([{ id: bo.id }]);
    await ada.delete(`/users/${bo.id}/block`);
    expect(await seen(ada)).toBe(1);
    expect((await ada.post(`/users/${ada.id}/block`)).status).toBe(400);
    expect((await ada.post('/users/nobody/block')).status).toBe(404);
  });

  it('deletes an account with its files, its likes and every other trace', async () => {
    const { guest, signIn, newUser, addPost, mediaFiles, dump } = await start();
    const [ada, bo] = [await signIn('ada@example.com'), await newUser()];
    const [hers, his] = [await addPost(ada), await addPost(bo)];
    await setAvatar(ada, await picture().png().toBuffer());
    await bo.post(`/posts/${hers}/like`);
    await ada.post(`/posts/${his}/like`);
    await ada.post(`/posts/${his}/report`, { reason: 'spam' });
    await bo.post(`/users/${ada.id}/block`);

    expect((await ada.delete('/me')).status).toBe(204);
    expect((await ada.get('/me')).status).toBe(401);
    expect((await guest.get('/feed')).body.posts).toMatchObject([
      { id: his, likeCount: 0 }
    ]);
    expect(mediaFiles()).toEqual([`posts/${his}.mp4`]);
    expect(await dump()).not.toMatch(new RegExp(`${ada.id}|${hers}|ada@`));
  });

  it("keeps counts right when fans of each other's posts leave at once", async () => {
    const { guest, newUser, addPost } = await start();
    const users = await Promise.all(Array.from({ length: 4 }, newUser));
    const posts = await Promise.all(users.map((user) => addPost(user)));
    await Promise.all(
      users.flatMap((user) => posts.map((id) => user.post(`/posts/${id}/like`)))
    );
    const answers = await Promise.all(
      users.slice(1).map((user) => user.delete('/me'))
    );
    expect(answers.map(({ status }) => status)).toEqual([204, 204, 204]);
    expect((await guest.get('/feed')).body.posts).toMatchObject([
      { id: posts[0], likeCount: 0 }
    ]);
  });
});
