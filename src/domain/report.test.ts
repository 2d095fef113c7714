import { buildEvent, buildReport, buildRollCall, buildShift } from '@testing/factories';

import { summarizeReport } from './report';

describe('summarizeReport', () => {
  it('does not flag an open shift with a normal roll-call', () => {
    expect(summarizeReport(buildReport()).flagged).toBe(false);
  });

  it('flags a shift with a flagged roll-call', () => {
    expect(summarizeReport(buildReport({ rollCalls: [buildRollCall({ sleepOk: false })] })).flagged).toBe(
      true,
    );
  });

  it('flags a closed shift without a post-duty roll-call', () => {
    expect(summarizeReport(buildReport({ shift: buildShift({ state: 'closed' }) })).flagged).toBe(true);
  });

  it('counts undeleted arrivals as stops', () => {
    const events = [
      buildEvent('arriveLoad', '07:00'),
      buildEvent('arriveDelivery', '08:00', { deleted: true }),
    ];

    expect(summarizeReport(buildReport({ events })).stopCount).toBe(1);
  });
});
