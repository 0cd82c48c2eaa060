/** @jsxRuntime automatic @jsxImportSource preact */
import type { VNode } from 'preact';
import { LANGUAGES } from '../localization/languages';
import type { PageContext } from '../page-context';
import { getTranslationUrl } from '../page-urls';

export function LanguageLinks({ context }: { context: PageContext }): VNode {
  return (
    <nav aria-label={context.texts.navigation.languages}>
      {LANGUAGES.filter((language) => language !== context.language).map((language) => (
        <a key={language.code} href={getTranslationUrl(context, language)} lang={language.code}>
          {language.texts.languageName}
        </a>
      ))}
    </nav>
  );
}
