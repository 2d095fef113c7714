import { buildAuthHeaders } from '@/api/api-client';
import { type ExportCsvData, getReportTotals } from '@/api/generated';
import { AppError } from '@/errors';
import type { ReportFilter } from '@/features/reports/report-filter';
import { i18n } from '@/i18n/i18n';
import type { AppServices } from '@/services/app-services';

import type { CsvDataset } from './export-formats';
import type { ExportControls } from './use-export-job';

/** The server's response is streamed to a file, because a year's records are too large to hold as a string. */
export async function shareCsv(
  { api, apiUrl, session, downloader, shareSheet }: AppServices,
  dataset: CsvDataset,
  filter: ReportFilter,
  { signal, onProgress }: ExportControls,
): Promise<void> {
  const title = i18n.t(`exports:format.${dataset}.title`, { lng: session.getMembership().company.language });
  const file = await downloader
    .downloadCsv({
      url: api.buildUrl<ExportCsvData>({
        baseURL: apiUrl,
        url: '/exports/{dataset}.csv',
        path: { dataset },
        query: filter,
      }),
      headers: buildAuthHeaders(await session.getToken()),
      fileName: `${title} ${filter.startDate} ${filter.endDate}.csv`,
      signal,
      onProgress: (byteCount) => onProgress({ step: 'downloading', byteCount }),
    })
    .catch(async (cause: unknown) => {
      // The native downloader's error has no status. A request with the same access rules throws the actual cause.
      await getReportTotals({ client: api, query: filter, signal });
      throw new AppError('download_failed', `The download of dataset=${dataset} failed`, { cause });
    });
  await shareSheet.shareFile(file);
}
