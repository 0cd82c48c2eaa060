import type { Language } from './localization/language';
import type { PageContext } from './page-context';

export const INVITATION_PREFIX = '/r';
export const REPLY_FORM_ID = 'reply';

function getLanguageQuery(context: PageContext, separator: '?' | '&' = '?'): string {
  return context.hasLanguageOverride ? `${separator}lang=${context.language.code}` : '';
}

function getInvitationPath(context: PageContext): string {
  return `${INVITATION_PREFIX}/${context.token ?? ''}`;
}

export function getInvitationUrl(context: PageContext): string {
  return `${getInvitationPath(context)}${getLanguageQuery(context)}`;
}

export function getEditUrl(context: PageContext): string {
  return `${getInvitationPath(context)}?edit=1${getLanguageQuery(context, '&')}#${REPLY_FORM_ID}`;
}

export function getPrivacyUrl(context: PageContext): string {
  return `${getInvitationPath(context)}/privacy${getLanguageQuery(context)}`;
}

export function getCalendarUrl(context: PageContext): string {
  return `${getInvitationPath(context)}/calendar.ics${getLanguageQuery(context)}`;
}

/** Returns the relative URL of the current page in `language`. */
export function getTranslationUrl(context: PageContext, language: Language): string {
  return `?${context.isEditing ? 'edit=1&' : ''}lang=${language.code}`;
}
