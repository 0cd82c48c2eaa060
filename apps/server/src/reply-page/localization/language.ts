import { formatCalendarDate, type CalendarDate, type DateFormat, type Guest } from '@rsvp/contract';
import { LRUCache } from 'lru-cache';
import type { Texts } from './en';

/** A catalogue with its formatters, which are too slow to construct for each request. */
export interface Language {
  /** The ISO 639-1 code. */
  code: string;
  texts: Texts;
  listFormat: Intl.ListFormat;
  formatDate(date: CalendarDate): string;
  formatDateWithWeekday(date: CalendarDate): string;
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

  function formatDate(date: CalendarDate): string {
    return texts.invitation.formatDate(getCachedDateText(date, 'long'));
  }

  function formatDateWithWeekday(date: CalendarDate): string {
    const weekday = getCachedDateText(date, 'weekday');
    return texts.invitation.formatDateWithWeekday(weekday, formatDate(date));
  }

  const listFormat = new Intl.ListFormat(texts.locale);
  return { code, texts, listFormat, formatDate, formatDateWithWeekday };
}

/** Selects the variant of a text that addresses all of `guests`. */
export function getGrammaticalNumber(guests: readonly Guest[]): 'singular' | 'plural' {
  return guests.length === 1 ? 'singular' : 'plural';
}
