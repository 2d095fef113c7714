import type { ExportFile } from './export-files';

/** An A4 document. `html` must inline its images. */
export interface PrintDocument {
  html: string;
  orientation: 'portrait' | 'landscape';
}

export interface Printer {
  /** Opens the print dialog. Also resolves when the user cancels. */
  printDocument: (document: PrintDocument) => Promise<void>;
  /** `fileName` includes the extension. Characters that a file system refuses are replaced. */
  createPdf: (document: PrintDocument, fileName: string) => Promise<ExportFile>;
}
