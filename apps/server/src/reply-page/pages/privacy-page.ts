import { html, type SafeHtml } from '@remix-run/html-template';
import type { Invitation } from '../../database/invitations';
import { renderDocument } from '../components/document';
import { renderLanguageLinks } from '../components/language-links';
import { renderStatusHeader } from '../components/status-header';
import type { PageContext } from '../page-context';
import { getInvitationUrl } from '../page-urls';

function renderSection(heading: string, text: string): SafeHtml {
  return html`<section>
    <h2>${heading}</h2>
    <p class="hint">${text}</p>
  </section>`;
}

export function renderPrivacyPage(context: PageContext, invitation: Invitation): SafeHtml {
  const { privacy: texts, navigation } = context.texts;
  const deleteAfter = context.language.formatDate(invitation.deleteAfter);
  const sections = [
    renderSection(texts.storedHeading, texts.stored),
    renderSection(texts.accessHeading, texts.access),
    renderSection(texts.retentionHeading, texts.formatRetention(deleteAfter)),
    renderSection(texts.removalHeading, texts.removal),
    renderSection(texts.trackingHeading, texts.tracking),
  ];
  const body = html`<main>
      ${renderStatusHeader({ icon: 'lock', heading: texts.heading, hint: invitation.event.name })}
      <div class="card privacy">${sections}</div>
      <a class="button" href="${getInvitationUrl(context)}">${navigation.backToInvitation}</a>
    </main>
    <footer>${renderLanguageLinks(context)}</footer>`;
  return renderDocument(context, { title: `${texts.heading} · ${invitation.event.name}`, body });
}
