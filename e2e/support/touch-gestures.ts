import type { Locator, Page } from '@playwright/test';
import assert from 'node:assert';

interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 10;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  assert(box);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Moves one finger along each of `paths` at the same time. Playwright's own touchscreen can only tap. */
export async function dragFingers(page: Page, ...paths: { start: Point; offset: Point }[]) {
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= MOVE_STEP_COUNT; stepIndex++) {
    const fraction = stepIndex / MOVE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(({ start, offset }) => ({
        x: start.x + offset.x * fraction,
        y: start.y + offset.y * fraction,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
