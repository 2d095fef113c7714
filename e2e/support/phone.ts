import type { Page } from '@playwright/test';
import assert from 'node:assert';

import type { Coordinates } from '@/domain/geo';
import type { LocationAccess } from '@/platform/location';

import type { Account } from './accounts';

/** One simulated phone: the app in `page`, and the controls of dev/preview/preview-handle.ts. */
export class Phone {
  constructor(readonly page: Page) {}

  async launchApp({ panel }: { panel: 'on' | 'off' } = { panel: 'off' }) {
    await this.page.goto(`/?panel=${panel}&apiUrl=${process.env.API_URL}`);
    await this.page.waitForFunction(() => window.preview !== undefined);
  }

  async restartApp() {
    await this.page.evaluate(() => window.preview.waitForStorage());
    await this.launchApp();
  }

  /** Signs in without the form, and waits for the first download. */
  async signIn({ email, password }: Account) {
    await this.page.evaluate((credentials) => window.preview.services.session.signIn(credentials), {
      email,
      password,
    });
    await this.synchronize();
  }

  /** Uploads the queue and downloads changes, as pull to refresh does. */
  async synchronize() {
    await this.page.evaluate(() => window.preview.services.sync.synchronize());
  }

  /** Switches to another app and back. */
  reopenApp() {
    return this.page.evaluate(() => window.preview.platform.lifecycle.reopenApp());
  }

  setOnline(isOnline: boolean) {
    return this.page.evaluate((value) => window.preview.platform.connectivity.setOnline(value), isOnline);
  }

  getTime() {
    return this.page.evaluate(() => window.preview.platform.clock.now());
  }

  /** Moves this phone's clock only; the server's keeps the real time. */
  advanceTime(durationMs: number) {
    return this.page.evaluate((value) => window.preview.platform.clock.advanceTime(value), durationMs);
  }

  setLocationAccess(access: LocationAccess, promptAnswer?: LocationAccess) {
    return this.page.evaluate((values) => window.preview.setLocationAccess(...values), [
      access,
      promptAnswer,
    ] as const);
  }

  /** Drives at about 45 km/h, which advances the clock. */
  driveRoute(vertices: Coordinates[]) {
    return this.page.evaluate((value) => window.preview.driveRoute(value), vertices);
  }

  listNotifications() {
    return this.page.evaluate(() => window.preview.platform.notifications.listNotifications());
  }

  /** Waits for the share sheet, closes it, and returns what it offered. */
  readShareSheet() {
    return this.readSystemDialog('Share sheet', () => window.preview.platform.shareSheet.getSharedItem());
  }

  /** Waits for the print dialog, closes it, and returns its document. */
  readPrintDialog() {
    return this.readSystemDialog('Print dialog', () => window.preview.platform.printer.getPrintedDocument());
  }

  /** Leaves the requests whose path starts with `pathPrefix` unanswered, for a loading state. */
  async stallRequests(pathPrefix: string) {
    await this.page.route(matchApiPath(pathPrefix), () => undefined);
  }

  /** Answers the requests whose path starts with `pathPrefix` with a 503, for an error state. */
  async failRequests(pathPrefix: string) {
    await this.page.route(matchApiPath(pathPrefix), (route) => route.fulfill({ status: 503 }));
  }

  restoreRequests() {
    return this.page.unrouteAll();
  }

  private async readSystemDialog<Content>(name: string, getContent: () => Content | null) {
    const dialog = this.page.getByRole('dialog', { name });
    await dialog.waitFor();
    const content = await this.page.evaluate(getContent);
    assert(content);
    await dialog.getByRole('button', { name: 'Close' }).click();
    return content;
  }
}

function matchApiPath(pathPrefix: string) {
  return (url: URL) => url.href.startsWith(`${process.env.API_URL}${pathPrefix}`);
}
