import compact from 'lodash/compact';

import type { Report } from '@/domain/report';
import { computeOdometerDistanceKm, findShiftRollCall, sumFuelLitres } from '@/domain/report-figures';
import type { RollCallType } from '@/domain/roll-call';
import { buildShiftRoute, type Route } from '@/domain/route';
import { listActiveEvents } from '@/domain/shift-event';
import { computeDrivingMinutes, findWorkEnd } from '@/domain/shift-totals';
import { listWaypoints } from '@/domain/waypoints';
import { formatQuantity } from '@/i18n/describe-records';

import { renderActivityCharts } from './activity-chart';
import { type ApprovalBox, buildDocument, type PdfDocument, renderSheet } from './document';
import { createDocumentContext, type DocumentContext, type DocumentOptions } from './document-context';
import { renderCorrectionTable, renderEventTable, renderStopTable } from './event-tables';
import { html, type Html, type HtmlNode } from './html';
import { type InspectionPhotos, renderInspectionSummary } from './inspection-tables';
import { renderConfirmation } from './roll-call-cells';
import { renderRollCallTable } from './roll-call-table';
import { renderRouteDiagram } from './route-diagram';
import { renderBadge, renderFields, renderRemark } from './tables';

interface DailyReportContent {
  report: Report;
  photos: InspectionPhotos;
  isSynced: boolean;
}

function renderStatusBadges(
  { report: { shift }, isSynced }: DailyReportContent,
  { t }: DocumentContext,
): HtmlNode {
  return [
    shift.state !== 'closed' && renderBadge(t('daily.notClosed')),
    shift.routeIncomplete && renderBadge(t('records:routeIncomplete')),
    !isSynced && renderBadge(t('records:notSynced')),
  ];
}

function buildConfirmationBox(report: Report, type: RollCallType, context: DocumentContext): ApprovalBox {
  const rollCall = findShiftRollCall(report, type);
  return { label: context.t(`approval.${type}`), content: rollCall && renderConfirmation(rollCall, context) };
}

function renderShiftFields({ shift, events }: Report, { t, formatter, exportedAt }: DocumentContext): Html[] {
  const workEnd = findWorkEnd(shift, events);
  return [
    renderFields([
      { label: t('driver'), value: shift.driverName },
      { label: t('plate'), value: shift.vehiclePlate },
      { label: t('vehicle'), value: shift.vehicleName || null },
    ]),
    renderFields([
      { label: t('daily.start'), value: formatter.formatDateTime(shift.startedAt) },
      { label: t('daily.end'), value: workEnd && formatter.formatDateTime(workEnd) },
      { label: t('daily.distance'), value: formatter.formatDistance(shift.distanceKm) },
      {
        label: t('daily.driving'),
        value: t('minutes', { minutes: computeDrivingMinutes(shift, events, exportedAt) }),
      },
      { label: t('daily.break'), value: t('minutes', { minutes: shift.breakMinutes }) },
    ]),
    renderFields([
      { label: t('daily.startOdometer'), value: formatQuantity(shift.startOdometerKm, 'km') },
      { label: t('daily.endOdometer'), value: formatQuantity(shift.endOdometerKm, 'km') },
      { label: t('daily.odometerDistance'), value: formatQuantity(computeOdometerDistanceKm(shift), 'km') },
      { label: t('daily.fuel'), value: formatQuantity(sumFuelLitres(events), 'L') },
      {
        label: t('daily.incidents'),
        value: listActiveEvents(events).filter(({ type }) => type === 'incident').length,
      },
    ]),
  ];
}

function renderRemarks(
  { shift: { manualClose, acknowledgedDefects } }: Report,
  { t, formatter }: DocumentContext,
): Html[] {
  const remarks = [
    manualClose &&
      t('daily.manualClose', {
        name: manualClose.closedByName,
        time: formatter.formatDateTime(manualClose.closedAt),
        endTime: formatter.formatDateTime(manualClose.endedAt),
        reason: manualClose.reason,
      }),
    acknowledgedDefects.length > 0 &&
      t('daily.acknowledgedDefects', { labels: acknowledgedDefects.join(' / ') }),
  ];
  return compact(remarks).map(renderRemark);
}

function renderRollCallsAndRoute(report: Report, route: Route, context: DocumentContext): Html {
  const { t } = context;
  const diagram = renderRouteDiagram(route, listWaypoints(report.events));
  return html`<div class="block columns">
    <section class="wide">
      <h2>${t('rollCall.title')}</h2>
      ${renderRollCallTable(report, context)}
    </section>
    <section class="route">
      <h2>${t('daily.route')}</h2>
      <div class="frame">${diagram ?? t('records:location.none')}</div>
    </section>
  </div>`;
}

/** Times are in the time zone that the company had when the shift started. */
export function renderDailyReportSheet(
  content: DailyReportContent,
  { company, exportedAt }: DocumentOptions,
): Html {
  const { report, photos } = content;
  const { shift, events, trackPoints, inspection } = report;
  const context = createDocumentContext({ company: { ...company, timeZone: shift.timeZone }, exportedAt });
  const { t, formatter } = context;
  const route = buildShiftRoute(shift, events, trackPoints);

  return renderSheet(
    {
      title: t('daily.title'),
      period: [formatter.formatFullDay(shift.date), renderStatusBadges(content, context)],
      approvalBoxes: [
        buildConfirmationBox(report, 'pre', context),
        buildConfirmationBox(report, 'post', context),
        { label: t('approval.operationsManager') },
      ],
      subject: [formatter.formatFullDate(shift.date), shift.driverName, shift.vehiclePlate].join(' · '),
      body: [
        renderShiftFields(report, context),
        renderRemarks(report, context),
        renderActivityCharts(report, context),
        renderEventTable(report, route, context),
        renderStopTable(report, context),
        renderRollCallsAndRoute(report, route, context),
        renderInspectionSummary(inspection, photos, context),
        renderCorrectionTable(report, context),
      ],
    },
    context,
  );
}

export function buildDailyReport(content: DailyReportContent, options: DocumentOptions): PdfDocument {
  const context = createDocumentContext(options);
  const { date, driverName } = content.report.shift;
  return buildDocument(
    {
      nameParts: [context.t('daily.title'), date, driverName],
      orientation: 'portrait',
      sheets: [renderDailyReportSheet(content, options)],
    },
    context,
  );
}
