import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { DocumentDialog } from './DocumentDialog';
import type { FakePrinter } from '../../stand-ins/fake-printer';

export function PrintDialog({ printer }: { printer: FakePrinter }): ReactNode {
  const { document } = useStore(printer.store);
  if (document === null) return null;
  return (
    <DocumentDialog
      label="Print dialog"
      title={`A4 ${document.orientation}`}
      html={document.html}
      printLabel="Print"
      onClose={printer.closeDialog}
    />
  );
}
