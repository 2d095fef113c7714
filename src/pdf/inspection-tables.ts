import chunk from 'lodash/chunk';
import range from 'lodash/range';

import {
  type Inspection,
  type InspectionOutcome,
  type InspectionResult,
  listNgResults,
} from '@/domain/inspection';

import type { DocumentContext } from './document-context';
import { html, type Html, type HtmlNode } from './html';
import { renderAlert, renderBlock, renderLegend, renderLines, renderTable } from './tables';

/** Data URIs by inspection item id. */
export type InspectionPhotos = Partial<Record<string, string>>;

const OUTCOME_SYMBOLS: Record<InspectionOutcome, string> = { ok: '✓', ng: '✕', na: '–' };
const GRID_COLUMN_COUNT = 4;
const NG_ROWS_PER_BLOCK = 6;

export function renderOutcomeSymbol(outcome: InspectionOutcome): HtmlNode {
  return outcome === 'ng' ? renderAlert(OUTCOME_SYMBOLS.ng) : OUTCOME_SYMBOLS[outcome];
}

export function renderOutcome(outcome: InspectionOutcome, { t }: DocumentContext): HtmlNode {
  const label = `${OUTCOME_SYMBOLS[outcome]} ${t(`records:inspectionOutcome.${outcome}`)}`;
  return outcome === 'ng' ? renderAlert(label) : label;
}

function renderPhoto(
  { itemId, label, photoKey }: InspectionResult,
  photos: InspectionPhotos,
  { t }: DocumentContext,
): HtmlNode {
  const dataUri = photos[itemId];
  if (dataUri) return html`<img class="photo" alt="${label}" src="${dataUri}" />`;
  return html`<span class="muted"
    >${t(photoKey ? 'inspection.photoUnavailable' : 'inspection.noPhoto')}</span
  >`;
}

export function renderNgTable(
  title: string,
  inspection: Inspection,
  photos: InspectionPhotos,
  context: DocumentContext,
): Html[] {
  const { t } = context;
  return renderTable({
    title,
    rows: listNgResults(inspection),
    rowsPerBlock: NG_ROWS_PER_BLOCK,
    columns: [
      { header: t('inspection.item'), widthPercent: 27, renderCell: ({ label }) => html`<b>${label}</b>` },
      {
        header: t('inspection.result'),
        widthPercent: 10,
        align: 'center',
        renderCell: ({ result }) => renderOutcome(result, context),
      },
      { header: t('inspection.fault'), renderCell: ({ note }) => renderLines([note]) },
      {
        header: t('inspection.photo'),
        widthPercent: 28,
        align: 'center',
        renderCell: (result) => renderPhoto(result, photos, context),
      },
    ],
  });
}

function renderGridRow(results: InspectionResult[]): Html {
  const cells = range(GRID_COLUMN_COUNT).map((columnIndex) => {
    const item = results[columnIndex];
    return html`<td>${item?.label}</td>
      <td class="center" style="width: 2.4%">${item && renderOutcomeSymbol(item.result)}</td>`;
  });
  return html`<tr>
    ${cells}
  </tr>`;
}

/** The inspection in a daily report: NG items with their photos first, then the others in a compact grid. */
export function renderInspectionSummary(
  inspection: Inspection,
  photos: InspectionPhotos,
  context: DocumentContext,
): HtmlNode {
  const { t, formatter } = context;
  const title = t('inspection.titleWithTime', { time: formatter.formatTime(inspection.at) });
  const ngTable = renderNgTable(title, inspection, photos, context);
  const otherResults = inspection.results.filter(({ result }) => result !== 'ng');
  const grid = html`<table class="checklist">
      ${chunk(otherResults, GRID_COLUMN_COUNT).map(renderGridRow)}
    </table>
    ${renderLegend(t('inspection.legend'))}`;
  return [
    ngTable,
    otherResults.length > 0 && renderBlock(ngTable.length > 0 ? t('inspection.otherItems') : title, grid),
  ];
}
