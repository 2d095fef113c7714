import { buildRollCallAnswers } from '@testing/factories';

import { formatAlcoholReading, listRollCallFlags } from './roll-call';

describe('listRollCallFlags', () => {
  it.each([
    [{}, []],
    [{ alcoholMgL: 0.01 }, ['alcohol']],
    [{ health: 'unwell' as const }, ['unwell']],
    [{ sleepOk: false }, ['insufficientSleep']],
    [{ detectorUsed: false }, ['noDetector']],
  ])('for %j returns %j', (answers, expected) => {
    expect(listRollCallFlags(buildRollCallAnswers(answers))).toEqual(expected);
  });
});

describe('formatAlcoholReading', () => {
  it.each([
    [0, '0.00'],
    [0.1, '0.10'],
    [0.004, '0.004'],
    [0.0001, '0.001'],
  ])('formats %d as %s', (alcoholMgL, expected) => {
    expect(formatAlcoholReading(alcoholMgL)).toBe(expected);
  });
});
