import uniq from 'lodash/uniq';

import { listShiftStops } from '@/domain/activities';
import type { Report } from '@/domain/report';
import { mapLegDistancesKm } from '@/domain/report-figures';
import type { Route } from '@/domain/route';
import { listActiveEvents, type ShiftEvent } from '@/domain/shift-event';
import { isLongWait, LONG_WAIT_MINUTES, type Stop } from '@/domain/stops';
import type { Timestamp } from '@/domain/time';
import { mapWaypointSymbols } from '@/domain/waypoints';
import {
  describeCargo,
  describeCorrection,
  describeEventLocation,
  formatQuantity,
} from '@/i18n/describe-records';

import type { DocumentContext } from './document-context';
import { html, type Html, type HtmlNode } from './html';
import { type Column, MISSING_VALUE, renderAlert, renderBadge, renderLines, renderTable } from './tables';

function renderEventNotes(event: ShiftEvent, { corrections }: Report, { t }: DocumentContext): Html {
  const correctionKinds = uniq(
    corrections.filter(({ eventId }) => eventId === event.id).map(({ kind }) => kind),
  );
  const notes = [formatQuantity(event.fuelLitres, 'L'), event.note].filter(Boolean).join(' · ');
  return html`${correctionKinds.map((kind) => [renderBadge(t(`correctionMark.${kind}`)), ' '])}<span
      class="multiline"
      >${notes}</span
    >`;
}

export function renderEventTable(report: Report, route: Route, context: DocumentContext): Html[] {
  const { t, formatter, company } = context;
  const symbols = mapWaypointSymbols(report.events);
  const legDistancesKm = mapLegDistancesKm(report, route);

  function renderType({ type }: ShiftEvent): HtmlNode {
    const label = t(`records:eventType.${type}`);
    return type === 'incident' ? renderAlert(label) : label;
  }

  function renderLegDistance({ id }: ShiftEvent): HtmlNode {
    const distanceKm = legDistancesKm.get(id);
    return distanceKm !== undefined && formatter.formatDistance(distanceKm);
  }

  return renderTable({
    title: t('events.title'),
    rows: listActiveEvents(report.events),
    columns: [
      {
        header: t('waypoint'),
        widthPercent: 5,
        align: 'center',
        renderCell: ({ id }) => html`<b>${symbols.get(id)}</b>`,
      },
      {
        header: t('time'),
        widthPercent: 8,
        align: 'center',
        renderCell: ({ at }) => formatter.formatShiftTime(report.shift.startedAt, at),
      },
      { header: t('events.type'), widthPercent: 13, renderCell: renderType },
      { header: t('events.location'), renderCell: (event) => describeEventLocation(event, company.language) },
      { header: t('events.leg'), widthPercent: 9, align: 'right', renderCell: renderLegDistance },
      { header: t('notes'), renderCell: (event) => renderEventNotes(event, report, context) },
    ],
  });
}

export function renderStopTable(
  { shift, events }: Report,
  { t, formatter, exportedAt }: DocumentContext,
): Html[] {
  const stops = listShiftStops(shift, events, exportedAt);

  function buildTimeColumn(
    header: string,
    getTime: (stop: Stop) => Timestamp | null | undefined,
  ): Column<Stop> {
    const renderCell = (stop: Stop): string => {
      const at = getTime(stop);
      return at ? formatter.formatShiftTime(shift.startedAt, at) : MISSING_VALUE;
    };
    return { header, widthPercent: 7.6, align: 'center', renderCell };
  }

  function formatMinutes(minutes: number | null): string {
    return minutes === null ? MISSING_VALUE : t('minutes', { minutes });
  }

  function renderWaiting({ waitingMinutes }: Stop): HtmlNode {
    return isLongWait(waitingMinutes)
      ? renderAlert(formatMinutes(waitingMinutes))
      : formatMinutes(waitingMinutes);
  }

  const durationColumn = { widthPercent: 7.6, align: 'right' } as const;
  return renderTable({
    title: t('stops.title'),
    rows: stops,
    legend: t('stops.legend', { minutes: LONG_WAIT_MINUTES }),
    columns: [
      {
        header: t('waypoint'),
        widthPercent: 5,
        align: 'center',
        renderCell: (stop) => html`<b>${stops.indexOf(stop) + 1}</b>`,
      },
      {
        header: t('stops.kind'),
        widthPercent: 8,
        align: 'center',
        renderCell: ({ kind }) => t(`records:stopKind.${kind}`),
      },
      {
        header: t('stops.customerAndCargo'),
        renderCell: ({ arrival }) => renderLines([arrival.customer, describeCargo(arrival)]),
      },
      buildTimeColumn(t('stops.arrival'), ({ arrival }) => arrival.at),
      buildTimeColumn(t('stops.appointment'), ({ arrival }) => arrival.appointedAt),
      buildTimeColumn(t('stops.handlingStart'), ({ handlingStart }) => handlingStart?.at),
      buildTimeColumn(t('stops.handlingEnd'), ({ handlingEnd }) => handlingEnd?.at),
      buildTimeColumn(t('stops.departure'), ({ departure }) => departure?.at),
      { ...durationColumn, header: t('records:stopField.waiting'), renderCell: renderWaiting },
      {
        ...durationColumn,
        header: t('records:stopField.handling'),
        renderCell: ({ handlingMinutes }) => formatMinutes(handlingMinutes),
      },
      {
        ...durationColumn,
        header: t('records:stopField.stopTime'),
        renderCell: ({ stopMinutes }) => formatMinutes(stopMinutes),
      },
    ],
  });
}

/** Omits the corrections of deleted events, as the event table omits those events. */
export function renderCorrectionTable(report: Report, { t, formatter, company }: DocumentContext): Html[] {
  const activeEventIds = new Set(listActiveEvents(report.events).map(({ id }) => id));
  return renderTable({
    title: t('corrections.title'),
    rows: report.corrections.filter(({ eventId }) => activeEventIds.has(eventId)),
    columns: [
      {
        header: t('corrections.change'),
        renderCell: (correction) => describeCorrection(correction, report, company.language),
      },
      { header: t('corrections.reason'), renderCell: ({ reason }) => renderLines([reason]) },
      {
        header: t('corrections.author'),
        widthPercent: 15,
        renderCell: ({ correctedByName }) => correctedByName,
      },
      {
        header: t('corrections.time'),
        widthPercent: 13,
        align: 'center',
        renderCell: ({ correctedAt }) => formatter.formatDateTime(correctedAt),
      },
    ],
  });
}
