import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { DocumentDialog } from './DocumentDialog';
import { SystemDialog } from './SystemDialog';
import type { FakeShareSheet } from '../../stand-ins/fake-share-sheet';

export function ShareDialog({ shareSheet }: { shareSheet: FakeShareSheet }): ReactNode {
  const { item } = useStore(shareSheet.store);
  if (item === null) return null;

  const { fileName, mimeType, content } = item;
  const dialogProps = { label: 'Share sheet', title: fileName ?? 'Text', onClose: shareSheet.closeSheet };
  if (mimeType === 'application/pdf') {
    return <DocumentDialog {...dialogProps} html={content} printLabel="Save as PDF" />;
  }

  const downloadLink = fileName !== null && (
    <a
      className="preview-primary"
      download={fileName}
      href={`data:${mimeType},${encodeURIComponent(content)}`}
    >
      Save file
    </a>
  );
  return (
    <SystemDialog {...dialogProps} action={downloadLink}>
      <pre tabIndex={0}>{content}</pre>
    </SystemDialog>
  );
}
