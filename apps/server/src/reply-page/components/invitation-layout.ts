import { html, type SafeHtml } from '@remix-run/html-template';
import type { Invitation } from '../../database/invitations';
import type { PageContext } from '../page-context';
import { getPrivacyUrl } from '../page-urls';
import { renderAttribute } from './attributes';
import { renderDocument } from './document';
import { renderLanguageLinks } from './language-links';

interface InvitationLayout {
  invitation: Invitation;
  /** Opens the privacy page in a new tab, so that what the guest is typing stays. */
  hasForm?: boolean;
  /** Omits the language links, which would discard a submission that was not saved. */
  hasUnsavedSubmission?: boolean;
  sections: (SafeHtml | null)[];
}

export function renderInvitationLayout(context: PageContext, layout: InvitationLayout): SafeHtml {
  const { language, texts } = context;
  const { name, date } = layout.invitation.event;
  const description = `${language.formatDate(date)} · ${texts.invitation.linkPreview}`;
  const target = renderAttribute('target', layout.hasForm ? '_blank' : undefined);
  const body = html`<main>${layout.sections}</main>
    <footer>
      <p>
        ${texts.navigation.privacySummary}
        <a href="${getPrivacyUrl(context)}" rel="noreferrer" ${target}>${texts.privacy.heading}</a>
      </p>
      ${layout.hasUnsavedSubmission ? null : renderLanguageLinks(context)}
    </footer>`;
  return renderDocument(context, { title: name, description, body });
}
