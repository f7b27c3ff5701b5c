import 'intl-pluralrules';

import mapValues from 'lodash/mapValues';

import { LANGUAGES } from '../domain/settings';
import { dictionaries } from './locales';

const PLURAL_SUFFIX_PATTERN = /_(one|few|many|other)$/;

function flattenTexts(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text: string) {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

const englishTexts = Object.fromEntries(flattenTexts(dictionaries.en));

describe.each(LANGUAGES)('the %s dictionary', (language) => {
  const texts = Object.fromEntries(flattenTexts(dictionaries[language]));

  it('has every English key, with exactly the plural forms of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishTexts).flatMap((key) =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
        : key,
    );

    expect(new Set(Object.keys(texts))).toEqual(new Set(expectedKeys));
  });

  it('has the same placeholders as English', () => {
    const expectedPlaceholders = mapValues(texts, (_text, key) =>
      listPlaceholders(englishTexts[key.replace(PLURAL_SUFFIX_PATTERN, '_other')] ?? ''),
    );

    expect(mapValues(texts, listPlaceholders)).toEqual(expectedPlaceholders);
  });

  it('has no blank text', () => {
    expect(Object.keys(texts).filter((key) => texts[key]?.trim() === '')).toEqual([]);
  });

  it('has tab labels of at most 11 characters, which fit a 360 dp screen', () => {
    const labels = Object.values(dictionaries[language].tabs);

    expect(labels.filter((label) => label.length > 11)).toEqual([]);
  });

  it('has both system permission texts', () => {
    expect(jest.requireActual(`../../locales/${language}.json`)).toEqual({
      ios: {
        NSCameraUsageDescription: expect.stringContaining('Pricehop'),
        NSLocationWhenInUseUsageDescription: expect.stringContaining('Pricehop'),
      },
    });
  });
});

test('every French "in" form starts with a vowel, because product.below elides "que"', () => {
  const inForms = Object.values(dictionaries.fr.countries).map((country) => country.in);

  expect(inForms.filter((form) => !/^[aàe]/.test(form))).toEqual([]);
});
