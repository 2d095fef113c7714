import type { ExportFile } from './export-files';

/** Both functions also resolve when the user cancels. */
export interface ShareSheet {
  shareFile: (file: ExportFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
