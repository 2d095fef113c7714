import { type Inspection, listNgResults } from '@/domain/inspection';

import { buildDocument, type PdfDocument, renderSheet } from './document';
import { createDocumentContext, type DocumentContext, type DocumentOptions } from './document-context';
import { html, type Html } from './html';
import { type InspectionPhotos, renderNgTable, renderOutcome } from './inspection-tables';
import { renderFields, renderLines, renderTable } from './tables';

function renderInspectionFields(inspection: Inspection, { t, formatter }: DocumentContext): Html[] {
  const ngCount = listNgResults(inspection).length;
  return [
    renderFields([
      { label: t('plate'), value: inspection.vehiclePlate },
      { label: t('vehicle'), value: inspection.vehicleName || null },
      { label: t('inspection.inspector'), value: inspection.driverName },
    ]),
    renderFields([
      { label: t('inspection.time'), value: formatter.formatDateTime(inspection.at) },
      { label: t('inspection.itemCount'), value: inspection.results.length },
      {
        label: t('inspection.result'),
        value: ngCount > 0 ? t('inspection.ngCount', { ngCount }) : t('inspection.noFault'),
      },
    ]),
  ];
}

function renderResultTable({ results }: Inspection, context: DocumentContext): Html[] {
  const { t } = context;
  return renderTable({
    title: t('inspection.items'),
    rows: results,
    columns: [
      {
        header: t('number'),
        widthPercent: 6,
        align: 'center',
        renderCell: (result) => results.indexOf(result) + 1,
      },
      { header: t('inspection.item'), renderCell: ({ label }) => label },
      {
        header: t('inspection.result'),
        widthPercent: 16,
        align: 'center',
        renderCell: ({ result }) => renderOutcome(result, context),
      },
      { header: t('notes'), renderCell: ({ note }) => renderLines([note]) },
    ],
  });
}

export function buildInspectionSheet(
  inspection: Inspection,
  photos: InspectionPhotos,
  options: DocumentOptions,
): PdfDocument {
  const context = createDocumentContext(options);
  const { t, formatter } = context;
  const title = t('inspection.title');
  const tables = [
    renderResultTable(inspection, context),
    renderNgTable(t('inspection.faults'), inspection, photos, context),
  ];
  const sheet = renderSheet(
    {
      title,
      period: formatter.formatFullDay(inspection.date),
      approvalBoxes: [
        { label: t('approval.maintenanceManager') },
        { label: t('approval.operationsManager') },
      ],
      subject: `${formatter.formatFullDate(inspection.date)} · ${inspection.vehiclePlate}`,
      body: [renderInspectionFields(inspection, context), html`<div class="spacious">${tables}</div>`],
    },
    context,
  );
  return buildDocument(
    {
      nameParts: [title, inspection.date, inspection.vehiclePlate],
      orientation: 'portrait',
      sheets: [sheet],
    },
    context,
  );
}
