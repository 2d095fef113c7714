import { listVehicles } from '@/api/generated';
import { buildReport } from '@testing/factories';
import { createTestServices, TEST_USER, type TestServices } from '@testing/services';

function sendRequest({ api }: TestServices['services']) {
  return listVehicles({ client: api, throwOnError: false });
}

it('deletes the token on a 401', async () => {
  const { services, http, platform } = await createTestServices();
  http.stubError('GET /vehicles', 401, 'unauthenticated');

  await sendRequest(services);

  expect(await platform.tokenStorage.readToken()).toBeNull();
});

it('is signed out with the shift still recording after a 401', async () => {
  const { services, http } = await createTestServices({ reports: [buildReport()] });
  http.stubError('GET /vehicles', 401, 'unauthenticated');

  await sendRequest(services);

  expect(services.session.state.getState()).toEqual({
    status: 'signedOut',
    reason: 'expired',
    email: TEST_USER.email,
    isShiftRecording: true,
  });
});

it('ignores a 401 for a token that has since been replaced', async () => {
  const { services, http, platform } = await createTestServices();
  const replaceToken = () =>
    platform.tokenStorage.writeToken('new-token').then(() => ({ code: 'unauthenticated' }));
  http.stub('GET /vehicles', replaceToken, { status: 401 });

  await sendRequest(services);

  expect(services.session.state.getState().status).toBe('member');
});

it("ignores a gateway's own 401 page", async () => {
  const { services, http } = await createTestServices();
  http.stub('GET /vehicles', '<h1>Log in to this network</h1>', { status: 401, contentType: 'text/html' });

  await sendRequest(services);

  expect(services.session.state.getState().status).toBe('member');
});

it('sends nothing while the keychain is unreadable', async () => {
  const { services, http, platform } = await createTestServices();
  platform.tokenStorage.isReadable = false;

  expect(await sendRequest(services)).toMatchObject({ code: 'token_unavailable' });
  expect(http.listRequests()).toEqual([]);
});

it('ignores a token that survived a reinstall', async () => {
  const { services, platform } = await createTestServices({ account: 'signedOut' });
  await platform.tokenStorage.writeToken('old-token');

  expect(await services.session.getToken()).toBeNull();
});

it('signs out when a restored database has no token', async () => {
  const { services, platform } = await createTestServices();
  await platform.tokenStorage.deleteToken();

  await sendRequest(services);

  expect(services.session.state.getState()).toMatchObject({ status: 'signedOut', reason: 'expired' });
});

it.each([
  ['member_deactivated', { member: { active: false }, company: { active: true } }],
  ['company_deactivated', { member: { active: true }, company: { active: false } }],
] as const)('becomes deactivated on a 403 with %s', async (code, expectedMembership) => {
  const { services, http } = await createTestServices();
  http.stubError('GET /vehicles', 403, code);

  await sendRequest(services);

  expect(services.session.state.getState()).toMatchObject({ status: 'deactivated', ...expectedMembership });
});
