import Negotiator from 'negotiator';
import { GERMAN_TEXTS } from './de';
import { ENGLISH_TEXTS } from './en';
import { SPANISH_TEXTS } from './es';
import { FRENCH_TEXTS } from './fr';
import { ITALIAN_TEXTS } from './it';
import { createLanguage, type Language } from './language';
import { DUTCH_TEXTS } from './nl';

const FALLBACK_LANGUAGE = createLanguage('en', ENGLISH_TEXTS);

export const LANGUAGES: readonly Language[] = [
  FALLBACK_LANGUAGE,
  createLanguage('de', GERMAN_TEXTS),
  createLanguage('fr', FRENCH_TEXTS),
  createLanguage('es', SPANISH_TEXTS),
  createLanguage('it', ITALIAN_TEXTS),
  createLanguage('nl', DUTCH_TEXTS),
];

const LANGUAGE_CODES = LANGUAGES.map((language) => language.code);

export function findLanguage(code: unknown): Language | undefined {
  return LANGUAGES.find((language) => language.code === code);
}

export function negotiateLanguage(acceptLanguage: string | undefined): Language {
  const negotiator = new Negotiator({ headers: { 'accept-language': acceptLanguage } });
  return findLanguage(negotiator.language(LANGUAGE_CODES)) ?? FALLBACK_LANGUAGE;
}
