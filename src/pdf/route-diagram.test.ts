import range from 'lodash/range';

import { listWaypoints } from '@/domain/waypoints';
import { buildEvent, buildTrackPoint } from '@testing/factories';

import { renderRouteDiagram } from './route-diagram';

const EMPTY_ROUTE = { points: [], distanceKm: 0, hasGap: false };

it('simplifies a straight northward track to its two ends, with north up', () => {
  const points = range(6000).map((index) => buildTrackPoint({ lat: 35 + index / 10_000 }));

  expect(renderRouteDiagram({ ...EMPTY_ROUTE, points }, [])?.source).toContain('points="88,94 88,16"');
});

it('separates markers that share a location', () => {
  const depot = { lat: 35.58, lon: 139.74 };
  const waypoints = listWaypoints([buildEvent('start', '06:00', depot), buildEvent('end', '17:00', depot)]);

  const markerTags = renderRouteDiagram(EMPTY_ROUTE, waypoints)?.source.match(/<g class="marker".*?>/g);

  expect(new Set(markerTags).size).toBe(2);
});

it('draws nothing without coordinates', () => {
  expect(renderRouteDiagram(EMPTY_ROUTE, [])).toBeNull();
});
