import { expect, type Page, test } from '@playwright/test';

import { MAP_PAGE_HTML } from '@/map/generated/map-page';
import type { MapCommand, MapMarker, MapPageEvent, MapSettings } from '@/map/messages';
import { BASEMAP_COLORS } from '@/theme/basemap-colors';

import { getCenter } from './support/touch-gestures';

function buildMarker(title: string, lon: number): MapMarker {
  return {
    id: title,
    lat: 35.58,
    lon,
    tone: 'success',
    symbol: 'AB',
    caption: { title, subtitle: 'On duty · 09:41' },
  };
}

/** Returns the events that the page posts from now on. */
async function loadMapPage(page: Page) {
  const pageEvents: MapPageEvent[] = [];
  await page.exposeFunction('recordPageEvent', (json: string) => pageEvents.push(JSON.parse(json)));
  await page.evaluate('window.ReactNativeWebView = { postMessage: recordPageEvent }');
  await page.setContent(MAP_PAGE_HTML);
  return pageEvents;
}

async function sendCommand(page: Page, command: MapCommand) {
  await page.evaluate(
    (data) => window.dispatchEvent(new MessageEvent('message', { data })),
    JSON.stringify(command),
  );
}

async function showMarkers(page: Page, changedMarkers: MapMarker[]) {
  await sendCommand(page, { type: 'updateMarkers', changedMarkers, removedIds: [] });
  await sendCommand(page, { type: 'fitContent' });
}

test('the captions of two adjacent markers take different sides', async ({ page }) => {
  await loadMapPage(page);

  await showMarkers(page, [buildMarker('Ken Sato', 139.74), buildMarker('Aya Mori', 139.742)]);

  await expect(page.locator('[data-side=bottom]')).toHaveCount(1);
  await expect(page.locator('[data-side=top]')).toHaveCount(1);
});

test('a marker between two close neighbours keeps its caption', async ({ page }) => {
  const middleMarker = buildMarker('Emi Kobayashi', 139.74);
  await loadMapPage(page);
  await showMarkers(page, [
    buildMarker('Aya Mori', 139.7375),
    buildMarker('Daiki Kato', 139.7425),
    middleMarker,
  ]);

  await sendCommand(page, { type: 'focusPosition', position: middleMarker });

  await expect(page.locator('.marker-caption[data-side]:not([data-side=none])')).toHaveCount(3);
});

test("a caption avoids the corner of the app's fit button", async ({ page }) => {
  const marker = buildMarker('Ken Sato', 139.74);
  await page.setViewportSize({ width: 160, height: 60 });
  await loadMapPage(page);
  await sendCommand(page, { type: 'updateMarkers', changedMarkers: [marker], removedIds: [] });

  await sendCommand(page, { type: 'focusPosition', position: marker });

  await expect(page.locator('.marker-caption')).toHaveAttribute('data-side', 'left');
});

test('with reduced motion, the map centres a position without an animation', async ({ page }) => {
  const marker = buildMarker('Ken Sato', 139.74);
  await loadMapPage(page);
  await showMarkers(page, [marker, buildMarker('Aya Mori', 139.744)]);

  await sendCommand(page, { type: 'focusPosition', position: marker });

  expect(await getCenter(page.getByRole('button', { name: 'Ken Sato' }))).toEqual({ x: 195, y: 422 });
});

test('truncated tile metadata counts as no basemap', async ({ page }) => {
  const tilesUrl = `${process.env.API_URL}/tiles`;
  await page.route(`${tilesUrl}/metadata`, (route) => route.fulfill({ body: '{"maxZo' }));
  const pageEvents = await loadMapPage(page);
  const settings = { tilesUrl, basemapColors: BASEMAP_COLORS.light, overlayColors: {} } as MapSettings;
  await sendCommand(page, { type: 'configure', settings });

  await showMarkers(page, [buildMarker('Ken Sato', 139.74)]);

  await expect
    .poll(() => pageEvents)
    .toContainEqual({ type: 'basemapChange', basemap: { hasTiles: false, attribution: null } });
});
