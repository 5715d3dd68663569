// Validates every request of the PayPal client and every response of the stand-in against PayPal's OpenAPI files.
// Usage: npm run check:paypal -- DIRECTORY, the openapi directory of github.com/paypal/paypal-rest-api-specifications.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ENDPOINTS } from '@pinfolk/dev-server/paypal/api';
import { findSchemaViolations } from './support/openApi.js';
import { submitApproval } from './support/orders.js';
import { startTestServer } from './support/server.js';

const FILE_NAMES = ['checkout_orders_v2.json', 'payments_payment_v2.json', 'notifications_webhooks_v1.json'];
const CREDENTIALS = { clientId: 'operator', clientSecret: 'operator-secret' };

/** Calls each client method, through each outcome of the approval page. */
async function exerciseClient(client) {
  await client.registerWebhook(CREDENTIALS, 'https://pinfolk.example/paypal/webhook');
  for (const outcome of ['approve', 'slow', 'decline', 'cancel']) {
    const order = await client.createOrder(CREDENTIALS, {
      orderId: randomUUID(),
      description: `2 tickets for\n${'屋上のジャズ '.repeat(30)}`,
      totalMinor: 2500,
      currency: outcome === 'slow' ? 'JPY' : 'EUR',
      returnUrl: 'https://pinfolk.example/paypal/return',
      cancelUrl: 'https://pinfolk.example/paypal/cancel',
    });
    await submitApproval(order, outcome);
    const { captureId } = await client.capturePayment(CREDENTIALS, { ...order, captureRequestId: randomUUID() });
    await client.capturePayment(CREDENTIALS, { ...order, captureRequestId: randomUUID() });
    await client.readPayment(CREDENTIALS, { ...order, captureId });
    if (!captureId) continue;

    const { refundId } = await client
      .refundCapture(CREDENTIALS, { captureId, refundRequestId: randomUUID() })
      .catch((error) => {
        assert.equal(error.code, 'PENDING_CAPTURE');
        return {};
      });
    if (!refundId) continue;
    await client.readRefund(CREDENTIALS, { refundId });
    await client.refundCapture(CREDENTIALS, { captureId, refundRequestId: randomUUID() });
    await client.readPayment(CREDENTIALS, order);
  }
  await client.readPayment(CREDENTIALS, { paypalOrderId: 'UNKNOWN' });
}

function findExchangeViolations(documents, { call, reply }) {
  const [method, expressPath] = ENDPOINTS[call.operation];
  const isSamePath = (path) => path.replace(/\{\w+\}/, ':id') === expressPath;
  const document = documents.find(({ paths }) => Object.keys(paths).some(isSamePath));
  const { requestBody, responses } = document.paths[Object.keys(document.paths).find(isSamePath)][method];

  const validate = (label, { content }, body) =>
    findSchemaViolations(document, content['application/json'].schema, JSON.parse(JSON.stringify(body))).map(
      (violation) => `${call.operation} ${label}: ${violation}`,
    );
  return [
    ...(call.body ? validate('request', requestBody, call.body) : []),
    ...validate(`response ${reply.status}`, responses[reply.status], reply.body),
  ];
}

const [directory] = process.argv.slice(2);
assert.ok(directory, `Pass the directory that contains ${FILE_NAMES.join(', ')}`);
const documents = FILE_NAMES.map((fileName) => JSON.parse(readFileSync(join(directory, fileName))));

const server = await startTestServer();
const exchanges = [];
server.paypal.setInterceptor(async (call, perform) => {
  const reply = await perform();
  // The OpenAPI files do not describe the token endpoint.
  if (call.operation !== 'createToken') exchanges.push({ call, reply });
  return reply;
});
await exerciseClient(server.ctx.payments).finally(server.close);

assert.deepEqual(new Set(exchanges.map(({ call }) => call.operation)), new Set(Object.keys(ENDPOINTS)));
assert.deepEqual([...new Set(exchanges.flatMap((exchange) => findExchangeViolations(documents, exchange)))], []);
console.log(`All ${exchanges.length} requests and responses match PayPal's OpenAPI files.`);
