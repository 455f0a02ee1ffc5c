import { onEachDatabase } from '../../__tests__/support/backend';
import { readFeed } from '../feed';
import { feedJson } from '../feedJson';

onEachDatabase(({ start }) => {
  /** 25 posts by two authors, seen by a guest, two fans and one who blocks an author. */
  async function withViewers() {
    const backend = await start();
    const users = await Promise.all(Array.from({ length: 5 }, backend.newUser));
    const [ana, ben, fan, otherFan, blocker] = users;
    for (let at = 0; at < 25; at++) {
      const id = await backend.addPost(at % 2 ? ana : ben, { name: `"${at}"` });
      await [fan, otherFan, blocker][at % 3].post(`/posts/${id}/like`);
    }
    await blocker.post(`/users/${ana.id}/block`);
    const viewers = [fan.id, null, otherFan.id, blocker.id];
    return { ...backend, ana, ben, viewers };
  }

  const together = (store, feeds) =>
    Promise.all(feeds.map((feed) => feedJson(store, feed).then(JSON.parse)));

  it('gives requests that arrive together what each would get alone', async () => {
    const { store, ana, ben, viewers } = await withViewers();
    const feeds = [
      { list: 'latest' },
      { list: 'latest', page: '2' },
      { list: 'top' },
      { list: 'author', authorId: ana.id },
      { list: 'author', authorId: ben.id }
    ].flatMap((feed) => viewers.map((viewer) => ({ ...feed, viewer })));
    const alone = await Promise.all(feeds.map((feed) => readFeed(store, feed)));
    expect(await together(store, feeds)).toEqual(alone);
  });

  it('reads a page once for all who wait, and afresh for the next', async () => {
    const { store, ana, addPost } = await withViewers();
    const guests = Array(10).fill({ list: 'latest', viewer: null });
    const query = jest.spyOn(store.db, 'executeQuery');
    await together(store, guests);
    expect(query).toHaveBeenCalledTimes(1);

    const id = await addPost(ana, { created_at: store.now() + 1 });
    const pages = await together(store, guests);
    expect(pages.map(({ posts }) => posts[0].id)).toEqual(Array(10).fill(id));
  });

  it('refuses each of several requests for a bad page', async () => {
    const { store } = await start();
    const ask = () => feedJson(store, { list: 'top', page: 'x', viewer: null });
    const refused = { status: 'rejected', reason: { code: 'invalid_request' } };
    expect(await Promise.allSettled([ask(), ask()])).toMatchObject([
      refused,
      refused
    ]);
  });
});
