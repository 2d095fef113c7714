import { randomUUID } from 'node:crypto';

import { recordEvent } from '@/commands/record-event';
import { findUnclosedShift } from '@/database/shifts';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { buildCompany, buildReport } from '@testing/factories';
import { buildAccount, createTestServices, launchServices, TEST_TOKEN } from '@testing/services';
import { flushPromises, listQueuedKinds } from '@testing/sync-stubs';

const CREDENTIALS = { email: 'ken.sato@example.com', password: 'correct horse' };

describe('signIn', () => {
  it('stores a session that a restart reads without the network', async () => {
    const { services, http, platform } = await createTestServices({ account: 'signedOut' });
    http.stub('POST /auth/sign-in', { token: 'new-token' });
    http.stub('GET /me', buildAccount());

    await services.session.signIn(CREDENTIALS);

    expect(launchServices(platform).session.state.getState()).toEqual({
      status: 'member',
      ...buildAccount(),
    });
    expect(await platform.tokenStorage.readToken()).toBe('new-token');
  });

  it('stays signed out when the account cannot be read', async () => {
    const { services, http } = await createTestServices({ account: 'signedOut' });
    http.stub('POST /auth/sign-in', { token: 'new-token' });

    await expect(services.session.signIn(CREDENTIALS)).rejects.toMatchObject({ code: 'network_unavailable' });

    expect(services.session.state.getState().status).toBe('signedOut');
  });

  it("hides the previous user's shift", async () => {
    const { services, http } = await createTestServices({ reports: [buildReport()] });
    http.stub('GET /me', buildAccount({ user: { id: randomUUID(), email: 'aya.mori@example.com' } }));

    await services.session.signInWithToken('other-token');

    expect(findUnclosedShift(services.session.getUserDatabase())).toBeNull();
  });
});

describe('signOut', () => {
  it('deletes the token', async () => {
    const { services, platform } = await createTestServices();

    await services.session.signOut();

    expect(await platform.tokenStorage.readToken()).toBeNull();
  });

  it('revokes the token on the server', async () => {
    const { services, http } = await createTestServices();

    await services.session.signOut();
    await flushPromises();

    expect(http.listRequests('POST /auth/sign-out')[0].headers.Authorization).toBe(`Bearer ${TEST_TOKEN}`);
  });

  it('keeps the unsent items', async () => {
    const { services, db } = await createTestServices({ reports: [buildReport()] });
    recordEvent(services, 'arriveLoad');

    await services.session.signOut();

    expect(listQueuedKinds(db)).toContain('event.create');
  });

  it('clears the cached responses', async () => {
    const { services } = await createTestServices();
    services.queryClient.setQueryData(['reports'], []);

    await services.session.signOut();

    expect(services.queryClient.getQueryData(['reports'])).toBeUndefined();
  });
});

describe('renewTokenIfDue', () => {
  it.each([
    { ageMs: HOUR_MS, expectedToken: TEST_TOKEN },
    { ageMs: DAY_MS, expectedToken: 'renewed-token' },
  ])('leaves $expectedToken when the token is $ageMs ms old', async ({ ageMs, expectedToken }) => {
    const { services, http, platform } = await createTestServices();
    http.stub('POST /auth/renew', { token: 'renewed-token' });
    platform.clock.advanceTime(ageMs);

    await services.session.renewTokenIfDue();

    expect(await platform.tokenStorage.readToken()).toBe(expectedToken);
  });

  it('discards a token that arrives after a sign-out', async () => {
    const { services, http, platform } = await createTestServices();
    http.stub('POST /auth/renew', () => services.session.signOut().then(() => ({ token: 'renewed-token' })));
    platform.clock.advanceTime(DAY_MS);

    await services.session.renewTokenIfDue();

    expect(await platform.tokenStorage.readToken()).toBeNull();
  });
});

it('ignores an account response that arrives after a newer one', async () => {
  const { services, http } = await createTestServices({ account: 'noCompany' });
  http.stub('GET /me', async () => {
    http.stub('GET /me', buildAccount());
    await services.session.refreshAccount();
    return buildAccount({ member: null, company: null });
  });

  await services.session.refreshAccount();

  expect(services.session.state.getState().status).toBe('member');
});

describe('storeCompany', () => {
  it('is not undone by an account response that was in flight', async () => {
    const { services, http } = await createTestServices();
    http.stub('GET /me', () => {
      services.session.storeCompany(buildCompany({ name: 'Tama Freight' }));
      return buildAccount();
    });

    await services.session.refreshAccount();

    expect(services.session.getMembership().company.name).toBe('Tama Freight');
  });

  it("ignores another user's company", async () => {
    const { services } = await createTestServices();

    services.session.storeCompany(buildCompany({ id: randomUUID() }));

    expect(services.session.getMembership().company).toEqual(buildCompany());
  });
});

it('deletes the local records of a deleted account', async () => {
  const { services, db } = await createTestServices({ reports: [buildReport()] });

  await services.session.deleteLocalAccount();

  expect(findUnclosedShift(db)).toBeNull();
});
