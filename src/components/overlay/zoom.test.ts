import { clampOffset, INITIAL_ZOOM, scaleZoom } from './zoom';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };
const LANDSCAPE_RATIO = 4 / 3;

it('keeps the focal point in position while scaling', () => {
  const rightEdge = { ...CENTER, x: 400 };

  expect(scaleZoom(INITIAL_ZOOM, 2, rightEdge, VIEWPORT)).toEqual({ scale: 2, x: -200, y: 0 });
});

it.each([
  [0.5, 1],
  [10, 4],
])('limits a factor of %d to the scale %d', (factor, expectedScale) => {
  expect(scaleZoom(INITIAL_ZOOM, factor, CENTER, VIEWPORT).scale).toBe(expectedScale);
});

it("stops the image's edge at the viewport's edge", () => {
  expect(clampOffset({ scale: 2, x: 900, y: 0 }, LANDSCAPE_RATIO, VIEWPORT).x).toBe(200);
});

it('centres the image on an axis that it does not cover', () => {
  expect(clampOffset({ scale: 2, x: 0, y: 900 }, LANDSCAPE_RATIO, VIEWPORT).y).toBe(0);
});
