import { isPostRollCallMissing, type Report } from '@/domain/report';
import { findShiftRollCall } from '@/domain/report-figures';
import type { RollCall } from '@/domain/roll-call';
import { ROLL_CALL_FIELD_NAMES } from '@/i18n/describe-records';

import type { DocumentContext } from './document-context';
import { html, type Html, type HtmlNode } from './html';
import { renderReview, renderRollCallField } from './roll-call-cells';
import { MISSING_VALUE, renderAlert } from './tables';

/** Both roll-calls side by side. A field that neither has is left out. */
export function renderRollCallTable(report: Report, context: DocumentContext): Html {
  const { t, formatter } = context;
  const rollCalls = [findShiftRollCall(report, 'pre'), findShiftRollCall(report, 'post')];

  function renderRow(label: string, renderValue: (rollCall: RollCall) => HtmlNode): HtmlNode {
    const values = rollCalls.map((rollCall) => rollCall && renderValue(rollCall));
    if (!values.some(Boolean)) return null;
    return html`<tr>
      <th>${label}</th>
      ${values.map((value) => html`<td><span class="multiline">${value ?? MISSING_VALUE}</span></td>`)}
    </tr>`;
  }

  return html`<table>
    <col style="width: 30%" />
    <thead>
      <tr>
        <th></th>
        <th>${t('records:rollCallType.pre')}</th>
        <th>
          ${t('records:rollCallType.post')}
          ${isPostRollCallMissing(report.shift) && renderAlert(t('records:notPerformed'))}
        </th>
      </tr>
    </thead>
    <tbody>
      ${renderRow(t('time'), ({ at }) => formatter.formatDateTime(at))}
      ${ROLL_CALL_FIELD_NAMES.map((name) => renderRow(t(`records:rollCallField.${name}`), (rollCall) => renderRollCallField(rollCall, name, context)))}
      ${renderRow(t('rollCall.review'), (rollCall) => renderReview(rollCall, context))}
    </tbody>
  </table>`;
}
