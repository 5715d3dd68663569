import { bindTimeCursor, cutPage, PAGE_SIZE } from '../db/paging.js';
import { createChatNotFoundError, IS_OPEN_SQL } from './access.js';
import { MESSAGE_COLUMNS } from './models.js';
import { attachPeers } from './peers.js';
import { presentConversation, presentEndedConversation } from './presenter.js';

const FROM_OWN_CONVERSATIONS = `
  from participants own join conversations on conversations.id = own.conversation_id
  where own.member_id = $memberId`;

// The limit applies first, so the unread count and the last message are read for one page of rows only.
const buildPageSql = (condition) => `
  select page.*, peer.note as "peerNote", peer.reveal as "peerReveal", ${MESSAGE_COLUMNS},
    (select count(*)::int from messages
     where conversation_id = page.id and sender_id = page."peerId" and read_at is null) as unread
  from (
    select id, source, active_at as "activeAt", last_seq, peer_id as "peerId", note as "myNote", reveal as "myReveal"
    ${FROM_OWN_CONVERSATIONS} and ${condition}
    order by active_at desc, id desc limit ${PAGE_SIZE + 1}
  ) page
  join participants peer on peer.conversation_id = page.id and peer.member_id = page."peerId"
  left join messages on messages.conversation_id = page.id and messages.seq = page.last_seq
  order by page."activeAt" desc, page.id desc`;

const AFTER_CURSOR = '(active_at, id) < ($time, $id)';
const FIND_OPEN_PAGE = buildPageSql(`${IS_OPEN_SQL} and ${AFTER_CURSOR}`);
const FIND_ENDED_PAGE = buildPageSql(`not ${IS_OPEN_SQL} and ${AFTER_CURSOR}`);
const FIND_ONE = buildPageSql(`${IS_OPEN_SQL} and id = $id`);

const COUNT_UNREAD = `
  select count(*)::int as count from messages
  where read_at is null
    and (conversation_id, sender_id) in (select id, peer_id ${FROM_OWN_CONVERSATIONS} and ${IS_OPEN_SQL})`;

async function findPage({ db }, sql, memberId, cursor) {
  return cutPage(await db.rows(sql, { memberId, ...bindTimeCursor(cursor) }), (row) => [row.activeAt, row.id]);
}

/** Returns a page of the member's open conversations, most recently active first. */
export async function listConversations(ctx, memberId, cursor) {
  const { rows, next } = await findPage(ctx, FIND_OPEN_PAGE, memberId, cursor);
  return { items: (await attachPeers(ctx, rows)).map((row) => presentConversation(ctx, row, memberId)), next };
}

/** Returns a page of the conversations that the member can no longer open but can still report. */
export async function listEndedConversations(ctx, memberId, cursor) {
  const { rows, next } = await findPage(ctx, FIND_ENDED_PAGE, memberId, cursor);
  return { items: rows.map((row) => presentEndedConversation(ctx, row, memberId)), next };
}

export async function readConversation(ctx, memberId, id) {
  const [row] = await attachPeers(ctx, await ctx.db.rows(FIND_ONE, { memberId, id }));
  if (!row) throw createChatNotFoundError();
  return presentConversation(ctx, row, memberId);
}

export async function countUnreadMessages({ db }, memberId) {
  const [{ count }] = await db.rows(COUNT_UNREAD, { memberId });
  return count;
}
