import { LIMITS } from '@pinfolk/common/limits';
import { after, before, DAY } from '@pinfolk/common/time';
import { Op } from 'sequelize';
import { bindTimeCursor, cutPage, PAGE_SIZE } from '../db/paging.js';
import { conflict, tooMany } from '../errors.js';
import { findOwnEvent } from '../events/events.js';
import { getShareUrl } from '../events/presenter.js';
import { sendToMember } from '../members/contact.js';
import { notifyHolders } from '../tickets/notices.js';
import { presentAnnouncement } from './presenter.js';

const CLOSES_AFTER_END_MS = 7 * DAY;

const LIST_ANNOUNCEMENTS = `
  select id, event_id as "eventId", text, recipient_count as "recipientCount", sent_at as "sentAt"
  from announcements where event_id = $eventId and (sent_at, id) < ($time, $id)
  order by sent_at desc, id desc
  limit ${PAGE_SIZE + 1}`;

const READ_FOR_DELIVERY = `
  select text, title from announcements join events on events.id = event_id
  where announcements.id = $announcementId and removed_at is null`;

/** Throws 429 when the event has used its announcements for the last 24 hours. */
async function assertUnderDailyLimit({ db, models }, eventId, now, transaction) {
  await db.lock(`announcements ${eventId}`, transaction);
  const where = { eventId, sentAt: { [Op.gt]: before(now, DAY) } };
  const recent = await models.Announcement.findAll({ where, order: ['sentAt'], transaction });
  if (recent.length < LIMITS.announcementsPerDay) return;
  const message = `You can send ${LIMITS.announcementsPerDay} announcements a day. Please try again later.`;
  throw tooMany(message, after(recent[0].sentAt, DAY) - now);
}

/** Stores the announcement and queues a mail or SMS for each holder of an uncancelled ticket. */
export function sendAnnouncement(ctx, organiserId, eventId, text) {
  const { Announcement, Ticket } = ctx.models;

  return ctx.db.transaction(async (transaction) => {
    const event = await findOwnEvent(ctx, organiserId, eventId, transaction);
    const now = ctx.clock.now();
    if (event.removedAt || now > after(event.endAt, CLOSES_AFTER_END_MS)) {
      throw conflict('announcements_closed', 'This event can no longer send announcements');
    }
    const where = { eventId, status: ['valid', 'checked_in'] };
    const recipientCount = await Ticket.count({ where, distinct: true, col: 'holder_id', transaction });
    if (recipientCount === 0) throw conflict('no_holders', 'Nobody has a ticket, so there is no one to tell');
    await assertUnderDailyLimit(ctx, eventId, now, transaction);

    const announcement = await Announcement.create(
      { eventId, organiserId, text, recipientCount, sentAt: now },
      { transaction },
    );
    const payload = { announcementId: announcement.id };
    await notifyHolders(ctx, { eventIds: [eventId], job: 'deliverAnnouncement', payload }, transaction);
    return presentAnnouncement(announcement);
  });
}

export async function deliverAnnouncement(ctx, { announcementId, eventId, memberId }) {
  const [announcement] = await ctx.db.rows(READ_FOR_DELIVERY, { announcementId });
  if (!announcement) return;
  const { title, text } = announcement;
  await sendToMember(ctx, memberId, {
    subject: `An update about ${title}`,
    text: [`From the organiser of ${title}:`, text, getShareUrl(ctx, eventId)].join('\n\n'),
  });
}

export async function listAnnouncements(ctx, organiserId, eventId, cursor) {
  await findOwnEvent(ctx, organiserId, eventId);
  const fetched = await ctx.db.rows(LIST_ANNOUNCEMENTS, { eventId, ...bindTimeCursor(cursor) });
  const { rows, next } = cutPage(fetched, ({ sentAt, id }) => [sentAt, id]);
  return { items: rows.map(presentAnnouncement), next };
}

export async function exportAnnouncements({ models }, organiserId) {
  const announcements = await models.Announcement.findAll({ where: { organiserId }, order: ['sentAt'] });
  return { announcements: announcements.map(presentAnnouncement) };
}
