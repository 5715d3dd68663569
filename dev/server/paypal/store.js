import { createDevTables } from '../devTables.js';

/**
 * @typedef {object} OrderRecord
 * @property {string} id
 * @property {string} clientId The account that created the order.
 * @property {object} purchaseUnit As it was received.
 * @property {{ return_url: string, cancel_url: string }} experience
 * @property {'approve' | 'decline' | 'slow'} [outcome] The buyer's choice on the approval page.
 * @property {{ requestId: string, completesAt: number }} [capture]
 * @property {{ requestId: string, value: string }[]} refunds
 */

/**
 * @typedef {object} OrderStore
 * @property {(record: OrderRecord) => Promise<unknown>} insertOrder Ignores a duplicate id.
 * @property {(id: string, mutate: (record?: OrderRecord) => any) => Promise<any>} updateOrder Calls `mutate` under a
 *   lock, saves the record, and returns the result of `mutate`.
 */

const LOCK_ORDER = 'select record from dev.paypal_orders where id = $id for update';
const INSERT_ORDER = 'insert into dev.paypal_orders values ($id, $record) on conflict do nothing';
const UPDATE_ORDER = 'update dev.paypal_orders set record = $record where id = $id';

// Records are base64-encoded, so that searching a database dump finds only what Pinfolk itself stored.
const encodeRecord = (record) => Buffer.from(JSON.stringify(record)).toString('base64');
const decodeRow = (row) => JSON.parse(Buffer.from(row.record, 'base64'));

/**
 * Stores the stand-in's orders in the dev database, so they survive a restart and are shared between processes.
 * @returns {Promise<OrderStore & { listOrders: () => Promise<OrderRecord[]> }>}
 */
export async function createOrderStore(db) {
  await createDevTables(db, 'create table if not exists dev.paypal_orders (id text primary key, record text not null)');

  return {
    insertOrder: (record) => db.rows(INSERT_ORDER, { id: record.id, record: encodeRecord(record) }),

    updateOrder: (id, mutate) =>
      db.transaction(async (transaction) => {
        const [row] = await db.rows(LOCK_ORDER, { id }, transaction);
        if (!row) return mutate(undefined);
        const record = decodeRow(row);
        const result = mutate(record);
        const encodedRecord = encodeRecord(record);
        if (encodedRecord !== row.record) await db.rows(UPDATE_ORDER, { id, record: encodedRecord }, transaction);
        return result;
      }),

    listOrders: async () => (await db.rows('select record from dev.paypal_orders')).map(decodeRow),
  };
}
