import { batched } from '../db/batched.js';
import { readMe } from '../members/members.js';
import { cellColumns, isLiveSql, profileColumns } from './pins.js';

// Each move offers a fine cell and a rough one, and the pin takes the one that its member chose. A pin that something
// else has locked is skipped, so that it cannot hold up the rest.
const MOVE_PINS = `
  with free as materialized (
    select member_id from presences pin
    where member_id = any($memberIds::uuid[]) and ${isLiveSql('pin')}
    for no key update skip locked
  )
  update presences pin set lat = move.lat, lng = move.lng, geohash = move.geohash, updated_at = $now
  from free
  join json_to_recordset($moves) as move (id uuid, rough boolean, lat float8, lng float8, geohash text)
    on move.id = free.member_id
  where pin.member_id = free.member_id and pin.rough = move.rough
  returning move.id`;

/** Gives whether there was a pin to move. */
const movePin = batched(async ({ db, clock }, updates) => {
  const latest = new Map(updates.map(({ memberId, position }) => [memberId, position]));
  const moves = [...latest].flatMap(([id, position]) =>
    [false, true].map((rough) => ({ id, rough, ...cellColumns(position, rough) })),
  );
  const bind = { memberIds: [...latest.keys()], moves: JSON.stringify(moves), now: clock.now() };
  const moved = new Set((await db.rows(MOVE_PINS, bind)).map(({ id }) => id));
  return updates.map(({ memberId }) => moved.has(memberId));
});

const dropPin = (ctx, memberId, position) =>
  ctx.db.transaction(async (transaction) => {
    const { Member, Presence } = ctx.models;
    // An edit of the profile either finishes before this reads it, or waits and then finds the pin.
    await Member.findByPk(memberId, { attributes: ['id'], lock: transaction.LOCK.SHARE, transaction });
    const me = await readMe(ctx, memberId, transaction);
    if (!me.onMap || me.suspended) return;
    await Presence.upsert(
      { memberId, ...cellColumns(position, me.roughPosition), ...profileColumns(me), updatedAt: ctx.clock.now() },
      { returning: false, transaction },
    );
  });

/** Puts a visible member on the map. Nothing is stored of a hidden one. */
export async function publishPresence(ctx, memberId, position) {
  if (!(await movePin(ctx, { memberId, position }))) await dropPin(ctx, memberId, position);
}
