/** The national currency of each European country, by ISO 3166-1 alpha-2 code. */
export const COUNTRY_CURRENCIES = {
  AD: 'EUR',
  AL: 'ALL',
  AT: 'EUR',
  BA: 'BAM',
  BE: 'EUR',
  BG: 'EUR',
  BY: 'BYN',
  CH: 'CHF',
  CY: 'EUR',
  CZ: 'CZK',
  DE: 'EUR',
  DK: 'DKK',
  EE: 'EUR',
  ES: 'EUR',
  FI: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  GR: 'EUR',
  HR: 'EUR',
  HU: 'HUF',
  IE: 'EUR',
  IS: 'ISK',
  IT: 'EUR',
  LI: 'CHF',
  LT: 'EUR',
  LU: 'EUR',
  LV: 'EUR',
  MC: 'EUR',
  MD: 'MDL',
  ME: 'EUR',
  MK: 'MKD',
  MT: 'EUR',
  NL: 'EUR',
  NO: 'NOK',
  PL: 'PLN',
  PT: 'EUR',
  RO: 'RON',
  RS: 'RSD',
  RU: 'RUB',
  SE: 'SEK',
  SI: 'EUR',
  SK: 'EUR',
  SM: 'EUR',
  TR: 'TRY',
  UA: 'UAH',
  VA: 'EUR',
  XK: 'EUR',
} as const;

/** The main language, as an ISO 639-1 code, of the countries that are likely to have a store. */
export const COUNTRY_LANGUAGES: Partial<Record<string, string>> = {
  AT: 'de',
  BE: 'nl',
  CH: 'de',
  CZ: 'cs',
  DE: 'de',
  DK: 'da',
  ES: 'es',
  FI: 'fi',
  FR: 'fr',
  IT: 'it',
  NL: 'nl',
  PL: 'pl',
  PT: 'pt',
  SE: 'sv',
};

export type CountryCode = keyof typeof COUNTRY_CURRENCIES;

export function isKnownCountry(countryCode: string): countryCode is CountryCode {
  return countryCode in COUNTRY_CURRENCIES;
}

export function getNationalCurrency(countryCode: string): string | null {
  return isKnownCountry(countryCode) ? COUNTRY_CURRENCIES[countryCode] : null;
}
