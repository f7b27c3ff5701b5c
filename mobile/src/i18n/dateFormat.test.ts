import type { Language } from '../domain/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time';
import { createDateFormat } from './dateFormat';
import { createI18n } from './i18n';

const NOW = new Date(2027, 0, 10, 0, 30).getTime();

async function loadDateFormat(language: Language, locale: string = language) {
  const { t } = await createI18n(language);
  return createDateFormat(locale, t);
}

describe('formatCalendarDate', () => {
  it.each([
    ['de', '8. Januar 2027'],
    ['fr', '8 janvier 2027'],
    ['it', '8 gennaio 2027'],
    ['es', '8 de enero de 2027'],
    ['pl', '8 stycznia 2027'],
    ['nl', '8 januari 2027'],
  ] as const)('follows the %s locale', async (language, expected) => {
    const { formatCalendarDate } = await loadDateFormat(language);

    expect(formatCalendarDate('2027-01-08')).toBe(expected);
  });
});

describe('formatTimestamp', () => {
  it.each([
    ['today, 00:05', new Date(2027, 0, 10, 0, 5)],
    ['yesterday, 23:55', new Date(2027, 0, 9, 23, 55)],
    ['8 Jan, 23:55', new Date(2027, 0, 8, 23, 55)],
  ])('counts calendar days for "%s"', async (expected, date) => {
    const { formatTimestamp } = await loadDateFormat('en', 'en-GB');

    expect(formatTimestamp(date.getTime(), NOW)).toBe(expected);
  });
});

describe('formatAge', () => {
  it.each([
    ['just now', MINUTE_MS - 1],
    ['1 minute ago', MINUTE_MS],
    ['59 minutes ago', HOUR_MS - 1],
    ['1 hour ago', HOUR_MS],
    ['23 hours ago', DAY_MS - 1],
    ['3 days ago', 3 * DAY_MS],
  ])('is "%s" after %d ms', async (expected, ageMs) => {
    const { formatAge } = await loadDateFormat('en', 'en-GB');

    expect(formatAge(NOW - ageMs, NOW)).toBe(expected);
  });

  it('is "just now" for a time ahead of the phone’s clock', async () => {
    const { formatAge } = await loadDateFormat('en', 'en-GB');

    expect(formatAge(NOW + HOUR_MS, NOW)).toBe('just now');
  });

  it.each([
    [1, '1 minutę temu'],
    [3, '3 minuty temu'],
    [5, '5 minut temu'],
  ])('inflects %d minutes in Polish', async (minuteCount, expected) => {
    const { formatAge } = await loadDateFormat('pl');

    expect(formatAge(NOW - minuteCount * MINUTE_MS, NOW)).toBe(expected);
  });
});
