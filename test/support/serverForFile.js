import { after } from 'node:test';
import { startTestServer } from './server.js';

/** A test server that lasts until the end of this node:test file. */
export async function serverForFile(options) {
  const server = await startTestServer(options);
  after(() => server.close());
  return server;
}
