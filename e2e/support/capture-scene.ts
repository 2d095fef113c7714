import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

import type { Language } from '@/domain/company';

import type { Phone } from './phone';

interface Variant {
  language: Language | 'system';
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
}

interface SceneOptions {
  /** axe rules that a third-party component violates in a browser only. */
  ignoredRuleIds?: string[];
  /** The button that shows a dialog or an error. Their text is fixed when shown, so each language presses it. */
  trigger?: Locator;
  /** The button that shows a toast. A toast times out, so each variant presses it. */
  toastTrigger?: Locator;
}

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
const VARIANT_PATTERN = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');
const LARGE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 360, height: 640 };
const INITIAL_VARIANT: Variant = { language: 'system', colorScheme: 'light', viewport: LARGE_VIEWPORT };
const MAX_FRAME_COUNT = 8;
const MESSAGE_TIMEOUT_MS = 30_000;

const VARIANTS = (['en', 'ja'] as const)
  .flatMap((language) =>
    [LARGE_VIEWPORT, SMALL_VIEWPORT].flatMap((viewport) =>
      (['light', 'dark'] as const).map((colorScheme) => ({ language, colorScheme, viewport })),
    ),
  )
  .filter((variant) => VARIANT_PATTERN.test(formatVariant(variant)));

function formatVariant({ language, colorScheme, viewport }: Variant) {
  return `${language}-${colorScheme}-${viewport.width}`;
}

async function applyVariant(page: Page, { language, colorScheme, viewport }: Variant) {
  await page.evaluate((preferences) => window.preview.services.preferences.update(preferences), { language });
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
}

/** An earlier step's toast or notification would cover only the first variants. */
async function waitForMessagesToHide(page: Page) {
  const messages = page.getByRole('status').or(page.getByRole('complementary', { name: 'Notification' }));
  await expect(messages).toHaveCount(0, { timeout: MESSAGE_TIMEOUT_MS });
}

async function waitForMapTiles(page: Page) {
  for (const frame of await page.locator('iframe:visible').all()) {
    await expect(frame.contentFrame().locator('.leaflet-tile:not(.leaflet-tile-loaded)')).toHaveCount(0);
  }
}

/** Repeats until two frames are equal, because a list finishes its layout some frames after a change. */
async function saveStableScreenshot(page: Page, path: string) {
  let previousFrame: Buffer | null = null;
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount++) {
    await waitForMapTiles(page);
    const frame = await page.screenshot({ path, animations: 'disabled' });
    if (previousFrame?.equals(frame)) return;
    previousFrame = frame;
  }
}

async function listSeriousViolations(page: Page, ignoredRuleIds: string[]) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .disableRules(ignoredRuleIds)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
}

/**
 * Saves the current screen as `<variant>/<name>.png` in each language, colour scheme and size, and fails the
 * test on a serious axe violation. Wait for the screen's content first.
 */
export async function captureScene(
  { page }: Phone,
  name: string,
  { ignoredRuleIds = [], trigger, toastTrigger }: SceneOptions = {},
) {
  await page.evaluate(() => document.fonts.ready);
  await waitForMessagesToHide(page);
  const triggerElement = await trigger?.elementHandle();
  const toastTriggerElement = await toastTrigger?.elementHandle();
  for (const [index, variant] of VARIANTS.entries()) {
    const sceneName = `${formatVariant(variant)}/${name}`;
    await applyVariant(page, variant);
    if (variant.language !== VARIANTS[index - 1]?.language) await triggerElement?.dispatchEvent('click');
    if (trigger) await expect(page.locator('button[aria-busy=true]')).toHaveCount(0);
    if (toastTriggerElement) {
      await waitForMessagesToHide(page);
      await toastTriggerElement.dispatchEvent('click');
      await expect(page.getByRole('status')).toBeVisible();
    }
    await saveStableScreenshot(page, `${OUTPUT_DIRECTORY}/${sceneName}.png`);
    // Only the colour scheme changes what axe checks.
    if (variant.language === 'en' && variant.viewport === LARGE_VIEWPORT) {
      expect
        .soft(await listSeriousViolations(page, ignoredRuleIds), `axe violations in ${sceneName}`)
        .toEqual([]);
    }
  }
  await applyVariant(page, INITIAL_VARIANT);
}
