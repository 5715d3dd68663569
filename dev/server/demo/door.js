import { acceptInvitation, createInvitation } from '@pinfolk/server/door/invitations';

const FIND_UNSTAFFED_EVENTS = `
  select id from events
  where organiser_id = $organiserId and status = 'published' and mode <> 'virtual' and end_at > $now
    and not exists (select from door_staff where event_id = events.id)`;

/**
 * Makes the staff login and one resident door staff of each of the organiser login's upcoming events.
 * @type {import('./index.js').Seeder}
 */
export async function seedDoor(ctx, { logins, residents }) {
  const events = await ctx.db.rows(FIND_UNSTAFFED_EVENTS, { organiserId: logins.organiser, now: ctx.clock.now() });
  for (const event of events) {
    for (const memberId of [logins.staff, residents[1]]) {
      const { url } = await createInvitation(ctx, logins.organiser, event.id);
      await acceptInvitation(ctx, memberId, url.split('/').at(-1));
    }
  }
}
