import { createDevTables } from './devTables.js';

// Mail to demo members that have no login is dropped, because their hundreds of notices would flood the inbox.
const DISCARDED_RECIPIENT = /^(resident|reported)\d+@pinfolk\.example$/;

/**
 * Stands in for the mail and SMS gateways. What it keeps is sealed, so that searching a dump for a contact finds only
 * what Pinfolk itself stored.
 * @param {(message: { to: string, subject?: string, text: string }) => void} [onSend]
 */
export async function createInbox(db, keys, onSend) {
  await createDevTables(
    db,
    `create table if not exists dev.inbox (id serial primary key, recipient bytea not null, message bytea not null);
     create index if not exists inbox_recipient on dev.inbox (recipient)`,
  );

  // An unescaped + in a query string arrives as a space, so the + is ignored on both sides.
  const recipientOf = (to) => keys.sign('dev-inbox', to.toLowerCase().replace(/[+ ]/g, ''));

  return {
    async send(message) {
      if (DISCARDED_RECIPIENT.test(message.to)) return;
      await db.rows('insert into dev.inbox (recipient, message) values ($recipient, $message)', {
        recipient: recipientOf(message.to),
        message: keys.seal('dev-inbox', JSON.stringify(message)),
      });
      onSend?.(message);
    },

    /** Newest first: what one address was sent, or with no address the latest of everything. */
    async read(to) {
      const rows = to
        ? await db.rows('select * from dev.inbox where recipient = $to order by id desc', { to: recipientOf(to) })
        : await db.rows('select * from dev.inbox order by id desc limit 20');
      return rows.map(({ id, message }) => ({ id, ...JSON.parse(keys.open('dev-inbox', message)) }));
    },
  };
}
