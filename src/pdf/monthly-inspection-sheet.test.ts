import type { Defect, Inspection, InspectionOutcome } from '@/domain/inspection';
import { DOCUMENT_OPTIONS, extractText } from '@testing/documents';
import { buildDefect, buildInspection, buildInspectionResult, buildTime } from '@testing/factories';

import { buildMonthlyInspectionSheets } from './monthly-inspection-sheet';

function buildDayInspection(date: string, result: InspectionOutcome, overrides: Partial<Inspection> = {}) {
  return buildInspection({
    date,
    at: buildTime('06:00', date),
    results: [buildInspectionResult({ itemId: 'item', result })],
    ...overrides,
  });
}

function renderHtml(inspections: Inspection[], defects: Defect[] = []) {
  return buildMonthlyInspectionSheets({ month: '2027-02', inspections, defects }, DOCUMENT_OPTIONS).html;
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

  expect(extractText(renderHtml(inspections, [defect]))).toMatch(
    /品川.*Repaired Replaced the hose.*川崎.*No defect was open/,
  );
});
