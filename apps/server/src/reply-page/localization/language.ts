import { formatCalendarDate, type CalendarDate, type DateFormat, type Guest } from '@rsvp/contract';
import { LRUCache } from 'lru-cache';
import type { Texts } from './en';

/** A catalogue with its formatters, which are too slow to construct for each request. */
export interface Language {
  /** The ISO 639-1 code. */
  code: string;
  texts: Texts;
  formatDate(date: CalendarDate): string;
  formatWeekday(date: CalendarDate): string;
  /** Returns the word before the last of `names`. In Spanish it depends on that name. */
  getConjunction(names: string[]): string;
}

const DATE_CACHE_SIZE = 4000;

export function createLanguage(code: string, texts: Texts): Language {
  const listFormat = new Intl.ListFormat(texts.locale);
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
    getConjunction: (names) => listFormat.formatToParts(names).at(-2)?.value.trim() ?? '',
  };
}

/** Selects the variant of a text that addresses all of `guests`. */
export function getGrammaticalNumber(guests: readonly Guest[]): 'singular' | 'plural' {
  return guests.length === 1 ? 'singular' : 'plural';
}
