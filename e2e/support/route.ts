import type { Coordinates } from '@/domain/geo';

import demo from '../../dev/demo.json';

const KM_PER_DEGREE = 111.195;
const VERTEX_SPACING_KM = 0.1;

/** Where every phone starts. The server's geocoder resolves it to `DEPOT.address`. */
export const DEPOT = demo.depot;

/** Returns a circle through the depot. Its length follows from geometry, not from the app's distance function. */
export function generateRoundTrip(distanceKm: number): Coordinates[] {
  const radiusDegrees = distanceKm / (2 * Math.PI) / KM_PER_DEGREE;
  const segmentCount = Math.ceil(distanceKm / VERTEX_SPACING_KM);
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / segmentCount;
    return {
      lat: DEPOT.lat + radiusDegrees * Math.sin(angle),
      lon: DEPOT.lon + (radiusDegrees * (Math.cos(angle) - 1)) / Math.cos((DEPOT.lat * Math.PI) / 180),
    };
  });
}
