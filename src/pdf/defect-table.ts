import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import type { Defect, DefectOccurrence } from '@/domain/inspection';

import type { DocumentContext } from './document-context';
import { html, type HtmlNode } from './html';
import type { MonthlyInspectionRecords } from './monthly-inspection-records';
import { renderAlert, renderBlock, renderLines, renderRemark, renderTable } from './tables';

const DEFECTS_PER_BLOCK = 15;

export function renderDefectTable(
  { defects, inspections }: MonthlyInspectionRecords,
  { t, formatter }: DocumentContext,
): HtmlNode {
  if (defects.length === 0) return renderBlock(t('monthly.defects'), renderRemark(t('monthly.noDefects')));

  function renderState({ state }: Defect): HtmlNode {
    const label = t(`records:defectState.${state}`);
    return state === 'open' ? renderAlert(label) : label;
  }

  // The grid is blank on a day without a shift, so only this line gives the date and the inspector of its NG.
  function renderFindings(occurrences: DefectOccurrence[]): HtmlNode {
    const findings = inspections.filter(({ id }) =>
      occurrences.some(({ inspectionId }) => inspectionId === id),
    );
    const dates = uniq(findings.map(({ date }) => formatter.formatDate(date)));
    const names = uniq(findings.map(({ driverName }) => driverName));
    return findings.length > 0 && html`<span class="muted">${dates.join(', ')} · ${names.join(', ')}</span>`;
  }

  function renderNotes({ occurrences }: Defect): HtmlNode {
    return Object.entries(groupBy(occurrences, 'note')).map(([note, noteOccurrences]) =>
      renderLines([note, renderFindings(noteOccurrences)]),
    );
  }

  return renderTable({
    title: t('monthly.defects'),
    rows: sortBy(defects, 'openedAt'),
    rowsPerBlock: DEFECTS_PER_BLOCK,
    columns: [
      {
        header: t('monthly.openedAt'),
        widthPercent: 9,
        renderCell: ({ openedAt }) => formatter.formatDateTime(openedAt),
      },
      { header: t('inspection.item'), widthPercent: 17, renderCell: ({ label }) => label },
      { header: t('inspection.fault'), widthPercent: 28, renderCell: renderNotes },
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
