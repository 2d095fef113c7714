export type ExportMimeType = 'application/pdf' | 'text/csv';

/** A temporary file for the share sheet. */
export interface ExportFile {
  uri: string;
  fileName: string;
  mimeType: ExportMimeType;
}

export interface CsvDownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
  /** A streamed response has no known length, so only the received size is reported. */
  onProgress: (receivedByteCount: number) => void;
}

export interface Downloader {
  /** Streams the response to a file. Rejects for an error status, and when `signal` aborts. */
  downloadCsv: (request: CsvDownloadRequest) => Promise<ExportFile>;
}
