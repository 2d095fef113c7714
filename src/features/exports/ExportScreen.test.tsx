import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { recordEvent } from '@/commands/record-event';
import type { ReportFilter } from '@/features/reports/report-filter';
import { describeErrorCode } from '@/i18n/describe-error';
import { extractText } from '@testing/documents';
import {
  buildInspection,
  buildReport,
  buildRollCall,
  buildTime,
  DRIVER_ID,
  SHIFT_ID,
} from '@testing/factories';
import { renderScreen } from '@testing/render-screen';
import { buildPage, buildReportSummary, buildTotals } from '@testing/report-factories';
import { pressButton } from '@testing/screen-actions';
import { createTestServices } from '@testing/services';
import { flushPromises } from '@testing/sync-stubs';

import { ExportScreen } from './ExportScreen';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

async function renderExportScreen({
  shiftCount = 1,
  filter = JANUARY,
  ...options
}: { shiftCount?: number; filter?: ReportFilter } & Parameters<typeof createTestServices>[0] = {}) {
  const context = await createTestServices({
    now: buildTime('19:00'),
    member: { role: 'manager' },
    ...options,
  });
  context.http.stub('GET /reports/totals', buildTotals(shiftCount));
  context.http.stub('GET /reports', buildPage(shiftCount > 0 ? [buildReportSummary({ id: SHIFT_ID })] : []));
  context.http.stub(`GET /reports/${SHIFT_ID}`, buildReport());
  await renderScreen(<ExportScreen route={{ params: { filter } }} />, context);
  await screen.findByText(/^\d+ shifts?$/);
  return context;
}

async function chooseFormat(name: RegExp) {
  await userEvent.press(screen.getByRole('radio', { name }));
}

it('shares the daily reports as one PDF', async () => {
  const { platform } = await renderExportScreen();

  await pressButton('Export PDF');

  await waitFor(() =>
    expect(platform.shareSheet.getSharedItem()?.fileName).toBe('Daily reports 2027-01-01 2027-01-31.pdf'),
  );
});

it('prints a register that has the roll-calls of every page', async () => {
  const { http, platform } = await renderExportScreen();
  http.stub('GET /roll-calls', ({ query }) =>
    query.cursor
      ? buildPage([buildRollCall({ driverName: 'Aya Mori' })])
      : buildPage([buildRollCall()], 'second'),
  );

  await chooseFormat(/Roll-call register/);
  await pressButton('Print');

  await waitFor(() => expect(platform.printer.getPrintedDocument()?.html).toContain('Aya Mori'));
});

it('ignores the driver filter for a monthly inspection sheet', async () => {
  const { http, platform } = await renderExportScreen({ filter: { ...JANUARY, driverId: DRIVER_ID } });
  http.stub('GET /inspections', buildPage([buildInspection()]));
  http.stub('GET /defects', buildPage([]));

  await chooseFormat(/Monthly inspection sheet/);
  await pressButton('Export PDF');

  await waitFor(() => expect(platform.shareSheet.getSharedItem()).not.toBeNull());
  expect(http.listRequests('GET /inspections')[0]?.query).not.toHaveProperty('driverId');
});

it('marks an inspection whose shift was corrected into the previous month', async () => {
  const { http, platform } = await renderExportScreen();
  const inspection = buildInspection({ date: '2027-01-01' });
  const shift = buildReportSummary({ date: '2026-12-31', inspectionId: inspection.id });
  http.stub('GET /inspections', buildPage([inspection]));
  http.stub('GET /reports', ({ query }) => buildPage(query.startDate <= shift.date ? [shift] : []));
  http.stub('GET /defects', buildPage([]));

  await chooseFormat(/Monthly inspection sheet/);
  await pressButton('Print');

  await waitFor(() =>
    expect(extractText(platform.printer.getPrintedDocument().html)).toContain('Tyre pressure ✓'),
  );
});

it("shares the server's CSV for the filter", async () => {
  const { http, platform } = await renderExportScreen();
  http.stub('GET /exports/stops.csv', ({ query }) =>
    new TextEncoder().encode(`${query.startDate},${query.endDate}`),
  );

  await chooseFormat(/Stops/);
  await pressButton('Export CSV');

  await waitFor(() => expect(platform.shareSheet.getSharedItem()?.content).toBe('2027-01-01,2027-01-31'));
});

it('gives the cause of a CSV download that the server refused', async () => {
  const { http } = await renderExportScreen();
  http.stubError('GET /exports/stops.csv', 403, 'forbidden');
  http.stubError('GET /reports/totals', 403, 'forbidden');

  await chooseFormat(/Stops/);
  await pressButton('Export CSV');

  expect(await screen.findByText(describeErrorCode('forbidden'))).toBeOnTheScreen();
});

it('does not attribute a failed CSV download to the connection while the server answers', async () => {
  await renderExportScreen();

  await chooseFormat(/Stops/);
  await pressButton('Export CSV');

  expect(await screen.findByText(/could not be downloaded/)).toBeOnTheScreen();
});

it('marks each part of a large export once it is created', async () => {
  await renderExportScreen({ shiftCount: 120 });

  await pressButton('Export PDF');
  await pressButton(/Part 1/);

  expect(await screen.findByRole('button', { name: /Part 1.*Created/ })).toBeOnTheScreen();
});

it('shares nothing after Cancel', async () => {
  const { http, platform } = await renderExportScreen();
  let sendResponse = () => {};
  http.stub(
    `GET /reports/${SHIFT_ID}`,
    () => new Promise((resolve) => (sendResponse = () => resolve(buildReport()))),
  );
  await pressButton('Export PDF');
  await screen.findByText('Loading report 1 of 1');

  await pressButton('Cancel');
  sendResponse();
  await act(flushPromises);

  expect(platform.shareSheet.getSharedItem()).toBeNull();
});

it('shares no partial file when a report fails to load', async () => {
  const { http, platform } = await renderExportScreen();
  http.removeStub(`GET /reports/${SHIFT_ID}`);

  await pressButton('Export PDF');

  expect(await screen.findByText(describeErrorCode('network_unavailable'))).toBeOnTheScreen();
  expect(platform.shareSheet.getSharedItem()).toBeNull();
});

it('disables the daily reports when no shift matches', async () => {
  await renderExportScreen({ shiftCount: 0 });

  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
});

it('says so when the register would be empty', async () => {
  const { http } = await renderExportScreen({ shiftCount: 0 });
  http.stub('GET /roll-calls', buildPage([]));

  await chooseFormat(/Roll-call register/);
  await pressButton('Export PDF');

  expect(await screen.findByText('No records to export for these filters')).toBeOnTheScreen();
});

it('warns that unsent records are left out', async () => {
  const { services } = await renderExportScreen({ reports: [buildReport()] });

  await act(() => recordEvent(services, 'arriveLoad'));

  expect(screen.getByText('1 of your shifts is not yet synced')).toBeOnTheScreen();
});

it("does not offer the company's registers to a driver", async () => {
  await renderExportScreen({ member: { role: 'driver' } });

  expect(screen.queryByText(/Roll-call register|Monthly inspection sheet/)).not.toBeOnTheScreen();
});
