/**
 * Text as search sees it: lower-case words without accents or punctuation.
 * React Native's Babel preset spells the property escapes out for Hermes.
 */

/** Most names and queries, which need no more than splitting. */
const PLAIN_WORDS = /^[a-z\d]+( [a-z\d]+)*$/i;
const NOT_ASCII = /[^ -~]/;
const MARKS = /\p{M}/gu;
const APOSTROPHES = /['`´‘’ʼ]/g;
const PUNCTUATION = /[^\p{L}\p{N}]+/u;

/** Letters that Unicode does not split into a plain one and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ'
};
const UNSPLIT = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

function fold(text: string): string {
  const joined = text.replace(APOSTROPHES, '');
  // On a phone `normalize` is a call into the system.
  if (!NOT_ASCII.test(joined)) return joined.toLowerCase();
  return joined
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(UNSPLIT, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Single letters that only punctuation parts, as in "d&b", are one word. */
export function wordsOf(text: string): string[] {
  if (PLAIN_WORDS.test(text)) return text.toLowerCase().split(' ');
  return fold(text)
    .split(/\s+/)
    .flatMap((chunk) => {
      const pieces = chunk.split(PUNCTUATION).filter(Boolean);
      const isInitials = pieces.every((piece) => piece.length === 1);
      return isInitials ? pieces.join('') || [] : pieces;
    });
}

const MIN_TYPO_LETTERS = 4;
/** In fewer letters than this, a typo would match the start of too many words. */
const MIN_PARTIAL_TYPO_LETTERS = 5;

function restsAgree(
  typed: string,
  typedAt: number,
  word: string,
  wordAt: number
): boolean {
  const left = typed.length - typedAt;
  const isPartialAllowed = typed.length >= MIN_PARTIAL_TYPO_LETTERS;
  const spare = word.length - wordAt - left;
  if (spare < 0 || (spare > 0 && !isPartialAllowed)) return false;
  for (let step = 0; step < left; step++) {
    if (typed.charCodeAt(typedAt + step) !== word.charCodeAt(wordAt + step)) {
      return false;
    }
  }
  return true;
}

/**
 * Whether `typed` is `word`, or its start, but for one letter that is wrong,
 * extra, missing, or swapped with the next.
 */
export function isTypoOf(typed: string, word: string): boolean {
  if (typed.length < MIN_TYPO_LETTERS) return false;
  let at = 0;
  while (at < typed.length - 1 && typed[at] === word[at]) at++;
  return (
    restsAgree(typed, at + 1, word, at + 1) ||
    restsAgree(typed, at + 1, word, at) ||
    restsAgree(typed, at, word, at + 1) ||
    (typed[at] === word[at + 1] &&
      typed[at + 1] === word[at] &&
      restsAgree(typed, at + 2, word, at + 2))
  );
}
