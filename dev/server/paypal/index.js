import { once } from 'node:events';
import express from 'express';
import { createApiRouter } from './api.js';
import { APPROVAL_PATH, createApprovalRouter } from './approvalPage.js';
import { createOperations } from './operations.js';

const passThrough = (_call, perform) => perform();

/**
 * Starts the PayPal stand-in: an HTTP server on loopback that implements the part of PayPal's API that Pinfolk uses.
 * @param {object} options
 * @param {import('./store.js').OrderStore} options.store
 * @param {{ now: () => Date }} options.clock
 * @param {string} [options.publicUrl] The origin that also mounts `approvalRouter`, so that an `approveUrl` is reachable
 *   from a phone and stays valid after a restart. Defaults to the stand-in's own origin.
 * @param {number} [options.port] Defaults to a free port.
 */
export async function startPayPal({ store, clock, publicUrl, port = 0 }) {
  const app = express().disable('etag');
  const server = app.listen({ port, host: '127.0.0.1', backlog: 4096 });
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  let interceptor = passThrough;
  const operations = createOperations({ store, clock, approvalPageUrl: (publicUrl ?? url) + APPROVAL_PATH });
  const approvalRouter = createApprovalRouter(store);
  app.use(
    createApiRouter(operations, (call, perform) => interceptor(call, perform)),
    approvalRouter,
  );

  return {
    settings: { PAYPAL_API_URL: url, PAYPAL_CLIENT_ID: 'operator', PAYPAL_CLIENT_SECRET: 'operator-secret' },
    store,
    approvalRouter,

    /** @param {import('./api.js').Interceptor} [nextInterceptor] Omit it to restore normal behaviour. */
    setInterceptor(nextInterceptor = passThrough) {
      interceptor = nextInterceptor;
    },

    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
