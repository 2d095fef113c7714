import { buildRollCall, buildTime } from '@testing/factories';
import { buildReview } from '@testing/report-factories';

import { canAllowRetest, listRetestIds, needsReview } from './roll-call-review';

const ALLOWED_RETEST = { alcoholMgL: 0.1, review: buildReview({ retestAllowed: true }) };

it.each([
  ['a flagged roll-call', true, { sleepOk: false }],
  ['a reviewed roll-call', false, { sleepOk: false, review: buildReview() }],
  ['a roll-call without flags', false, {}],
])('needsReview of %s is %s', (_, expected, fields) => {
  expect(needsReview(buildRollCall(fields))).toBe(expected);
});

it.each([
  ['a positive pre-duty reading', true, { alcoholMgL: 0.1 }],
  ['a reading that was kept blocked', true, { alcoholMgL: 0.1, review: buildReview() }],
  ['a reading whose re-test is allowed', false, ALLOWED_RETEST],
  ['a positive post-duty reading', false, { alcoholMgL: 0.1, type: 'post' as const }],
])('canAllowRetest of %s is %s', (_, expected, fields) => {
  expect(canAllowRetest(buildRollCall(fields))).toBe(expected);
});

describe('listRetestIds', () => {
  it("finds only the same driver's next roll-call", () => {
    const retest = buildRollCall({ at: buildTime('06:20') });
    const rollCalls = [
      buildRollCall(ALLOWED_RETEST),
      buildRollCall({ driverId: 'other', at: buildTime('06:15') }),
      retest,
      buildRollCall({ at: buildTime('14:00') }),
    ];

    expect([...listRetestIds(rollCalls)]).toEqual([retest.id]);
  });

  it('ignores a roll-call more than a day later', () => {
    expect(
      listRetestIds([buildRollCall(ALLOWED_RETEST), buildRollCall({ at: buildTime('06:00', '2027-01-23') })])
        .size,
    ).toBe(0);
  });
});
