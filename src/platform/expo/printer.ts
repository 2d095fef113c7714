import { File } from 'expo-file-system';
import * as Print from 'expo-print';

import type { PrintDocument, Printer } from '../printer';
import { findErrorCode } from './error-code';
import { prepareExportFile } from './export-files';

// The default is US Letter.
const A4_SIZES_PT = { portrait: { width: 595, height: 842 }, landscape: { width: 842, height: 595 } };
// 10 mm. Only iOS reads this option; Android reads the document's `@page` rule.
const MARGINS_PT = { top: 28, right: 28, bottom: 28, left: 28 };
const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

async function renderPdf({ html, orientation }: PrintDocument): Promise<File> {
  const { uri } = await Print.printToFileAsync({
    html,
    ...A4_SIZES_PT[orientation],
    margins: MARGINS_PT,
    // Android would otherwise apply the system's font scale.
    textZoom: 100,
  });
  return new File(uri);
}

export const printer: Printer = {
  // `printAsync` has no `textZoom` option, so it receives a rendered file instead of HTML.
  async printDocument(document) {
    const { uri } = await renderPdf(document);
    try {
      await Print.printAsync({ uri, orientation: Print.Orientation[document.orientation] });
    } catch (error) {
      if (findErrorCode(error) !== IOS_CANCELLATION_CODE) throw error;
    }
  },

  async createPdf(document, fileName) {
    const temporaryFile = await renderPdf(document);
    const file = prepareExportFile(fileName);
    await temporaryFile.move(file, { overwrite: true });
    return { uri: file.uri, fileName, mimeType: 'application/pdf' };
  },
};
