import Linkify from 'linkify-react';
import { createRef } from 'react';
import type { PrintDocument } from '../../src/services/printing';
import type { SharedText, ShareResult } from '../../src/services/sharing';
import { renderUntilClosed } from './render-until-closed';
import { Sheet } from './Sheet';

export function shareText({ title, message }: SharedText): Promise<ShareResult> {
  return renderUntilClosed((close) => (
    <Sheet
      title="Share"
      onConfirm={() => close({ kind: 'shared' })}
      onCancel={() => close({ kind: 'dismissed' })}
    >
      <div className="shared-content">
        <h3>{title}</h3>
        <Linkify as="p" options={{ target: '_blank', rel: 'noreferrer' }}>
          {message}
        </Linkify>
      </div>
    </Sheet>
  ));
}

/** Previews the document. The browser's print dialog can save it as a PDF. */
export async function sharePdf({ fileName, html }: PrintDocument): Promise<void> {
  const frameRef = createRef<HTMLIFrameElement>();
  await renderUntilClosed<null>((close) => (
    <Sheet
      title="Share PDF"
      confirmLabel="Print"
      onConfirm={() => {
        frameRef.current?.contentWindow?.print();
        close(null);
      }}
      onCancel={() => close(null)}
    >
      <div className="shared-content">
        <h3>{fileName}</h3>
        <div className="page-preview">
          <iframe ref={frameRef} title={fileName} srcDoc={html} />
        </div>
      </div>
    </Sheet>
  ));
}
