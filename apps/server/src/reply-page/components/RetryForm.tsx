/** @jsxRuntime automatic @jsxImportSource preact */
import type { VNode } from 'preact';
import { getFieldValues, parseReplyDraft, type FormFields } from '../form-fields';
import type { PageContext } from '../page-context';
import { getInvitationUrl } from '../page-urls';
import { Notice } from './Notice';
import { ReplySummary } from './ReplySummary';

/** Submits `fields` again. It renders without the invitation, which may be unreadable. */
export function RetryForm({
  context,
  fields,
}: {
  context: PageContext;
  fields: FormFields;
}): VNode {
  const { texts } = context;
  return (
    <form class="stack" method="post" action={getInvitationUrl(context)}>
      {Object.keys(fields).flatMap((name) =>
        getFieldValues(fields, name).map((value) => (
          <input key={name + value} type="hidden" name={name} value={value} />
        )),
      )}
      <Notice tone="warning" heading={texts.failures.draftKept.heading}>
        <p>{texts.failures.draftKept.hint}</p>
      </Notice>
      <button class="button" type="submit">
        {texts.failures.retry}
      </button>
      <ReplySummary texts={texts} reply={parseReplyDraft(fields)} />
    </form>
  );
}
