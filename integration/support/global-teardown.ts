import type { TestServer } from '../../testing/test-server';

declare global {
  var testServer: TestServer;
}

export default async function stopSharedServer() {
  await globalThis.testServer.stop();
}
