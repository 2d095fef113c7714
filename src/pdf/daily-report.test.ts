import type { Report } from '@/domain/report';
import { DOCUMENT_OPTIONS, extractText } from '@testing/documents';
import {
  buildCompany,
  buildEvent,
  buildInspection,
  buildInspectionResult,
  buildReport,
  buildRollCall,
  buildShift,
  buildTime,
  TEST_DATE,
} from '@testing/factories';
import { buildManuallyClosedShift, buildTimeCorrection, CONFIRMATION } from '@testing/report-factories';

import { buildDailyReport, renderDailyReportSheet } from './daily-report';
import { buildDailyReportBatch } from './daily-report-batch';

function buildContent(overrides: Partial<Report> = {}) {
  return { report: buildReport(overrides), photos: {}, isSynced: true };
}

function renderText(overrides: Partial<Report>, company = buildCompany()) {
  return extractText(buildDailyReport(buildContent(overrides), { ...DOCUMENT_OPTIONS, company }).html);
}

describe('header', () => {
  it('has the times, distance, driving minutes and break minutes', () => {
    const text = renderText({
      shift: buildShift({ distanceKm: 212.74, breakMinutes: 60 }),
      events: [
        buildEvent('breakStart', '12:00'),
        buildEvent('breakEnd', '13:00'),
        buildEvent('end', '17:00'),
      ],
    });

    expect(text).toContain('22 Jan 06:00 22 Jan 17:00 212.7 km 600 min 60 min');
  });

  it('has the odometer readings and the fuel', () => {
    const text = renderText({
      shift: buildShift({ startOdometerKm: 128_400, endOdometerKm: 128_615 }),
      events: [buildEvent('refuel', '12:00', { fuelLitres: 85.5 })],
    });

    expect(text).toContain('128,400 km 128,615 km 215 km 85.5 L');
  });

  it("is in the company's language", () => {
    expect(renderText({}, buildCompany({ language: 'ja' }))).toContain('運転日報 2027年1月22日(金)');
  });

  it("keeps the shift's time zone after the company's has changed", () => {
    expect(renderText({}, buildCompany({ timeZone: 'Europe/Vaduz' }))).toContain('06:00 Start work');
  });

  it('marks a report that is not yet synced', () => {
    expect(buildDailyReport({ ...buildContent(), isSynced: false }, DOCUMENT_OPTIONS).html).toContain(
      'not yet synced',
    );
  });

  it('marks an incomplete route', () => {
    expect(renderText({ shift: buildShift({ routeIncomplete: true }) })).toContain('route incomplete');
  });

  it('leaves the approval boxes empty without a confirmation', () => {
    expect(renderText({})).toContain('Operations manager Driver');
  });

  it('names the manager who confirmed a roll-call', () => {
    const rollCall = buildRollCall({ confirmation: CONFIRMATION });

    const text = renderText({ shift: buildShift({ preRollCallId: rollCall.id }), rollCalls: [rollCall] });

    expect(text).toContain('Operations manager Mika Tanaka 22 Jan 18:00');
  });
});

describe('chart', () => {
  it('continues past midnight for a night shift', () => {
    const text = renderText({
      shift: buildShift({ startedAt: buildTime('21:10') }),
      events: [buildEvent('end', '06:25', { at: buildTime('06:25', '2027-01-23') })],
    });

    expect(text).toMatch(/22 Jan 21 22 23 0 1 .* Travel 9:15/);
  });

  it('gets a second chart after 24 hours', () => {
    const text = renderText({
      events: [buildEvent('end', '08:00', { at: buildTime('08:00', '2027-01-23') })],
    });

    expect(text.match(/Travel \S+/g)).toEqual(['Travel 24:00', 'Travel 2:00']);
  });
});

describe('records', () => {
  it('omits a deleted event and its corrections', () => {
    const event = buildEvent('arriveDelivery', '07:00', { deleted: true, deleteReason: 'Wrong button' });

    expect(renderText({ events: [event], corrections: [buildTimeCorrection(event, '07:20')] })).not.toContain(
      'Arrive delivery',
    );
  });

  it('marks a corrected event and keeps its original time', () => {
    const event = buildEvent('arriveLoad', '07:00');

    const text = renderText({ events: [event], corrections: [buildTimeCorrection(event, '07:20')] });

    expect(text).toContain('07:00 Arrive loading no location Time corrected');
    expect(text).toContain('Arrive loading: 07:20 → 07:00 Tapped late Mika Tanaka');
  });

  it.each([
    ['08:29', false],
    ['08:30', true],
  ])('with arrival at 08:00 and loading from %s, marking the wait is %s', (time, isMarked) => {
    const events = [buildEvent('arriveLoad', '08:00'), buildEvent('loadStart', time)];

    expect(buildDailyReport(buildContent({ events }), DOCUMENT_OPTIONS).html.includes('class="alert"')).toBe(
      isMarked,
    );
  });

  it('shows the post-duty roll-call of a manual close as not performed', () => {
    expect(renderText({ shift: buildManuallyClosedShift() })).toContain('Post-duty roll-call Not performed');
  });

  it('lists NG items before the others', () => {
    const results = [
      buildInspectionResult({ label: 'Wipers' }),
      buildInspectionResult({ label: 'Brakes', result: 'ng', note: 'Soft pedal' }),
    ];

    expect(renderText({ inspection: buildInspection({ results }) })).toMatch(
      /Brakes ✕ NG Soft pedal.*Wipers ✓/,
    );
  });

  it('prints markup in a name or a note as text', () => {
    const text = renderText({
      shift: buildShift({ driverName: '<img src=x onerror=alert(1)>' }),
      events: [buildEvent('start', '06:00', { note: '</script>' })],
    });

    expect(text).toMatch(/<img src=x onerror=alert\(1\)>.*<\/script>/);
  });
});

it('names the file after the date and the driver', () => {
  expect(buildDailyReport(buildContent(), DOCUMENT_OPTIONS).fileName).toBe(
    'Daily report 2027-01-22 Ken Sato.pdf',
  );
});

it('totals the unrounded distances in the index of a batch', () => {
  const content = buildContent({ shift: buildShift({ distanceKm: 10.04, breakMinutes: 30 }) });
  const report = { shift: content.report.shift, sheet: renderDailyReportSheet(content, DOCUMENT_OPTIONS) };
  const scope = { startDate: TEST_DATE, endDate: TEST_DATE, filterLabels: [] };

  expect(extractText(buildDailyReportBatch([report, report], scope, DOCUMENT_OPTIONS).html)).toContain(
    '2 20.1 km 60 min',
  );
});
