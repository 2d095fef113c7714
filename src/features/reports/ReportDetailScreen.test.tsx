import { screen, waitFor } from '@testing-library/react-native';

import { recordEvent } from '@/commands/record-event';
import type { Report } from '@/domain/report';
import type { RollCall } from '@/domain/roll-call';
import {
  buildEvent,
  buildInspection,
  buildInspectionResult,
  buildReport,
  buildRollCall,
  buildShift,
  buildTime,
  buildTrackPoint,
  SHIFT_ID,
} from '@testing/factories';
import { mockWebSockets } from '@testing/live-updates';
import { renderScreen } from '@testing/render-screen';
import { buildManuallyClosedShift, buildTimeCorrection } from '@testing/report-factories';
import { pressButton } from '@testing/screen-actions';
import { createTestServices } from '@testing/services';
import { stubDownload } from '@testing/sync-stubs';

import { ReportDetailScreen } from './ReportDetailScreen';

const SCREEN = <ReportDetailScreen route={{ params: { shiftId: SHIFT_ID } }} />;
const NG_INSPECTION = buildInspection({
  results: [buildInspectionResult({ result: 'ng', note: 'Low', photoKey: 'key' })],
});
const NG_REPORT = { shift: buildShift({ inspectionId: NG_INSPECTION.id }), inspection: NG_INSPECTION };

async function renderServerReport(overrides: Partial<Report>, now = buildTime('12:00')) {
  const context = await createTestServices({ now });
  context.http.stub(`GET /reports/${SHIFT_ID}`, buildReport(overrides));
  context.http.stub('GET /media/key', Uint8Array.of(1, 2, 3).buffer, { contentType: 'image/jpeg' });
  const navigation = await renderScreen(SCREEN, context);
  await screen.findByText('Ken Sato');
  return { ...context, ...navigation };
}

async function renderReportAsManager(rollCall: RollCall) {
  const context = await createTestServices({ member: { role: 'manager' } });
  const report = buildReport({ shift: buildShift({ preRollCallId: rollCall.id }), rollCalls: [rollCall] });
  context.http.stub(`GET /reports/${SHIFT_ID}`, report);
  mockWebSockets(context.services.transport);
  await renderScreen(SCREEN, context);
  await screen.findByText('Ken Sato');
  return context;
}

async function renderUnsyncedReportOffline(overrides: Partial<Report> = {}) {
  const context = await createTestServices({ now: buildTime('12:00'), reports: [buildReport(overrides)] });
  recordEvent(context.services, 'arriveLoad');
  await renderScreen(SCREEN, context);
  return context;
}

it('shows the distance, driving minutes and break minutes', async () => {
  await renderServerReport({
    shift: buildShift({ distanceKm: 86.44, breakMinutes: 30 }),
    events: [buildEvent('breakStart', '09:00'), buildEvent('breakEnd', '09:30')],
  });

  expect(screen.getAllByText(/^(86\.4 km|330 min|30 min)$/)).toHaveLength(3);
});

it('shows the distance of a leg beside its arrival', async () => {
  await renderServerReport({
    events: [buildEvent('arriveLoad', '07:00')],
    trackPoints: [buildTrackPoint({ lat: 35 }), buildTrackPoint({ lat: 35.1, at: buildTime('06:09') })],
  });

  expect(screen.getByText('11.1 km')).toBeOnTheScreen();
});

it('opens the route in full screen', async () => {
  const { requestedRoutes } = await renderServerReport({
    trackPoints: [buildTrackPoint(), buildTrackPoint({ at: buildTime('06:01') })],
  });

  await pressButton('Open the route in full screen');

  expect(requestedRoutes).toEqual([{ name: 'ReportRoute', params: { shiftId: SHIFT_ID } }]);
});

it('keeps a deleted event with its reason', async () => {
  await renderServerReport({
    events: [buildEvent('arriveDelivery', '07:00', { deleted: true, deleteReason: 'Wrong button' })],
  });

  expect(screen.getByText(/Wrong button/)).toBeOnTheScreen();
});

it('marks a wait of 30 minutes or more', async () => {
  await renderServerReport({ events: [buildEvent('arriveLoad', '08:00'), buildEvent('loadStart', '08:30')] });

  expect(screen.getByText('Waited 30 min or more')).toBeOnTheScreen();
});

it('keeps the original time in the correction history', async () => {
  const event = buildEvent('arriveLoad', '07:00');

  await renderServerReport({ events: [event], corrections: [buildTimeCorrection(event, '07:20')] });

  expect(screen.getByText('Arrive loading: 07:20 → 07:00')).toBeOnTheScreen();
});

it('notes NG items above the events', async () => {
  await renderServerReport(NG_REPORT);

  expect(screen.getByText('1 NG in the vehicle inspection')).toBeOnTheScreen();
});

it('notes a flagged roll-call above the events', async () => {
  await renderReportAsManager(buildRollCall({ sleepOk: false }));

  expect(screen.getByText('Pre-duty roll-call flagged')).toBeOnTheScreen();
});

it("opens a flagged roll-call's review form in one tap", async () => {
  await renderReportAsManager(buildRollCall({ sleepOk: false }));

  await pressButton('Review');

  expect(screen.getByRole('button', { name: 'Save review' })).toBeOnTheScreen();
});

it('confirms a roll-call after a confirmation dialog', async () => {
  const rollCall = buildRollCall();
  const { http } = await renderReportAsManager(rollCall);
  http.stub('POST /roll-calls/confirm', [rollCall]);

  await pressButton('Confirm');
  await pressButton('Confirm');

  await screen.findByText('Roll-call confirmed');
  expect(http.listRequests('POST /roll-calls/confirm')).toMatchObject([
    { body: { rollCallIds: [rollCall.id] } },
  ]);
});

it('notes an incomplete route', async () => {
  await renderServerReport({ shift: buildShift({ routeIncomplete: true }) });

  expect(screen.getByText('route incomplete')).toBeOnTheScreen();
});

it('shows the post-duty roll-call of a manual close as not performed', async () => {
  await renderServerReport({ shift: buildManuallyClosedShift() });

  expect(screen.getByText('Not performed')).toBeOnTheScreen();
});

it('warns about a shift that has been open for 16 hours', async () => {
  await renderServerReport({}, buildTime('22:00'));

  expect(screen.getByText('Still open after 16 hours')).toBeOnTheScreen();
});

it("inlines the server's NG photo in the PDF", async () => {
  const { platform } = await renderServerReport(NG_REPORT);

  await pressButton('Export PDF');

  await waitFor(() =>
    expect(platform.shareSheet.getSharedItem()?.content).toContain('data:image/jpeg;base64,AQID'),
  );
});

it("downloads a manager's correction of a report that is on the phone", async () => {
  const report = buildReport();
  const { services, http } = await createTestServices({ reports: [report] });
  stubDownload(http, {
    reports: [{ ...report, corrections: [buildTimeCorrection(report.events[0], '06:10')] }],
  });

  await renderScreen(SCREEN, { services });

  expect(await screen.findByText('Start work: 06:10 → 06:00')).toBeOnTheScreen();
});

it('explains why a report cannot load', async () => {
  await renderScreen(SCREEN);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

describe('offline', () => {
  it('marks the report as not yet synced', async () => {
    await renderUnsyncedReportOffline();

    expect(screen.getByText('not yet synced')).toBeOnTheScreen();
  });

  it('prints the local records', async () => {
    const { platform } = await renderUnsyncedReportOffline();

    await pressButton('Print');

    await waitFor(() => expect(platform.printer.getPrintedDocument()?.html).toContain('Arrive loading'));
  });

  it('exports the PDF without a photo that only the server has', async () => {
    const { platform } = await renderUnsyncedReportOffline(NG_REPORT);

    await pressButton('Export PDF');

    await waitFor(() =>
      expect(platform.shareSheet.getSharedItem()?.content).toContain('The photo could not be loaded'),
    );
  });

  it('exports the inspection as its own sheet', async () => {
    const { platform } = await renderUnsyncedReportOffline();

    await pressButton(/Inspection sheet/);
    await pressButton('Export PDF');

    await waitFor(() =>
      expect(platform.shareSheet.getSharedItem()?.fileName).toMatch(/^Inspection sheet 2027-01-22/),
    );
  });
});
