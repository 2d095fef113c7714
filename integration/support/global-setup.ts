import { startTestServer } from '../../testing/test-server';

/** All test files share one server. Each test creates its own company on it. */
export default async function startSharedServer() {
  globalThis.testServer = await startTestServer({ hasDemoCompany: false });
  process.env.TEST_API_URL = globalThis.testServer.apiUrl;
}
