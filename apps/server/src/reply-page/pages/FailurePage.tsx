/** @jsxRuntime automatic @jsxImportSource preact */
import type { VNode } from 'preact';
import type { IconName } from '../assets/images';
import { Document } from '../components/Document';
import { LanguageLinks } from '../components/LanguageLinks';
import { RetryForm } from '../components/RetryForm';
import { StatusHeader } from '../components/StatusHeader';
import type { FormFields } from '../form-fields';
import type { PageContext } from '../page-context';
import { getInvitationUrl } from '../page-urls';

const ICON_BY_FAILURE = {
  invalidLink: 'unlink',
  invalidRequest: 'circle-alert',
  bodyTooLarge: 'pen-line',
  rateLimited: 'hourglass',
  unavailable: 'cloud-off',
} satisfies Record<string, IconName>;

export type Failure = keyof typeof ICON_BY_FAILURE;

interface FailurePageProps {
  context: PageContext;
  failure: Failure;
  /** The fields of a submission that may succeed if it is sent again. */
  submittedFields?: FormFields;
}

function FailureAction({ context, failure, submittedFields }: FailurePageProps): VNode | null {
  if (submittedFields !== undefined)
    return <RetryForm context={context} fields={submittedFields} />;
  // After `bodyTooLarge`, a link would open an empty form. The browser's history still has the text.
  if (failure === 'invalidLink' || failure === 'bodyTooLarge') return null;

  const { failures, navigation } = context.texts;
  return (
    <a class="button" href={getInvitationUrl(context)}>
      {failure === 'invalidRequest' ? navigation.backToInvitation : failures.retry}
    </a>
  );
}

export function FailurePage(props: FailurePageProps): VNode {
  const { context, failure, submittedFields } = props;
  const { heading, hint } = context.texts.failures[failure];
  return (
    <Document context={context} title={heading}>
      <main>
        <div class="stack status">
          <StatusHeader icon={ICON_BY_FAILURE[failure]} heading={heading} hint={hint} />
          <FailureAction {...props} />
        </div>
      </main>
      {submittedFields === undefined && failure !== 'bodyTooLarge' && (
        <footer>
          <LanguageLinks context={context} />
        </footer>
      )}
    </Document>
  );
}
