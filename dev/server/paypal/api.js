import express from 'express';

/**
 * Wraps every API call, to inject latency or failures. `runOperation` runs the real operation.
 * @typedef {(call: import('./operations.js').Call, runOperation: () => Promise<import('./resources.js').Reply>) =>
 *   Promise<import('./resources.js').Reply>} Interceptor
 */

/** The HTTP method and path of each authenticated operation. */
export const ENDPOINTS = {
  createOrder: ['post', '/v2/checkout/orders'],
  readOrder: ['get', '/v2/checkout/orders/:id'],
  captureOrder: ['post', '/v2/checkout/orders/:id/capture'],
  readCapture: ['get', '/v2/payments/captures/:id'],
  refundCapture: ['post', '/v2/payments/captures/:id/refund'],
  readRefund: ['get', '/v2/payments/refunds/:id'],
  createWebhook: ['post', '/v1/notifications/webhooks'],
};

const TOKEN_PREFIX = 'A21.';
const TOKEN_LIFETIME_SECONDS = 32_400;

const createAuthErrorReply = (error) => ({ status: 401, body: { error, error_description: 'Authentication failed' } });

/** Accepts any credentials unless the secret contains "wrong". The token encodes the client id, so it needs no state. */
function createToken(authorization = '') {
  const [clientId, secret] = Buffer.from(authorization.replace('Basic ', ''), 'base64').toString().split(':');
  if (!secret || secret.includes('wrong')) return createAuthErrorReply('invalid_client');
  const body = { access_token: TOKEN_PREFIX + clientId, token_type: 'Bearer', expires_in: TOKEN_LIFETIME_SECONDS };
  return { status: 200, body };
}

/**
 * Returns the router that serves PayPal's REST API.
 * @param {ReturnType<typeof import('./operations.js').createOperations>} operations
 * @param {Interceptor} intercept
 */
export function createApiRouter(operations, intercept) {
  const router = express.Router();

  router.post('/v1/oauth2/token', async (request, response) => {
    const reply = await intercept({ operation: 'createToken' }, async () => createToken(request.get('authorization')));
    response.status(reply.status).json(reply.body);
  });

  for (const [operation, [method, path]] of Object.entries(ENDPOINTS)) {
    router[method](path, express.json(), async (request, response) => {
      const call = {
        operation,
        clientId: request.get('authorization')?.split(`Bearer ${TOKEN_PREFIX}`)[1],
        resourceId: request.params.id,
        requestId: request.get('paypal-request-id'),
        body: request.body,
      };
      const runOperation = async () =>
        call.clientId ? operations[operation](call) : createAuthErrorReply('invalid_token');
      const reply = await intercept(call, runOperation);
      response.status(reply.status).json(reply.body);
    });
  }
  return router;
}
