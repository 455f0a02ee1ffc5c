import { createHash } from 'node:crypto';
import { packSchema, tutorialSchema } from 'shared';

import {
  callerOf,
  DAY_MS,
  onEachDatabase
} from '../../__tests__/support/backend';
import { packBundle, tutorialListing } from '../../__tests__/support/content';
import { startProcess } from '../../__tests__/support/process';
import {
  listPacks,
  publishPack,
  publishTutorial,
  withdrawPack,
  withdrawTutorial
} from '../..';
import { tidyUp } from '../../housekeeping';

const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString();
const listed = async (guest, path = '/packs') =>
  (await guest.get(path)).body.map(({ id }) => id);

onEachDatabase(({ start, place, onCleanUp }) => {
  it('lists a published pack and serves its files, whole or in ranges', async () => {
    const { guest, store } = await start();
    await publishPack(store, packBundle('night'));
    const pack = packSchema.parse((await guest.get('/packs')).body[0]);
    const archive = await guest.get(pack.archiveUrl);
    expect(archive.body).toHaveLength(pack.sizeBytes);
    expect(createHash('sha256').update(archive.body).digest('hex')).toBe(
      pack.archiveSha256
    );
    expect(archive.headers['cache-control']).toContain('immutable');
    expect(String((await guest.get(pack.coverUrl)).body)).toBe('cover night 1');
    const part = await guest.get(pack.previewUrl, { range: 'bytes=8-12' });
    expect([part.status, String(part.body)]).toEqual([206, 'night']);
  });

  it('holds a pack back until its date, then lists it first', async () => {
    const { guest, store, wait } = await start();
    await publishPack(store, packBundle('old', { releasedAt: inDays(-7) }));
    await publishPack(store, packBundle('next', { releasedAt: inDays(7) }));
    expect(await listed(guest)).toEqual(['old']);
    expect((await listPacks(store))[0].status).toBe('scheduled');
    wait(7 * DAY_MS);
    expect(await listed(guest)).toEqual(['next', 'old']);
  });

  it('lists arcade packs only when asked', async () => {
    const { guest, store } = await start();
    await publishPack(store, packBundle('prize', { sourceType: 'arcade' }));
    expect(await listed(guest)).toEqual([]);
    expect(await listed(guest, '/packs?include=arcade')).toEqual(['prize']);
  });

  it('compresses the list for those who can take it, and answers 304 until it changes', async () => {
    const { guest, store } = await start();
    await publishPack(store, packBundle('night'));
    const { headers, body } = await guest.get('/packs');
    expect(headers['content-encoding']).toBe('gzip');
    const plain = await guest.get('/packs', { 'accept-encoding': 'identity' });
    expect([plain.headers['content-encoding'], plain.body]).toEqual([
      undefined,
      body
    ]);
    const ask = () => guest.get('/packs', { 'if-none-match': headers.etag });
    expect((await ask()).status).toBe(304);
    await publishPack(store, packBundle('night', { name: 'Renamed' }));
    expect((await ask()).body[0].name).toBe('Renamed');
  });

  it('keeps the date of a republished pack unless given one', async () => {
    const { store } = await start();
    const [first, later] = [inDays(-30), inDays(-1)];
    await publishPack(store, packBundle('night', { releasedAt: first }));
    expect((await publishPack(store, packBundle('night'))).releasedAt).toBe(
      first
    );
    const moved = await publishPack(
      store,
      packBundle('night', { releasedAt: later })
    );
    expect(moved.releasedAt).toBe(later);
  });

  it('keeps replaced files for a day, and those still in use for good', async () => {
    const { guest, store, wait, mediaFiles } = await start();
    const old = await publishPack(store, packBundle('night'));
    const { coverJpeg } = packBundle('night');
    const fresh = await publishPack(store, {
      ...packBundle('night', { edition: 2 }),
      coverJpeg
    });
    const statusAfter = async (days, url) => {
      wait(days * DAY_MS);
      await tidyUp(store);
      return (await guest.get(url)).status;
    };
    expect(await statusAfter(0.9, old.archiveUrl)).toBe(200);
    expect(await statusAfter(0.2, old.archiveUrl)).toBe(404);
    expect(await statusAfter(9, fresh.coverUrl)).toBe(200);
    expect(mediaFiles()).toHaveLength(3);
  });

  it('lets seeding add a pack, but never bring one back or overwrite one', async () => {
    const { guest, store } = await start();
    await publishPack(store, packBundle('edited', { name: 'Mine' }));
    await publishPack(store, packBundle('gone'));
    expect([
      await withdrawPack(store, 'gone'),
      await withdrawPack(store, 'gone')
    ]).toEqual([true, false]);
    for (const id of ['edited', 'gone', 'new']) {
      await publishPack(store, packBundle(id), { onlyIfNew: true });
    }
    expect((await guest.get('/packs')).body).toMatchObject([
      { id: 'new' },
      { name: 'Mine' }
    ]);
    await publishPack(store, packBundle('gone'));
    expect(await listed(guest)).toContain('gone');
  });

  it("changes nothing when a pack takes another's preset id", async () => {
    const { guest, store } = await start();
    await publishPack(store, packBundle('night'));
    await expect(
      publishPack(store, packBundle('day', { presetIds: ['night-1'] }))
    ).rejects.toThrow('"night-1" belongs to the pack "night"');
    expect(await listed(guest)).toEqual(['night']);
  });

  it('never lets a damaged row hide the others', async () => {
    const { guest, store } = await start();
    for (const id of ['good', 'bad']) await publishPack(store, packBundle(id));
    await store.db
      .updateTable('packs')
      .set({ listing: '{"id":' })
      .where('id', '=', 'bad')
      .execute();
    expect(await listed(guest)).toEqual(['good']);
  });

  it('shows other processes one whole edition or the next, from a shared first start', async () => {
    const env = await place();
    const [{ store }, ...others] = await Promise.all([
      start(env),
      startProcess(env),
      startProcess(env)
    ]);
    others.forEach(({ kill }) => onCleanUp(kill));
    const publish = (edition) =>
      publishPack(store, packBundle('night', { edition, name: `${edition}` }));
    await publish(0);
    async function read({ url }) {
      const [pack] = (await callerOf(url).get('/packs')).body;
      const archive = await callerOf(url).get(pack.archiveUrl);
      expect(String(archive.body)).toBe(`archive night ${pack.name}`);
      return pack.name;
    }
    for (let edition = 1; edition <= 10; edition++) {
      await Promise.all([publish(edition), ...others.map(read)]);
    }
    expect(await Promise.all(others.map(read))).toEqual(['10', '10']);
  });

  it('lists tutorials in the order of their first publication, with their videos', async () => {
    const { guest, store } = await start();
    const film = tutorialListing('film', { kind: 'video', chart: null });
    await expect(publishTutorial(store, { listing: film })).rejects.toThrow(
      'needs a video'
    );
    await publishTutorial(store, { listing: tutorialListing('pads') });
    await publishTutorial(store, {
      listing: film,
      videoMp4: Buffer.from('a video')
    });
    await publishTutorial(store, {
      listing: tutorialListing('pads', { title: 'Edited' })
    });
    const tutorials = tutorialSchema
      .array()
      .parse((await guest.get('/tutorials')).body);
    expect(tutorials).toMatchObject([
      { title: 'Edited', videoUrl: null },
      { id: 'film' }
    ]);
    expect(String((await guest.get(tutorials[1].videoUrl)).body)).toBe(
      'a video'
    );

    await withdrawTutorial(store, 'pads');
    await publishTutorial(
      store,
      { listing: tutorialListing('pads') },
      { onlyIfNew: true }
    );
    expect(await listed(guest, '/tutorials')).toEqual(['film']);
  });
});
