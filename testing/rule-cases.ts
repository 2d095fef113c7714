import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ShiftEvent } from '@/domain/shift-event';

import { buildEvent } from './factories';

/** Reads the cases of a rule that both the app and the server implement. pytest reads the same file. */
export function readRuleCases(ruleName: string): ReturnType<typeof JSON.parse>[] {
  return JSON.parse(readFileSync(path.join(__dirname, '../server/tests/cases', `${ruleName}.json`), 'utf8'));
}

/** Each event's id is its index in `caseEvents`. */
export function buildCaseEvents(caseEvents: Pick<ShiftEvent, 'type' | 'at'>[]) {
  return caseEvents.map((fields, index) =>
    buildEvent(fields.type, '00:00', { id: String(index), ...fields }),
  );
}
