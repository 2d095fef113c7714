import type { ReportSummary } from '@/domain/report';
import type { RollCall } from '@/domain/roll-call';
import { DOCUMENT_OPTIONS, extractText } from '@testing/documents';
import { buildRollCall, buildTime } from '@testing/factories';
import { buildReportSummary, buildReview, CONFIRMATION } from '@testing/report-factories';

import { buildRollCallRegister } from './roll-call-register';

function renderText(shifts: ReportSummary[], rollCalls: RollCall[], filterLabels: string[] = []) {
  const scope = { startDate: '2027-01-01', endDate: '2027-01-31', filterLabels };
  return extractText(buildRollCallRegister({ scope, shifts, rollCalls }, DOCUMENT_OPTIONS).html);
}

it("puts both roll-calls of a night shift in one row under the shift's date", () => {
  const pre = buildRollCall({ at: buildTime('21:00') });
  const post = buildRollCall({ type: 'post', date: '2027-01-23', at: buildTime('06:30', '2027-01-23') });

  const text = renderText(
    [buildReportSummary({ preRollCallId: pre.id, postRollCallId: post.id })],
    [pre, post],
  );

  expect(text).toContain('21:00 0.00 mg/L Used Good Enough M. Tanaka 06:30 +1');
  expect(text).not.toContain('23 Jan');
});

it('gives a blocked start and its re-test a row each', () => {
  const positive = buildRollCall({
    alcoholMgL: 0.1,
    review: buildReview({ retestAllowed: true, note: 'Mouthwash' }),
  });
  const retest = buildRollCall({ at: buildTime('06:20') });

  const text = renderText([buildReportSummary({ preRollCallId: retest.id })], [retest, positive]);

  expect(text).toMatch(
    /No shift 05:50 0\.10 mg\/L.*Re-test allowed Mouthwash.*Ken Sato.*Re-test OK 06:20 0\.00 mg\/L/,
  );
});

it('has a section for each day, oldest first', () => {
  const text = renderText(
    [],
    [buildRollCall(), buildRollCall({ date: '2027-01-21', at: buildTime('05:50', '2027-01-21') })],
  );

  expect(text).toMatch(/Thu, 21 Jan 2027.*Fri, 22 Jan 2027/);
});

it('marks a closed shift that has no post-duty roll-call', () => {
  expect(renderText([buildReportSummary({ postRollCallId: null })], [])).toContain('Post-duty not performed');
});

it('prints the method, the instructions and the confirmation', () => {
  const rollCall = buildRollCall({ method: 'phone', instructions: 'Icy roads', confirmation: CONFIRMATION });

  expect(renderText([], [rollCall])).toMatch(
    /05:50 Phone.*Instructions: Icy roads M\. Tanaka Mika Tanaka 22 Jan 18:00/,
  );
});

it('names the filter of an extract', () => {
  expect(renderText([], [buildRollCall()], ['Ken Sato'])).toContain('31 Jan 2027 · Ken Sato');
});
