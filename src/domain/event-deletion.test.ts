import { buildCaseEvents, readRuleCases } from '@testing/rule-cases';

import { listEventIdsToDelete } from './event-deletion';

describe('listEventIdsToDelete', () => {
  it.each(readRuleCases('event_deletion'))('$name', ({ state, events, eventIndex, expectedIndexes }) => {
    const eventIds = listEventIdsToDelete({ state }, buildCaseEvents(events), String(eventIndex));

    expect(eventIds).toEqual(expectedIndexes.map(String));
  });
});
