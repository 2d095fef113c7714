import { createStore } from 'zustand/vanilla';

import type { ExportFile } from '@/platform/export-files';
import type { PrintDocument, Printer } from '@/platform/printer';

import { createInMemoryFile } from './in-memory-export-file';

export class FakePrinter implements Printer {
  readonly store = createStore<{ document: PrintDocument | null }>(() => ({ document: null }));

  printDocument = async (document: PrintDocument): Promise<void> => this.store.setState({ document });

  /** The file's content is the HTML that a phone would render. */
  createPdf = async ({ html }: PrintDocument, fileName: string): Promise<ExportFile> =>
    createInMemoryFile(fileName, 'application/pdf', html);

  getPrintedDocument = (): PrintDocument | null => this.store.getState().document;

  closeDialog = (): void => this.store.setState({ document: null });
}
