import max from 'lodash/max';
import min from 'lodash/min';
import round from 'lodash/round';
import simplify from 'simplify-js';

import type { Coordinates } from '@/domain/geo';
import type { Route } from '@/domain/route';
import type { Waypoint } from '@/domain/waypoints';

import { html, type Html } from './html';

interface Point {
  x: number;
  y: number;
}

interface Projection {
  project: (coordinates: Coordinates) => Point;
  metresPerUnit: number;
}

// SVG user units, which are close to points on an A4 page.
const WIDTH = 176;
const HEIGHT = 110;
const PADDING = 16;
const INSET = 6;
const MARKER_RADIUS = 4.6;
const MAX_SCALE_BAR_WIDTH = 50;
const SIMPLIFY_TOLERANCE = 0.3;

const METRES_PER_DEGREE = 111_195;
// Keeps GPS drift at one location from filling the diagram.
const MIN_METRES_PER_UNIT = 5;

function measureExtent(values: number[]): { center: number; span: number } {
  const minValue = min(values) ?? 0;
  const maxValue = max(values) ?? 0;
  return { center: (minValue + maxValue) / 2, span: maxValue - minValue };
}

/** An equirectangular projection that fits `locations` into the diagram, with north up. */
function createProjection(locations: Coordinates[]): Projection {
  const latExtent = measureExtent(locations.map(({ lat }) => lat));
  const lonExtent = measureExtent(locations.map(({ lon }) => lon));
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos((latExtent.center * Math.PI) / 180);
  const metresPerUnit = Math.max(
    (lonExtent.span * metresPerLonDegree) / (WIDTH - 2 * PADDING),
    (latExtent.span * METRES_PER_DEGREE) / (HEIGHT - 2 * PADDING),
    MIN_METRES_PER_UNIT,
  );
  return {
    metresPerUnit,
    project: ({ lat, lon }) => ({
      x: WIDTH / 2 + ((lon - lonExtent.center) * metresPerLonDegree) / metresPerUnit,
      y: HEIGHT / 2 - ((lat - latExtent.center) * METRES_PER_DEGREE) / metresPerUnit,
    }),
  };
}

function formatPoint({ x, y }: Point): string {
  return `${round(x, 1)},${round(y, 1)}`;
}

/** The bar is 1, 2 or 5 times a power of ten. */
function renderScaleBar({ metresPerUnit }: Projection): Html {
  const maxLengthM = MAX_SCALE_BAR_WIDTH * metresPerUnit;
  const magnitudeM = 10 ** Math.floor(Math.log10(maxLengthM));
  const lengthM =
    [5 * magnitudeM, 2 * magnitudeM].find((candidateM) => candidateM <= maxLengthM) ?? magnitudeM;
  const width = round(lengthM / metresPerUnit, 1);
  return html`<g transform="translate(${INSET} ${HEIGHT - INSET})">
    <path d="M0 -3V0H${width}V-3" class="major-line" />
    <text x="${width + 3}">${lengthM >= 1000 ? `${lengthM / 1000} km` : `${lengthM} m`}</text>
  </g>`;
}

/** Moves a marker toward the centre until it covers no other, as when work starts and ends at the depot. */
function findFreePosition(position: Point, occupiedPositions: Point[]): Point {
  const stepX = position.x < WIDTH / 2 ? MARKER_RADIUS : -MARKER_RADIUS;
  const candidate = { ...position };
  while (
    occupiedPositions.some(({ x, y }) => Math.hypot(x - candidate.x, y - candidate.y) < 1.9 * MARKER_RADIUS)
  ) {
    candidate.x += stepX;
  }
  return candidate;
}

function renderMarkers(waypoints: Waypoint[], { project }: Projection): Html[] {
  const positions: Point[] = [];
  return waypoints.map((waypoint) => {
    const position = findFreePosition(project(waypoint), positions);
    positions.push(position);
    return html`<g class="marker" transform="translate(${formatPoint(position)})">
      <circle r="${MARKER_RADIUS}" />
      <text y="2.2">${waypoint.symbol}</text>
    </g>`;
  });
}

/** Returns `null` when the shift has no coordinates. */
export function renderRouteDiagram({ points }: Route, waypoints: Waypoint[]): Html | null {
  const locations = [...points, ...waypoints];
  if (locations.length === 0) return null;

  const projection = createProjection(locations);
  const path = simplify(points.map(projection.project), SIMPLIFY_TOLERANCE);
  return html`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" font-size="6">
    <polyline class="track" points="${path.map(formatPoint).join(' ')}" />
    ${renderMarkers(waypoints, projection)} ${renderScaleBar(projection)}
    <g transform="translate(${WIDTH - INSET - 2} ${INSET})">
      <path d="M0 0L3 9L0 7L-3 9Z" />
      <text y="15" text-anchor="middle">N</text>
    </g>
  </svg>`;
}
