import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@pinfolk/common/limits';
import { DAY } from '@pinfolk/common/time';
import { acceptInvitation, addDoorStaff, createInvitation, scanCode } from '../../test/support/door.js';
import { createDraft, createEventTimes, publishEvent } from '../../test/support/events.js';
import { countStatuses } from '../../test/support/refusals.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();

async function setUpEvent() {
  const [organiser, member] = await Promise.all([server.signUp(), server.signUp()]);
  return { organiser, member, event: await publishEvent(organiser, createEventTimes(30 * DAY)) };
}

const listValues = async (member, path, field) => (await member.get(path)).items.map((item) => item[field]);

test('a member who accepts an invitation can check a ticket in', async () => {
  const { organiser, member, event } = await setUpEvent();
  const ticket = await (await server.signUp()).post(`/events/${event.id}/rsvp`);
  await addDoorStaff(organiser, event, member);
  assert.equal((await scanCode(member, event, ticket.code)).result, 'valid');
});

test('the organiser sees the handle of the member who accepted', async () => {
  const { organiser, member, event } = await setUpEvent();
  await addDoorStaff(organiser, event, member);
  assert.deepEqual(await listValues(organiser, `/events/${event.id}/staff`, 'handle'), [member.handle]);
});

test('the event is listed among the member’s staffed events', async () => {
  const { organiser, member, event } = await setUpEvent();
  await addDoorStaff(organiser, event, member);
  assert.deepEqual(await listValues(member, '/me/staffed-events', 'id'), [event.id]);
});

test('door staff cannot scan the organiser’s other events', async () => {
  const { organiser, member, event } = await setUpEvent();
  await addDoorStaff(organiser, event, member);
  const otherEvent = await publishEvent(organiser, createEventTimes(30 * DAY));
  await assert.rejects(scanCode(member, otherEvent, ''), { status: 403 });
});

test('an invitation that five members accept at once admits one', async () => {
  const { organiser, event } = await setUpEvent();
  const invitation = await createInvitation(organiser, event);
  const members = await Promise.all(Array.from({ length: 5 }, () => server.signUp()));
  const statuses = await countStatuses(members.map((member) => acceptInvitation(member, invitation)));
  assert.deepEqual(statuses, { 200: 1, 404: 4 });
});

test('accepting two invitations to one event at once succeeds both times', async () => {
  const { organiser, member, event } = await setUpEvent();
  const invitations = [await createInvitation(organiser, event), await createInvitation(organiser, event)];
  const statuses = await countStatuses(invitations.map((invitation) => acceptInvitation(member, invitation)));
  assert.deepEqual(statuses, { 200: 2 });
});

test('an organiser who opens their own invitation leaves it unused', async () => {
  const { organiser, member, event } = await setUpEvent();
  const invitation = await createInvitation(organiser, event);
  await acceptInvitation(organiser, invitation);
  assert.equal((await acceptInvitation(member, invitation)).canScan, true);
});

test('a removed member can neither scan nor reuse their invitation', async () => {
  const { organiser, member, event } = await setUpEvent();
  const invitation = await createInvitation(organiser, event);
  await acceptInvitation(member, invitation);
  await organiser.delete(`/events/${event.id}/staff/${invitation.id}`);

  await assert.rejects(scanCode(member, event, ''), { status: 403, code: 'not_door_staff' });
  await assert.rejects(acceptInvitation(member, invitation), { status: 404 });
});

test('an organiser cannot remove another event’s staff through their own event', async () => {
  const [first, second] = await Promise.all([setUpEvent(), setUpEvent()]);
  const staffId = await addDoorStaff(first.organiser, first.event, first.member);
  await second.organiser.delete(`/events/${second.event.id}/staff/${staffId}`);
  assert.deepEqual(await listValues(first.organiser, `/events/${first.event.id}/staff`, 'id'), [staffId]);
});

test('a draft takes no invitations', async () => {
  const organiser = await server.signUp();
  const draft = await createDraft(organiser, createEventTimes(30 * DAY));
  await assert.rejects(createInvitation(organiser, draft), { status: 409 });
});

test('an event takes at most LIMITS.doorStaff invitations', async () => {
  const { organiser, event } = await setUpEvent();
  const requests = Array.from({ length: LIMITS.doorStaff + 1 }, () => createInvitation(organiser, event));
  assert.deepEqual(await countStatuses(requests), { 200: LIMITS.doorStaff, 409: 1 });
});

test('the invitation page links to the app, with the token escaped', async () => {
  const page = await server.guest.get(`/door/${encodeURIComponent('a"><b>')}`);
  assert.match(page, /href="pinfolk:\/\/door\/a%22%3E%3Cb%3E"/);
});

test('a check-in outlives the account of the member who made it', async () => {
  const { organiser, member, event } = await setUpEvent();
  const ticket = await (await server.signUp()).post(`/events/${event.id}/rsvp`);
  await addDoorStaff(organiser, event, member);
  await scanCode(member, event, ticket.code);
  await member.delete('/me');
  assert.equal((await scanCode(organiser, event, ticket.code)).result, 'already_used');
});

test('a member’s export lists the events that they are door staff of', async () => {
  const { organiser, member, event } = await setUpEvent();
  await addDoorStaff(organiser, event, member);
  assert.equal((await member.get('/me/export')).doorStaff[0].eventId, event.id);
});

test('an invitation expires after 7 days', async () => {
  const { organiser, member, event } = await setUpEvent();
  const invitation = await createInvitation(organiser, event);
  await server.ctx.clock.advance((7 * DAY) / 1000);
  await assert.rejects(acceptInvitation(member, invitation), { status: 404 });
});

test('door staff keep their access after their invitation’s expiry time', async () => {
  const { organiser, member, event } = await setUpEvent();
  await addDoorStaff(organiser, event, member);
  await server.advance(8 * DAY);
  assert.deepEqual(await scanCode(member, event, ''), { result: 'invalid' });
});

test('door staff lose their access 7 days after the event ends', async () => {
  const { organiser, member, event } = await setUpEvent();
  await addDoorStaff(organiser, event, member);
  await server.advance(Date.parse(event.endAt) + 7 * DAY - server.ctx.clock.now());
  await assert.rejects(scanCode(member, event, ''), { status: 403 });
});
