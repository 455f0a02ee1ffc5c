/** Search by name and genre. Every typed word must be found in one or the other. */
import { type Genre, GENRES, type Pack } from 'shared';

import {
  type Phrase,
  type Term,
  termsWith,
  type Vocabulary,
  vocabularyOf
} from './vocabulary';
import { wordsOf } from './words';

/** How well a pack answers a query. */
const NO_MATCH = 0;
const GENRE_MATCH = 1;
export const NAME_MATCH = 2;

export const OTHER_GENRE_NAMES: Partial<Record<Genre, string[]>> = {
  'drum-and-bass': ['drum n bass', 'drum bass', 'dnb', 'd&b'],
  'harder-styles': ['hardstyle']
};

export interface SearchIndex {
  packs: readonly Pack[];
  names: Vocabulary;
  genres: Vocabulary;
}

/** `nameWords` holds each pack's name as `wordsOf` gives it. */
export function indexForSearch(
  packs: readonly Pack[],
  nameWords: string[][]
): SearchIndex {
  const members = new Map(GENRES.map((genre) => [genre, [] as number[]]));
  packs.forEach(({ genre }, at) => members.get(genre)?.push(at));
  const genrePhrases = [...members].flatMap(([genre, positions]) =>
    [genre, ...(OTHER_GENRE_NAMES[genre] ?? [])].map((name): Phrase => [
      wordsOf(name),
      positions
    ])
  );
  return {
    packs,
    names: vocabularyOf(nameWords.map((words, at) => [words, [at]])),
    genres: vocabularyOf(genrePhrases)
  };
}

/** A pack matches as its weakest word does. Returns how many marks were made. */
function mark(
  next: Uint8Array,
  soFar: Uint8Array,
  terms: Term[],
  match: number
): number {
  let marks = 0;
  for (const { packs } of terms) {
    for (const at of packs) {
      const earlier = soFar[at] ?? NO_MATCH;
      if (earlier === NO_MATCH) continue;
      next[at] = Math.min(earlier, match);
      marks++;
    }
  }
  return marks;
}

/** Null when no pack has all of the words. */
function matchWords(
  { packs, names, genres }: SearchIndex,
  words: string[],
  allowsTypo: boolean
): Uint8Array | null {
  let matches = new Uint8Array(packs.length).fill(NAME_MATCH);
  for (const word of words) {
    // A genre's own name is never a typo: "trap" must not bring "Trip".
    const isLoose =
      allowsTypo && !genres.words.some(({ text }) => text === word);
    const next = new Uint8Array(packs.length);
    const marks =
      mark(next, matches, termsWith(genres, word, isLoose), GENRE_MATCH) +
      mark(next, matches, termsWith(names, word, isLoose), NAME_MATCH);
    if (marks === 0) return null;
    matches = next;
  }
  return matches;
}

export interface Found {
  /** How well each pack matches, by its position, 0 for not. Null if none does. */
  matches: Uint8Array | null;
  /** Nothing matched as typed, so typos were forgiven. */
  isForgiving: boolean;
}

export function search(index: SearchIndex, query: string): Found {
  const words = wordsOf(query);
  const symbols = query.trim();
  if (words.length === 0 && symbols) {
    // Punctuation or emoji alone can only mean a name that has just that.
    const matches = Uint8Array.from(index.packs, ({ name }) =>
      name.includes(symbols) ? NAME_MATCH : NO_MATCH
    );
    return { matches, isForgiving: false };
  }
  const exact = matchWords(index, words, false);
  const matches = exact ?? matchWords(index, words, true);
  return { matches, isForgiving: matches !== exact };
}
