import { type Account, updateDeviceState } from '@/database/device-state';
import { upsertInspection } from '@/database/inspections';
import type { UserDatabase } from '@/database/local-store';
import { upsertReport } from '@/database/reports';
import { upsertRollCall } from '@/database/roll-calls';
import { insertUser, updateUserState } from '@/database/users';
import type { Company, Member, Vehicle } from '@/domain/company';
import type { Defect, Inspection, InspectionItem } from '@/domain/inspection';
import type { Report } from '@/domain/report';
import type { RollCall } from '@/domain/roll-call';
import type { Timestamp } from '@/domain/time';
import type { PlatformServices } from '@/platform/platform-services';
import { createAppServices } from '@/services/app-services';

import { buildCompany, buildMember, buildVehicle, USER_ID } from './factories';
import { FakeHttp } from './fake-http';
import { createFakePlatform } from './fake-platform';

export const TEST_TOKEN = 'test-token';
export const TEST_USER = { id: USER_ID, email: 'ken.sato@example.com' };

/** Rows that are stored as if they had been downloaded, so they count as synced. */
interface SeededRows {
  vehicles?: Vehicle[];
  /** The first vehicle by default. */
  selectedVehicleId?: string | null;
  inspectionItems?: InspectionItem[];
  openDefects?: Defect[];
  rollCalls?: RollCall[];
  inspections?: Inspection[];
  reports?: Report[];
}

export interface TestServicesOptions extends SeededRows {
  now?: Timestamp;
  account?: 'member' | 'noCompany' | 'signedOut';
  member?: Partial<Member>;
  company?: Partial<Company>;
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** Builds the response of `GET /me`. */
export function buildAccount(overrides: Partial<Account> = {}): Account {
  return { user: TEST_USER, member: buildMember(), company: buildCompany(), ...overrides };
}

function seedRows(db: UserDatabase, rows: SeededRows) {
  const { vehicles = [buildVehicle()], inspectionItems = [], openDefects = [] } = rows;
  const { selectedVehicleId = vehicles[0]?.id, rollCalls = [], inspections = [], reports = [] } = rows;
  updateUserState(db, { vehicles, inspectionItems, openDefects, selectedVehicleId });
  for (const rollCall of rollCalls) upsertRollCall(db, rollCall);
  for (const inspection of inspections) upsertInspection(db, inspection);
  for (const report of reports) upsertReport(db, report);
}

/** Launches the app's services on `platform`. A second call with the same platform simulates a restart. */
export function launchServices(platform: PlatformServices) {
  const services = createAppServices(platform);
  // A garbage collection timer would keep Jest's process alive.
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  return services;
}

/** Creates the real services on a fake phone. By default a driver is signed in, and the server is unreachable. */
export async function createTestServices({
  now,
  account = 'member',
  member,
  company,
  ...rows
}: TestServicesOptions = {}) {
  const http = new FakeHttp();
  const platform = await createFakePlatform({ now, httpAdapter: http.adapter });
  const services = launchServices(platform);
  const db = { ...services.store, userId: USER_ID };

  if (account !== 'signedOut') {
    const membership =
      account === 'member'
        ? { member: buildMember(member), company: buildCompany(company) }
        : { member: null, company: null };
    const session = {
      account: buildAccount(membership),
      tokenIssuedAt: platform.clock.now(),
      isExpired: false,
    };
    await platform.tokenStorage.writeToken(TEST_TOKEN);
    db.write(() => {
      insertUser(db);
      updateDeviceState(db, { session });
      if (account === 'member') seedRows(db, rows);
    });
    await services.tracking.reconcile();
  }
  return { services, platform, http, db };
}
