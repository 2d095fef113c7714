import { computeHaversineM } from '@/domain/geo';

import { interpolateRoute } from './gps-simulation';

const START = { lat: 35.58, lon: 139.74 };
const END_111_M_NORTH = { lat: 35.581, lon: 139.74 };

it('splits a segment into equal steps of at most 50 m', () => {
  const distancesM = interpolateRoute([START, END_111_M_NORTH]).map((position) =>
    computeHaversineM(START, position),
  );

  expect(distancesM.map(Math.round)).toEqual([0, 37, 74, 111]);
});

it('drops a repeated vertex', () => {
  expect(interpolateRoute([START, START])).toEqual([START]);
});
