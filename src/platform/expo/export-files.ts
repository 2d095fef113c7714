import { File, Paths } from 'expo-file-system';

import type { Downloader } from '../export-files';

// A file system or Android's URI parser refuses most ASCII punctuation.
const UNSAFE_CHARACTERS = /[^\w .()\u0080-\uffff-]/g;
// File systems allow 255 bytes, and a character takes up to 4.
const MAX_BASE_NAME_LENGTH = 62;

function sanitizeFileName(fileName: string): string {
  const extensionIndex = fileName.lastIndexOf('.');
  const baseName = fileName.slice(0, extensionIndex).replace(UNSAFE_CHARACTERS, '_');
  return [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('') + fileName.slice(extensionIndex);
}

/** Returns a destination in the cache directory, which the system empties when it needs the space. */
export function prepareExportFile(fileName: string): File {
  const file = new File(Paths.cache, 'exports', sanitizeFileName(fileName));
  file.parentDirectory.create({ idempotent: true });
  return file;
}

export const downloader: Downloader = {
  async downloadCsv({ url, headers, fileName, signal, onProgress }) {
    const { uri } = await File.downloadFileAsync(url, prepareExportFile(fileName), {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return { uri, fileName, mimeType: 'text/csv' };
  },
};
