import {
  buildInspection,
  buildRollCall,
  buildTime,
  SHIFT_ID,
  TEST_TIME_ZONE,
  VEHICLE_ID,
} from '@testing/factories';
import { buildReview } from '@testing/report-factories';
import { readRuleCases } from '@testing/rule-cases';

import { findAlcoholBlock, getStartChecks } from './start-checks';

const CONTEXT = { at: buildTime('06:00'), timeZone: TEST_TIME_ZONE, vehicleId: VEHICLE_ID };
const RETEST_REVIEW = buildReview({ retestAllowed: true });
const REVIEWED_POSITIVE_ROLL_CALL = buildRollCall({
  at: buildTime('05:40'),
  alcoholMgL: 0.1,
  review: RETEST_REVIEW,
});

function buildCaseRollCall({ retestAllowed = false, ...fields }) {
  return buildRollCall({ ...fields, review: retestAllowed ? RETEST_REVIEW : null });
}

describe('findAlcoholBlock', () => {
  it.each(readRuleCases('alcohol_block'))('$name', ({ rollCalls, at, timeZone, expectedBlocked }) => {
    const block = findAlcoholBlock(rollCalls.map(buildCaseRollCall), at, timeZone);

    expect(block !== null).toBe(expectedBlocked);
  });
});

describe('getStartChecks', () => {
  it('uses the checks of the same date and vehicle', () => {
    const preRollCall = buildRollCall();
    const inspection = buildInspection();

    expect(getStartChecks([preRollCall], [inspection], CONTEXT)).toEqual({
      alcoholBlock: null,
      preRollCall,
      inspection,
    });
  });

  it.each([
    ['the previous date', { at: buildTime('23:55', '2027-01-21') }],
    ['another vehicle', { vehicleId: 'other-vehicle-id' }],
  ])('ignores checks of %s', (_, fields) => {
    const checks = getStartChecks([buildRollCall(fields)], [buildInspection(fields)], CONTEXT);

    expect(checks).toMatchObject({ preRollCall: null, inspection: null });
  });

  it('ignores a roll-call that already served a shift', () => {
    expect(getStartChecks([buildRollCall({ shiftId: SHIFT_ID })], [], CONTEXT).preRollCall).toBeNull();
  });

  it('ignores a zero reading from before a positive one', () => {
    const checks = getStartChecks(
      [buildRollCall({ at: buildTime('05:30') }), REVIEWED_POSITIVE_ROLL_CALL],
      [],
      CONTEXT,
    );

    expect(checks.preRollCall).toBeNull();
  });

  it('uses an allowed re-test', () => {
    const retest = buildRollCall({ at: buildTime('05:50') });

    expect(getStartChecks([REVIEWED_POSITIVE_ROLL_CALL, retest], [], CONTEXT)).toMatchObject({
      alcoholBlock: null,
      preRollCall: retest,
    });
  });
});
