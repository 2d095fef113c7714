import type { DateRange } from '@/domain/calendar';
import type { PrintDocument } from '@/platform/printer';

import type { DocumentContext } from './document-context';
import { html, type Html, type HtmlNode } from './html';
import { STYLESHEET } from './stylesheet';

export interface PdfDocument extends PrintDocument {
  fileName: string;
}

export interface DocumentScope extends DateRange {
  /** The selected driver, vehicle and slice. They are shown, so that an extract is not taken for the full record. */
  filterLabels: string[];
}

interface DocumentContent {
  /** Joined to make the title and the file name. */
  nameParts: string[];
  orientation: PrintDocument['orientation'];
  sheets: Html[];
}

export interface ApprovalBox {
  label: string;
  /** Absent until someone has confirmed, which leaves the box empty for a stamp. */
  content?: HtmlNode;
}

interface SheetContent {
  title: string;
  period: HtmlNode;
  approvalBoxes: ApprovalBox[];
  /** Identifies the record in the footer, which can be on a later page than the header. */
  subject: string;
  body: HtmlNode;
}

export function describeScope(scope: DocumentScope, { formatter }: DocumentContext): string {
  return [formatter.formatFullDateRange(scope), ...scope.filterLabels].join(' · ');
}

export function listScopeNameParts({ startDate, endDate, filterLabels }: DocumentScope): string[] {
  return [startDate, endDate, ...filterLabels];
}

function renderApprovalBoxes(boxes: ApprovalBox[]): Html {
  return html`<table class="approvals">
    <tr>
      ${boxes.map(({ label }) => html`<th>${label}</th>`)}
    </tr>
    <tr>
      ${boxes.map(({ content }) => html`<td>${content}</td>`)}
    </tr>
  </table>`;
}

/** A sheet is one form. It starts on a new page and can continue on further pages. */
export function renderSheet(
  sheet: SheetContent,
  { t, formatter, company, exportedAt }: DocumentContext,
): Html {
  const exportTime = t('exportedAt', {
    time: formatter.formatFullDateTime(exportedAt),
    timeZone: company.timeZone,
  });
  return html`<article class="sheet">
    <header>
      <div class="fill">
        <p class="company">${company.name}</p>
        <h1>${sheet.title}</h1>
        <p class="period">${sheet.period}</p>
      </div>
      ${renderApprovalBoxes(sheet.approvalBoxes)}
    </header>
    ${sheet.body}
    <footer>
      <p>${sheet.title} · ${sheet.subject}</p>
      <p class="nowrap">${exportTime}</p>
    </footer>
  </article>`;
}

// Android takes the page margin from `@page`. iOS ignores that rule, so the printer passes the same margin.
export function buildDocument(
  { nameParts, orientation, sheets }: DocumentContent,
  { company }: DocumentContext,
): PdfDocument {
  const name = nameParts.join(' ');
  const markup = html`<!doctype html>
    <html lang="${company.language}">
      <head>
        <meta charset="utf-8" />
        <title>${name}</title>
        <style>
          @page {
            size: A4 ${orientation};
            margin: 10mm;
            @bottom-center {
              content: counter(page) ' / ' counter(pages);
              color: #555;
              font: 6.5pt sans-serif;
            }
          }
        </style>
        ${STYLESHEET}
      </head>
      <body>
        ${sheets}
      </body>
    </html>`;
  return { html: markup.source, orientation, fileName: `${name}.pdf` };
}
