import { postPageSchema } from 'shared';

import {
  DAY_MS,
  onEachDatabase,
  refusal
} from '../../__tests__/support/backend';
import { listReports, removePost } from '../..';
import { tidyUp } from '../../housekeeping';

const idsIn = ({ body }) =>
  postPageSchema.parse(body).posts.map(({ id }) => id);
const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

onEachDatabase(({ start }) => {
  async function withPost() {
    const backend = await start();
    const [author, fan] = [await backend.newUser(), await backend.newUser()];
    const id = await backend.addPost(author);
    const seenBy = async (user) => (await user.get('/feed')).body.posts[0];
    return { ...backend, author, fan, id, seenBy, like: `/posts/${id}/like` };
  }

  it('starts with no posts', async () => {
    const { guest } = await start();
    expect((await guest.get('/feed')).body).toEqual({
      posts: [],
      nextPage: null
    });
  });

  it('orders Latest by date, and Top by the likes of posts under a week old', async () => {
    const { guest, store, newUser, addPost } = await start();
    const author = await newUser();
    const post = (days, like_count) =>
      addPost(author, { created_at: Date.now() - days * DAY_MS, like_count });
    const [today, liked, quiet, old] = [
      await post(0, 1),
      await post(6.9, 5),
      await post(2, 1),
      await post(7.1, 99)
    ];
    expect(idsIn(await guest.get('/feed?tab=latest'))).toEqual([
      today,
      quiet,
      liked,
      old
    ]);
    expect(idsIn(await guest.get('/feed?tab=top'))).toEqual([
      liked,
      today,
      quiet
    ]);
    await tidyUp(store);
    expect(idsIn(await guest.get('/feed?tab=top'))).toEqual([
      liked,
      today,
      quiet
    ]);
  });

  it.each(['/feed?tab=latest', '/feed?tab=top', '/users/ID/posts?'])(
    'pages through %s with no repeat and no gap while posts come and go',
    async (path) => {
      const { guest, store, newUser, addPost } = await start();
      const author = await newUser();
      const moment = Date.now() - 1000;
      const all = await times(65, (index) =>
        addPost(author, {
          created_at: moment - (index % 4),
          like_count: 1 + (index % 3)
        })
      );
      const seen = [];
      for (let page = ''; page !== null;) {
        const answer = await guest.get(
          `${path.replace('ID', author.id)}&page=${page}`
        );
        seen.push(...idsIn(answer));
        page = answer.body.nextPage;
        await addPost(author, { like_count: 9 });
        await removePost(store, seen.at(-1));
      }
      expect(seen.sort()).toEqual(all.sort());
    }
  );

  it('also takes a page number, and refuses anything else', async () => {
    const { guest, newUser, addPost } = await start();
    const author = await newUser();
    await times(25, () => addPost(author));
    const first = await guest.get('/feed?page=1');
    const second = await guest.get(`/feed?page=${first.body.nextPage}`);
    expect(idsIn(await guest.get('/feed?page=2'))).toEqual(idsIn(second));
    expect(second.body).toMatchObject({ posts: { length: 5 }, nextPage: null });
    for (const query of [
      'page=-1',
      "page=1'--",
      'page=1e99',
      'tab=best',
      'page=1&page=2'
    ]) {
      expect(await guest.get(`/feed?${query}`)).toMatchObject(
        refusal(400, 'invalid_request')
      );
    }
  });

  it('counts one like per user, and takes it back once', async () => {
    const { guest, fan, like, seenBy } = await withPost();
    await fan.post(like);
    expect((await fan.post(like)).body).toEqual({
      likeCount: 1,
      likedByMe: true
    });
    expect(await seenBy(fan)).toMatchObject({ likeCount: 1, likedByMe: true });
    expect(await seenBy(guest)).toMatchObject({
      likeCount: 1,
      likedByMe: false
    });
    await fan.delete(like);
    expect((await fan.delete(like)).body).toEqual({
      likeCount: 0,
      likedByMe: false
    });
  });

  it('takes a like that comes with the content type a phone gives an empty body', async () => {
    const { fan, like } = await withPost();
    const type = { 'content-type': 'application/x-www-form-urlencoded' };
    expect((await fan.post(like, undefined, type)).status).toBe(200);
  });

  it("refuses a like of one's own post, or of none", async () => {
    const { author, fan, like } = await withPost();
    expect(await author.post(like)).toMatchObject(refusal(403, 'own_post'));
    for (const id of ['gone', '%00']) {
      expect(await fan.post(`/posts/${id}/like`)).toMatchObject(
        refusal(404, 'not_found')
      );
    }
  });

  it('counts 100 simultaneous likes exactly, each sent twice', async () => {
    const { guest, newUser, like, seenBy } = await withPost();
    const fans = await times(100, newUser);
    const answers = await Promise.all(
      [...fans, ...fans].map((fan) => fan.post(like))
    );
    expect(new Set(answers.map(({ status }) => status))).toEqual(
      new Set([200])
    );
    expect((await seenBy(guest)).likeCount).toBe(100);
    await Promise.all(
      fans.map((fan, index) => (index < 60 ? fan.delete(like) : fan.post(like)))
    );
    expect((await seenBy(guest)).likeCount).toBe(40);
  });

  it('lets only its author delete a post, and deletes its file', async () => {
    const { guest, author, fan, id, like, seenBy, mediaFiles } =
      await withPost();
    await fan.post(like);
    const { videoUrl } = await seenBy(guest);
    expect(await fan.delete(`/posts/${id}`)).toMatchObject(
      refusal(403, 'forbidden')
    );
    expect((await guest.get(videoUrl)).status).toBe(200);
    expect((await author.delete(`/posts/${id}`)).status).toBe(204);
    expect(await seenBy(guest)).toBeUndefined();
    expect(mediaFiles()).toEqual([]);
    expect((await author.delete(`/posts/${id}`)).status).toBe(404);
  });

  it('serves one post as the feed shows it to each viewer, until it is deleted', async () => {
    const { guest, author, fan, id, like, seenBy } = await withPost();
    await fan.post(like);
    for (const viewer of [guest, fan]) {
      const { body } = await viewer.get(`/posts/${id}`);
      expect(body).toEqual(await seenBy(viewer));
    }
    await author.delete(`/posts/${id}`);
    expect(await guest.get(`/posts/${id}`)).toMatchObject(
      refusal(404, 'not_found')
    );
  });

  it('shows the operator what was reported, and lets them remove it', async () => {
    const { store, author, fan, id, newUser, addPost, mediaFiles } =
      await withPost();
    const [other, worse] = [await newUser(), await addPost(author)];
    const report = (user, postId, reason) =>
      user.post(`/posts/${postId}/report`, { reason });
    await report(fan, id, 'other');
    await report(fan, id, 'spam');
    await report(fan, worse, 'offensive');
    await report(other, worse, 'offensive');
    expect((await report(author, id, 'spam')).status).toBe(403);
    expect((await report(other, id, 'boring')).status).toBe(400);
    expect(await listReports(store)).toMatchObject([
      {
        postId: worse,
        reportCount: 2,
        reasons: { offensive: 2 },
        authorHandle: author.handle
      },
      { postId: id, reportCount: 1, reasons: { spam: 1 } }
    ]);
    expect([
      await removePost(store, worse),
      await removePost(store, worse)
    ]).toEqual([true, false]);
    expect(await listReports(store)).toMatchObject([{ postId: id }]);
    expect(mediaFiles()).toEqual([`posts/${id}.mp4`]);
  });

  it('lets a guest change nothing and read nothing private', async () => {
    const { guest, author, id, like } = await withPost();
    const block = `/users/${author.id}/block`;
    const routes = {
      get: ['/me', '/me/blocks'],
      post: ['/recordings', like, `/posts/${id}/report`, block],
      patch: ['/me'],
      put: ['/me/avatar'],
      delete: ['/me', like, `/posts/${id}`, block]
    };
    for (const [method, paths] of Object.entries(routes)) {
      for (const path of paths) {
        expect([path, (await guest[method](path)).status]).toEqual([path, 401]);
      }
    }
  });
});
