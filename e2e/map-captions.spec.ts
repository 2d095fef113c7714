import { expect, test } from '@playwright/test';

import { MAP_PAGE_HTML } from '@/map/generated/map-page';
import type { MapCommand, MapMarker } from '@/map/messages';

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

test('the captions of two adjacent markers take different sides', async ({ page }) => {
  const commands: MapCommand[] = [
    {
      type: 'updateMarkers',
      changedMarkers: [buildMarker('Ken Sato', 139.74), buildMarker('Aya Mori', 139.742)],
      removedIds: [],
    },
    { type: 'fitContent' },
  ];
  await page.evaluate('window.ReactNativeWebView = { postMessage() {} }');
  await page.setContent(MAP_PAGE_HTML);

  for (const command of commands) {
    await page.evaluate(
      (data) => window.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify(command),
    );
  }

  await expect(page.locator('[data-side=bottom]')).toHaveCount(1);
  await expect(page.locator('[data-side=top]')).toHaveCount(1);
});
