import { buildEvent } from '@testing/factories';

import { suggestNextEventType } from './event-suggestion';

describe('suggestNextEventType', () => {
  it.each([
    [['start'], 'arriveLoad'],
    [['start', 'arriveLoad', 'loadStart'], 'loadDone'],
    [['start', 'departLoad'], 'arriveDelivery'],
    [['start', 'arriveDelivery', 'breakStart'], 'breakEnd'],
    [['start', 'arriveDelivery', 'breakStart', 'breakEnd'], 'deliveryDone'],
    [['start', 'deliveryDone', 'refuel'], 'departDelivery'],
  ] as const)('after %j suggests %s', (types, expected) => {
    expect(suggestNextEventType(types.map((type) => buildEvent(type, '06:00')))).toBe(expected);
  });
});
