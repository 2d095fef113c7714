import type { PdfDocument } from '@/pdf/document';
import type { DocumentOptions } from '@/pdf/document-context';
import type { AppServices } from '@/services/app-services';

export type DocumentDestination = 'shareSheet' | 'printer';

export function getDocumentOptions({ session, clock }: AppServices): DocumentOptions {
  return { company: session.getMembership().company, exportedAt: clock.now() };
}

export async function deliverDocument(
  { printer, shareSheet }: AppServices,
  { fileName, ...document }: PdfDocument,
  destination: DocumentDestination,
  signal?: AbortSignal,
): Promise<void> {
  if (destination === 'printer') return printer.printDocument(document);

  // Rendering cannot be interrupted, so a cancellation takes effect after it.
  const file = await printer.createPdf(document, fileName);
  if (!signal?.aborted) await shareSheet.shareFile(file);
}
