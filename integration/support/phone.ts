import { findLocalReport } from '@/database/reports';
import type { Timestamp } from '@/domain/time';
import type { AppServices } from '@/services/app-services';
import { startBackgroundWork } from '@/services/background-work';
import { createFakePlatform, type FakePlatform } from '@testing/fake-platform';
import { launchServices } from '@testing/services';

import { FaultyNetwork } from './faulty-network';

interface AppProcess {
  services: AppServices;
  kill: () => void;
}

const PROCESS_RESOURCES = ['database', 'location', 'photoStore', 'tokenStorage'] as const;

/** A killed process's promises still run, so it loses its access to the network and to the phone's state. */
function launchProcess(platform: FakePlatform, isHeadless: boolean): AppProcess {
  let isAlive = true;
  const resources = PROCESS_RESOURCES.map((name) => ({ name, ...Proxy.revocable(platform[name], {}) }));
  const services = launchServices({
    ...platform,
    ...Object.fromEntries(resources.map(({ name, proxy }) => [name, proxy])),
    transport: {
      ...platform.transport,
      httpAdapter: (request) => (isAlive ? platform.transport.httpAdapter(request) : new Promise(() => {})),
    },
    crashReporter: { reportError: (error) => isAlive && platform.crashReporter.reportError(error) },
  });
  const stopBackgroundWork = isHeadless ? null : startBackgroundWork(services);

  function kill() {
    isAlive = false;
    stopBackgroundWork?.();
    for (const { revoke } of resources) revoke();
  }
  return { services, kill };
}

/** The app's real services, SQLite store and queue, connected to the real server. */
export class Phone {
  private static readonly runningPhones: Phone[] = [];
  private process: AppProcess;

  private constructor(
    readonly platform: FakePlatform,
    readonly network: FaultyNetwork,
  ) {
    this.process = launchProcess(platform, false);
    Phone.runningPhones.push(this);
  }

  static async create(now: Timestamp) {
    const network = new FaultyNetwork(() => phone.restartApp());
    const platform = await createFakePlatform({
      now,
      apiUrl: process.env.TEST_API_URL,
      httpAdapter: network.adapter,
    });
    const phone: Phone = new Phone(platform, network);
    return phone;
  }

  static async killAll() {
    for (const phone of Phone.runningPhones.splice(0)) {
      phone.network.selectFault = () => 'dropRequest';
      await phone.waitUntilIdle();
      phone.process.kill();
    }
  }

  get services() {
    return this.process.services;
  }

  get db() {
    return this.services.session.getUserDatabase();
  }

  get sessionState() {
    return this.services.session.state.getState();
  }

  /** A headless launch is the system's launch of the location task, which mounts no UI. */
  restartApp({ isHeadless = false } = {}) {
    this.process.kill();
    this.platform.lifecycle.setForeground(!isHeadless);
    this.process = launchProcess(this.platform, isHeadless);
  }

  waitUntilIdle() {
    return this.network.waitUntilIdle();
  }

  async setOnline(isOnline: boolean) {
    await this.waitUntilIdle();
    this.platform.connectivity.setOnline(isOnline);
    await this.waitUntilIdle();
  }

  /** Brings the app to the foreground, which uploads and downloads. */
  async reopenApp() {
    this.platform.lifecycle.reopenApp();
    await this.waitUntilIdle();
  }

  getLocalReport(shiftId: string) {
    const report = findLocalReport(this.db, shiftId);
    if (!report) throw new Error(`shiftId=${shiftId} is not on the phone`);
    return report;
  }
}

afterEach(Phone.killAll);
