import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { getReport, listDefects, listInspections, listReports, listRollCalls } from '@/api/generated';
import { fetchAllPages } from '@/api/paging';
import { addCalendarDays, listMonths } from '@/domain/calendar';
import type { Shift } from '@/domain/shift';
import { getDocumentOptions } from '@/features/reports/deliver-document';
import { loadInspectionPhotos } from '@/features/reports/inspection-photos';
import type { ReportFilter } from '@/features/reports/report-filter';
import { renderDailyReportSheet } from '@/pdf/daily-report';
import { buildDailyReportBatch, type RenderedReport } from '@/pdf/daily-report-batch';
import type { DocumentScope, PdfDocument } from '@/pdf/document';
import { listMonthlyInspectionRecords } from '@/pdf/monthly-inspection-records';
import { buildMonthlyInspectionSheets } from '@/pdf/monthly-inspection-sheet';
import { buildRollCallRegister } from '@/pdf/roll-call-register';
import type { AppServices } from '@/services/app-services';

import type { PdfFormat } from './export-formats';
import { type ExportPart, formatSliceLabel, takeSlice } from './export-parts';
import type { ExportControls } from './use-export-job';

interface PdfRequest extends ExportControls {
  services: AppServices;
  /** Has the date range of `part`. */
  filter: ReportFilter;
  part: ExportPart;
}

function buildScope(
  { filter, part }: PdfRequest,
  record: Pick<Shift, 'driverName' | 'vehiclePlate'>,
): DocumentScope {
  const filterLabels = compact([
    filter.driverId && record.driverName,
    filter.vehicleId && record.vehiclePlate,
    formatSliceLabel(part),
  ]);
  return { ...part.range, filterLabels };
}

// Loading and rendering one report at a time keeps responses small, one track in memory, and Cancel responsive.
async function loadDailyReports(request: PdfRequest): Promise<PdfDocument | null> {
  const { services, filter, part, signal, onProgress } = request;
  const summaries = await fetchAllPages(listReports, { client: services.api, query: filter, signal });
  const shifts = takeSlice(summaries.reverse(), part);
  const [firstShift] = shifts;
  if (!firstShift) return null;

  const options = getDocumentOptions(services);
  const reports: RenderedReport[] = [];
  for (const { id } of shifts) {
    onProgress({ step: 'loadingReports', loadedCount: reports.length, totalCount: shifts.length });
    const { data: report } = await getReport({ client: services.api, path: { shift_id: id }, signal });
    const photos = await loadInspectionPhotos(services, report.inspection);
    reports.push({
      shift: report.shift,
      sheet: renderDailyReportSheet({ report, photos, isSynced: true }, options),
    });
  }
  return buildDailyReportBatch(reports, buildScope(request, firstShift), options);
}

// Slices divide the drivers, so that a duty's roll-calls and its re-test stay in one file.
async function loadRollCallRegister(request: PdfRequest): Promise<PdfDocument | null> {
  const { services, filter, part, signal } = request;
  const [shifts, rollCalls] = await Promise.all([
    fetchAllPages(listReports, { client: services.api, query: filter, signal }),
    fetchAllPages(listRollCalls, { client: services.api, query: { ...filter, byShiftDate: true }, signal }),
  ]);
  const [firstRollCall] = rollCalls;
  if (!firstRollCall) return null;

  const driverIds = new Set(takeSlice(uniq(rollCalls.map(({ driverId }) => driverId)).sort(), part));
  const isInSlice = ({ driverId }: { driverId: string }): boolean => driverIds.has(driverId);
  return buildRollCallRegister(
    {
      scope: buildScope(request, firstRollCall),
      shifts: shifts.filter(isInSlice),
      rollCalls: rollCalls.filter(isInSlice),
    },
    getDocumentOptions(services),
  );
}

// The driver filter does not apply: it would blank the days on which someone else inspected the vehicle.
async function loadMonthlyInspectionSheets(request: PdfRequest): Promise<PdfDocument | null> {
  const { services, filter, part, signal } = request;
  const query = { ...part.range, vehicleId: filter.vehicleId };
  // A correction can move a shift's start to the day before or after its inspection.
  const shiftDates = {
    startDate: addCalendarDays(query.startDate, -1),
    endDate: addCalendarDays(query.endDate, 1),
  };
  const [inspections, shifts, defects] = await Promise.all([
    fetchAllPages(listInspections, { client: services.api, query, signal }),
    fetchAllPages(listReports, { client: services.api, query: { ...query, ...shiftDates }, signal }),
    fetchAllPages(listDefects, { client: services.api, query, signal }),
  ]);
  const options = getDocumentOptions(services);
  const allRecords = listMonths(part.range).flatMap((month) =>
    listMonthlyInspectionRecords({ inspections, shifts, defects }, month, options.company.timeZone),
  );
  const sheetRecords = takeSlice(allRecords, part);
  const [firstInspection] = sheetRecords.flatMap((records) => records.inspections);
  if (!firstInspection) return null;

  const scope = buildScope({ ...request, filter: query }, firstInspection);
  return buildMonthlyInspectionSheets(sheetRecords, scope, options);
}

/** Each loader resolves to `null` when no record matches. */
export const PDF_LOADERS: Record<PdfFormat, (request: PdfRequest) => Promise<PdfDocument | null>> = {
  dailyReports: loadDailyReports,
  rollCallRegister: loadRollCallRegister,
  monthlyInspection: loadMonthlyInspectionSheets,
};
