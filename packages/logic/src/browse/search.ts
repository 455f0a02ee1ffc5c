/**
 * Search by name and genre. Each typed word is compared with the catalogue's
 * vocabulary, where a word is kept once however many packs share it.
 */
import { type Genre, GENRES, type Pack } from 'shared';

import { isTypoOf, wordsOf } from './words';

/** How a pack answers a query. A weaker match has a higher number. */
export const Match = { name: 0, genre: 1, none: 2 } as const;

const OTHER_GENRE_NAMES: Partial<Record<Genre, string[]>> = {
  'drum-and-bass': ['drum n bass', 'drum bass', 'dnb', 'd&b'],
  'harder-styles': ['hardstyle']
};

interface Term {
  text: string;
  /** Positions in the catalogue. */
  packs: number[];
}

interface Vocabulary {
  words: Term[];
  /** From each word to the end of its name, unspaced: "hifi" finds "Hi-Fi". */
  runs: Term[];
}

export interface SearchIndex {
  packs: readonly Pack[];
  names: Vocabulary;
  genres: Vocabulary;
}

function vocabularyOf(phrases: [words: string[], packs: number[]][]) {
  const words = new Map<string, Term>();
  const runs = new Map<string, Term>();
  const add = (terms: Map<string, Term>, text: string, packs: number[]) => {
    const term = terms.get(text) ?? { text, packs: [] };
    for (const at of packs) term.packs.push(at);
    terms.set(text, term);
  };
  for (const [phrase, packs] of phrases) {
    phrase.forEach((word, at) => {
      add(words, word, packs);
      if (at < phrase.length - 1) add(runs, phrase.slice(at).join(''), packs);
    });
  }
  return { words: [...words.values()], runs: [...runs.values()] };
}

/** `nameWords` holds each pack's name as `wordsOf` gives it. */
export function indexForSearch(
  packs: readonly Pack[],
  nameWords: string[][]
): SearchIndex {
  const genrePhrases = GENRES.flatMap((genre) => {
    const members = packs.flatMap((pack, at) =>
      pack.genre === genre ? at : []
    );
    return [genre, ...(OTHER_GENRE_NAMES[genre] ?? [])].map(
      (name): [string[], number[]] => [wordsOf(name), members]
    );
  });
  return {
    packs,
    names: vocabularyOf(nameWords.map((words, at) => [words, [at]])),
    genres: vocabularyOf(genrePhrases)
  };
}

function termsWith(
  { words, runs }: Vocabulary,
  typed: string,
  allowsTypo: boolean
): Term[] {
  const isWord = ({ text }: Term): boolean =>
    text.includes(typed) || (allowsTypo && isTypoOf(typed, text));
  return words
    .filter(isWord)
    .concat(runs.filter(({ text }) => text.startsWith(typed)));
}

/** Every word must be found. A pack matches as its weakest word does. */
function matchWords(
  { packs, names, genres }: SearchIndex,
  words: string[],
  allowsTypo: boolean
): Uint8Array {
  const matches = new Uint8Array(packs.length);
  const found = new Uint8Array(packs.length);
  const mark = (terms: Term[], match: number): void => {
    for (const term of terms) for (const at of term.packs) found[at] = match;
  };
  for (const word of words) {
    // A genre's own name is never a typo: "trap" must not bring trance.
    const isGenreName = genres.words.some(({ text }) => text === word);
    const isLoose = allowsTypo && !isGenreName;
    found.fill(Match.none);
    mark(termsWith(genres, word, isLoose), Match.genre);
    mark(termsWith(names, word, isLoose), Match.name);
    for (let at = 0; at < matches.length; at++) {
      matches[at] = Math.max(matches[at] ?? 0, found[at] ?? 0);
    }
  }
  return matches;
}

export interface Found {
  /** A `Match` for each pack, by its position. */
  matches: Uint8Array;
  /** Nothing matched as typed, so typos were forgiven. */
  isForgiving: boolean;
}

export function search(index: SearchIndex, query: string): Found {
  const words = [...new Set(wordsOf(query))];
  const symbols = query.trim();
  if (words.length === 0 && symbols) {
    // Punctuation or emoji alone can only mean a name that has just that.
    const matches = Uint8Array.from(index.packs, ({ name }) =>
      name.includes(symbols) ? Match.name : Match.none
    );
    return { matches, isForgiving: false };
  }
  const exact = matchWords(index, words, false);
  return exact.includes(Match.name) || exact.includes(Match.genre)
    ? { matches: exact, isForgiving: false }
    : { matches: matchWords(index, words, true), isForgiving: true };
}
