import { buildEvent, buildShift, buildTime } from '@testing/factories';
import { buildCaseEvents, readRuleCases } from '@testing/rule-cases';

import { computeDrivingMinutes, deriveShiftProgress } from './shift-totals';

describe('deriveShiftProgress', () => {
  it.each(readRuleCases('shift_progress'))(
    '$name',
    ({ startedAt, hasPostRollCall, manualEndedAt, events, expected }) => {
      const shift = {
        startedAt,
        postRollCallId: hasPostRollCall ? 'roll-call-id' : null,
        manualClose: manualEndedAt && { endedAt: manualEndedAt },
      };

      expect(deriveShiftProgress(shift, buildCaseEvents(events))).toEqual(expected);
    },
  );
});

describe('computeDrivingMinutes', () => {
  it('subtracts breaks from the time between start and end', () => {
    const events = [
      buildEvent('breakStart', '08:00'),
      buildEvent('breakEnd', '08:45'),
      buildEvent('end', '10:00'),
    ];

    expect(computeDrivingMinutes(buildShift(), events, buildTime('12:00'))).toBe(195);
  });

  it('does not grow during an unfinished break', () => {
    expect(computeDrivingMinutes(buildShift(), [buildEvent('breakStart', '08:00')], buildTime('08:20'))).toBe(
      120,
    );
  });

  it('is zero when the clock was set back to before the start', () => {
    expect(computeDrivingMinutes(buildShift(), [], buildTime('05:00'))).toBe(0);
  });
});
