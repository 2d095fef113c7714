import { planExportParts, takeSlice } from './export-parts';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

function buildVolume(shiftCountsByDate: Record<string, number>, range = JANUARY) {
  return {
    range,
    vehicleCount: 30,
    days: Object.entries(shiftCountsByDate).map(([date, shiftCount]) => ({ date, shiftCount })),
  };
}

it('keeps 50 daily reports in one part', () => {
  expect(planExportParts('dailyReports', buildVolume({ '2027-01-04': 25, '2027-01-05': 25 }))).toMatchObject([
    { range: JANUARY },
  ]);
});

it('divides 51 daily reports between days, and leaves no date out', () => {
  const parts = planExportParts('dailyReports', buildVolume({ '2027-01-04': 25, '2027-01-12': 26 }));

  expect(parts.map(({ range }) => range)).toEqual([
    { startDate: '2027-01-01', endDate: '2027-01-11' },
    { startDate: '2027-01-12', endDate: '2027-01-31' },
  ]);
});

it('slices a day that exceeds the limit, so that each report is in one part', () => {
  const reportIndexes = Array.from({ length: 101 }, (_, index) => index);

  const slices = planExportParts('dailyReports', buildVolume({ '2027-01-04': 101 })).map((part) =>
    takeSlice(reportIndexes, part),
  );

  expect(slices).toHaveLength(3);
  expect(slices.flat()).toEqual(reportIndexes);
});

it('plans a register for a range without shifts, which can still have blocked starts', () => {
  expect(planExportParts('rollCallRegister', buildVolume({}))).toMatchObject([{ range: JANUARY }]);
});

describe('monthly inspection sheets', () => {
  const range = { startDate: '2026-11-20', endDate: '2027-01-10' };

  it("puts a small fleet's whole months in one part", () => {
    expect(
      planExportParts('monthlyInspection', { ...buildVolume({}, range), vehicleCount: 5 }),
    ).toMatchObject([{ range: { startDate: '2026-11-01', endDate: '2027-01-31' } }]);
  });

  it('gives 30 vehicles a part for each month, also for one without a shift', () => {
    const parts = planExportParts(
      'monthlyInspection',
      buildVolume({ '2026-11-28': 30, '2027-01-04': 30 }, range),
    );

    expect(parts).toMatchObject([
      { range: { startDate: '2026-11-01', endDate: '2026-11-30' } },
      { range: { startDate: '2026-12-01', endDate: '2026-12-31' } },
      { range: JANUARY },
    ]);
  });
});
