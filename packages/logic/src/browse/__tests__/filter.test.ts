import fc from 'fast-check';
import { GENRES, STARTER_PACK_ID } from 'shared';

import { listing, manyListings } from '../../../../../tools/fixturePacks';
import { browsePacks, indexPacks, isFiltering, NO_FILTER } from '..';

const names = (packs, filter, sort = 'newest', downloaded = []) =>
  browsePacks(
    indexPacks(packs),
    { ...NO_FILTER, ...filter },
    sort,
    new Set(downloaded)
  ).packs.map(({ name }) => name);

describe('the filter', () => {
  const packs = [
    listing('Night Shift', { bpm: 128 }),
    listing('Night Sky', { genre: 'trance', bpm: 138 }),
    listing('Skyline', { genre: 'trance', bpm: 140 }),
    listing('Night Ride', { genre: 'trap', bpm: 150 })
  ];

  test('joins genres with OR, and the rest with AND', () => {
    const genres = ['techno', 'trance'];
    expect(names(packs, { genres })).toEqual([
      'Night Shift',
      'Night Sky',
      'Skyline'
    ]);
    const filter = { genres, query: 'night', isDownloadedOnly: true };
    const downloaded = ['night-sky', 'skyline', 'night-ride'];
    expect(names(packs, filter, 'newest', downloaded)).toEqual(['Night Sky']);
  });

  test('includes both ends of the tempo range', () => {
    expect(names(packs, { minBpm: 138, maxBpm: 140 })).toEqual([
      'Night Sky',
      'Skyline'
    ]);
  });

  test('knows when there is something to clear', () => {
    expect(isFiltering(NO_FILTER)).toBe(false);
    const changes = [
      { query: 'a' },
      { genres: ['trap'] },
      { isDownloadedOnly: true },
      { minBpm: 61 },
      { maxBpm: 199 }
    ];
    for (const change of changes) {
      expect(isFiltering({ ...NO_FILTER, ...change })).toBe(true);
    }
  });

  test('counts for each chip the packs that it would bring', () => {
    const many = manyListings(150);
    const index = indexPacks(many);
    const downloaded = new Set(many.slice(0, 60).map(({ id }) => id));
    const filters = fc.record({
      query: fc.constantFrom('', 'e', 'house', 'garden', 'gardne', '?'),
      genres: fc.subarray([...GENRES]),
      isDownloadedOnly: fc.boolean(),
      minBpm: fc.integer({ min: 60, max: 130 }),
      maxBpm: fc.integer({ min: 130, max: 200 })
    });
    fc.assert(
      fc.property(filters, (filter) => {
        const { counts } = browsePacks(index, filter, 'name', downloaded);
        for (const genre of GENRES) {
          const alone = { ...filter, genres: [genre] };
          const { packs } = browsePacks(index, alone, 'bpm', downloaded);
          expect(packs).toHaveLength(counts[genre]);
        }
      })
    );
  });
});

describe('the order', () => {
  const packs = [
    listing('Vol 10', { bpm: 90, releasedAt: '2025-02-01T00:00:00Z' }),
    listing('Starter', {
      id: STARTER_PACK_ID,
      releasedAt: '2024-01-01T00:00:00Z'
    }),
    listing('Vol 2', { bpm: 174, releasedAt: '2025-03-01T00:00:00Z' }),
    listing('écho', { bpm: 90, releasedAt: '2025-02-01T00:00:00.500Z' })
  ];

  test('is newest first, led by the starter until it is downloaded', () => {
    expect(names(packs, {})).toEqual(['Starter', 'Vol 2', 'écho', 'Vol 10']);
    expect(names(packs, {}, 'newest', [STARTER_PACK_ID])).toEqual([
      'Vol 2',
      'écho',
      'Vol 10',
      'Starter'
    ]);
  });

  test('by name ignores case and accents, and reads numbers', () => {
    expect(names(packs, {}, 'name')).toEqual([
      'écho',
      'Starter',
      'Vol 2',
      'Vol 10'
    ]);
  });

  test('by tempo rises, with the newest first among equals', () => {
    expect(names(packs, {}, 'bpm')).toEqual([
      'écho',
      'Vol 10',
      'Starter',
      'Vol 2'
    ]);
  });
});
