import { buildDailyReport } from '@/pdf/daily-report';
import { listRecordings, replayFixes } from '@testing/recordings';

import { expectSyncedReport } from './support/assertions';
import { finishWork, startWork } from './support/driver-actions';
import { createScenario } from './support/test-company';

it.each(listRecordings())(
  'gives $expectedKm km for $name on the phone, on the server and in the PDF',
  async ({ startedAt, fixes, expectedKm }) => {
    const scenario = await createScenario({ now: startedAt });
    const { phone } = scenario;
    const shiftId = await startWork(phone);

    phone.platform.lifecycle.setForeground(false);
    await replayFixes(phone.platform, fixes);
    await finishWork(phone);

    const report = await expectSyncedReport(scenario, shiftId);
    const { company } = phone.services.session.getMembership();
    const { html } = buildDailyReport(
      { report, photos: {}, isSynced: true },
      { company, exportedAt: startedAt },
    );
    expect(report.shift.distanceKm).toBeCloseTo(expectedKm, 3);
    expect(html).toContain(`>${expectedKm.toFixed(1)} km<`);
  },
);
