import type { Inspection, InspectionOutcome } from '@/domain/inspection';
import { DOCUMENT_OPTIONS, extractText } from '@testing/documents';
import {
  buildDefect,
  buildInspection,
  buildInspectionResult,
  buildShift,
  buildTime,
  TEST_TIME_ZONE,
} from '@testing/factories';

import { type InspectionRecords, listMonthlyInspectionRecords } from './monthly-inspection-records';
import { buildMonthlyInspectionSheets } from './monthly-inspection-sheet';

const SCOPE = { startDate: '2027-02-01', endDate: '2027-02-28', filterLabels: [] };

function buildDayInspection(date: string, result: InspectionOutcome, overrides: Partial<Inspection> = {}) {
  return buildInspection({
    date,
    at: buildTime('06:00', date),
    results: [buildInspectionResult({ itemId: 'item', result })],
    ...overrides,
  });
}

/** By default, a shift follows each inspection. */
function renderHtml(inspections: Inspection[], overrides: Partial<InspectionRecords> = {}) {
  const shifts = inspections.map(({ date, vehicleId }) => buildShift({ date, vehicleId }));
  const records = { inspections, shifts, defects: [], ...overrides };
  const sheetRecords = listMonthlyInspectionRecords(records, '2027-02', TEST_TIME_ZONE);
  return buildMonthlyInspectionSheets(sheetRecords, SCOPE, DOCUMENT_OPTIONS).html;
}

function listDayCells(html: string, rowLabel: string) {
  const row = html.split(`<th>${rowLabel}</th>`)[1]?.split('</tr>')[0] ?? '';
  return row
    .split('<td>')
    .slice(1)
    .map((cell) => cell.replace(/<[^>]*>/g, '').trim());
}

it('has a cell for each day, blank where there was no inspection', () => {
  const html = renderHtml([
    buildDayInspection('2027-02-01', 'ok'),
    buildDayInspection('2027-02-03', 'ng'),
    buildDayInspection('2027-02-04', 'na'),
  ]);

  expect(listDayCells(html, 'Tyre pressure')).toEqual(['✓', '', '✕', '–', ...Array(24).fill('')]);
});

it('keeps an NG when another inspection of the day was OK', () => {
  const html = renderHtml([buildDayInspection('2027-02-01', 'ok'), buildDayInspection('2027-02-01', 'ng')]);

  expect(listDayCells(html, 'Tyre pressure')[0]).toBe('✕');
});

it('identifies the inspector of each day', () => {
  const html = renderHtml([
    buildDayInspection('2027-02-01', 'ok'),
    buildDayInspection('2027-02-02', 'ok', { driverName: 'Aya Mori' }),
  ]);

  expect(extractText(html)).toContain('Inspector 1 2 1 Ken Sato 2 Aya Mori');
});

it("lists a defect and its repair on its own vehicle's sheet only", () => {
  const inspections = [
    buildDayInspection('2027-02-01', 'ng'),
    buildDayInspection('2027-02-01', 'ok', { vehicleId: 'other', vehiclePlate: '川崎 130 う 90-12' }),
  ];
  const defect = buildDefect({ state: 'repaired', closeNote: 'Replaced the hose' });

  expect(extractText(renderHtml(inspections, { defects: [defect] }))).toMatch(
    /品川.*Repaired Replaced the hose.*川崎.*No defect was open/,
  );
});

describe('an NG on a day without a shift', () => {
  const inspection = buildDayInspection('2027-02-03', 'ng');
  const occurrence = { ...buildDefect().occurrences[0], inspectionId: inspection.id, note: 'Flat' };
  const records = { shifts: [], defects: [buildDefect({ occurrences: [occurrence] })] };

  it('leaves the day blank', () => {
    expect(listDayCells(renderHtml([inspection], records), 'Tyre pressure')).toEqual(Array(28).fill(''));
  });

  it('is in the defect list, with its date and inspector', () => {
    expect(extractText(renderHtml([inspection], records))).toContain('Flat 3 Feb · Ken Sato');
  });
});

it('keeps the inspection of a shift whose start was corrected to the previous date', () => {
  const inspection = buildDayInspection('2027-02-02', 'ok');
  const shifts = [buildShift({ date: '2027-02-01', inspectionId: inspection.id })];

  expect(listDayCells(renderHtml([inspection], { shifts }), 'Tyre pressure')[1]).toBe('✓');
});

it.each([
  ['closed before', { closedAt: buildTime('23:59', '2027-01-31') }],
  ['opened after', { openedAt: buildTime('00:00', '2027-03-01') }],
])('omits a defect that was %s the month', (_, times) => {
  const html = renderHtml([buildDayInspection('2027-02-01', 'ok')], { defects: [buildDefect(times)] });

  expect(html).toContain('No defect was open');
});

it('gives a month without an inspection a sheet that says so', () => {
  expect(extractText(renderHtml([buildDayInspection('2027-01-31', 'ok')]))).toMatch(
    /Feb 2027.*No inspection was recorded/,
  );
});

it('names the file after its scope, so that the slices of a month differ', () => {
  expect(
    buildMonthlyInspectionSheets([], { ...SCOPE, filterLabels: ['(2/3)'] }, DOCUMENT_OPTIONS).fileName,
  ).toBe('Monthly inspection sheet 2027-02-01 2027-02-28 (2/3).pdf');
});
