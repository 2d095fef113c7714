import omit from 'lodash/omit';

import { readRuleCases } from '@testing/rule-cases';

import { listDuties } from './duty-span';

// Only the server's audit check computes these.
const SERVER_FIELDS = ['dailySpanMinutes', 'restBeforeMinutes'];

describe('listDuties', () => {
  it.each(readRuleCases('duty_span'))('$name', ({ shifts, expected }) => {
    expect(listDuties(shifts)).toMatchObject(expected.map((duty) => omit(duty, SERVER_FIELDS)));
  });
});
