import { eventSchema } from '@pinfolk/common/schemas/events';
import { after, DAY, HOUR } from '@pinfolk/common/time';
import { findTimeZone, parseEventTime, toWallClock } from '@pinfolk/server/events/times';
import { createEvent } from '@pinfolk/server/hosting/editing';
import { publishEvent } from '@pinfolk/server/hosting/publishing';
import { drawEventCover } from './eventCovers.js';
import { DEMO_EVENTS } from './eventList.js';
import { uploadDrawing } from './pictures.js';

const CHECK_NEEDS_EVENT = `
  select 1 from members
  where id = $organiserId and suspended_at is null and not exists (
    select from events
    where organiser_id = $organiserId and title = $title and status in ('draft', 'published') and start_at > $now)`;

function resolveSchedule({ daysAhead, time, hours }, now, tz) {
  const [date] = toWallClock(after(now, daysAhead * DAY), tz).split('T');
  const startAt = parseEventTime(`${date}T${time}`, tz);
  return { tz, startAt: startAt.toISOString(), endAt: after(startAt, hours * HOUR).toISOString() };
}

/**
 * Creates each demo event that has no upcoming occurrence, so that the town has events however far the clock has moved.
 * @type {import('./index.js').Seeder}
 */
export async function seedEvents(ctx, town) {
  const now = ctx.clock.now();
  const tz = findTimeZone(town.at(0, 0));

  for (const { schedule, offsetKm, residentIndex, cover, isDraft, ...fields } of DEMO_EVENTS) {
    const organiserId = residentIndex === undefined ? town.logins.organiser : town.residents[residentIndex];
    const [isNeeded] = await ctx.db.rows(CHECK_NEEDS_EVENT, { organiserId, title: fields.title, now });
    if (!isNeeded) continue;

    const input = eventSchema.parse({
      mode: 'in_person',
      ...fields,
      ...resolveSchedule(schedule, now, tz),
      ...(offsetKm && town.at(...offsetKm)),
      coverId: cover && (await uploadDrawing(ctx, organiserId, drawEventCover(cover))),
    });
    const { id } = await createEvent(ctx, organiserId, input);
    if (!isDraft) await publishEvent(ctx, organiserId, id);
  }
}
