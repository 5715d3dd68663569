import { DOOR_HASH_LENGTH, LIST_STATUSES } from '@pinfolk/common/doorList';
import { findDoorEvent } from './access.js';

const buildHashSql = (column) =>
  `left(encode(sha256(convert_to($hashPrefix || ${column}, 'UTF8')), 'hex'), ${DOOR_HASH_LENGTH})`;

// PostgreSQL builds each DoorListRow, since doing so in this process would block the event loop for a large event.
const READ_LIST_ROWS = `
  select coalesce(json_agg(case
    when status = 'checked_in' then json_build_array(code_hash, reference_hash, type_index, status_index, seconds)
    else json_build_array(code_hash, reference_hash, type_index, status_index) end), '[]') as rows
  from (
    select status, ${buildHashSql('code')} as code_hash, ${buildHashSql('reference')} as reference_hash,
      array_position($typeIds::uuid[], ticket_type_id) - 1 as type_index,
      array_position($statuses::text[], status) - 1 as status_index,
      floor(extract(epoch from checked_in_at)) as seconds
    from tickets where event_id = $eventId) hashed`;

/** Returns what a scanner stores for offline use: hashes and statuses, and no code, reference or name. */
export async function readDoorList(ctx, memberId, eventId) {
  const { title, endAt } = await findDoorEvent(ctx, memberId, eventId);
  const generatedAt = ctx.clock.now();
  const types = await ctx.models.TicketType.findAll({ where: { eventId }, attributes: ['id', 'name'] });
  const bind = { eventId, hashPrefix: `${eventId}:`, typeIds: types.map((type) => type.id), statuses: LIST_STATUSES };
  const [{ rows }] = await ctx.db.rows(READ_LIST_ROWS, bind);
  return { eventId, title, endAt, generatedAt, typeNames: types.map((type) => type.name), rows };
}
