import { batched } from '../db/batched.js';
import { readMe } from '../members/members.js';
import { getCellColumns, getProfileColumns, isLiveSql } from './columns.js';

// `$cells` has a fine and a rough cell for each member, and the row's `is_rough` selects one. A locked row is skipped,
// so that it cannot block the rest of the batch.
const UPDATE_POSITIONS = `
  with unlocked as materialized (
    select member_id from presences
    where member_id = any($memberIds::uuid[]) and ${isLiveSql('presences')}
    for no key update skip locked
  )
  update presences set lat = cell.lat, lng = cell.lng, geohash = cell.geohash, updated_at = $now
  from unlocked
  join json_to_recordset($cells) as cell (id uuid, "isRough" boolean, lat float8, lng float8, geohash text)
    on cell.id = unlocked.member_id
  where presences.member_id = unlocked.member_id and presences.is_rough = cell."isRough"
  returning cell.id`;

/** Resolves to whether a live presence was updated. */
const updatePosition = batched(async ({ db, clock }, updates) => {
  const latestPositions = new Map(updates.map(({ memberId, position }) => [memberId, position]));
  const cells = [...latestPositions].flatMap(([id, position]) =>
    [false, true].map((isRough) => ({ id, isRough, ...getCellColumns(position, isRough) })),
  );
  const bind = { memberIds: [...latestPositions.keys()], cells: JSON.stringify(cells), now: clock.now() };
  const updatedIds = new Set((await db.rows(UPDATE_POSITIONS, bind)).map(({ id }) => id));
  return updates.map(({ memberId }) => updatedIds.has(memberId));
});

const upsertPresence = (ctx, memberId, position) =>
  ctx.db.transaction(async (transaction) => {
    const { Member, Presence } = ctx.models;
    // With this lock, a concurrent profile edit either commits before the read or waits and then finds the new row.
    await Member.findByPk(memberId, { attributes: ['id'], lock: transaction.LOCK.SHARE, transaction });
    const profile = await readMe(ctx, memberId, transaction);
    if (!profile.onMap || profile.suspended) return;

    const columns = { ...getCellColumns(position, profile.roughPosition), ...getProfileColumns(profile) };
    await Presence.upsert({ memberId, ...columns, updatedAt: ctx.clock.now() }, { returning: false, transaction });
  });

/** Stores the cell of `position` for a visible member. Stores nothing for a hidden member. */
export async function publishPresence(ctx, memberId, position) {
  const isUpdated = await updatePosition(ctx, { memberId, position });
  if (!isUpdated) await upsertPresence(ctx, memberId, position);
}
