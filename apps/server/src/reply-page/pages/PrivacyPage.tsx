/** @jsxRuntime automatic @jsxImportSource preact */
import type { VNode } from 'preact';
import type { Invitation } from '../../database/invitations';
import { Document } from '../components/Document';
import { LanguageLinks } from '../components/LanguageLinks';
import { StatusHeader } from '../components/StatusHeader';
import type { PageContext } from '../page-context';
import { getInvitationUrl } from '../page-urls';

interface PrivacyPageProps {
  context: PageContext;
  invitation: Invitation;
}

export function PrivacyPage({ context, invitation }: PrivacyPageProps): VNode {
  const texts = context.texts.privacy;
  const deleteAfter = context.language.formatDate(invitation.deleteAfter);
  const sections = [
    { heading: texts.storedHeading, text: texts.stored },
    { heading: texts.accessHeading, text: texts.access },
    { heading: texts.retentionHeading, text: texts.formatRetention(deleteAfter) },
    { heading: texts.removalHeading, text: texts.removal },
    { heading: texts.trackingHeading, text: texts.tracking },
  ];
  return (
    <Document context={context} title={`${texts.heading} · ${invitation.event.name}`}>
      <main>
        <StatusHeader icon="lock" heading={texts.heading} hint={invitation.event.name} />
        <div class="card privacy">
          {sections.map(({ heading, text }) => (
            <section key={heading}>
              <h2>{heading}</h2>
              <p class="hint">{text}</p>
            </section>
          ))}
        </div>
        <a class="button" href={getInvitationUrl(context)}>
          {context.texts.navigation.backToInvitation}
        </a>
      </main>
      <footer>
        <LanguageLinks context={context} />
      </footer>
    </Document>
  );
}
