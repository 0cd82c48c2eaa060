import { formatCalendarDate, type CalendarDate, type DateFormat, type Guest } from '@rsvp/contract';
import { LRUCache } from 'lru-cache';
import type { Texts } from './en';

/** A catalogue with its date formatters, which cache their results because luxon is slow. */
export interface Language {
  /** The ISO 639-1 code. */
  code: string;
  texts: Texts;
  formatDate(date: CalendarDate): string;
  formatWeekday(date: CalendarDate): string;
}

const DATE_CACHE_SIZE = 4000;

export function createLanguage(code: string, texts: Texts): Language {
  const dateCache = new LRUCache<string, string>({ max: DATE_CACHE_SIZE });

  function getCachedDateText(date: CalendarDate, format: DateFormat): string {
    const cacheKey = `${format}:${date}`;
    let dateText = dateCache.get(cacheKey);
    if (dateText === undefined) {
      dateText = formatCalendarDate(date, format, texts.locale);
      dateCache.set(cacheKey, dateText);
    }
    return dateText;
  }

  return {
    code,
    texts,
    formatDate: (date) => texts.invitation.formatDate(getCachedDateText(date, 'long')),
    formatWeekday: (date) => getCachedDateText(date, 'weekday'),
  };
}

/** Selects the variant of a text that addresses all of `guests`. */
export function getGrammaticalNumber(guests: readonly Guest[]): 'singular' | 'plural' {
  return guests.length === 1 ? 'singular' : 'plural';
}
