import { fireEvent, screen } from '@testing-library/react-native';

import type { AuditFinding } from '@/api/generated';
import { DRIVER_ID, SHIFT_ID, TEST_DATE, VEHICLE_ID } from '@testing/factories';
import { renderScreen } from '@testing/render-screen';
import { createTestServices } from '@testing/services';

import { AuditCheckScreen } from './AuditCheckScreen';

const AUDIT_CHECK = <AuditCheckScreen route={{ params: { month: '2027-01' } }} />;
const DATE_FILTER = { startDate: TEST_DATE, endDate: TEST_DATE };
const DRIVER_FIELDS = { date: TEST_DATE, driverId: DRIVER_ID, driverName: 'Ken Sato' };
const SHIFT_FIELDS = {
  ...DRIVER_FIELDS,
  shiftId: SHIFT_ID,
  vehicleId: VEHICLE_ID,
  vehiclePlate: '品川 100 あ 12-34',
};
const FINDINGS: AuditFinding[] = [
  { ...SHIFT_FIELDS, kind: 'unclosedShift' },
  { ...SHIFT_FIELDS, kind: 'maxDutySpan', actualMinutes: 930, limitMinutes: 900 },
  { ...SHIFT_FIELDS, kind: 'minRest', actualMinutes: 480, limitMinutes: 540 },
  { ...SHIFT_FIELDS, kind: 'odometerGap', previousKm: 128_400, readingKm: 128_460 },
  { ...SHIFT_FIELDS, kind: 'openDefect', defectLabels: ['Brake fluid level'], acknowledged: false },
  { ...DRIVER_FIELDS, kind: 'unreviewedRollCall', rollCallId: 'roll-call', rollCallType: 'pre' },
  { date: TEST_DATE, kind: 'unconfirmedRollCalls', rollCallIds: ['first', 'second'] },
];

async function renderAuditCheck(findings: AuditFinding[], shiftCount = 96) {
  const { services, http } = await createTestServices({ member: { role: 'manager' } });
  http.stub('GET /audit-check', { shiftCount, findings });
  const navigation = await renderScreen(AUDIT_CHECK, { services });
  await screen.findByText(`${shiftCount} shifts checked`);
  return navigation;
}

it.each([
  ['Shift not closed', { name: 'ReportDetail', params: { shiftId: SHIFT_ID } }],
  ['Started with an open defect', { name: 'VehicleDetail', params: { vehicleId: VEHICLE_ID } }],
  [
    'Flagged roll-call not reviewed',
    { name: 'RollCallList', params: { filter: DATE_FILTER, rollCallId: 'roll-call' } },
  ],
  ['Roll-calls not confirmed', { name: 'RollCallList', params: { filter: DATE_FILTER } }],
])('opens the record of "%s"', async (title, expectedRoute) => {
  const { requestedRoutes } = await renderAuditCheck(FINDINGS);

  await fireEvent.press(screen.getByText(title));

  expect(requestedRoutes).toEqual([expectedRoute]);
});

it.each([
  '15 h 30 min, limit 15 h',
  '8 h, short of 9 h',
  '128,400 km → 128,460 km',
  'Brake fluid level (not acknowledged)',
  '2 roll-calls to confirm',
])('shows the detail "%s"', async (detail) => {
  await renderAuditCheck(FINDINGS);

  expect(screen.getByText(detail, { exact: false })).toBeOnTheScreen();
});

it('filters the findings by category', async () => {
  await renderAuditCheck(FINDINGS);

  await fireEvent.press(screen.getByText('Hours 2'));

  expect(screen.getByText('Over the daily maximum')).toBeOnTheScreen();
  expect(screen.queryByText('Shift not closed')).toBeNull();
});

it('says when a month has no findings', async () => {
  await renderAuditCheck([]);

  expect(screen.getByText('No findings in January')).toBeOnTheScreen();
});

it('says when there was nothing to check', async () => {
  await renderAuditCheck([], 0);

  expect(screen.getByText('No shifts in January')).toBeOnTheScreen();
});

it('does not report a failed check as no findings', async () => {
  await renderScreen(AUDIT_CHECK);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByText('0 findings')).toBeNull();
});
