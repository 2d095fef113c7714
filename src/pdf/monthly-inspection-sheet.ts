import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { type CalendarDate, type CalendarMonth, getDateRangeOfMonth, listDates } from '@/domain/calendar';
import type { Defect, Inspection, InspectionOutcome, InspectionResult } from '@/domain/inspection';
import { sortByTime } from '@/domain/time';

import { buildDocument, type PdfDocument, renderSheet } from './document';
import { createDocumentContext, type DocumentContext, type DocumentOptions } from './document-context';
import { html, type Html, type HtmlNode } from './html';
import { renderOutcomeSymbol } from './inspection-tables';
import { renderAlert, renderBlock, renderLegend, renderLines, renderTable } from './tables';

export interface MonthlyInspectionContent {
  month: CalendarMonth;
  /** The month's inspections, of any number of vehicles. */
  inspections: Inspection[];
  /** The defects that were open at any time in the month. */
  defects: Defect[];
}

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

function renderResultGrid(
  month: CalendarMonth,
  inspections: Inspection[],
  { t, formatter }: DocumentContext,
): Html[] {
  const dates = listDates(getDateRangeOfMonth(month));
  const inspectionsByDate: Partial<Record<CalendarDate, Inspection[]>> = groupBy(inspections, 'date');
  const items = uniqBy(
    inspections.flatMap(({ results }) => results),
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

function renderDefectTable(defects: Defect[], { t, formatter }: DocumentContext): HtmlNode {
  if (defects.length === 0)
    return renderBlock(t('monthly.defects'), html`<p class="remark">${t('monthly.noDefects')}</p>`);

  function renderState({ state }: Defect): HtmlNode {
    const label = t(`records:defectState.${state}`);
    return state === 'open' ? renderAlert(label) : label;
  }

  return renderTable({
    title: t('monthly.defects'),
    rows: sortBy(defects, 'openedAt'),
    rowsPerBlock: 15,
    columns: [
      {
        header: t('monthly.openedAt'),
        widthPercent: 9,
        renderCell: ({ openedAt }) => formatter.formatDateTime(openedAt),
      },
      { header: t('inspection.item'), widthPercent: 17, renderCell: ({ label }) => label },
      {
        header: t('inspection.fault'),
        renderCell: ({ occurrences }) => renderLines(uniq(occurrences.map(({ note }) => note))),
      },
      { header: t('monthly.state'), widthPercent: 9, align: 'center', renderCell: renderState },
      { header: t('monthly.action'), renderCell: ({ closeNote }) => renderLines([closeNote]) },
      {
        header: t('monthly.closedAt'),
        widthPercent: 9,
        renderCell: ({ closedAt }) => closedAt && formatter.formatDateTime(closedAt),
      },
      { header: t('monthly.closedBy'), widthPercent: 11, renderCell: ({ closedByName }) => closedByName },
    ],
  });
}

/** One sheet for each vehicle that was inspected in the month. */
export function buildMonthlyInspectionSheets(
  { month, inspections, defects }: MonthlyInspectionContent,
  options: DocumentOptions,
): PdfDocument {
  const context = createDocumentContext(options);
  const { t, formatter } = context;
  const title = t('monthly.title');
  const orderedInspections = sortByTime(inspections);
  const vehicles = sortBy(uniqBy(orderedInspections, 'vehicleId'), 'vehiclePlate');

  const sheets = vehicles.map(({ vehicleId, vehiclePlate, vehicleName }) => {
    const subject = compact([formatter.formatMonth(month), vehiclePlate, vehicleName]).join(' · ');
    const isOfVehicle = (record: Inspection | Defect): boolean => record.vehicleId === vehicleId;
    return renderSheet(
      {
        title,
        period: subject,
        approvalBoxes: [
          { label: t('approval.maintenanceManager') },
          { label: t('approval.operationsManager') },
        ],
        subject,
        body: [
          renderResultGrid(month, orderedInspections.filter(isOfVehicle), context),
          renderDefectTable(defects.filter(isOfVehicle), context),
        ],
      },
      context,
    );
  });
  return buildDocument({ nameParts: [title, month], orientation: 'landscape', sheets }, context);
}
