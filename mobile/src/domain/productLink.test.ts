import * as fc from 'fast-check';

import { assertProperty } from '../../test/arbitraries';
import { extractProductLink } from './productLink';

describe('extractProductLink', () => {
  it.each([
    ['shared text', 'Look at this kettle: https://shop.example/p/1 Great price!'],
    ['several lines', 'Kettle\nhttps://shop.example/p/1\nSent from my phone'],
    ['the end of a sentence', 'Have you seen https://shop.example/p/1?'],
    ['an ellipsis', 'Maybe https://shop.example/p/1…'],
    ['parentheses', 'A kettle (https://shop.example/p/1).'],
    ['a sentence in parentheses', '(See https://shop.example/p/1.)'],
    ['quotation marks', '„https://shop.example/p/1“'],
    ['text with a second link', 'https://shop.example/p/1 or https://shop.example/p/2'],
  ])('extracts the link from %s', (_description, text) => {
    expect(extractProductLink(text)).toBe('https://shop.example/p/1');
  });

  it('keeps parentheses that belong to the link', () => {
    expect(extractProductLink('(https://shop.example/kettle_(red))')).toBe(
      'https://shop.example/kettle_(red)',
    );
  });

  it('adds https to a link that starts with www', () => {
    expect(extractProductLink('www.shop.example/p/1')).toBe('https://www.shop.example/p/1');
  });

  it.each([
    ['an affiliate tag', '?tag=other-21'],
    ['campaign parameters', '?utm_source=mail&utm_medium=app&gclid=abc'],
    ['a tracking parameter in upper case', '?UTM_Source=mail'],
    ['a referrer in the path', '/ref=sr_1_3/262-1234567?qid=1'],
    ['the fragment', '#reviews?page=2'],
  ])('removes %s', (_description, suffix) => {
    expect(extractProductLink(`https://shop.example/p/1${suffix}`)).toBe(
      'https://shop.example/p/1',
    );
  });

  it('keeps other parameters in their order and encoding', () => {
    expect(extractProductLink('https://shop.example/p?size=m&tag=other&color=navy%20blue')).toBe(
      'https://shop.example/p?size=m&color=navy%20blue',
    );
  });

  it.each(['electric kettle', 'ftp://shop.example/p/1', 'awww.nice'])(
    'finds no link in %s',
    (text) => {
      expect(extractProductLink(text)).toBeNull();
    },
  );

  it('gives the same link whichever tracking parameters surround the product’s own', () => {
    const trackingArbitrary = fc.subarray(['tag=other-21', 'utm_campaign=x', 'fbclid=1', 'psc']);

    assertProperty(
      fc.property(trackingArbitrary, trackingArbitrary, (before, after) => {
        const query = [...before, 'id=7', ...after].join('&');

        expect(extractProductLink(`https://shop.example/p?${query}`)).toBe(
          'https://shop.example/p?id=7',
        );
      }),
    );
  });
});
