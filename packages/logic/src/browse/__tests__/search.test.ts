import fc from 'fast-check';

import { listing, manyListings } from '../../../../../tools/fixturePacks';
import { browsePacks, indexPacks, NO_FILTER } from '..';

const CATALOGUE = [
  listing('Night Shift'),
  listing('Rave’s End', { genre: 'trance' }),
  listing('Café Noir', { genre: 'deep-house' }),
  listing('Hi-Fi Straße', { genre: 'electro-house' }),
  listing('White Chapel', { genre: 'drum-and-bass' }),
  listing('Techno Police', { genre: 'dubstep' }),
  listing('Ночь Ёлка', { id: 'night-tree', genre: 'glitch-hop' }),
  listing('!!! (Live)', { genre: 'harder-styles' }),
  listing('Øresund', { genre: 'downtempo-minimal' })
];

const browse = (query, packs = CATALOGUE) =>
  browsePacks(indexPacks(packs), { ...NO_FILTER, query }, 'newest', new Set());
const find = (query, packs?) => browse(query, packs).packs.map((p) => p.name);

describe('search', () => {
  test.each([
    ["rave's", 'Rave’s End'],
    ['raves', 'Rave’s End'],
    ['NIGHT', 'Night Shift'],
    ['  shift    night ', 'Night Shift'],
    ['shift,night!', 'Night Shift'],
    ['ight hif', 'Night Shift'],
    ['nightshift', 'Night Shift'],
    ['ｎｉｇｈｔ', 'Night Shift'],
    ['cafe', 'Café Noir'],
    ['cafe\u0301', 'Café Noir'],
    ['nöir', 'Café Noir'],
    ['hifi', 'Hi-Fi Straße'],
    ['strasse', 'Hi-Fi Straße'],
    ['oresund', 'Øresund'],
    ['ЕЛКА', 'Ночь Ёлка'],
    ['!!!', '!!! (Live)'],
    ['(live', '!!! (Live)']
  ])('%j finds %s as typed', (query, name) => {
    expect(find(query)).toEqual([name]);
    expect(browse(query).isForgiving).toBe(false);
  });

  test.each([
    'dnb',
    'd&b',
    'D & B bass',
    'drum n bass',
    "drum'n'bass",
    'Drum & Bass',
    'drum&bass'
  ])('%j finds drum & bass', (query) =>
    expect(find(query)).toEqual(['White Chapel'])
  );

  test('name matches come before genre matches', () => {
    expect(find('techno')).toEqual(['Techno Police', 'Night Shift']);
  });

  test('one word may name the pack and another its genre', () => {
    expect(find('house noir')).toEqual(['Café Noir']);
  });

  test('letters that only meet across two words are no match', () => {
    expect(find('tech')).not.toContain('White Chapel');
  });

  test.each(['.*', '^', '[a-z]+x', '\\', '%', 'n.*t q', '__proto__'])(
    '%j is text and not a pattern',
    (query) => expect(find(query)).toEqual([])
  );

  test('spaces alone hide nothing', () => {
    expect(find('   ')).toHaveLength(CATALOGUE.length);
  });

  test('any part of any name finds its pack', () => {
    const name = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 });
    fc.assert(
      fc.property(name, fc.nat(20), (text, length) => {
        const packs = [listing(text, { id: 'it' })];
        const typedSoFar = [...text].slice(0, length).join('');
        expect(find(typedSoFar, packs)).toEqual([text]);
      })
    );
  });

  test('the order of words changes nothing', () => {
    const packs = manyListings(200);
    const word = fc.constantFrom('shift', 'ra', 'd&b', 'house', 'o', 'signl');
    fc.assert(
      fc.property(fc.array(word, { maxLength: 3 }), (words) => {
        expect(find(words.toReversed().join(' '), packs)).toEqual(
          find(words.join(' '), packs)
        );
      })
    );
  });
});

describe('a typo', () => {
  test.each([
    'chapal',
    'chappel',
    'chpel',
    'chpael',
    'xhapel',
    'whte chapel',
    'chspe'
  ])('in %j is forgiven', (query) => {
    expect(find(query)).toEqual(['White Chapel']);
    expect(browse(query).isForgiving).toBe(true);
  });

  test('is forgiven in a genre', () => {
    expect(find('trnace')).toEqual(['Rave’s End']);
  });

  test.each(['emd', 'chxpxl', 'chzp'])('in %j is not', (query) => {
    expect(find(query)).toEqual([]);
  });

  test('is not looked for while something matches exactly', () => {
    const packs = [listing('Night'), listing('Light')];
    expect(find('night', packs)).toEqual(['Night']);
  });

  test('is not seen in the name of a genre that has no packs', () => {
    expect(find('trap', [listing('Trip')])).toEqual([]);
  });

  test('of any kind, anywhere in a long word, is forgiven', () => {
    const edits = [
      (word, at) => `${word.slice(0, at)}x${word.slice(at)}`,
      (word, at) => `${word.slice(0, at)}x${word.slice(at + 1)}`,
      (word, at) => word.slice(0, at) + word.slice(at + 1),
      (word, at) =>
        word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2)
    ];
    const word = fc.stringMatching(/^[qzk]{5,9}$/);
    fc.assert(
      fc.property(word, fc.nat(), fc.nat(3), (name, place, kind) => {
        const typed = edits[kind](
          name,
          place % (name.length - (kind === 3 ? 1 : 0))
        );
        expect(find(typed, [listing(name)])).toEqual([name]);
      })
    );
  });
});
