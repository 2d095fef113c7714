import { AxiosError } from 'axios';

import { createTestServices, TEST_TOKEN } from '@testing/services';

import { deleteLivePosition, listVehicles } from './generated';

it('sends the token as a bearer header', async () => {
  const { services, http } = await createTestServices();
  http.stub('GET /vehicles', []);

  await listVehicles({ client: services.api });

  expect(http.listRequests()[0].headers.Authorization).toBe(`Bearer ${TEST_TOKEN}`);
});

it('times out after 15 seconds', async () => {
  const { services, http } = await createTestServices();
  http.stub('GET /vehicles', []);

  const response = await listVehicles({ client: services.api });

  expect(response.config.timeout).toBe(15_000);
});

it("throws the server's code and status", async () => {
  const { services, http } = await createTestServices();
  http.stubError('GET /vehicles', 429, 'rate_limited');

  await expect(listVehicles({ client: services.api })).rejects.toMatchObject({
    code: 'rate_limited',
    status: 429,
  });
});

it.each([
  ['network_unavailable', AxiosError.ERR_NETWORK],
  ['request_timeout', AxiosError.ECONNABORTED],
])('throws %s for the axios code %s', async (code, axiosCode) => {
  const { services, http } = await createTestServices();
  http.stub('GET /vehicles', () => Promise.reject(new AxiosError('No response', axiosCode)));

  await expect(listVehicles({ client: services.api })).rejects.toMatchObject({ code, status: null });
});

it.each([
  ['service_unavailable', 502],
  ['body_too_large', 413],
  ['rate_limited', 429],
])("throws %s for a proxy's error page with status %i", async (code, status) => {
  const { services, http } = await createTestServices();
  http.stub('GET /vehicles', '<h1>Proxy error</h1>', { status, contentType: 'text/html' });

  await expect(listVehicles({ client: services.api })).rejects.toMatchObject({ code });
});

it('rejects a 200 whose body is not JSON', async () => {
  const { services, http } = await createTestServices();
  http.stub('GET /vehicles', '[{"id":');

  await expect(listVehicles({ client: services.api })).rejects.toMatchObject({ code: 'unexpected_response' });
});

it("rejects a captive portal's page for an operation that expects no body", async () => {
  const { services, http } = await createTestServices();
  http.stub('DELETE /live-position', '<h1>Free Wi-Fi</h1>', { contentType: 'text/html' });

  await expect(deleteLivePosition({ client: services.api })).rejects.toMatchObject({
    code: 'unexpected_response',
  });
});
