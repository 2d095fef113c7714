import { File } from 'expo-file-system';

import { downloader, prepareExportFile } from './export-files';

function buildRequest() {
  return {
    url: 'https://api.example.com/exports/shifts.csv',
    headers: { Authorization: 'Bearer token-1' },
    fileName: 'Shifts.csv',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
}

describe('prepareExportFile', () => {
  it.each([
    ['運転日報 2027-01-22 佐藤 健.pdf', '運転日報 2027-01-22 佐藤 健.pdf'],
    ['Report ../A/B [night]: 100%?.pdf', 'Report .._A_B _night__ 100__.pdf'],
    [`${'🚚'.repeat(100)}.pdf`, `${'🚚'.repeat(62)}.pdf`],
  ])('gives %s a name that the file system accepts', (fileName, expectedName) => {
    expect(prepareExportFile(fileName).name).toBe(expectedName);
  });
});

describe('downloadCsv', () => {
  const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync');

  beforeEach(() => downloadFileAsync.mockResolvedValue(prepareExportFile('Shifts.csv')));

  it.each(['headers', 'signal'] as const)("passes the request's %s", async (optionName) => {
    const request = buildRequest();

    await downloader.downloadCsv(request);

    expect(downloadFileAsync).toHaveBeenCalledWith(
      request.url,
      expect.any(File),
      expect.objectContaining({ [optionName]: request[optionName] }),
    );
  });

  it('overwrites an earlier export of the same name', async () => {
    await downloader.downloadCsv(buildRequest());

    expect(downloadFileAsync.mock.lastCall?.[2]?.idempotent).toBe(true);
  });

  it('reports the received size', async () => {
    const request = buildRequest();
    await downloader.downloadCsv(request);

    downloadFileAsync.mock.lastCall?.[2]?.onProgress?.({ bytesWritten: 4096, totalBytes: -1 });

    expect(request.onProgress).toHaveBeenCalledWith(4096);
  });

  it('rejects when the server refuses', async () => {
    downloadFileAsync.mockRejectedValue(new Error('response has status: 403'));

    await expect(downloader.downloadCsv(buildRequest())).rejects.toThrow('403');
  });
});
