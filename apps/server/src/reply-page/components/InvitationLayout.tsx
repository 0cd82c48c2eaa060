/** @jsxRuntime automatic @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';
import type { Invitation } from '../../database/invitations';
import type { PageContext } from '../page-context';
import { getPrivacyUrl } from '../page-urls';
import { Document } from './Document';
import { LanguageLinks } from './LanguageLinks';

interface InvitationLayoutProps {
  context: PageContext;
  invitation: Invitation;
  /** Opens the privacy page in a new tab, so that what the guest is typing stays. */
  hasForm?: boolean;
  /** Omits the language links, which would discard a submission that was not saved. */
  hasUnsavedSubmission?: boolean;
  children: ComponentChildren;
}

export function InvitationLayout({
  context,
  invitation,
  hasForm,
  hasUnsavedSubmission,
  children,
}: InvitationLayoutProps): VNode {
  const { language, texts } = context;
  const { name, date } = invitation.event;
  const description = `${language.formatDate(date)} · ${texts.invitation.linkPreview}`;
  return (
    <Document context={context} title={name} description={description}>
      <main>{children}</main>
      <footer>
        <p>
          {texts.navigation.privacySummary}{' '}
          <a href={getPrivacyUrl(context)} target={hasForm ? '_blank' : undefined} rel="noreferrer">
            {texts.privacy.heading}
          </a>
        </p>
        {!hasUnsavedSubmission && <LanguageLinks context={context} />}
      </footer>
    </Document>
  );
}
