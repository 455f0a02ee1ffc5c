/**
 * Library's filter. What depends only on the catalogue is worked out once, so
 * a keystroke costs one search and one pass that also counts for the chips.
 */
import {
  type Genre,
  GENRES,
  MAX_BPM,
  MIN_BPM,
  type Pack,
  STARTER_PACK_ID
} from 'shared';

import { indexForSearch, NAME_MATCH, search, type SearchIndex } from './search';
import { wordsOf } from './words';

export const PACK_SORTS = ['newest', 'name', 'bpm'] as const;
export type PackSort = (typeof PACK_SORTS)[number];

/** Both ends are included. */
export interface BpmRange {
  minBpm: number;
  maxBpm: number;
}

export interface PackFilter extends BpmRange {
  query: string;
  /** Any of these. None chosen means all. */
  genres: Genre[];
  isDownloadedOnly: boolean;
}

export const ANY_BPM: BpmRange = { minBpm: MIN_BPM, maxBpm: MAX_BPM };

export const NO_FILTER: PackFilter = {
  ...ANY_BPM,
  query: '',
  genres: [],
  isDownloadedOnly: false
};

export function limitsBpm({ minBpm, maxBpm }: BpmRange): boolean {
  return minBpm > MIN_BPM || maxBpm < MAX_BPM;
}

export function isFiltering(filter: PackFilter): boolean {
  const { query, genres, isDownloadedOnly } = filter;
  return (
    query !== '' || genres.length > 0 || isDownloadedOnly || limitsBpm(filter)
  );
}

interface Entry {
  pack: Pack;
  /** The pack's position in the search index. */
  at: number;
  genreAt: number;
  isStarter: boolean;
  releasedMs: number;
  /** Numbers are padded, so that "Vol 2" comes before "Vol 10". */
  sortName: string;
}

export interface PackIndex {
  searchIndex: SearchIndex;
  sorted: (sort: PackSort) => Entry[];
}

const byNewest = (a: Entry, b: Entry): number => b.releasedMs - a.releasedMs;

const ORDERS: Record<PackSort, (a: Entry, b: Entry) => number> = {
  newest: byNewest,
  name: (a, b) =>
    Number(a.sortName > b.sortName) - Number(a.sortName < b.sortName),
  bpm: (a, b) => a.pack.bpm - b.pack.bpm || byNewest(a, b)
};

export function indexPacks(packs: readonly Pack[]): PackIndex {
  const nameWords = packs.map(({ name }) => wordsOf(name));
  const entries = packs.map((pack, at) => ({
    pack,
    at,
    genreAt: GENRES.indexOf(pack.genre),
    isStarter: pack.id === STARTER_PACK_ID,
    releasedMs: Date.parse(pack.releasedAt),
    sortName: (nameWords[at] ?? [])
      .join(' ')
      .replace(/\d+/g, (digits) => digits.padStart(8, '0'))
  }));
  const orders: Partial<Record<PackSort, Entry[]>> = {};
  return {
    searchIndex: indexForSearch(packs, nameWords),
    sorted: (sort) => (orders[sort] ??= [...entries].sort(ORDERS[sort]))
  };
}

export interface Browsed {
  packs: Pack[];
  /** How many packs each genre has under the other filters. */
  counts: Record<Genre, number>;
  /** The packs match the query only with a typo forgiven. */
  isForgiving: boolean;
}

const NO_COUNTS = Object.fromEntries(
  GENRES.map((genre) => [genre, 0])
) as Browsed['counts'];

export function browsePacks(
  index: PackIndex,
  { query, genres, isDownloadedOnly, minBpm, maxBpm }: PackFilter,
  sort: PackSort,
  downloaded: Pick<ReadonlySet<string>, 'has'>
): Browsed {
  const { matches, isForgiving } = search(index.searchIndex, query);
  const counts = { ...NO_COUNTS };
  if (!matches) return { packs: [], counts, isForgiving };

  const isChosen = GENRES.map((g) => genres.length === 0 || genres.includes(g));
  const starterLeads = sort === 'newest' && !downloaded.has(STARTER_PACK_ID);
  const tally = GENRES.map(() => 0);
  const byName: Pack[] = [];
  const byGenre: Pack[] = [];
  for (const entry of index.sorted(sort)) {
    const match = matches[entry.at];
    if (!match) continue;
    const { pack, genreAt } = entry;
    if (pack.bpm < minBpm || pack.bpm > maxBpm) continue;
    if (isDownloadedOnly && !downloaded.has(pack.id)) continue;
    tally[genreAt] = (tally[genreAt] ?? 0) + 1;
    if (!isChosen[genreAt]) continue;
    const group = match === NAME_MATCH ? byName : byGenre;
    if (starterLeads && entry.isStarter) group.unshift(pack);
    else group.push(pack);
  }
  GENRES.forEach((genre, at) => (counts[genre] = tally[at] ?? 0));
  return { packs: byName.concat(byGenre), counts, isForgiving };
}
