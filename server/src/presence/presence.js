import { getCellColumns, getProfileColumns, isLiveSql } from './columns.js';
import { findPersonForViewers } from './nearby.js';
import { presentPosition } from './presenter.js';

const DELETE_EXPIRED = `
  delete from presences
  where member_id in (select member_id from presences where not ${isLiveSql('presences')} for update skip locked)
  returning member_id as id`;

const PUBLIC_COLUMNS = ['card', 'links', 'lat', 'lng'];

export async function removePresence({ db, live, models }, memberId, transaction) {
  const rowCount = await models.Presence.destroy({ where: { memberId }, transaction });
  if (rowCount > 0) db.afterCommit(transaction, () => live.signal('presencesRemoved', [memberId]));
}

export const withdrawPresence = (ctx, memberId) =>
  ctx.db.transaction((transaction) => removePresence(ctx, memberId, transaction));

/** Updates or removes the member's presence to match `profile`, in the `transaction` that edited the profile. */
export async function syncPresenceWithProfile(ctx, profile, transaction) {
  if (!profile.onMap) return removePresence(ctx, profile.id, transaction);
  const presence = await ctx.models.Presence.findByPk(profile.id, { lock: true, transaction });
  if (!presence) return;

  presence.set(getProfileColumns(profile));
  if (profile.roughPosition) presence.set(getCellColumns(presence, true));
  // A signal for an edit of hidden fields would reveal that the member is active.
  if (PUBLIC_COLUMNS.some((column) => presence.changed(column))) {
    ctx.db.afterCommit(transaction, () => ctx.live.signal('presenceChanged', profile.id));
  }
  await presence.save({ transaction });
}

/**
 * Returns the position of `personId`, or null unless both members have a presence, are within the widest radius of each
 * other and are not blocked.
 * @returns {Promise<{ lat: number, lng: number, distanceBand: string } | null>}
 */
export async function findVisiblePosition(ctx, viewerId, personId) {
  const [visible] = await findPersonForViewers(ctx, personId, [viewerId]);
  return visible ? presentPosition(visible.person) : null;
}

/** Removes two members from each other's open maps. Call it after their block has committed. */
export const signalMapBlock = ({ live }, firstId, secondId) => live.signal('mapFaceBlocked', [firstId, secondId]);

export async function removeExpiredPresences({ db, clock, live }) {
  const memberIds = (await db.rows(DELETE_EXPIRED, { now: clock.now() })).map(({ id }) => id);
  if (memberIds.length > 0) live.signal('presencesRemoved', memberIds);
}

export const exportPresence = async ({ models }, memberId) => ({
  presence: await models.Presence.findByPk(memberId, { attributes: ['lat', 'lng', 'geohash', 'updatedAt'], raw: true }),
});
