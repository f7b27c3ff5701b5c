import type { TFunction } from 'i18next';
import memoize from 'lodash/memoize';
import { useTranslation } from 'react-i18next';

import { isKnownCountry } from '../domain/countries';
import type { PriceMode } from '../domain/settings';
import { createDateFormat, type DateFormat } from './dateFormat';
import { createNumberFormat, type NumberFormat } from './numberFormat';

/** Translation and formatting in the selected language. */
export interface Locale extends NumberFormat, DateFormat {
  t: TFunction;
  /** Falls back to the code for a country outside Europe. */
  getCountryName(countryCode: string, form?: 'name' | 'in' | 'to'): string;
  /** Names a store with the kind of its price: "France, before delivery". */
  getPriceModeLabel(countryCode: string, priceMode: PriceMode): string;
  getCategoryName(categoryId: string): string;
  sortByCountryName<T extends { countryCode: string }>(items: T[]): T[];
}

// Intl objects are slow to construct, so all components share one Locale per language.
const getLocale = memoize(createLocale);

export function useLocale(): Locale {
  const { t, i18n } = useTranslation();
  return getLocale(i18n.language, t);
}

function createLocale(language: string, t: TFunction): Locale {
  const localeTag = language === 'en' ? 'en-GB' : language;
  const collator = new Intl.Collator(localeTag);
  const getCountryName: Locale['getCountryName'] = (countryCode, form = 'name') =>
    isKnownCountry(countryCode) ? t(`countries.${countryCode}.${form}`) : countryCode;

  return {
    ...createNumberFormat(localeTag),
    ...createDateFormat(localeTag, t),
    t,
    getCountryName,
    getPriceModeLabel: (countryCode, priceMode) =>
      t(priceMode === 'delivered' ? 'prices.delivered' : 'prices.beforeDelivery', {
        country: getCountryName(countryCode),
      }),
    getCategoryName: (categoryId) =>
      t(`categories.${categoryId}`, { defaultValue: t('categories.other') }),
    sortByCountryName: (items) =>
      [...items].sort((first, second) =>
        collator.compare(getCountryName(first.countryCode), getCountryName(second.countryCode)),
      ),
  };
}
