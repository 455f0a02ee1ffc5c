/**
 * The words of a catalogue, each kept once however many packs share it. A word
 * carries the set of its letters as bits, which rules most of them out unread.
 */
import { isTypoOf } from './words';

export interface Term {
  text: string;
  letters: number;
  /** Positions in the catalogue. */
  packs: number[];
}

export interface Vocabulary {
  words: Term[];
  /**
   * From each word to the end of its phrase, unspaced, so that "hifi" finds
   * "Hi-Fi". Only their starts match, so they are filed by first letter.
   */
  runs: Map<number, Term[]>;
}

export type Phrase = [words: string[], packs: number[]];

function lettersOf(text: string): number {
  let letters = 0;
  for (let at = 0; at < text.length; at++) {
    letters |= 1 << (text.charCodeAt(at) % 32);
  }
  return letters;
}

function addTerm(
  terms: Map<string, Term>,
  text: string,
  packs: number[]
): void {
  const term = terms.get(text);
  if (term) for (const at of packs) term.packs.push(at);
  else terms.set(text, { text, letters: lettersOf(text), packs: [...packs] });
}

export function vocabularyOf(phrases: Phrase[]): Vocabulary {
  const words = new Map<string, Term>();
  const allRuns = new Map<string, Term>();
  for (const [phrase, packs] of phrases) {
    phrase.forEach((word, at) => {
      addTerm(words, word, packs);
      if (at < phrase.length - 1)
        addTerm(allRuns, phrase.slice(at).join(''), packs);
    });
  }
  const runs = new Map<number, Term[]>();
  for (const run of allRuns.values()) {
    const filed = runs.get(run.text.charCodeAt(0));
    if (filed) filed.push(run);
    else runs.set(run.text.charCodeAt(0), [run]);
  }
  return { words: [...words.values()], runs };
}

export function termsWith(
  { words, runs }: Vocabulary,
  typed: string,
  allowsTypo: boolean
): Term[] {
  const wanted = lettersOf(typed);
  const terms: Term[] = [];
  for (const term of words) {
    const missing = wanted & ~term.letters;
    const lacksOneAtMost = (missing & (missing - 1)) === 0;
    if (
      (missing === 0 && term.text.includes(typed)) ||
      (allowsTypo && lacksOneAtMost && isTypoOf(typed, term.text))
    ) {
      terms.push(term);
    }
  }
  for (const run of runs.get(typed.charCodeAt(0)) ?? []) {
    if ((wanted & ~run.letters) === 0 && run.text.startsWith(typed)) {
      terms.push(run);
    }
  }
  return terms;
}
