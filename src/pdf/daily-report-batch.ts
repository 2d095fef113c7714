import sumBy from 'lodash/sumBy';

import type { Shift } from '@/domain/shift';
import { createFormatter } from '@/i18n/formatter';

import {
  buildDocument,
  describeScope,
  type DocumentScope,
  listScopeNameParts,
  type PdfDocument,
  renderSheet,
} from './document';
import { createDocumentContext, type DocumentContext, type DocumentOptions } from './document-context';
import type { Html } from './html';
import { renderFields, renderTable } from './tables';

export interface RenderedReport {
  shift: Shift;
  /** From `renderDailyReportSheet`. */
  sheet: Html;
}

function describeWorkTime({ startedAt, endedAt, timeZone }: Shift, { company }: DocumentContext): string {
  return createFormatter(company.language, timeZone).formatTimeRange(startedAt, endedAt);
}

function renderIndexSheet(shifts: Shift[], scope: DocumentScope, context: DocumentContext): Html {
  const { t, formatter } = context;
  const period = describeScope(scope, context);
  const totals = renderFields([
    { label: t('index.shiftCount'), value: shifts.length },
    { label: t('index.totalDistance'), value: formatter.formatDistance(sumBy(shifts, 'distanceKm')) },
    {
      label: t('index.totalBreak'),
      value: t('minutes', { minutes: formatter.formatNumber(sumBy(shifts, 'breakMinutes')) }),
    },
  ]);
  const table = renderTable({
    title: t('index.contents'),
    rows: shifts,
    columns: [
      { header: t('date'), widthPercent: 12, renderCell: ({ date }) => formatter.formatDay(date) },
      { header: t('driver'), renderCell: ({ driverName }) => driverName },
      { header: t('plate'), renderCell: ({ vehiclePlate }) => vehiclePlate },
      {
        header: t('index.workTime'),
        widthPercent: 17,
        renderCell: (shift) => describeWorkTime(shift, context),
      },
      {
        header: t('daily.distance'),
        widthPercent: 13,
        align: 'right',
        renderCell: ({ distanceKm }) => formatter.formatDistance(distanceKm),
      },
      {
        header: t('daily.break'),
        widthPercent: 10,
        align: 'right',
        renderCell: ({ breakMinutes }) => t('minutes', { minutes: breakMinutes }),
      },
    ],
  });
  return renderSheet(
    {
      title: t('index.title'),
      period,
      approvalBoxes: [{ label: t('approval.operationsManager') }],
      subject: period,
      body: [totals, table],
    },
    context,
  );
}

/** An index with the totals, then each report on its own sheet. */
export function buildDailyReportBatch(
  reports: RenderedReport[],
  scope: DocumentScope,
  options: DocumentOptions,
): PdfDocument {
  const context = createDocumentContext(options);
  const shifts = reports.map(({ shift }) => shift);
  return buildDocument(
    {
      nameParts: [context.t('index.title'), ...listScopeNameParts(scope)],
      orientation: 'portrait',
      sheets: [renderIndexSheet(shifts, scope, context), ...reports.map(({ sheet }) => sheet)],
    },
    context,
  );
}
