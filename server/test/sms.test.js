import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { createHttpSms } from '../src/gateways/sms.js';

let received;
const gateway = http.createServer(async (request, response) => {
  received = { method: request.method, url: request.url, headers: request.headers, body: await text(request) };
  response.writeHead(request.url.startsWith('/refuse') ? 403 : 202).end();
});
await once(gateway.listen(0, '127.0.0.1'), 'listening');
after(() => gateway.close());

const origin = `http://127.0.0.1:${gateway.address().port}`;
const sms = { to: '+12025550123', text: 'Jazz & "Blues" {to}\nnight' };

test('values are encoded for an address', async () => {
  await createHttpSms({ SMS_GATEWAY_URL: `${origin}/cgi-bin/sendsms?to={to}&text={text}` }).send(sms);

  assert.equal(received.method, 'GET');
  assert.deepEqual(Object.fromEntries(new URL(received.url, origin).searchParams), sms);
});

test('values are encoded for a JSON body, or for a form', async () => {
  const settings = { SMS_GATEWAY_URL: `${origin}/send`, SMS_GATEWAY_AUTHORIZATION: 'Basic abc' };

  await createHttpSms({ ...settings, SMS_GATEWAY_TEMPLATE: '{"to":"{to}","text":"{text}"}' }).send(sms);
  assert.deepEqual([JSON.parse(received.body), received.headers.authorization], [sms, 'Basic abc']);

  await createHttpSms({ ...settings, SMS_GATEWAY_TEMPLATE: 'to={to}&text={text}' }).send(sms);
  assert.deepEqual(Object.fromEntries(new URLSearchParams(received.body)), sms);
});

test('a refusal is a failed delivery', async () => {
  await assert.rejects(createHttpSms({ SMS_GATEWAY_URL: `${origin}/refuse?to={to}&text={text}` }).send(sms), {
    code: 403,
  });
});
