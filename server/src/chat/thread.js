import { sequenceNumber } from '@pinfolk/common/schemas/chat';
import { Op } from 'sequelize';
import { z } from 'zod';
import { cutPage, readCursor } from '../db/paging.js';
import { requireOpenConversation } from './access.js';
import { presentMessage } from './presenter.js';
import { markDelivered } from './receipts.js';

const MESSAGE_PAGE_SIZE = 100;

const cursorSchema = z.union([z.object({ since: sequenceNumber }), z.object({ before: sequenceNumber })]);

const findMessages = ({ models }, where, direction) =>
  models.Message.findAll({ where, order: [['seq', direction]], limit: MESSAGE_PAGE_SIZE + 1, raw: true });

async function findMessagesSince(ctx, conversationId, since) {
  const rows = await findMessages(ctx, { conversationId, seq: { [Op.gt]: since } }, 'ASC');
  return cutPage(rows, (row) => ({ since: row.seq }), MESSAGE_PAGE_SIZE);
}

/** Returns the page that precedes sequence number `before`, or the latest page without it. Oldest first. */
export async function findMessagesBefore(ctx, conversationId, before) {
  const where = before === undefined ? { conversationId } : { conversationId, seq: { [Op.lt]: before } };
  const page = cutPage(await findMessages(ctx, where, 'DESC'), (row) => ({ before: row.seq }), MESSAGE_PAGE_SIZE);
  return { rows: page.rows.toReversed(), next: page.next };
}

/**
 * Returns a page of messages, and marks the peer's messages in it as delivered. With `query.since`, `next` pages
 * forwards from that sequence number. Without it, `next` pages backwards from the latest message.
 */
export async function readThread(ctx, memberId, conversationId, query) {
  const { since, before } = readCursor(query.cursor, cursorSchema) ?? query;
  await requireOpenConversation(ctx, memberId, conversationId);
  const { rows, next } =
    since === undefined
      ? await findMessagesBefore(ctx, conversationId, before)
      : await findMessagesSince(ctx, conversationId, since);

  if (rows.some((row) => row.senderId !== memberId && !row.deliveredAt)) {
    await markDelivered(ctx, memberId, { conversationId, firstSeq: rows[0].seq, seq: rows.at(-1).seq });
  }
  return { items: rows.map((row) => presentMessage(ctx, row, memberId)), next };
}
