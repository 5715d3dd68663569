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

/**
 * Stores the stand-in's orders in the dev database, so they survive a restart and are shared between processes.
 * @returns {Promise<OrderStore & { listOrders: () => Promise<OrderRecord[]> }>}
 */
export async function createOrderStore(db) {
  await createDevTables(
    db,
    'create table if not exists dev.paypal_orders (id text primary key, record jsonb not null)',
  );

  return {
    insertOrder: (record) =>
      db.rows('insert into dev.paypal_orders values ($id, $record) on conflict do nothing', {
        id: record.id,
        record: JSON.stringify(record),
      }),

    updateOrder: (id, mutate) =>
      db.transaction(async (transaction) => {
        const [row] = await db.rows(
          'select record from dev.paypal_orders where id = $id for update',
          { id },
          transaction,
        );
        const storedJson = JSON.stringify(row?.record);
        const result = mutate(row?.record);
        const record = JSON.stringify(row?.record);
        if (record !== storedJson) {
          await db.rows('update dev.paypal_orders set record = $record where id = $id', { id, record }, transaction);
        }
        return result;
      }),

    listOrders: async () => (await db.rows('select record from dev.paypal_orders')).map((row) => row.record),
  };
}
