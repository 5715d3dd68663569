import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { decodeListRow, DOOR_HASH_LENGTH } from '@pinfolk/common/doorList';
import { LIMITS } from '@pinfolk/common/limits';
import { formatReference } from '@pinfolk/common/ticketReference';
import { after, before, DAY, MINUTE } from '@pinfolk/common/time';
import fc from 'fast-check';
import { createOfflineScan, scanCode, syncScans } from '../../test/support/door.js';
import { publishEvent } from '../../test/support/events.js';
import { assertInvalid } from '../../test/support/refusals.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();
const [organiser, holder] = await Promise.all([server.signUp(), server.signUp()]);

/** Returns a new event with one valid ticket, and shorthands that act on them as the organiser. */
async function setUpDoor() {
  const event = await publishEvent(organiser);
  const ticket = await holder.post(`/events/${event.id}/rsvp`);
  return {
    event,
    ticket,
    scan: (code, scanId) => scanCode(organiser, event, code, scanId),
    sync: (...scans) => syncScans(organiser, event, scans),
    undoCheckIn: (code) => organiser.post(`/events/${event.id}/check-ins/undo`, { code }),
    cancelTicket: () => holder.post(`/tickets/${ticket.id}/cancel`),
    readTicket: () => holder.get(`/tickets/${ticket.id}`),
    readConflicts: async () => (await organiser.get(`/events/${event.id}/conflicts`)).items,
  };
}

const getTimeAgo = (minutes) => before(new Date(), minutes * MINUTE);

describe('an online scan', () => {
  test('checks a valid ticket in', async () => {
    const { ticket, scan, readTicket } = await setUpDoor();
    const verdict = await scan(ticket.code);

    assert.equal(verdict.result, 'valid');
    const { status, checkedInAt } = await readTicket();
    assert.deepEqual([status, checkedInAt], ['checked_in', verdict.checkedInAt]);
  });

  test('of a used ticket returns already_used with the check-in time', async () => {
    const { ticket, scan } = await setUpDoor();
    const first = await scan(ticket.code);
    assert.deepEqual(await scan(ticket.code), { ...first, result: 'already_used' });
  });

  test('resent with its scanId returns the same verdict', async () => {
    const { ticket, scan } = await setUpDoor();
    const scanId = randomUUID();
    const first = await scan(ticket.code, scanId);
    assert.deepEqual(await scan(ticket.code, scanId), { ...first, result: 'valid' });
  });

  test('from twenty phones at once is valid for exactly one', async () => {
    const { ticket, scan } = await setUpDoor();
    const verdicts = await Promise.all(Array.from({ length: 20 }, () => scan(ticket.code)));
    assert.deepEqual(verdicts.map(({ result }) => result).sort(), [...Array(19).fill('already_used'), 'valid']);
  });

  test('of another event’s ticket returns only wrong_event, and leaves the ticket valid', async () => {
    const [door, otherDoor] = await Promise.all([setUpDoor(), setUpDoor()]);
    assert.deepEqual(await door.scan(otherDoor.ticket.code), { result: 'wrong_event' });
    assert.equal((await otherDoor.readTicket()).status, 'valid');
  });

  test('of another event’s reference returns invalid', async () => {
    const [door, otherDoor] = await Promise.all([setUpDoor(), setUpDoor()]);
    assert.deepEqual(await door.scan(otherDoor.ticket.reference), { result: 'invalid' });
  });

  test('of a cancelled ticket returns cancelled', async () => {
    const { ticket, scan, cancelTicket } = await setUpDoor();
    await cancelTicket();
    assert.equal((await scan(ticket.code)).result, 'cancelled');
  });

  test('accepts a reference in any case, with spaces and hyphens', async () => {
    const { ticket, scan } = await setUpDoor();
    const typedReference = ` ${formatReference(ticket.reference).toLowerCase().replace('-', ' – ')} `;
    assert.equal((await scan(typedReference)).result, 'valid');
  });

  test('of a code with any one character changed returns invalid', async () => {
    const { ticket, scan } = await setUpDoor();
    const characters = [...ticket.code];
    for (const [index, character] of characters.entries()) {
      const changedCode = characters.with(index, character === 'A' ? 'B' : 'A').join('');
      assert.deepEqual(await scan(changedCode), { result: 'invalid' }, changedCode);
    }
  });

  test('of empty or unrelated text returns invalid, not an error', async () => {
    const { scan } = await setUpDoor();
    for (const code of ['', ' ', 'https://example.com/menu', '\0', '\uD83D', "' or 1=1 --", 'x'.repeat(7089)]) {
      assert.deepEqual(await scan(code), { result: 'invalid' });
    }
  });

  test('racing the holder’s cancellation ends as either a check-in or a cancellation', async () => {
    const { ticket, scan, cancelTicket, readTicket } = await setUpDoor();
    const [scanned, cancelled] = await Promise.allSettled([scan(ticket.code), cancelTicket()]);
    const expected = cancelled.status === 'fulfilled' ? ['cancelled', 'cancelled'] : ['valid', 'checked_in'];
    assert.deepEqual([scanned.value.result, (await readTicket()).status], expected);
  });
});

describe('a sync of offline scans', () => {
  test('checks a valid ticket in at scannedAt', async () => {
    const { ticket, sync, readTicket } = await setUpDoor();
    const scan = createOfflineScan(ticket.code, getTimeAgo(5));

    assert.deepEqual(await sync(scan), [{ scanId: scan.scanId, result: 'valid', conflict: false }]);
    assert.equal((await readTicket()).checkedInAt, scan.scannedAt);
  });

  test('keeps the earlier of two admissions when the later syncs first, with one conflict naming both', async () => {
    const { ticket, sync, readTicket, readConflicts } = await setUpDoor();
    const earlier = createOfflineScan(ticket.code, getTimeAgo(10));
    const later = createOfflineScan(ticket.reference, getTimeAgo(8));
    await sync(later);

    assert.deepEqual(await sync(earlier), [{ scanId: earlier.scanId, result: 'valid', conflict: true }]);
    assert.equal((await readTicket()).checkedInAt, earlier.scannedAt);
    assert.deepEqual(
      (await readConflicts()).map(({ reason, scans }) => [reason, ...scans.map((scan) => scan.scanId)]),
      [['duplicate', earlier.scanId, later.scanId]],
    );
  });

  test('checks a ticket in at its earliest scan, for any order and batching', async () => {
    const batchesOfAges = fc.array(fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1, maxLength: 3 }), {
      minLength: 1,
      maxLength: 4,
    });
    const property = fc.asyncProperty(batchesOfAges, async (ages) => {
      const { ticket, sync, readTicket } = await setUpDoor();
      const batches = ages.map((batch) => batch.map((minutes) => createOfflineScan(ticket.code, getTimeAgo(minutes))));
      const outcomes = (await Promise.all(batches.map((batch) => sync(...batch)))).flat();

      const times = batches.flat().map((scan) => scan.scannedAt);
      assert.equal((await readTicket()).checkedInAt, times.toSorted()[0]);
      assert.equal(outcomes.filter((outcome) => !outcome.conflict).length, 1);
    });
    await fc.assert(property, { seed: 4, numRuns: 8 });
  });

  test('flags an admission on a cancelled ticket, which stays cancelled', async () => {
    const { ticket, sync, cancelTicket, readTicket, readConflicts } = await setUpDoor();
    await cancelTicket();
    const scan = createOfflineScan(ticket.code);

    assert.deepEqual(await sync(scan), [{ scanId: scan.scanId, result: 'cancelled', conflict: true }]);
    assert.equal((await readTicket()).status, 'cancelled');
    assert.equal((await readConflicts())[0].reason, 'cancelled');
  });

  test('repeated within a batch or in a later one raises no conflict', async () => {
    const { ticket, sync } = await setUpDoor();
    const scan = createOfflineScan(ticket.code);
    const outcomes = [...(await sync(scan, scan)), ...(await sync(scan))];
    assert.deepEqual(outcomes, Array(3).fill({ scanId: scan.scanId, result: 'valid', conflict: false }));
  });

  test('raises no conflict for a scan that the server accepted before its reply was lost', async () => {
    const { ticket, scan, sync } = await setUpDoor();
    const queuedScan = createOfflineScan(ticket.code);
    await scan(ticket.code, queuedScan.scanId);
    assert.deepEqual(await sync(queuedScan), [{ scanId: queuedScan.scanId, result: 'valid', conflict: false }]);
  });

  test('flags a scan that the server refused before its reply was lost', async () => {
    const { ticket, scan, sync } = await setUpDoor();
    await sync(createOfflineScan(ticket.code, getTimeAgo(1)));
    const queuedScan = createOfflineScan(ticket.code);
    await scan(ticket.code, queuedScan.scanId);
    assert.deepEqual(await sync(queuedScan), [{ scanId: queuedScan.scanId, result: 'already_used', conflict: true }]);
  });

  test('records the other scans of a batch that has an invalid code', async () => {
    const { ticket, sync } = await setUpDoor();
    const [first, second] = await sync(createOfflineScan('\0'), createOfflineScan(ticket.code, getTimeAgo(1)));
    assert.deepEqual([first.result, second.result], ['invalid', 'valid']);
  });

  test('records a scannedAt in the future as the current time', async () => {
    const { ticket, sync, readTicket } = await setUpDoor();
    await sync(createOfflineScan(ticket.code, after(new Date(), DAY)));
    assert.ok(Date.parse((await readTicket()).checkedInAt) <= Date.now());
  });

  test('rejects more than LIMITS.scansPerSync scans', async () => {
    const { ticket, sync } = await setUpDoor();
    const scans = Array.from({ length: LIMITS.scansPerSync + 1 }, () => createOfflineScan(ticket.code));
    await assertInvalid(sync(...scans), 'scans', /at most 500 scans/);
  });

  test('rejects a scannedAt that has no offset or is out of range', async () => {
    const { ticket, sync } = await setUpDoor();
    for (const scannedAt of ['2027-03-20T19:00:00', '0000-01-01T00:00:00Z']) {
      await assertInvalid(sync({ ...createOfflineScan(ticket.code), scannedAt }), 'scans.0.scannedAt');
    }
  });
});

describe('undoing a check-in', () => {
  test('lets the ticket be scanned again', async () => {
    const { ticket, scan, undoCheckIn } = await setUpDoor();
    await scan(ticket.code);
    await undoCheckIn(ticket.reference);
    assert.equal((await scan(ticket.code)).result, 'valid');
  });

  test('is not reversed by a resent scan', async () => {
    const { ticket, sync, undoCheckIn, readTicket } = await setUpDoor();
    const scan = createOfflineScan(ticket.code);
    await sync(scan);
    await undoCheckIn(ticket.code);
    await sync(scan);
    assert.equal((await readTicket()).status, 'valid');
  });

  test('clears the ticket’s conflict', async () => {
    const { ticket, sync, undoCheckIn, readConflicts } = await setUpDoor();
    await sync(createOfflineScan(ticket.code), createOfflineScan(ticket.code));
    await undoCheckIn(ticket.code);
    assert.deepEqual(await readConflicts(), []);
  });

  test('leaves a cancelled ticket cancelled', async () => {
    const { ticket, cancelTicket, undoCheckIn, readTicket } = await setUpDoor();
    await cancelTicket();
    await undoCheckIn(ticket.code);
    assert.equal((await readTicket()).status, 'cancelled');
  });

  test('of another event’s ticket returns 404', async () => {
    const [door, otherDoor] = await Promise.all([setUpDoor(), setUpDoor()]);
    await otherDoor.scan(otherDoor.ticket.code);
    await assert.rejects(door.undoCheckIn(otherDoor.ticket.code), { status: 404 });
  });
});

test('the door list holds each ticket’s hashes, type, status and check-in time', async () => {
  const { event, ticket, sync } = await setUpDoor();
  const checkedInAt = new Date(getTimeAgo(1).setMilliseconds(0));
  await sync(createOfflineScan(ticket.code, checkedInAt));
  const hashValue = (value) =>
    createHash('sha256').update(`${event.id}:${value}`).digest('hex').slice(0, DOOR_HASH_LENGTH);

  const { rows, typeNames } = await organiser.get(`/events/${event.id}/door-list`);

  assert.deepEqual(typeNames, [ticket.typeName]);
  assert.deepEqual(rows.map(decodeListRow), [
    {
      codeHash: hashValue(ticket.code),
      referenceHash: hashValue(ticket.reference),
      typeIndex: 0,
      status: 'checked_in',
      checkedInAt,
    },
  ]);
});
