import { readRuleCases } from '@testing/rule-cases';

import { listDuties } from './duty-span';

describe('listDuties', () => {
  it.each(readRuleCases('duty_span'))('$name', ({ shifts, expected }) => {
    expect(listDuties(shifts)).toMatchObject(expected);
  });
});
