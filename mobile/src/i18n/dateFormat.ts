import type { TFunction } from 'i18next';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time';

export interface DateFormat {
  /** Formats a calendar date such as 2027-01-08, which is the same day in every time zone. */
  formatCalendarDate(isoDate: string): string;
  formatDay(time: number): string;
  formatDayWithYear(time: number): string;
  formatTimestamp(time: number, now: number): string;
  formatAge(time: number, now: number): string;
}

export function createDateFormat(locale: string, t: TFunction): DateFormat {
  const dayOptions = { day: 'numeric', month: 'short' } as const;
  const dayFormat = new Intl.DateTimeFormat(locale, dayOptions);
  const dayWithYearFormat = new Intl.DateTimeFormat(locale, { ...dayOptions, year: 'numeric' });
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: '2-digit', minute: '2-digit' });
  const calendarFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });

  return {
    formatCalendarDate: (isoDate) => calendarFormat.format(Date.parse(isoDate)),
    formatDay: (time) => dayFormat.format(time),
    formatDayWithYear: (time) => dayWithYearFormat.format(time),
    formatTimestamp(timestamp, now) {
      const time = timeFormat.format(timestamp);
      const dayCount = Math.round((getMidnight(now) - getMidnight(timestamp)) / DAY_MS);
      if (dayCount <= 0) return t('time.todayAt', { time });
      if (dayCount === 1) return t('time.yesterdayAt', { time });
      return t('time.dateAt', { date: dayFormat.format(timestamp), time });
    },
    formatAge(time, now) {
      const age = now - time;
      if (age < MINUTE_MS) return t('time.justNow');
      if (age < HOUR_MS) return t('time.minutesAgo', { count: Math.floor(age / MINUTE_MS) });
      if (age < DAY_MS) return t('time.hoursAgo', { count: Math.floor(age / HOUR_MS) });
      return t('time.daysAgo', { count: Math.floor(age / DAY_MS) });
    },
  };
}

function getMidnight(time: number): number {
  return new Date(time).setHours(0, 0, 0, 0);
}
