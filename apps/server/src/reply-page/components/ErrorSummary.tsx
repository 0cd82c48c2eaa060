/** @jsxRuntime automatic @jsxImportSource preact */
import type { VNode } from 'preact';
import type { FormState } from '../form-state';
import { Notice } from './Notice';

export function ErrorSummary({ form }: { form: FormState }): VNode {
  return (
    <Notice tone="error" heading={form.texts.errors.heading} autofocus>
      <ul>
        {form.errors.map(({ fieldName, subject, message }) => (
          <li key={fieldName}>
            <a href={`#${fieldName}`}>
              {subject && (
                <>
                  <bdi>{subject}</bdi> –{' '}
                </>
              )}
              {message}
            </a>
          </li>
        ))}
      </ul>
    </Notice>
  );
}
