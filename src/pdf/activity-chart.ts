import range from 'lodash/range';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

import { type Activities, ACTIVITY_KINDS, listActivities } from '@/domain/activities';
import { getCalendarDate, getStartOfDate } from '@/domain/calendar';
import type { Report } from '@/domain/report';
import { findWorkEnd } from '@/domain/shift-totals';
import {
  addMs,
  clipIntervals,
  DAY_MS,
  getDurationMs,
  getElapsedMs,
  HOUR_MS,
  roundToMinutes,
  type TimeInterval,
  type Timestamp,
} from '@/domain/time';

import type { DocumentContext } from './document-context';
import { html, type Html } from './html';
import { renderBlock } from './tables';

// SVG user units, which are close to points on an A4 page.
const LABEL_WIDTH = 76;
const HOUR_WIDTH = 18;
const HOURS_PER_CHART = 24;
const PLOT_WIDTH = HOUR_WIDTH * HOURS_PER_CHART;
const CHART_WIDTH = LABEL_WIDTH + PLOT_WIDTH + 30;
const ROW_HEIGHT = 9.5;
const CHART_HEIGHT = ROW_HEIGHT * (ACTIVITY_KINDS.length + 1);
const TEXT_BASELINE = 7.2;
const TEXT_INSET = 3;
const BAR_INSET = 2;

/** A chart starts at midnight. When work passes midnight, it starts at the hour in which work started. */
function listChartStartTimes(work: TimeInterval, midnightAt: Timestamp): Timestamp[] {
  if (getElapsedMs(midnightAt, work.endAt) <= DAY_MS) return [midnightAt];

  const firstStartAt = addMs(work.startAt, -(getElapsedMs(midnightAt, work.startAt) % HOUR_MS));
  return range(0, getElapsedMs(firstStartAt, work.endAt), DAY_MS).map((offsetMs) =>
    addMs(firstStartAt, offsetMs),
  );
}

function convertToWidth(durationMs: number): number {
  return round((durationMs / HOUR_MS) * HOUR_WIDTH, 2);
}

function renderHour(hourIndex: number, chartStartAt: Timestamp, { formatter }: DocumentContext): Html {
  const hour = Number.parseInt(formatter.formatTime(addMs(chartStartAt, hourIndex * HOUR_MS)), 10);
  const x = LABEL_WIDTH + hourIndex * HOUR_WIDTH;
  return html`<path d="M${x} 0V${CHART_HEIGHT}" class="${hour === 0 ? 'major-line' : 'minor-line'}" />
    <text x="${x + 1.5}" y="${TEXT_BASELINE}" class="hour">${hour}</text>`;
}

function renderBar(interval: TimeInterval, chartStartAt: Timestamp): Html {
  const x = LABEL_WIDTH + convertToWidth(getElapsedMs(chartStartAt, interval.startAt));
  const width = convertToWidth(getDurationMs(interval));
  return html`<rect x="${x}" y="${BAR_INSET}" width="${width}" height="${ROW_HEIGHT - 2 * BAR_INSET}" />`;
}

function renderChart(activities: Activities, chartStartAt: Timestamp, context: DocumentContext): Html {
  const { t, formatter, company } = context;
  const chartInterval = { startAt: chartStartAt, endAt: addMs(chartStartAt, DAY_MS) };
  const rows = ACTIVITY_KINDS.map((kind, rowIndex) => {
    const intervals = clipIntervals(chartInterval, activities[kind]);
    const total = formatter.formatClockDuration(roundToMinutes(sumBy(intervals, getDurationMs)));
    return html`<g transform="translate(0 ${(rowIndex + 1) * ROW_HEIGHT})">
      <path d="M0 0H${CHART_WIDTH}" class="minor-line" />
      <text x="${TEXT_INSET}" y="${TEXT_BASELINE}">${t(`activity.${kind}`)}</text>
      ${intervals.map((interval) => renderBar(interval, chartStartAt))}
      <text x="${CHART_WIDTH - TEXT_INSET}" y="${TEXT_BASELINE}" text-anchor="end" font-weight="700"
        >${total}</text
      >
    </g>`;
  });

  return html`<svg class="chart frame" viewBox="0 0 ${CHART_WIDTH} ${CHART_HEIGHT}">
    <path d="M0 0H${CHART_WIDTH}V${ROW_HEIGHT}H${LABEL_WIDTH}V${CHART_HEIGHT}H0Z" class="shaded" />
    <text x="${TEXT_INSET}" y="${TEXT_BASELINE}" font-weight="700">
      ${formatter.formatDate(getCalendarDate(chartStartAt, company.timeZone))}
    </text>
    ${range(HOURS_PER_CHART).map((hourIndex) => renderHour(hourIndex, chartStartAt, context))}
    <path d="M${LABEL_WIDTH + PLOT_WIDTH} 0V${CHART_HEIGHT}" class="major-line" />
    <text x="${CHART_WIDTH - TEXT_INSET}" y="${TEXT_BASELINE}" text-anchor="end">${t('total')}</text>
    ${rows}
  </svg>`;
}

/** Renders one chart for each 24 hours of work. */
export function renderActivityCharts({ shift, events }: Report, context: DocumentContext): Html[] {
  const work = { startAt: shift.startedAt, endAt: findWorkEnd(shift, events) ?? context.exportedAt };
  const activities = listActivities(shift, events, context.exportedAt);
  return listChartStartTimes(work, getStartOfDate(shift.date, shift.timeZone)).map((chartStartAt, index) =>
    renderBlock(
      index === 0 ? context.t('activity.title') : null,
      renderChart(activities, chartStartAt, context),
    ),
  );
}
