import { buildProduct } from '../../test/builders';
import { getProductTitle, isReferencedProduct } from './catalog';

describe('getProductTitle', () => {
  const product = buildProduct({ title: 'Czajnik', titles: { de: 'Wasserkocher', en: 'Kettle' } });

  it('prefers the selected language', () => {
    expect(getProductTitle(product, 'de')).toBe('Wasserkocher');
  });

  it('falls back to English', () => {
    expect(getProductTitle(product, 'fr')).toBe('Kettle');
  });

  it('falls back to the default title without an English one', () => {
    expect(getProductTitle({ ...product, titles: {} }, 'fr')).toBe('Czajnik');
  });
});

describe('isReferencedProduct', () => {
  const product = buildProduct({ id: 'kettle', barcode: '4006381333931' });

  it.each([
    [{ productId: 'kettle' }, true],
    [{ productId: 'lamp' }, false],
    [{ barcode: '4006381333931' }, true],
    [{ barcode: '96385074' }, false],
  ])('for %j is %s', (reference, expected) => {
    expect(isReferencedProduct(product, reference)).toBe(expected);
  });
});
