import assert from 'node:assert/strict';
import { findViolations } from '@pinfolk/server/orders/audit';
import { createTicketType, publishEvent } from './events.js';
import { signInAll } from './sessions.js';

const INSERT_MEMBERS = `
  insert into members (id, email, handle, created_at)
  select id, id || '@example.com', 'Guest-' || left(id::text, 8), now()
  from (select gen_random_uuid() as id from generate_series(1, $count)) ids
  returning id, email`;

/** Returns clients for `count` new members. It bypasses the sign-in flow, which is too slow for dozens of buyers. */
export async function createMembers(server, count) {
  const members = await server.ctx.db.rows(INSERT_MEMBERS, { count });
  const memberIds = members.map((member) => member.id);
  const clients = await signInAll(server, memberIds);
  return clients.map((client, index) => ({ ...client, email: members[index].email }));
}

/**
 * Publishes an event with one paid ticket type, and returns it with its organiser and `buyerCount` other members.
 * @param {{ buyerCount?: number, capacity?: number, ticketType?: object }} [options] Other fields override the event's.
 */
export async function createSale(server, { buyerCount = 1, capacity = 100, ticketType, ...overrides } = {}) {
  const [organiser, ...buyers] = await createMembers(server, buyerCount + 1);
  const ticketTypes = [createTicketType({ quantity: capacity, ...ticketType })];
  const event = await publishEvent(organiser, { capacity, ticketTypes, ...overrides });
  return { organiser, event, buyers, buyer: buyers[0] };
}

export const countRemainingSeats = async (member, event) => (await member.get(`/events/${event.id}`)).remaining;

export const readOrder = (buyer, order) => buyer.get(`/orders/${order.id}`);

export async function assertCleanAudit(server) {
  assert.deepEqual(await findViolations(server.ctx), []);
}
