import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { afterEach, describe, test } from 'node:test';
import { MINUTE } from '@pinfolk/common/time';
import { startPayPal } from '@pinfolk/dev-server/paypal/index';
import { createOrderStore } from '@pinfolk/dev-server/paypal/store';
import { startDevServer } from '@pinfolk/dev-server/startDevServer';
import { systemClock } from '@pinfolk/server/clock';
import { openDatabase } from '@pinfolk/server/db/database';
import { features } from '@pinfolk/server/features';
import { sendHttpRequest } from '@pinfolk/server/gateways/httpRequest';
import { createPayPal } from '@pinfolk/server/gateways/paypal';
import { reconcileDueOrders } from '@pinfolk/server/orders/sweep';
import getPort from 'get-port';
import { buyTickets, holdAndApprove, holdSeats, requestCapture } from '../../test/support/orders.js';
import {
  assertMatchesPayPal,
  dropResponse,
  failOperation,
  interceptOperation,
  runBeforeResponse,
} from '../../test/support/paypal.js';
import { assertCleanAudit, countRemainingSeats, createSale, readOrder } from '../../test/support/sales.js';
import { createScratchDatabase } from '../../test/support/scratchDatabase.js';
import { serverForFile } from '../../test/support/serverForFile.js';
import { startServerProcess } from '../../test/support/serverProcess.js';
import { waitUntil } from '../../test/support/waitUntil.js';

const server = await serverForFile();

test('a request on a keep-alive connection that the peer has closed is sent again', async (t) => {
  const peer = http.createServer((_request, response) => response.end('ok'));
  await once(peer.listen(0, '127.0.0.1'), 'listening');
  t.after(() => peer.close());
  const url = `http://127.0.0.1:${peer.address().port}`;
  await sendHttpRequest(url, { timeoutMs: MINUTE });
  peer.closeAllConnections();

  assert.deepEqual(await sendHttpRequest(url, { timeoutMs: MINUTE }), { status: 200, text: 'ok' });
});

test('an order that is locked when PayPal answers still stores its approveUrl', async () => {
  const { db } = server.ctx;
  const { buyer, event } = await createSale(server);
  const transaction = await db.sequelize.transaction();
  runBeforeResponse(server, 'createOrder', () =>
    db.rows('select from orders where event_id = $id for update', { id: event.id }, transaction),
  );
  const pendingOrder = holdSeats(buyer, event);
  const findWaiters = 'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
  await waitUntil(async () => (await db.rows(findWaiters, undefined, transaction)).length > 0);
  await transaction.commit();
  const order = await pendingOrder;

  assert.equal((await readOrder(buyer, order)).approveUrl, order.approveUrl);
});

describe('when PayPal is down or slow', () => {
  afterEach(() => server.paypal.setInterceptor());
  afterEach(() => assertCleanAudit(server));

  test('a failure to create the order returns 502 and releases the seats', async () => {
    const { buyer, event } = await createSale(server, { capacity: 1 });
    failOperation(server, 'createOrder', 503);

    await assert.rejects(holdSeats(buyer, event), { status: 502, message: /PayPal is not answering/ });
    assert.equal(await countRemainingSeats(buyer, event), 1);
  });

  test('a call with no response times out with 502', async (t) => {
    const { buyer, event } = await createSale(server);
    t.mock.method(server.ctx.payments, 'createOrder', createPayPal(server.ctx.settings, 50).createOrder);
    interceptOperation(server, 'createOrder', () => new Promise(() => {}));

    await assert.rejects(holdSeats(buyer, event), { status: 502, code: 'paypal_unavailable' });
  });

  test('15 stalled captures hold neither the event lock nor a pooled connection', async () => {
    const { organiser, buyers, event } = await createSale(server, { buyerCount: 15 });
    const resumeCallbacks = [];
    interceptOperation(server, 'captureOrder', (_call, perform) =>
      new Promise((resume) => resumeCallbacks.push(resume)).then(perform),
    );
    const purchases = Promise.allSettled(buyers.map((buyer) => buyTickets(buyer, event)));
    await waitUntil(() => resumeCallbacks.length >= buyers.length);

    assert.equal((await holdSeats(organiser, event)).status, 'held');
    for (const resume of resumeCallbacks) resume();
    await purchases;
  });

  test('a capture whose response was lost is completed by the sweep', async () => {
    const { buyer, event } = await createSale(server);
    const order = await holdAndApprove(buyer, event);
    dropResponse(server, 'captureOrder');
    await assert.rejects(requestCapture(buyer, order), { status: 502 });
    assert.equal((await readOrder(buyer, order)).payment, 'processing');

    await server.advance(2 * MINUTE);
    assert.equal((await readOrder(buyer, order)).status, 'paid');
  });

  test('a capture that never reached PayPal ends expired and unpaid', async () => {
    const { buyer, event } = await createSale(server);
    const order = await holdAndApprove(buyer, event);
    failOperation(server, 'captureOrder', 503);
    await assert.rejects(requestCapture(buyer, order), { status: 502 });
    await server.advance(11 * MINUTE);
    const { status, payment } = await readOrder(buyer, order);

    assert.deepEqual([status, payment], ['expired', 'unpaid']);
  });

  test('a rejected access token is renewed, and the call is retried once', async () => {
    const { buyer, event } = await createSale(server);
    await holdSeats(buyer, event);
    const operations = [];
    server.paypal.setInterceptor(async ({ operation }, perform) => {
      if (!operation.startsWith('create')) return perform();
      operations.push(operation);
      return operations.length === 1 ? { status: 401, body: { error: 'invalid_token' } } : perform();
    });
    await holdSeats(buyer, event);

    assert.deepEqual(operations, ['createOrder', 'createToken', 'createOrder']);
  });
});

describe('after kill -9', () => {
  /** Starts a server process whose database and PayPal stand-in outlive it. */
  async function startKillableServer(t) {
    const database = await createScratchDatabase();
    const db = openDatabase(database.url, features);
    const paypal = await startPayPal({ store: await createOrderStore(db), clock: systemClock });
    const serverProcess = await startServerProcess('dev/server/index.js', {
      DATABASE_URL: database.url,
      ...paypal.settings,
    });
    t.after(() => serverProcess.stop('SIGKILL').then(paypal.close).then(db.close).then(database.drop));
    return { ...serverProcess, paypal, databaseUrl: database.url, ctx: { db, models: db.sequelize.models } };
  }

  /** Kills the server once PayPal has performed `operation` for the `callCount`th time, before it responds. */
  function killDuringOperation(killableServer, operation, callCount) {
    let performedCount = 0;
    interceptOperation(killableServer, operation, async (_call, perform) => {
      const reply = await perform();
      performedCount += 1;
      if (performedCount >= callCount) await killableServer.stop('SIGKILL');
      return reply;
    });
  }

  /** Runs one sweep, two minutes later, in a new server whose own stand-in reads the stored PayPal orders. */
  async function restartAndReconcile({ databaseUrl, child }) {
    await waitUntil(() => child.signalCode === 'SIGKILL');
    const { ctx, close } = await startDevServer({ environment: { DATABASE_URL: databaseUrl, PORT: await getPort() } });
    await ctx.clock.advance(120);
    await reconcileDueOrders(ctx).finally(close);
  }

  test('every buyer who was charged during a rush has a paid order', async (t) => {
    const killableServer = await startKillableServer(t);
    const { buyers, event } = await createSale(killableServer, { capacity: 20, buyerCount: 30 });
    killDuringOperation(killableServer, 'captureOrder', 10);
    await Promise.allSettled(buyers.map((buyer) => buyTickets(buyer, event)));
    await restartAndReconcile(killableServer);

    assert.ok((await killableServer.ctx.models.Order.count({ where: { status: 'paid' } })) >= 10);
    await assertMatchesPayPal(killableServer);
    await assertCleanAudit(killableServer);
  });

  test('every order of a cancelled event is refunded exactly once', async (t) => {
    const killableServer = await startKillableServer(t);
    // More orders than one batch of the sweep, so that some refunds have not started when the server dies.
    const { organiser, buyers, event } = await createSale(killableServer, { buyerCount: 22 });
    await Promise.all(buyers.map(async (buyer) => requestCapture(buyer, await holdAndApprove(buyer, event))));
    killDuringOperation(killableServer, 'refundCapture', 11);
    await Promise.allSettled([organiser.post(`/events/${event.id}/cancel`)]);
    await restartAndReconcile(killableServer);

    assert.equal(await killableServer.ctx.models.Order.count({ where: { status: 'refunded' } }), 22);
    await assertMatchesPayPal(killableServer);
    await assertCleanAudit(killableServer);
  });
});
