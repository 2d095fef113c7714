import { screen, userEvent } from '@testing-library/react-native';

import { recordEvent } from '@/commands/record-event';
import type { Role } from '@/domain/company';
import type { Report, ReportSummary } from '@/domain/report';
import { buildReport, buildTime } from '@testing/factories';
import { renderScreen } from '@testing/render-screen';
import { buildPage, buildReportSummary, buildTotals } from '@testing/report-factories';
import { pressButton } from '@testing/screen-actions';
import { createTestServices } from '@testing/services';

import { ReportListScreen } from './ReportListScreen';

async function createOfflineServices({ role = 'driver', reports }: { role?: Role; reports?: Report[] } = {}) {
  return createTestServices({
    now: buildTime('19:00'),
    member: { role },
    company: { createdAt: buildTime('09:00', '2026-12-01') },
    reports,
  });
}

async function createOnlineServices(summaries: ReportSummary[], role: Role = 'manager') {
  const context = await createOfflineServices({ role });
  context.http.stub('GET /reports', buildPage(summaries));
  context.http.stub('GET /reports/totals', buildTotals(summaries.length, 212.7));
  return context;
}

it('shows the totals of the whole filter, not of the loaded page', async () => {
  const { services, http } = await createOnlineServices([buildReportSummary()]);
  http.stub('GET /reports/totals', buildTotals(96, 18_412.6));

  await renderScreen(<ReportListScreen />, { services });

  expect(await screen.findByText('96 shifts')).toBeOnTheScreen();
});

it('opens the report of a row', async () => {
  const summary = buildReportSummary();
  const { requestedRoutes } = await renderScreen(<ReportListScreen />, await createOnlineServices([summary]));

  await userEvent.press(await screen.findByRole('button', { name: /Ken Sato/ }));

  expect(requestedRoutes).toEqual([{ name: 'ReportDetail', params: { shiftId: summary.id } }]);
});

it.each([
  ['On duty', { state: 'open' as const }],
  ['Flagged', { flagged: true }],
  ['2 NG', { ngCount: 2 }],
])('tags a row with %s', async (label, fields) => {
  await renderScreen(<ReportListScreen />, await createOnlineServices([buildReportSummary(fields)]));

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const { services, http } = await createOnlineServices([]);
  http.stub('GET /reports', ({ query }) =>
    query.cursor === 'second'
      ? buildPage([buildReportSummary({ driverName: 'Aya Mori' })])
      : buildPage([buildReportSummary()], 'second'),
  );

  await renderScreen(<ReportListScreen />, { services });

  expect(await screen.findByText('Aya Mori')).toBeOnTheScreen();
});

it('requests the dates of a preset', async () => {
  const { services, http } = await createOnlineServices([]);
  await renderScreen(<ReportListScreen />, { services });

  await pressButton('Dates: 1 – 31 Jan');
  await pressButton('Last month');

  await screen.findByText('No shifts in this period');
  expect(http.listRequests('GET /reports').at(-1)?.query).toEqual({
    startDate: '2026-12-01',
    endDate: '2026-12-31',
  });
});

it('lists the shifts on this phone while offline', async () => {
  await renderScreen(<ReportListScreen />, await createOfflineServices({ reports: [buildReport()] }));

  expect(await screen.findByText('Showing only the reports on this phone')).toBeOnTheScreen();
  expect(screen.getByText('Fri, 22 Jan')).toBeOnTheScreen();
});

it('tags a shift with an unsent event as not yet synced', async () => {
  const { services } = await createOfflineServices({ reports: [buildReport()] });
  recordEvent(services, 'arriveLoad');

  await renderScreen(<ReportListScreen />, { services });

  expect(await screen.findByText('not yet synced')).toBeOnTheScreen();
});

it('offers Retry instead of an empty list after a failed load', async () => {
  const { services, http } = await createOnlineServices([]);
  http.removeStub('GET /reports');
  await renderScreen(<ReportListScreen />, { services });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  http.stub('GET /reports', buildPage([buildReportSummary()]));

  await userEvent.press(retryButton);

  expect(await screen.findByText('Ken Sato')).toBeOnTheScreen();
});

it("hides the driver filter and the manager's shortcuts from a driver", async () => {
  await renderScreen(<ReportListScreen />, await createOnlineServices([], 'driver'));

  await screen.findByText('No shifts in this period');
  expect(screen.queryByText(/All drivers|Roll-calls|Audit check/)).not.toBeOnTheScreen();
});

it("titles a driver's own row with its date", async () => {
  await renderScreen(<ReportListScreen />, await createOnlineServices([buildReportSummary()], 'driver'));

  expect(await screen.findByRole('button', { name: /^Fri, 22 Jan/ })).toBeOnTheScreen();
});

it('leads a driver to their month summary', async () => {
  const { requestedRoutes } = await renderScreen(
    <ReportListScreen />,
    await createOnlineServices([], 'driver'),
  );
  await screen.findByText('No shifts in this period');

  await pressButton(/Month summary/);

  expect(requestedRoutes).toEqual([{ name: 'MonthSummary', params: { month: '2027-01' } }]);
});

it('identifies a vehicle without a name by its plate', async () => {
  await renderScreen(
    <ReportListScreen />,
    await createOnlineServices([buildReportSummary({ vehicleName: '' })]),
  );

  expect(await screen.findByText('06:00 – 17:00 · 品川 100 あ 12-34')).toBeOnTheScreen();
});

it('leads a manager to the flagged roll-calls', async () => {
  const { services, http } = await createOnlineServices([]);
  http.stub('GET /roll-calls/review-count', { count: 2 });
  const { requestedRoutes } = await renderScreen(<ReportListScreen />, { services });

  await userEvent.press(await screen.findByText('2 flagged roll-calls to review'));

  expect(requestedRoutes).toMatchObject([{ name: 'RollCallList', params: { tabName: 'unreviewed' } }]);
});

it("opens the roll-calls of the list's month", async () => {
  const { requestedRoutes } = await renderScreen(<ReportListScreen />, await createOnlineServices([]));

  await pressButton('Previous month');
  await pressButton('Roll-calls');

  expect(requestedRoutes).toEqual([
    { name: 'RollCallList', params: { filter: { startDate: '2026-12-01', endDate: '2026-12-31' } } },
  ]);
});

it('offers the previous month when the list is empty', async () => {
  await renderScreen(<ReportListScreen />, await createOnlineServices([]));

  expect(await screen.findByRole('button', { name: 'Show December' })).toBeOnTheScreen();
});

it('offers no month before the company was created', async () => {
  await renderScreen(<ReportListScreen />, await createOnlineServices([]));

  await pressButton('Previous month');
  await screen.findByText('No shifts in this period');

  expect(screen.queryByRole('button', { name: 'Show November' })).toBeNull();
});

it("passes the list's filter to the export screen", async () => {
  const { requestedRoutes } = await renderScreen(<ReportListScreen />, await createOnlineServices([]));

  await pressButton('Previous month');
  await pressButton('Export');

  expect(requestedRoutes).toEqual([
    { name: 'Export', params: { filter: { startDate: '2026-12-01', endDate: '2026-12-31' } } },
  ]);
});

it("opens a calendar day's shifts in a sheet", async () => {
  await renderScreen(<ReportListScreen />, await createOnlineServices([buildReportSummary()]));

  await pressButton('Show calendar');
  await userEvent.press(await screen.findByRole('button', { name: 'Fri 22, 213 km, 1 shift' }));

  expect(await screen.findByRole('button', { name: /Ken Sato/ })).toBeOnTheScreen();
});

it('renders only the visible rows of 10,000', async () => {
  const summaries = Array.from({ length: 10_000 }, () => buildReportSummary());

  await renderScreen(<ReportListScreen />, await createOnlineServices(summaries));

  expect((await screen.findAllByRole('button', { name: /Ken Sato/ })).length).toBeLessThan(30);
});
