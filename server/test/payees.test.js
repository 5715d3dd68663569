import assert from 'node:assert/strict';
import { afterEach, describe, test } from 'node:test';
import { commands } from '@pinfolk/server/orders/commands';
import { buyTickets, holdSeats } from '../../test/support/orders.js';
import { failOperation, readPayPalRecord } from '../../test/support/paypal.js';
import { assertInvalid } from '../../test/support/refusals.js';
import { createMembers, createSale } from '../../test/support/sales.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();
afterEach(() => server.paypal.setInterceptor());

const KEYS = { clientId: 'organiser-app', clientSecret: 'organiser-secret' };

describe('an organiser’s PayPal keys', () => {
  async function createConnectedSale() {
    const sale = await createSale(server);
    await sale.organiser.put('/me/paypal', KEYS);
    return { ...sale, ...(await buyTickets(sale.buyer, sale.event)) };
  }

  test('orders are paid to the connected account', async () => {
    const { order } = await createConnectedSale();

    assert.deepEqual([order.status, (await readPayPalRecord(server, order)).clientId], ['paid', KEYS.clientId]);
  });

  test('keys that PayPal rejects are not stored', async () => {
    const [organiser] = await createMembers(server, 1);

    await assertInvalid(organiser.put('/me/paypal', { ...KEYS, clientSecret: 'wrong' }), 'clientSecret');
    assert.deepEqual(await organiser.get('/me/paypal'), { payee: 'operator' });
  });

  test('an outage during verification returns 502, not invalid keys', async () => {
    const [organiser] = await createMembers(server, 1);
    failOperation(server, 'createToken', 503);

    await assert.rejects(organiser.put('/me/paypal', KEYS), { status: 502 });
  });

  test('an order paid to the operator is refunded from that account after keys are connected', async () => {
    const { organiser, buyer, event } = await createSale(server);
    const { order } = await buyTickets(buyer, event);
    await organiser.put('/me/paypal', KEYS);

    assert.equal((await organiser.post(`/orders/${order.id}/refund`)).status, 'refunded');
  });

  test('the account cannot be disconnected or swapped while an order is refundable', async () => {
    const { organiser } = await createConnectedSale();

    await assert.rejects(organiser.delete('/me/paypal'), { status: 409, code: 'keys_in_use' });
    await assert.rejects(organiser.put('/me/paypal', { ...KEYS, clientId: 'other-app' }), { code: 'keys_in_use' });
  });

  test('the secret can be rotated while an order is refundable', async () => {
    const { organiser, order } = await createConnectedSale();
    await organiser.put('/me/paypal', { ...KEYS, clientSecret: ' rotated-\nsecret ' });

    assert.equal((await organiser.post(`/orders/${order.id}/refund`)).status, 'refunded');
  });

  test('the account can be disconnected once its orders are refunded', async () => {
    const { organiser, order } = await createConnectedSale();
    await organiser.post(`/orders/${order.id}/refund`);

    assert.deepEqual(await organiser.delete('/me/paypal'), { payee: 'operator' });
  });

  test('an order is refused when neither the organiser nor the operator has keys', async (t) => {
    const { buyer, event } = await createSale(server);
    server.ctx.settings.PAYPAL_CLIENT_ID = undefined;
    t.after(() => Object.assign(server.ctx.settings, server.paypal.settings));

    await assert.rejects(holdSeats(buyer, event), { status: 409, code: 'payments_unavailable' });
  });
});

describe('the admin commands', () => {
  async function runCommand(name, ...args) {
    const lines = [];
    await commands[name].run(server.ctx, { args, print: (line) => lines.push(line) });
    return lines;
  }

  /** Returns the amount column of each line that `owed` prints for `organiser`. */
  async function listOwedAmounts(organiser) {
    const lines = (await runCommand('owed')).filter((line) => line.startsWith(organiser.email));
    return lines.map((line) => line.split('  ')[2]);
  }

  test('owed counts only unrefunded orders that the operator collected', async () => {
    const { organiser, buyer, event } = await createSale(server);
    await buyTickets(buyer, event, { qty: 2 });
    await organiser.post(`/orders/${(await buyTickets(buyer, event)).order.id}/refund`);
    await organiser.put('/me/paypal', KEYS);
    await buyTickets(buyer, event);

    assert.deepEqual(await listOwedAmounts(organiser), ['20.00 USD']);
  });

  test('paid reduces the amount owed', async () => {
    const { organiser, buyer, event } = await createSale(server);
    await buyTickets(buyer, event);
    await runCommand('paid', organiser.email.toUpperCase(), '7,50', 'usd');

    assert.deepEqual(await listOwedAmounts(organiser), ['2.50 USD']);
  });

  test('paid refuses more than is owed in that currency', async () => {
    const { organiser, buyer, event } = await createSale(server);
    await buyTickets(buyer, event);

    await assert.rejects(runCommand('paid', organiser.email, '10.01', 'USD'), /is owed only 10\.00 USD/);
    await assert.rejects(runCommand('paid', organiser.email, '1', 'EUR'), /is owed only 0\.00 EUR/);
  });

  test('audit passes on consistent data', async () => {
    assert.deepEqual(await runCommand('audit'), ['The audit found no violations.']);
  });

  const CORRUPTIONS = {
    'a paid order without its ticket': `update tickets set status = 'cancelled' where event_id = $eventId`,
    'a captured order that is not paid': `update orders set status = 'expired' where event_id = $eventId`,
    'a held counter without a hold': 'update ticket_types set held = 1 where event_id = $eventId',
    'a cancelled event without refunds': `update events set status = 'cancelled' where id = $eventId`,
  };

  for (const [description, statement] of Object.entries(CORRUPTIONS)) {
    test(`audit fails on ${description}`, async () => {
      const { db } = server.ctx;
      const { buyer, event } = await createSale(server);
      await buyTickets(buyer, event);
      // The corruption is visible only in this transaction, which the audit's failure rolls back.
      const auditRun = db.transaction(async (transaction) => {
        await db.rows(statement, { eventId: event.id }, transaction);
        await commands.audit.run({ db: { rows: (sql) => db.rows(sql, undefined, transaction) } }, { print() {} });
      });

      await assert.rejects(auditRun, /The audit failed/);
    });
  }
});
