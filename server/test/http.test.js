import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '@pinfolk/common/limits';
import { createClient } from '../../test/support/client.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();
const routes = server.ctx.features.flatMap((feature) => feature.routes ?? []);

const PUBLIC_ROUTES = [
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /door/:token',
  'GET /e/:id/calendar.ics',
  'GET /e/:slug',
  'GET /health',
  'GET /images/:id',
  'GET /paypal/cancel',
  'GET /paypal/return',
  'GET /service',
  'POST /auth/refresh',
  'POST /auth/request-code',
  'POST /auth/sign-out',
  'POST /auth/verify',
  'POST /paypal/webhook',
];

const addressOf = (route) => route.path.replace(/:\w+/g, () => randomUUID());

test('every route that is not listed as public refuses a caller with no token, or a false one', async () => {
  for (const route of routes.filter(({ signature }) => !PUBLIC_ROUTES.includes(signature))) {
    for (const caller of [server.guest, createClient(server.url, 'made-up')]) {
      assert.equal((await caller.send(route.method, addressOf(route))).status, 401, route.signature);
    }
  }
});

test('no route responds to malformed input with a server error', async () => {
  const queries = ['', '?lat=&lng=x&radiusKm=-1&since=1e99', '?q=%00&cursor=%FF', '?q=a&cursor=e30'];
  const bodies = [{}, [], { lat: '\0', code: {}, lines: [null], scans: [7], ticketTypes: 'x', links: [[]], toId: 1 }];
  for (const route of routes) {
    const member = await server.signUp();
    for (const query of route.query ? queries : ['']) {
      for (const body of route.method === 'GET' ? [undefined] : bodies) {
        const { status } = await member.send(route.method, addressOf(route) + query, body);
        assert.ok(status < 500, `${route.signature}${query} answered ${status} to ${JSON.stringify(body)}`);
      }
    }
  }
});

test('a body that is broken or too large is refused in plain words', async () => {
  const headers = { 'content-type': 'application/json' };
  const broken = await fetch(`${server.url}/auth/request-code`, { method: 'POST', headers, body: '{"email":' });
  assert.deepEqual([broken.status, (await broken.json()).error.code], [400, 'invalid_input']);

  const oversized = server.guest.post('/auth/request-code', { email: 'a'.repeat(LIMITS.jsonBytes) });
  await assert.rejects(oversized, { status: 413, message: /256 KB/ });
});

test('a cursor in year 0 returns 400', async () => {
  const member = await server.signUp();
  const cursor = Buffer.from(JSON.stringify(['0000-01-01T00:00:00Z', randomUUID()])).toString('base64url');

  await assert.rejects(member.get(`/tickets?cursor=${cursor}`), { status: 400 });
});

test('a body with another content type returns 400', async () => {
  const headers = { authorization: `Bearer ${(await server.signUp()).accessToken}`, 'content-type': 'text/plain' };

  const response = await fetch(`${server.url}/me`, { method: 'PATCH', headers, body: '{"onMap":false}' });

  assert.equal(response.status, 400);
});

test('the log names the route and never the address', async () => {
  const id = randomUUID();
  const response = await server.guest.send('GET', `/images/${id}?lat=41.8835`);
  await response.text();

  const line = server.logs.find((logged) => logged.includes(response.headers.get('x-request-id')));
  assert.match(line, /"route":"GET \/images\/:id","status":404/);
  assert.doesNotMatch(line, new RegExp(`${id}|41\\.88`));
});
