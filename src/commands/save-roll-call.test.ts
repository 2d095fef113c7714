import { listRecentCheckerNames, listRecentRollCalls } from '@/database/roll-calls';
import { findShift } from '@/database/shifts';
import { insertTrackPoints } from '@/database/track-points';
import {
  buildEvent,
  buildReport,
  buildRollCall,
  buildRollCallAnswers,
  buildTime,
  buildTrackPoint,
  SHIFT_ID,
  VEHICLE_ID,
} from '@testing/factories';
import { matchErrorCode } from '@testing/matchers';
import { createTestServices } from '@testing/services';
import { flushPromises, listQueuedKinds } from '@testing/sync-stubs';

import { savePostRollCall, savePreRollCall } from './save-roll-call';

describe('savePreRollCall', () => {
  function saveAnswers(services, overrides) {
    return savePreRollCall(services, { vehicleId: VEHICLE_ID, answers: buildRollCallAnswers(overrides) });
  }

  it('stores and enqueues a positive reading, unrounded', async () => {
    const { services, db } = await createTestServices();

    saveAnswers(services, { alcoholMgL: 0.004 });

    expect(listRecentRollCalls(db)).toMatchObject([{ type: 'pre', alcoholMgL: 0.004 }]);
    expect(listQueuedKinds(db)).toEqual(['rollCall.create']);
  });

  it('makes its checker the first suggestion', async () => {
    const { services, db } = await createTestServices({ rollCalls: [buildRollCall(), buildRollCall()] });

    saveAnswers(services, { checkerName: 'H. Ito' });

    expect(listRecentCheckerNames(db)).toEqual(['H. Ito', 'M. Tanaka']);
  });

  it.each([{ alcoholMgL: 2.01 }, { health: 'unwell' }, { checkerName: ' ' }])(
    'refuses %j',
    async (overrides) => {
      const { services } = await createTestServices();

      expect(() => saveAnswers(services, overrides)).toThrow(matchErrorCode('validation_error'));
    },
  );
});

describe('savePostRollCall', () => {
  const answers = buildRollCallAnswers();

  function createServicesAfterEndWork() {
    const events = [buildEvent('start', '06:00'), buildEvent('end', '15:00')];
    return createTestServices({ now: buildTime('15:10'), reports: [buildReport({ events })] });
  }

  it("closes the shift at the end event's time", async () => {
    const { services, db } = await createServicesAfterEndWork();

    const rollCall = savePostRollCall(services, { answers, endOdometerKm: 128_650 });

    expect(findShift(db, SHIFT_ID)).toMatchObject({
      state: 'closed',
      endedAt: buildTime('15:00'),
      postRollCallId: rollCall.id,
      endOdometerKm: 128_650,
    });
  });

  it('enqueues the remaining points before the close', async () => {
    const { services, db } = await createServicesAfterEndWork();
    insertTrackPoints(db, SHIFT_ID, [buildTrackPoint()], { isEnqueued: false });

    savePostRollCall(services, { answers });

    expect(listQueuedKinds(db)).toEqual(['trackPoints.append', 'rollCall.create', 'shift.close']);
  });

  it('deletes the live position', async () => {
    const { services, http } = await createServicesAfterEndWork();

    savePostRollCall(services, { answers });
    await flushPromises();

    expect(http.listRequests('DELETE /live-position')).toHaveLength(1);
  });

  it('refuses before End work', async () => {
    const { services } = await createTestServices({ reports: [buildReport()] });

    expect(() => savePostRollCall(services, { answers })).toThrow(matchErrorCode('shift_not_ended'));
  });
});
