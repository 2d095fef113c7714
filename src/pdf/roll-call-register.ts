import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { isPostRollCallMissing, type ReportSummary } from '@/domain/report';
import type { RollCall, RollCallType } from '@/domain/roll-call';
import { listRetestIds } from '@/domain/roll-call-review';

import {
  buildDocument,
  describeScope,
  type DocumentScope,
  listScopeNameParts,
  type PdfDocument,
  renderSheet,
} from './document';
import { createDocumentContext, type DocumentContext, type DocumentOptions } from './document-context';
import { html, type Html, type HtmlNode } from './html';
import { listRegisterRows, type RegisterRow } from './register-rows';
import { renderConfirmation, renderReview, renderRollCallField } from './roll-call-cells';
import { type Column, renderAlert, renderBadge, renderLines, renderTable } from './tables';

interface RegisterContent {
  scope: DocumentScope;
  shifts: ReportSummary[];
  /** The roll-calls of `shifts`, and those in `scope` that have no shift. */
  rollCalls: RollCall[];
}

/** As many rows as fit on a page under the sheet's header. */
export const REGISTER_ROWS_PER_PAGE = 14;

function buildRollCallColumns(type: RollCallType, context: DocumentContext): Column<RegisterRow>[] {
  const { t, formatter } = context;

  function buildColumn(
    header: string,
    widthPercent: number | undefined,
    listLines: (rollCall: RollCall, row: RegisterRow) => HtmlNode[],
  ): Column<RegisterRow> {
    const renderCell = (row: RegisterRow): HtmlNode => row[type] && renderLines(listLines(row[type], row));
    return {
      header: renderLines([header]),
      widthPercent,
      align: widthPercent ? 'center' : undefined,
      renderCell,
    };
  }

  function listRemarks(rollCall: RollCall): HtmlNode[] {
    const labelledRemarks = (
      ['methodDetail', 'symptoms', 'instructions', 'dutyReport', 'handoverNote'] as const
    ).map(
      (name) =>
        rollCall[name] && [html`<span class="muted">${t(`register.remark.${name}`)}</span>`, rollCall[name]],
    );
    return [...labelledRemarks, renderReview(rollCall, context)];
  }

  return [
    buildColumn(t('register.timeAndMethod'), 5.4, (rollCall, row) => [
      formatter.formatShiftTime(row.at, rollCall.at),
      renderRollCallField(rollCall, 'method', context),
    ]),
    buildColumn(t('register.alcoholAndDetector'), 6.6, (rollCall) => [
      renderRollCallField(rollCall, 'alcoholMgL', context),
      rollCall.detectorUsed
        ? t('register.answer.detectorUsed')
        : renderAlert(t('register.answer.noDetector')),
    ]),
    buildColumn(t('register.healthAndSleep'), 5, (rollCall) => [
      renderRollCallField(rollCall, 'health', context),
      rollCall.sleepOk ? t('register.answer.sleepOk') : renderAlert(t('register.answer.insufficientSleep')),
    ]),
    buildColumn(t(`register.remarks.${type}`), undefined, listRemarks),
    buildColumn(t('register.checker'), 6.6, ({ checkerName }) => [checkerName]),
    buildColumn(t('register.confirmation'), 8, (rollCall) => [renderConfirmation(rollCall, context)]),
  ];
}

function buildDutyColumns(retestIds: Set<string>, { t }: DocumentContext): Column<RegisterRow>[] {
  function renderDuty({ driverName, vehiclePlate, shift, pre }: RegisterRow): Html[] {
    return renderLines([
      html`<b>${driverName}</b>`,
      vehiclePlate,
      pre && retestIds.has(pre.id) && renderBadge(t('register.retest')),
      !shift && renderBadge(t('register.noShift')),
      shift && isPostRollCallMissing(shift) && renderAlert(t('register.postNotPerformed')),
    ]);
  }

  function renderInspectionStatus({ shift }: RegisterRow): HtmlNode {
    if (!shift) return null;
    return shift.ngCount > 0
      ? renderAlert(t('records:inspectionOutcome.ng'))
      : t('records:inspectionOutcome.ok');
  }

  return [
    { header: renderLines([t('register.duty')]), widthPercent: 11.5, renderCell: renderDuty },
    {
      header: renderLines([t('register.inspection')]),
      widthPercent: 3.4,
      align: 'center',
      renderCell: renderInspectionStatus,
    },
  ];
}

function renderDaySections({ shifts, rollCalls }: RegisterContent, context: DocumentContext): Html[] {
  const { t, formatter } = context;
  const columnGroups = [
    { header: t('register.dutyGroup'), columns: buildDutyColumns(listRetestIds(rollCalls), context) },
    { header: t('records:rollCallType.pre'), columns: buildRollCallColumns('pre', context) },
    { header: t('records:rollCallType.post'), columns: buildRollCallColumns('post', context) },
  ];
  const groupHeader = html`<tr>
    ${columnGroups.map(({ header, columns }) => html`<th colspan="${columns.length}"><b>${header}</b></th>`)}
  </tr>`;
  const columns = columnGroups.flatMap((group) => group.columns);
  const rowsByDate = groupBy(sortBy(listRegisterRows(shifts, rollCalls), 'date'), 'date');
  return Object.entries(rowsByDate).flatMap(([date, rows]) =>
    renderTable({
      title: formatter.formatFullDay(date),
      columns,
      rows,
      groupHeader,
      rowsPerBlock: REGISTER_ROWS_PER_PAGE,
    }),
  );
}

export function buildRollCallRegister(content: RegisterContent, options: DocumentOptions): PdfDocument {
  const context = createDocumentContext(options);
  const { t } = context;
  const title = t('register.title');
  const period = describeScope(content.scope, context);
  const sheet = renderSheet(
    {
      title,
      period,
      approvalBoxes: [{ label: t('approval.operationsManager') }],
      subject: period,
      body: html`<div class="register">${renderDaySections(content, context)}</div>`,
    },
    context,
  );
  return buildDocument(
    {
      nameParts: [title, ...listScopeNameParts(content.scope)],
      orientation: 'landscape',
      sheets: [sheet],
    },
    context,
  );
}
