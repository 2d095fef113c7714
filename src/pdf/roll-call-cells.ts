import type { RollCall } from '@/domain/roll-call';
import { describeRollCallField, type RollCallFieldName } from '@/i18n/describe-records';

import type { DocumentContext } from './document-context';
import { html, type HtmlNode } from './html';
import { renderAlert, renderBadge, renderLines } from './tables';

export function renderRollCallField(
  rollCall: RollCall,
  name: RollCallFieldName,
  { company }: DocumentContext,
): HtmlNode {
  const { value, isFlagged } = describeRollCallField(rollCall, name, company.language);
  return value && isFlagged ? renderAlert(value) : value;
}

export function renderConfirmation({ confirmation }: RollCall, { formatter }: DocumentContext): HtmlNode {
  if (!confirmation) return null;
  return html`<b>${confirmation.confirmedByName}</b>
    <span class="muted nowrap">${formatter.formatDateTime(confirmation.confirmedAt)}</span>`;
}

export function renderReview({ review }: RollCall, { t, formatter }: DocumentContext): HtmlNode {
  if (!review) return null;
  const time = html`<span class="nowrap">${formatter.formatDateTime(review.reviewedAt)}</span>`;
  return renderLines([
    review.retestAllowed && renderBadge(t('rollCall.retestAllowed')),
    review.note,
    html`<span class="muted">${t('rollCall.reviewedBy', { name: review.reviewedByName })} ${time}</span>`,
  ]);
}
