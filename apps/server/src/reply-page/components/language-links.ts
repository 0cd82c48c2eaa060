import { html, type SafeHtml } from '@remix-run/html-template';
import { LANGUAGES } from '../localization/languages';
import type { PageContext } from '../page-context';
import { getTranslationUrl } from '../page-urls';

export function renderLanguageLinks(context: PageContext): SafeHtml {
  const links = LANGUAGES.filter((language) => language !== context.language).map((language) => {
    const url = getTranslationUrl(context, language);
    return html`<a href="${url}" lang="${language.code}">${language.texts.languageName}</a>`;
  });
  return html`<nav aria-label="${context.texts.navigation.languages}">${links}</nav>`;
}
