import axios from 'axios';

import type { CsvDownloadRequest, Downloader, ExportFile } from '@/platform/export-files';
import type { Transport } from '@/platform/transport';

import { createInMemoryFile } from './in-memory-export-file';

export class FakeDownloader implements Downloader {
  constructor(private readonly transport: Transport) {}

  downloadCsv = async ({
    url,
    headers,
    fileName,
    signal,
    onProgress,
  }: CsvDownloadRequest): Promise<ExportFile> => {
    const response = await axios.get<ArrayBuffer>(url, {
      adapter: this.transport.httpAdapter,
      headers,
      signal,
      responseType: 'arraybuffer',
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    const content = new TextDecoder('utf-8', { ignoreBOM: true }).decode(response.data);
    return createInMemoryFile(fileName, 'text/csv', content);
  };
}
