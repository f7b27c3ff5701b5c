import { buildProduct } from '../../test/builders';
import { getProductTitle, isReferencedProduct } from './catalog';

describe('getProductTitle', () => {
  const product = buildProduct({ title: 'Czajnik', titles: { de: 'Wasserkocher', en: 'Kettle' } });

  it('prefers the selected language', () => {
    expect(getProductTitle(product, 'de', 'PL')).toBe('Wasserkocher');
  });

  it('falls back to English', () => {
    expect(getProductTitle(product, 'fr', 'DE')).toBe('Kettle');
  });

  it('falls back to the language of the home market without an English title', () => {
    const titles = { pl: 'Czajnik', sv: 'Vattenkokare' };

    expect(getProductTitle({ ...product, titles }, 'fr', 'SE')).toBe('Vattenkokare');
  });

  it('falls back to the default title last', () => {
    expect(getProductTitle({ ...product, titles: {} }, 'fr', 'DE')).toBe('Czajnik');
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
