import { randomUUID } from 'node:crypto';

import { correctShift } from '@/commands/correct-shift';
import { deleteEvent, editEventNote, resumeWork, saveStopDetails } from '@/commands/edit-event';
import { closeShiftManually, saveOdometer } from '@/commands/edit-shift';
import { recordEvent } from '@/commands/record-event';
import { savePostRollCall } from '@/commands/save-roll-call';
import { listEvents } from '@/database/events';
import { findLatestShift } from '@/database/shifts';
import type { EventChange } from '@/domain/correction';
import type { RollCallAnswers } from '@/domain/roll-call';
import type { ShiftEventType } from '@/domain/shift-event';
import { addMs, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { buildRollCallAnswers } from '@testing/factories';
import { SAMPLE_PHOTO_URI } from '@testing/fake-components';

import { driveMinutes, inspectVehicle, takePreRollCall, tapStartWork } from '../support/driver-actions';
import type { Phone } from '../support/phone';

/** Generated for every action, which reads the values that it needs. */
export interface ActionInput {
  text: string;
  quantity: number;
  /** Selects an event of the latest shift, modulo its event count. */
  eventIndex: number;
  eventType: ShiftEventType;
  secondsAgo: number;
  answers: Partial<RollCallAnswers>;
}

export type ActionName = keyof typeof ACTIONS;

function getShiftId(phone: Phone) {
  return findLatestShift(phone.db)?.id ?? '';
}

function selectEventId(phone: Phone, eventIndex: number) {
  const events = listEvents(phone.db, getShiftId(phone));
  return events[eventIndex % events.length]?.id ?? '';
}

function getPastTime(phone: Phone, secondsAgo: number) {
  return addMs(phone.platform.clock.now(), -secondsAgo * SECOND_MS);
}

function buildAddition(type: ShiftEventType, at: string): EventChange {
  return {
    kind: 'addEvent',
    id: randomUUID(),
    eventId: randomUUID(),
    type,
    at,
    note: null,
    fuelLitres: null,
  };
}

function applyCorrection(phone: Phone, reason: string, ...changes: EventChange[]) {
  correctShift(phone.services, getShiftId(phone), { reason, changes });
}

/** What a driver can do. A command can refuse its input, which is part of the simulation. */
export const ACTIONS = {
  takePreRollCall: (phone, { answers }) => takePreRollCall(phone, answers),
  inspectOk: (phone) => inspectVehicle(phone),
  inspectNgWithPhoto: (phone, { text }) => {
    const photoFileName = `${randomUUID()}.jpg`;
    phone.platform.photoStore.store.setState({ [photoFileName]: SAMPLE_PHOTO_URI });
    inspectVehicle(phone, { result: 'ng', note: text, photoFileName });
  },
  startWork: (phone, { quantity }) => tapStartWork(phone, quantity),
  drive: (phone) => driveMinutes(phone, 2),
  waitTwentyMinutes: (phone) => phone.platform.clock.advanceTime(20 * MINUTE_MS),
  tapEvent: (phone, { eventType }) => recordEvent(phone.services, eventType),
  startBreak: (phone) => recordEvent(phone.services, 'breakStart'),
  endBreak: (phone) => recordEvent(phone.services, 'breakEnd'),
  recordRefuel: (phone, { quantity }) => recordEvent(phone.services, 'refuel', { fuelLitres: quantity }),
  recordIncident: (phone, { text }) => recordEvent(phone.services, 'incident', { note: text }),
  editNote: (phone, { eventIndex, text }) =>
    editEventNote(phone.services, selectEventId(phone, eventIndex), text),
  deleteEvent: (phone, { eventIndex, text }) =>
    deleteEvent(phone.services, selectEventId(phone, eventIndex), text),
  arriveWithDetails: (phone, { text, quantity, secondsAgo }) => {
    const arrival = recordEvent(phone.services, 'arriveLoad');
    const details = {
      customer: text,
      cargo: text,
      weightKg: quantity,
      appointedAt: getPastTime(phone, secondsAgo),
    };
    if (arrival) saveStopDetails(phone.services, arrival.id, details);
  },
  editOdometer: (phone, { quantity }) =>
    saveOdometer(phone.services, getShiftId(phone), { startOdometerKm: quantity }),
  addMissedEventWithLocation: (phone, { eventType, secondsAgo, text }) => {
    const addition = buildAddition(eventType, getPastTime(phone, secondsAgo));
    applyCorrection(phone, text, addition);
    applyCorrection(phone, text, {
      kind: 'location',
      id: randomUUID(),
      eventId: addition.eventId,
      address: text,
    });
  },
  addMissedBreak: (phone, { secondsAgo, text }) => {
    const breakStart = buildAddition('breakStart', getPastTime(phone, secondsAgo + 30));
    applyCorrection(phone, text, breakStart, buildAddition('breakEnd', getPastTime(phone, secondsAgo)));
  },
  correctTime: (phone, { eventIndex, secondsAgo, text }) => {
    const eventId = selectEventId(phone, eventIndex);
    applyCorrection(phone, text, {
      kind: 'time',
      id: randomUUID(),
      eventId,
      at: getPastTime(phone, secondsAgo),
    });
  },
  endWork: (phone) => recordEvent(phone.services, 'end'),
  endAndResumeWork: (phone, { text }) => {
    recordEvent(phone.services, 'end');
    resumeWork(phone.services, text);
  },
  takePostRollCall: (phone, { answers, quantity }) =>
    savePostRollCall(phone.services, { answers: buildRollCallAnswers(answers), endOdometerKm: quantity }),
  closeManually: (phone, { text }) =>
    closeShiftManually(phone.services, getShiftId(phone), { endedAt: getPastTime(phone, 1), reason: text }),
} satisfies Record<string, (phone: Phone, input: ActionInput) => unknown>;
