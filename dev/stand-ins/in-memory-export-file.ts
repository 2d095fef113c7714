import type { ExportFile, ExportMimeType } from '@/platform/export-files';

const URI_PREFIX = 'memory:';

/** Keeps `content` in the URI, so that the stand-ins need no file system. */
export function createInMemoryFile(fileName: string, mimeType: ExportMimeType, content: string): ExportFile {
  return { uri: URI_PREFIX + content, fileName, mimeType };
}

export function readInMemoryFile(file: ExportFile): string {
  return file.uri.slice(URI_PREFIX.length);
}
