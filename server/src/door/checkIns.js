import { notFound } from '../errors.js';
import { signalEventChanged } from '../seats/seats.js';
import { findDoorEvent } from './access.js';
import { evaluateScan, isReplay } from './scanRules.js';
import { presentVerdict } from './presenter.js';
import { lockScannedTickets } from './scannedTickets.js';

const READ_SCANS = `
  select ticket_id as "ticketId", scan_id as "scanId", offline, result, conflict
  from scans where ticket_id = any($ticketIds) and scan_id = any($scanIds)`;

const SAVE_SCANS = `
  with saved as (
    insert into scans (ticket_id, scan_id, scanned_at, offline, result, admitted, conflict, event_id, scanned_by)
    select *, $eventId, $memberId from json_to_recordset($scans) as scan(
      "ticketId" uuid, "scanId" uuid, "scannedAt" timestamptz, offline bool, result text, admitted bool, conflict bool)
    on conflict (ticket_id, scan_id) do update set (scanned_at, offline, result, admitted, conflict) =
      (excluded.scanned_at, excluded.offline, excluded.result, excluded.admitted, excluded.conflict)
    returning ticket_id, scanned_at, result)
  update tickets set status = 'checked_in', checked_in_at = earliest.scanned_at
  from (select ticket_id, min(scanned_at) as scanned_at from saved where result = 'valid' group by 1) earliest
  where tickets.id = earliest.ticket_id`;

const getScanKey = ({ ticketId, scanId }) => `${ticketId}:${scanId}`;

async function readStoredScans({ db }, scans, tickets, transaction) {
  const ticketIds = [...tickets.values()].filter(Boolean).map((ticket) => ticket.id);
  const rows = await db.rows(READ_SCANS, { ticketIds, scanIds: scans.map((scan) => scan.scanId) }, transaction);
  return new Map(rows.map((row) => [getScanKey(row), row]));
}

/**
 * Evaluates `scans` in time order, with their tickets locked, and stores those that are new.
 * @returns {Promise<{ result: string, conflict: boolean, ticket?: object }[]>} In the order of `scans`.
 */
async function recordScans(ctx, { memberId, eventId, scans }, transaction) {
  const codes = scans.map((scan) => scan.code);
  const tickets = await lockScannedTickets(ctx, eventId, codes, transaction);
  const storedScans = await readStoredScans(ctx, scans, tickets, transaction);
  const newScans = [];

  function applyScan({ code, ...scan }) {
    const ticket = tickets.get(code);
    if (!ticket) return { result: 'invalid', conflict: false };
    if (ticket.eventId !== eventId) return { result: 'wrong_event', conflict: false };

    const record = { ...scan, ticketId: ticket.id, ...evaluateScan(ticket, scan) };
    const storedScan = storedScans.get(getScanKey(record));
    if (storedScan && isReplay(scan, storedScan)) return { ...storedScan, ticket };

    storedScans.set(getScanKey(record), record);
    newScans.push(record);
    if (record.result === 'valid') Object.assign(ticket, { status: 'checked_in', checkedInAt: scan.scannedAt });
    return { ...record, ticket };
  }

  const inTimeOrder = scans.toSorted((a, b) => a.scannedAt - b.scannedAt);
  const outcomes = new Map(inTimeOrder.map((scan) => [scan, applyScan(scan)]));

  if (newScans.length > 0) {
    await ctx.db.rows(SAVE_SCANS, { eventId, memberId, scans: JSON.stringify(newScans) }, transaction);
    signalEventChanged(ctx, eventId, transaction);
  }
  return scans.map((scan) => outcomes.get(scan));
}

/** Checks in the ticket that `code` identifies, if it is valid. A resent `scanId` returns the same result. */
export async function checkInTicket(ctx, memberId, eventId, { code, scanId }) {
  await findDoorEvent(ctx, memberId, eventId);
  const scans = [{ code, scanId, scannedAt: ctx.clock.now(), offline: false }];
  const [outcome] = await ctx.db.transaction((transaction) =>
    recordScans(ctx, { memberId, eventId, scans }, transaction),
  );
  return presentVerdict(outcome);
}

/** Records the admissions that a phone made offline. A `scannedAt` in the future is recorded as now. */
export async function syncScans(ctx, memberId, eventId, offlineScans) {
  await findDoorEvent(ctx, memberId, eventId);
  const now = ctx.clock.now();
  const scans = offlineScans.map((scan) => ({
    ...scan,
    scannedAt: scan.scannedAt > now ? now : scan.scannedAt,
    offline: true,
  }));

  const outcomes = await ctx.db.transaction(async (transaction) => {
    // A refund locks the event and then several tickets. Locking in the same order prevents a deadlock.
    await ctx.db.rows('select from events where id = $eventId for share', { eventId }, transaction);
    return recordScans(ctx, { memberId, eventId, scans }, transaction);
  });
  return { items: outcomes.map(({ result, conflict }, index) => ({ scanId: scans[index].scanId, result, conflict })) };
}

/** Makes a checked-in ticket valid again and clears its conflict. A ticket in any other status is left unchanged. */
export async function undoCheckIn(ctx, memberId, eventId, code) {
  const { Scan, Ticket } = ctx.models;
  await findDoorEvent(ctx, memberId, eventId);

  await ctx.db.transaction(async (transaction) => {
    const ticket = (await lockScannedTickets(ctx, eventId, [code], transaction)).get(code);
    if (ticket?.eventId !== eventId) throw notFound('We could not find that ticket');
    if (ticket.status !== 'checked_in') return;
    await Ticket.update({ status: 'valid', checkedInAt: null }, { where: { id: ticket.id }, transaction });
    await Scan.update({ admitted: false, conflict: false }, { where: { ticketId: ticket.id }, transaction });
    signalEventChanged(ctx, eventId, transaction);
  });
}
