import chunk from 'lodash/chunk';

import { html, type Html, type HtmlNode } from './html';

export interface Column<Row> {
  header: HtmlNode;
  /** Columns without a width share the remaining space. */
  widthPercent?: number;
  align?: 'center' | 'right';
  renderCell: (row: Row) => HtmlNode;
}

interface TableContent<Row> {
  title: string;
  columns: Column<Row>[];
  rows: Row[];
  rowsPerBlock?: number;
  /** A header row above the column headers. */
  groupHeader?: Html;
  legend?: HtmlNode;
}

interface Field {
  label: string;
  value: HtmlNode;
}

/** Printed for a value that was not recorded. */
export const MISSING_VALUE = '—';

const DEFAULT_ROWS_PER_BLOCK = 30;

/** A block moves to the next page as a whole when it does not fit. */
export function renderBlock(title: string | null, content: HtmlNode): Html {
  return html`<section class="block">${title && html`<h2>${title}</h2>`}${content}</section>`;
}

function renderRow<Row>(row: Row, columns: Column<Row>[]): Html {
  return html`<tr>
    ${columns.map(({ align, renderCell }) => html`<td class="${align}">${renderCell(row)}</td>`)}
  </tr>`;
}

function renderColumnWidth({ widthPercent }: { widthPercent?: number }): Html {
  return widthPercent ? html`<col style="width: ${widthPercent}%" />` : html`<col />`;
}

/**
 * iOS prints with WebKit, which neither repeats a `thead` nor keeps a row on one page.
 * A long table is therefore a series of blocks, each with its own header.
 */
export function renderTable<Row>({
  title,
  columns,
  rows,
  rowsPerBlock = DEFAULT_ROWS_PER_BLOCK,
  groupHeader,
  legend,
}: TableContent<Row>): Html[] {
  return chunk(rows, rowsPerBlock).map((blockRows, blockIndex, blocks) =>
    renderBlock(
      blocks.length > 1 ? `${title} (${blockIndex + 1}/${blocks.length})` : title,
      html`<table>
          <colgroup>
            ${columns.map(renderColumnWidth)}
          </colgroup>
          <thead>
            ${groupHeader}
            <tr>
              ${columns.map(({ header }) => html`<th>${header}</th>`)}
            </tr>
          </thead>
          <tbody>
            ${blockRows.map((row) => renderRow(row, columns))}
          </tbody>
        </table>
        ${blockIndex === blocks.length - 1 && renderLegend(legend)}`,
    ),
  );
}

/** One row of labels above one row of values. */
export function renderFields(fields: Field[]): Html {
  return html`<table class="fields">
    <thead>
      <tr>
        ${fields.map(({ label }) => html`<th>${label}</th>`)}
      </tr>
    </thead>
    <tr>
      ${fields.map(({ value }) => html`<td>${value ?? MISSING_VALUE}</td>`)}
    </tr>
  </table>`;
}

export function renderLegend(content: HtmlNode): HtmlNode {
  return content ? html`<p class="legend">${content}</p>` : null;
}

/** Omits empty lines, and keeps the line breaks that a user typed. */
export function renderLines(lines: HtmlNode[]): Html[] {
  return lines.filter(Boolean).map((line) => html`<p><span class="multiline">${line}</span></p>`);
}

export function renderRemark(text: string): Html {
  return html`<p class="remark">${text}</p>`;
}

export function renderBadge(label: string): Html {
  return html`<span class="badge">${label}</span>`;
}

/** White on black, for what an auditor must not miss. */
export function renderAlert(label: string): Html {
  return html`<span class="alert">${label}</span>`;
}
