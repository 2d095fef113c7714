import fc from 'fast-check';

import { STOP_EVENT_TYPES } from '@/domain/stops';

import type { ActionInput, ActionName } from './actions';
import { type DisruptionName, DISRUPTIONS } from './disruptions';
import { NETWORK_FAULTS, type NetworkFault } from '../support/faulty-network';

export interface Step {
  action: ActionName;
  input: ActionInput;
  /** Applied to the phone's next requests, one each. */
  faults: NetworkFault[];
  /** Follows the action. */
  disruption: DisruptionName;
}

export interface WorkingDay {
  startHour: number;
  steps: Step[];
}

const EDIT_ACTIONS: ActionName[] = [
  'editNote',
  'deleteEvent',
  'editOdometer',
  'addMissedEventWithLocation',
  'addMissedBreak',
  'correctTime',
];
const DUTY_ACTIONS: ActionName[] = [
  'waitTwentyMinutes',
  'startBreak',
  'endBreak',
  'recordRefuel',
  'recordIncident',
  'arriveWithDetails',
  'endAndResumeWork',
];

// The prefix keeps a required text from being blank.
const text = fc.string({ unit: 'binary', maxLength: 4 }).map((suffix) => `text ${suffix}`);

const input = fc.record<ActionInput>({
  text,
  quantity: fc.nat(20_000).map((tenths) => tenths / 10),
  eventIndex: fc.nat(20),
  eventType: fc.constantFrom(
    ...Object.values(STOP_EVENT_TYPES.load),
    ...Object.values(STOP_EVENT_TYPES.delivery),
  ),
  secondsAgo: fc.nat(120),
  answers: fc.record({
    health: fc.constantFrom('good', 'unwell'),
    symptoms: text,
    sleepOk: fc.boolean(),
    method: fc.constantFrom(null, 'inPerson', 'phone'),
    instructions: fc.option(text),
    dutyReport: fc.option(text),
    handoverNote: fc.option(text),
  }),
});

const faults = fc.array(fc.constantFrom<NetworkFault>('none', ...NETWORK_FAULTS), { maxLength: 3 });

const disruption = fc.oneof(
  fc.constantFrom<DisruptionName>('waitUntilIdle', 'goOnline'),
  fc.constantFrom(...(Object.keys(DISRUPTIONS) as DisruptionName[])),
);

function generateStep(...actions: ActionName[]) {
  return fc.record<Step>({ action: fc.constantFrom(...actions), input, faults, disruption });
}

const shiftSteps = fc
  .tuple(
    fc.tuple(
      generateStep('takePreRollCall'),
      generateStep('inspectOk', 'inspectNgWithPhoto'),
      generateStep('startWork'),
    ),
    fc.array(
      fc.oneof(
        generateStep('drive', 'tapEvent'),
        generateStep(...DUTY_ACTIONS),
        generateStep(...EDIT_ACTIONS),
      ),
      {
        maxLength: 20,
        size: 'max',
      },
    ),
    fc.oneof(
      {
        weight: 3,
        arbitrary: fc.tuple(
          generateStep('endBreak'),
          generateStep('endWork'),
          generateStep('takePostRollCall'),
        ),
      },
      { weight: 1, arbitrary: fc.tuple(generateStep('closeManually')) },
    ),
    fc.array(generateStep(...EDIT_ACTIONS), { maxLength: 2 }),
  )
  .map((phases) => phases.flat());

export const workingDay = fc.record<WorkingDay>({
  startHour: fc.nat(23),
  steps: fc.array(shiftSteps, { minLength: 1, maxLength: 2 }).map((shifts) => shifts.flat()),
});
