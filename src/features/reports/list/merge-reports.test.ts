import type { ReportSummary } from '@/domain/report';
import { buildTime, TEST_DATE } from '@testing/factories';
import { buildReportSummary, buildTotals } from '@testing/report-factories';

import { mergeReports } from './merge-reports';

const SERVER_SUMMARY = buildReportSummary({ distanceKm: 100 });
const SERVER_REPORTS = { summaries: [SERVER_SUMMARY], hasNextPage: false, days: buildTotals(1, 100).days };
const EARLIER_START = { startedAt: buildTime('01:00'), distanceKm: 20 };

function buildLocalSummary(summary: ReportSummary, { isSynced = false, isOnServer = true } = {}) {
  return { ...summary, isSynced, isOnServer };
}

it('lists and counts a shift that the server does not have', () => {
  const local = buildLocalSummary(buildReportSummary({ startedAt: buildTime('18:00'), distanceKm: 20 }), {
    isOnServer: false,
  });

  const { reports, totalsByDate } = mergeReports([local], SERVER_REPORTS);

  expect(reports.map(({ id }) => id)).toEqual([local.id, SERVER_SUMMARY.id]);
  expect(totalsByDate[TEST_DATE]).toEqual({ shiftCount: 2, distanceKm: 120 });
});

it("replaces the server's copy and its distance with an unsynced local copy", () => {
  const local = buildLocalSummary({ ...SERVER_SUMMARY, distanceKm: 130 });

  expect(mergeReports([local], SERVER_REPORTS)).toMatchObject({
    reports: [local],
    totals: { shiftCount: 1, distanceKm: 130 },
  });
});

it("prefers the server's copy of a synced shift, which a manager can have corrected", () => {
  const local = buildLocalSummary({ ...SERVER_SUMMARY, distanceKm: 130 }, { isSynced: true });

  expect(mergeReports([local], SERVER_REPORTS).reports).toMatchObject([{ distanceKm: 100 }]);
});

it("shows a manager's close before the phone has downloaded it", () => {
  const local = buildLocalSummary({ ...SERVER_SUMMARY, state: 'open' }, { isSynced: true });

  expect(mergeReports([local], SERVER_REPORTS).reports).toMatchObject([{ state: 'closed' }]);
});

it('keeps a synced close that the loaded page predates', () => {
  const local = buildLocalSummary(SERVER_SUMMARY, { isSynced: true });
  const summaries = [{ ...SERVER_SUMMARY, state: 'open' as const }];

  expect(mergeReports([local], { ...SERVER_REPORTS, summaries }).reports).toMatchObject([
    { state: 'closed' },
  ]);
});

it('counts a shift once when the acknowledgement of its start was lost', () => {
  const local = buildLocalSummary(SERVER_SUMMARY, { isOnServer: false });

  expect(mergeReports([local], SERVER_REPORTS).totals.shiftCount).toBe(1);
});

it('neither lists nor recounts a synced shift of a page that is not loaded', () => {
  const local = buildLocalSummary(buildReportSummary(EARLIER_START), { isSynced: true });

  const merged = mergeReports([local], {
    ...SERVER_REPORTS,
    hasNextPage: true,
    days: buildTotals(2, 120).days,
  });

  expect(merged).toMatchObject({
    reports: [{ id: SERVER_SUMMARY.id }],
    totals: { shiftCount: 2, distanceKm: 120 },
  });
});

it('counts an unsent shift before the list is scrolled to it', () => {
  const local = buildLocalSummary(buildReportSummary(EARLIER_START), { isOnServer: false });

  expect(mergeReports([local], { ...SERVER_REPORTS, hasNextPage: true }).totals).toEqual({
    shiftCount: 2,
    distanceKm: 120,
  });
});
