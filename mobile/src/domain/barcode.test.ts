import * as fc from 'fast-check';

import { assertProperty } from '../../test/arbitraries';
import {
  computeCheckDigit,
  isDuplicateRead,
  isShopInternalBarcode,
  parseGtin,
  parseTypedBarcode,
} from './barcode';

const ean13Arbitrary = fc
  .integer({ min: 100_000_000_000, max: 999_999_999_999 })
  .map((payload) => `${payload}${computeCheckDigit(String(payload))}`);

describe('parseGtin', () => {
  it.each(['4311501062449', '96385074', '10614141000415'])('accepts %s as it is', (digits) => {
    expect(parseGtin(digits)).toBe(digits);
  });

  it.each(['793002340662', '0793002340662', '00793002340662'])(
    'normalizes the UPC-A form %s to 13 digits',
    (digits) => {
      expect(parseGtin(digits)).toBe('0793002340662');
    },
  );

  it('normalizes a padded EAN-8 to 8 digits', () => {
    expect(parseGtin('0000096385074')).toBe('96385074');
  });

  it.each([
    ['a wrong check digit', '4311501062448'],
    ['empty scan data', ''],
    ['11 digits', '79300234069'],
    ['15 digits', '000793002340662'],
    ['only zeros', '0000000000000'],
    ['scientific notation', '4.00638E+12'],
    ['an ISBN-10', '0306406152'],
  ])('rejects %s', (_description, digits) => {
    expect(parseGtin(digits)).toBeNull();
  });

  it('ignores a leading zero on any EAN-13', () => {
    assertProperty(
      fc.property(ean13Arbitrary, (barcode) => {
        expect(parseGtin(`0${barcode}`)).toBe(barcode);
      }),
    );
  });

  it('rejects any EAN-13 with one changed digit', () => {
    assertProperty(
      fc.property(
        ean13Arbitrary,
        fc.nat(12),
        fc.integer({ min: 1, max: 9 }),
        (barcode, index, offset) => {
          const digits = [...barcode].map(Number);
          digits[index] = (Number(barcode[index]) + offset) % 10;

          expect(parseGtin(digits.join(''))).toBeNull();
        },
      ),
    );
  });
});

describe('parseTypedBarcode', () => {
  it('ignores spaces', () => {
    expect(parseTypedBarcode(' 4 006381 333931 ')).toBe('4006381333931');
  });

  it('ignores typographic dashes', () => {
    expect(parseTypedBarcode('978\u20110\u2013306-40615-7')).toBe('9780306406157');
  });

  it('converts an ISBN-10 to its EAN-13', () => {
    expect(parseTypedBarcode('0-306-40615-2')).toBe('9780306406157');
  });

  it.each(['080442957X', '080442957x'])('reads the check character of %s as 10', (isbn) => {
    expect(parseTypedBarcode(isbn)).toBe('9780804429573');
  });

  it('rejects an ISBN-10 with a wrong check digit', () => {
    expect(parseTypedBarcode('0-306-40615-3')).toBeNull();
  });

  it('rejects a barcode inside other text', () => {
    expect(parseTypedBarcode('pen 4006381333931')).toBeNull();
  });
});

describe('isShopInternalBarcode', () => {
  it.each(['2406024003177', '0212345678909', '0412345678903'])('is true for %s', (barcode) => {
    expect(isShopInternalBarcode(barcode)).toBe(true);
  });

  it.each(['4006381333931', '0793002340662', '20123451'])('is false for %s', (barcode) => {
    expect(isShopInternalBarcode(barcode)).toBe(false);
  });
});

describe('isDuplicateRead', () => {
  const previous = { barcode: '4006381333931', readAt: 10_000 };

  it('is true for the same barcode within 3 s', () => {
    expect(isDuplicateRead({ ...previous, readAt: 12_999 }, previous)).toBe(true);
  });

  it('is false for the same barcode after 3 s', () => {
    expect(isDuplicateRead({ ...previous, readAt: 13_000 }, previous)).toBe(false);
  });

  it('is false for another barcode', () => {
    expect(isDuplicateRead({ barcode: '96385074', readAt: 10_001 }, previous)).toBe(false);
  });

  it('is false for the first read', () => {
    expect(isDuplicateRead(previous, null)).toBe(false);
  });
});
