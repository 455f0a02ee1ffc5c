/** Packs as the catalogue lists them, with no files behind them. */
import { createHash } from 'node:crypto';
import { GENRES, type Pack } from 'shared';

const DAY_MS = 86_400_000;

export const daysAgo = (days: number) =>
  new Date(Date.now() - days * DAY_MS).toJSON();

/** A listing alone, for whatever needs no files. */
export function listing(name: string, changes: Partial<Pack> = {}): Pack {
  const id =
    changes.id ??
    name
      .toLowerCase()
      .match(/[a-z0-9]+/g)
      .join('-');
  return {
    id,
    name,
    description: `${name} is a pack of test tones.`,
    genre: 'techno',
    bpm: 120,
    coverUrl: `/media/${id}.jpg`,
    previewUrl: `/media/${id}.mp3`,
    archiveUrl: `/media/${id}.zip`,
    archiveSha256: '0'.repeat(64),
    sizeBytes: 1,
    releasedAt: '2025-01-06T00:00:00.000Z',
    priceCoins: 0,
    sourceType: 'pack',
    presetIds: [`${id}-1`],
    presetNames: [name],
    ...changes
  };
}

const OPENINGS =
  'bla cry dee ech fla glo hyp lun mid neo pul rav sol tur vel wav'.split(' ');
const ENDINGS =
  'ck stal per o re ria no ar night n se er ace bo vet é form line'.split(' ');
const NOUNS =
  'Shift Tides Engine Garden Signal Bunker Horizon Ritual City Dreams Circuit'.split(
    ' '
  );

/** Any number of listings over all genres and tempos, the same every time. */
export function manyListings(count: number): Pack[] {
  return Array.from({ length: count }, (_, at) => {
    const dice = createHash('sha256').update(`${at}`).digest();
    const pick = <Item>(items: readonly Item[], die: number) =>
      items[dice[die] % items.length];
    const coined = pick(OPENINGS, 0) + pick(ENDINGS, 1) + pick(ENDINGS, 2);
    const name = `${coined[0].toUpperCase()}${coined.slice(1)} ${pick(NOUNS, 3)}`;
    return listing(dice[4] < 64 ? `${name} Vol. ${dice[4]}` : name, {
      id: `pack-${at}`,
      genre: GENRES[at % GENRES.length],
      bpm: 85 + (dice[5] % 90),
      priceCoins: 50 * (1 + (dice[6] % 6)),
      releasedAt: new Date(Date.UTC(2025, 0, 6) - at * DAY_MS).toJSON()
    });
  });
}
