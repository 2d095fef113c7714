import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { type CalendarDate, getDateRangeOfMonth, listDates } from '@/domain/calendar';
import type { Inspection, InspectionOutcome, InspectionResult } from '@/domain/inspection';

import { renderDefectTable } from './defect-table';
import {
  buildDocument,
  type DocumentScope,
  listScopeNameParts,
  type PdfDocument,
  renderSheet,
} from './document';
import { createDocumentContext, type DocumentContext, type DocumentOptions } from './document-context';
import { html, type Html, type HtmlNode } from './html';
import { renderOutcomeSymbol } from './inspection-tables';
import type { MonthlyInspectionRecords } from './monthly-inspection-records';
import { renderBlock, renderLegend, renderRemark } from './tables';

// When a vehicle is inspected twice in a day, an NG must not be hidden by the other result.
const OUTCOMES_BY_PRECEDENCE: InspectionOutcome[] = ['ng', 'ok', 'na'];
const ITEMS_PER_BLOCK = 26;

/** A renamed item gets a row for each label, because a record keeps the label that the driver saw. */
function getItemKey({ itemId, label }: InspectionResult): string {
  return `${itemId} ${label}`;
}

function renderDayOutcome(item: InspectionResult, dayInspections: Inspection[]): HtmlNode {
  const results = dayInspections
    .flatMap((inspection) => inspection.results)
    .filter((result) => getItemKey(result) === getItemKey(item));
  const outcome = OUTCOMES_BY_PRECEDENCE.find((candidate) =>
    results.some(({ result }) => result === candidate),
  );
  return outcome && renderOutcomeSymbol(outcome);
}

/** A day without a shift is blank. A shift keeps its inspection when a correction moves its start past midnight. */
function listInspectionsWithShift({ inspections, shifts }: MonthlyInspectionRecords): Inspection[] {
  return inspections.filter(({ id, date }) =>
    shifts.some((shift) => shift.date === date || shift.inspectionId === id),
  );
}

function renderResultGrid(records: MonthlyInspectionRecords, { t, formatter }: DocumentContext): Html[] {
  const dates = listDates(getDateRangeOfMonth(records.month));
  const inspections = listInspectionsWithShift(records);
  const inspectionsByDate: Partial<Record<CalendarDate, Inspection[]>> = groupBy(inspections, 'date');
  const items = uniqBy(
    records.inspections.flatMap(({ results }) => results),
    getItemKey,
  );
  const inspectorNames = uniq(inspections.map(({ driverName }) => driverName));

  function renderRow(label: string, renderDay: (dayInspections: Inspection[]) => HtmlNode): Html {
    return html`<tr>
      <th>${label}</th>
      ${dates.map((date) => html`<td>${renderDay(inspectionsByDate[date] ?? [])}</td>`)}
    </tr>`;
  }

  // A day's column is too narrow for a name, so it holds the inspector's number in the legend.
  function renderInspectorNumbers(dayInspections: Inspection[]): Html {
    return html`<b
      >${uniq(dayInspections.map(({ driverName }) => inspectorNames.indexOf(driverName) + 1)).join(', ')}</b
    >`;
  }

  return chunk(items, ITEMS_PER_BLOCK).map((blockItems) =>
    renderBlock(
      null,
      html`<table class="grid">
          <col style="width: 20%" />
          <thead>
            <tr>
              <th>${t('inspection.item')}</th>
              ${dates.map((date, dayIndex) => html`<th><b>${dayIndex + 1}</b><br />${formatter.formatWeekday(date)}</th>`)}
            </tr>
          </thead>
          <tbody>
            ${blockItems.map((item) => renderRow(item.label, (dayInspections) => renderDayOutcome(item, dayInspections)))}
          </tbody>
          <tbody class="frame">
            ${renderRow(t('inspection.inspector'), renderInspectorNumbers)}
          </tbody>
        </table>
        <p class="inspectors">
          ${inspectorNames.map((name, index) => html`<span><b>${index + 1}</b> ${name}</span>`)}
        </p>
        ${renderLegend(t('monthly.legend'))}`,
    ),
  );
}

function renderMonthlySheet(
  records: MonthlyInspectionRecords,
  scope: DocumentScope,
  context: DocumentContext,
): Html {
  const { t, formatter } = context;
  const [inspection] = records.inspections;
  const vehicleLabels = inspection ? [inspection.vehiclePlate, inspection.vehicleName] : scope.filterLabels;
  const subject = compact([formatter.formatMonth(records.month), ...vehicleLabels]).join(' · ');
  return renderSheet(
    {
      title: t('monthly.title'),
      period: subject,
      approvalBoxes: [
        { label: t('approval.maintenanceManager') },
        { label: t('approval.operationsManager') },
      ],
      subject,
      body: inspection
        ? [renderResultGrid(records, context), renderDefectTable(records, context)]
        : renderRemark(t('monthly.noInspections')),
    },
    context,
  );
}

export function buildMonthlyInspectionSheets(
  sheetRecords: MonthlyInspectionRecords[],
  scope: DocumentScope,
  options: DocumentOptions,
): PdfDocument {
  const context = createDocumentContext(options);
  return buildDocument(
    {
      nameParts: [context.t('monthly.title'), ...listScopeNameParts(scope)],
      orientation: 'landscape',
      sheets: sheetRecords.map((records) => renderMonthlySheet(records, scope, context)),
    },
    context,
  );
}
