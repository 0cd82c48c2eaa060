import { TOKEN_LENGTH } from '@rsvp/contract';
import type { FastifyRequest } from 'fastify';
import type { Texts } from './localization/en';
import type { Language } from './localization/language';
import { findLanguage, negotiateLanguage } from './localization/languages';

/** What every page needs to know about its request. */
export interface PageContext {
  language: Language;
  texts: Texts;
  /** True if `?lang=` selected the language, which links and forms must then pass on. */
  hasLanguageOverride: boolean;
  /** Null if the path holds no well-formed token. */
  token: string | null;
  isEditing: boolean;
}

/** Chat apps include the punctuation that follows a link in it. */
const TOKEN_WITH_PUNCTUATION = new RegExp(`^([A-Za-z0-9]{${TOKEN_LENGTH}})[^A-Za-z0-9]*$`);

export function getToken(request: FastifyRequest): string | null {
  const { token = '' } = request.params as { token?: string };
  return TOKEN_WITH_PUNCTUATION.exec(token)?.[1] ?? null;
}

export function getPageContext(request: FastifyRequest): PageContext {
  const { lang, edit } = request.query as { lang?: unknown; edit?: unknown };
  const languageOverride = findLanguage(lang);
  const language = languageOverride ?? negotiateLanguage(request.headers['accept-language']);
  return {
    language,
    texts: language.texts,
    hasLanguageOverride: languageOverride !== undefined,
    token: getToken(request),
    isEditing: edit !== undefined,
  };
}
