import { type ReactNode, useRef } from 'react';

import { SystemDialog } from './SystemDialog';

interface DocumentDialogProps {
  label: string;
  title: string;
  html: string;
  printLabel: string;
  onClose: () => void;
}

/** Shows printable HTML. The browser's print dialog turns it into pages or a PDF file. */
export function DocumentDialog({ html, printLabel, ...dialogProps }: DocumentDialogProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const printButton = (
    <button className="preview-primary" onClick={() => frameRef.current?.contentWindow?.print()}>
      {printLabel}
    </button>
  );
  return (
    <SystemDialog {...dialogProps} action={printButton}>
      <div className="preview-document">
        <iframe ref={frameRef} title="Document" sandbox="allow-same-origin allow-modals" srcDoc={html} />
      </div>
    </SystemDialog>
  );
}
