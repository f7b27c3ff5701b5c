import * as fc from 'fast-check';

import { assertProperty } from '../../test/arbitraries';
import { canSuggest, parseSearchInput, splitMatches } from './searchInput';

describe('parseSearchInput', () => {
  it('returns null for blank input', () => {
    expect(parseSearchInput(' \n ')).toBeNull();
  });

  it('collapses whitespace in text', () => {
    expect(parseSearchInput(' electric \n kettle ')).toEqual({
      kind: 'text',
      query: 'electric kettle',
    });
  });

  it('truncates text to 200 code points', () => {
    expect(parseSearchInput('🎧'.repeat(201))?.query).toBe('🎧'.repeat(200));
  });

  it('normalizes a barcode', () => {
    expect(parseSearchInput('7 93002 34066 2')).toEqual({
      kind: 'barcode',
      query: '0793002340662',
    });
  });

  it('treats digits with a wrong check digit as text', () => {
    expect(parseSearchInput('4311501062448')).toEqual({ kind: 'text', query: '4311501062448' });
  });

  it('keeps only the link of shared text', () => {
    expect(parseSearchInput('For Anna: https://shop.example/p/1?tag=other')).toEqual({
      kind: 'link',
      query: 'https://shop.example/p/1',
    });
  });
});

describe('canSuggest', () => {
  it.each([
    ['text', 'k', false],
    ['text', 'ke', true],
    ['barcode', '4006381333931', false],
    ['link', 'https://shop.example/p/1', false],
  ] as const)('for the %s %s is %s', (kind, query, expected) => {
    expect(canSuggest({ kind, query })).toBe(expected);
  });
});

describe('splitMatches', () => {
  function getMatches(suggestion: string, query: string) {
    return splitMatches(suggestion, query)
      .filter((run) => run.isMatch)
      .map((run) => run.text);
  }

  it('splits a word after the typed prefix', () => {
    expect(splitMatches('Kettle', 'ket')).toEqual([
      { text: 'Ket', isMatch: true },
      { text: 'tle', isMatch: false },
    ]);
  });

  it('matches the words of the query in any order', () => {
    expect(getMatches('Electric glass kettle', 'ket ele')).toEqual(['Ele', 'ket']);
  });

  it('does not match inside a word', () => {
    expect(getMatches('Basket', 'ket')).toEqual([]);
  });

  it('ignores diacritics', () => {
    expect(getMatches('Łóżko', 'loz')).toEqual(['Łóż']);
  });

  it('matches ß with ss', () => {
    expect(getMatches('Fußball', 'fussb')).toEqual(['Fußb']);
  });

  it('returns runs that concatenate to any suggestion', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom('a', 'ä', 'ß', 's', ' ', '🎧') });

    assertProperty(
      fc.property(textArbitrary, textArbitrary, (suggestion, query) => {
        const texts = splitMatches(suggestion, query).map((run) => run.text);

        expect(texts.join('')).toBe(suggestion);
      }),
    );
  });
});
