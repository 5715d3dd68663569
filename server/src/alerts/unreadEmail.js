import { UNREAD_EMAIL_DELAY_MINUTES } from '@pinfolk/common/schemas/alerts';
import { before, HOUR, MINUTE } from '@pinfolk/common/time';
import { IS_OPEN_SQL } from '../chat/access.js';
import { addJobs } from '../jobs/addJobs.js';
import { sendToMember } from '../members/contact.js';

const MIN_EMAIL_INTERVAL_MS = 6 * HOUR;

// An email covers everything that arrived before it, so no item causes two.
const LAST_SENT_AT = `coalesce(unread_email_sent_at, '-infinity')`;

const HAS_UNREAD_MESSAGE = `exists (
  select from participants
  join conversations on conversations.id = participants.conversation_id
  join messages on messages.conversation_id = participants.conversation_id and sender_id = peer_id
  where participants.member_id = alert_settings.member_id and ${IS_OPEN_SQL}
    and read_at is null and sent_at > ${LAST_SENT_AT} and sent_at <= $arrivedBefore)`;

const HAS_PENDING_REQUEST = `exists (
  select from chat_requests
  where to_id = alert_settings.member_id and status = 'pending' and expires_at > $now
    and chat_requests.created_at > ${LAST_SENT_AT} and chat_requests.created_at <= $arrivedBefore)`;

const CLAIM_RECIPIENTS = `
  update alert_settings set unread_email_sent_at = $now
  from members recipient
  where recipient.id = member_id and recipient.suspended_at is null
    and unread_email and ${LAST_SENT_AT} <= $lastSentBefore
    and (${HAS_UNREAD_MESSAGE} or ${HAS_PENDING_REQUEST})
  returning member_id as "memberId"`;

/** Queues an email for each opted-in member whose message or request has waited for `UNREAD_EMAIL_DELAY_MINUTES`. */
export function queueUnreadEmails(ctx) {
  const now = ctx.clock.now();
  const bind = {
    now,
    arrivedBefore: before(now, UNREAD_EMAIL_DELAY_MINUTES * MINUTE),
    lastSentBefore: before(now, MIN_EMAIL_INTERVAL_MS),
  };
  return ctx.db.transaction(async (transaction) => {
    const recipients = await ctx.db.rows(CLAIM_RECIPIENTS, bind, transaction);
    await addJobs(ctx, 'sendUnreadEmail', recipients, transaction);
  });
}

/** The text is constant: it discloses no sender, content, count or source. */
export const sendUnreadEmail = (ctx, { memberId }) =>
  sendToMember(ctx, memberId, {
    subject: 'Something is waiting for you on Pinfolk',
    text:
      'A message or a chat request is waiting for you. Open Pinfolk to read it.\n\n' +
      'You asked for these emails. To stop them, go to Me, Settings, Notifications.',
  });
