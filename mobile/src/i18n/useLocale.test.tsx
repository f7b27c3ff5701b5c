import { act, renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '../domain/settings';
import { createI18n } from './i18n';
import { useLocale } from './useLocale';

async function renderLocale(language: Language) {
  const i18n = await createI18n(language);
  const { result } = renderHook(useLocale, {
    wrapper: ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>,
  });
  return { i18n, result };
}

describe('useLocale', () => {
  it('follows a language change in texts and numbers', async () => {
    const { i18n, result } = await renderLocale('en');

    await act(() => i18n.changeLanguage('pl'));

    expect(result.current.t('prices.bestPrice')).toBe('Najlepsza cena');
    expect(result.current.formatDecimal(1.5)).toBe('1,5');
  });

  it('formats English dates as in the UK', async () => {
    const { result } = await renderLocale('en');

    expect(result.current.formatCalendarDate('2027-01-08')).toBe('8 January 2027');
  });

  it.each([
    ['pl', 'DE', 'in', 'w Niemczech'],
    ['pl', 'IT', 'to', 'do Włoch'],
    ['fr', 'NL', 'in', 'aux Pays-Bas'],
    ['de', 'CH', 'to', 'in die Schweiz'],
  ] as const)(
    'inflects in %s the country %s for "%s"',
    async (language, countryCode, form, expected) => {
      const { result } = await renderLocale(language);

      expect(result.current.getCountryName(countryCode, form)).toBe(expected);
    },
  );

  it('names a country outside Europe by its code', async () => {
    const { result } = await renderLocale('en');

    expect(result.current.getCountryName('US')).toBe('US');
  });

  it('names an unknown category "Other"', async () => {
    const { result } = await renderLocale('en');

    expect(result.current.getCategoryName('garden')).toBe('Other');
  });

  it('sorts countries by their translated names', async () => {
    const { result } = await renderLocale('de');
    const items = [{ countryCode: 'PL' }, { countryCode: 'AT' }, { countryCode: 'DE' }];

    expect(result.current.sortByCountryName(items)).toEqual([
      { countryCode: 'DE' },
      { countryCode: 'AT' },
      { countryCode: 'PL' },
    ]);
  });
});
