import { findSightings } from './nearby.js';
import { cellColumns, isLiveSql, profileColumns } from './pins.js';
import { presentWhere } from './presenter.js';

const DELETE_LAPSED = `
  delete from presences
  where member_id in (select member_id from presences pin where not ${isLiveSql('pin')} for update skip locked)
  returning member_id as id`;

export async function removePresence({ db, live, models }, memberId, transaction) {
  const removed = await models.Presence.destroy({ where: { memberId }, transaction });
  if (removed > 0) db.afterCommit(transaction, () => live.signal('pinsRemoved', [memberId]));
}

export const withdrawPresence = (ctx, memberId) =>
  ctx.db.transaction((transaction) => removePresence(ctx, memberId, transaction));

/** Brings a member's pin into line with their profile, in the transaction that edits it. */
export async function followProfile(ctx, me, transaction) {
  if (!me.onMap) return removePresence(ctx, me.id, transaction);
  const pin = await ctx.models.Presence.findByPk(me.id, { lock: true, transaction });
  if (!pin) return;

  pin.set({ ...profileColumns(me), ...(me.roughPosition && cellColumns(pin, true)) });
  // An edit that others cannot see must not show as activity.
  if (['card', 'lat', 'lng'].some((column) => pin.changed(column))) {
    ctx.db.afterCommit(transaction, () => ctx.live.signal('pinChanged', me.id));
  }
  await pin.save({ transaction });
}

/**
 * Where a person is, if both they and the viewer are on the map, within the widest radius and not blocked.
 * @returns {Promise<{ lat: number, lng: number, distanceBand: string } | null>}
 */
export async function livePinBetween(ctx, viewerId, personId) {
  const [sighting] = await findSightings(ctx, personId, [viewerId]);
  return sighting ? presentWhere(sighting, sighting.from) : null;
}

/** Takes two members off each other's open maps. Call it once their block has committed. */
export const announceParted = ({ live }, aId, bId) => live.signal('peopleParted', [aId, bId]);

export async function removeLapsedPins({ db, clock, live }) {
  const ids = (await db.rows(DELETE_LAPSED, { now: clock.now() })).map(({ id }) => id);
  if (ids.length > 0) live.signal('pinsRemoved', ids);
}

export const exportPresence = async ({ models }, memberId) => ({
  presence: await models.Presence.findByPk(memberId, { attributes: ['lat', 'lng', 'geohash', 'updatedAt'], raw: true }),
});
