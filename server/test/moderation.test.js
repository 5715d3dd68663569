import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { uploadImage } from '../../test/support/images.js';
import { sendReport, signUpModerator } from '../../test/support/moderation.js';
import { assertInvalid, countStatuses } from '../../test/support/refusals.js';
import { serverForFile } from '../../test/support/serverForFile.js';
import { runEntry } from '../../test/support/serverProcess.js';
import { PAGE_SIZE } from '../src/db/paging.js';
import { commands } from '../src/safety/moderators.js';
import { createReport } from '../src/safety/reports.js';
import { routes } from '../src/safety/routes.js';

const server = await serverForFile();
const moderator = await signUpModerator(server);
const reporter = await server.signUp();

beforeEach(() => server.ctx.db.rows('delete from reports; delete from moderation_actions'));

const listReports = async () => (await moderator.get('/moderation/reports')).items;
const listActions = async () => (await moderator.get('/moderation/actions')).items;
const runCommand = (name, args) => commands[name].run(server.ctx, { args, print: () => {} });

async function reportNewMember(profile, report) {
  const member = await server.signUp(profile);
  const reportId = await sendReport(server, reporter, { targetId: member.id, ...report });
  return { member, reportPath: `/moderation/reports/${reportId}` };
}

test('a report keeps the text and photo that the owner later removes', async () => {
  const member = await server.signUp({ bio: 'Buy followers', visibility: { bio: true, photo: true } });
  await member.patch('/me', { photoId: (await uploadImage(member)).id });
  const reportId = await sendReport(server, reporter, { targetId: member.id });

  await member.patch('/me', { bio: null, photoId: null });

  const { lines, images } = await moderator.get(`/moderation/reports/${reportId}`);
  assert.deepEqual(lines, [{ label: 'Bio', text: 'Buy followers' }]);
  assert.match(images[0], /^data:image\/jpeg;base64,\/9j\//);
});

test('an identical report sent twice is stored once', async () => {
  const report = { kind: 'person', targetId: (await server.signUp()).id, reason: 'spam' };

  await Promise.all([reporter.post('/reports', report), reporter.post('/reports', report)]);

  assert.equal((await listReports()).length, 1);
});

test('a free-text reason becomes "other" and moves into the details', async () => {
  const { reportPath } = await reportNewMember({}, { reason: 'Follows me around', details: 'Since Monday' });

  const { reason, details } = await moderator.get(reportPath);

  assert.deepEqual({ reason, details }, { reason: 'other', details: 'Follows me around\nSince Monday' });
});

test('an invalid report names its field and stores nothing', async () => {
  const valid = { kind: 'person', targetId: (await server.signUp()).id, reason: 'spam' };

  await assertInvalid(reporter.post('/reports', { ...valid, kind: 'ticket' }), 'kind');
  await assertInvalid(reporter.post('/reports', { ...valid, reason: ' ' }), 'reason');
  await assertInvalid(reporter.post('/reports', { ...valid, details: '😀'.repeat(1001) }), 'details');
  await assertInvalid(reporter.post('/reports', { ...valid, targetId: reporter.id }), 'targetId');

  assert.deepEqual(await listReports(), []);
});

test('a report of an unknown target returns 404', async () => {
  const report = { kind: 'person', targetId: randomUUID(), reason: 'spam' };

  await assert.rejects(reporter.post('/reports', report), { status: 404 });
});

test('every moderation route returns 403 to a member who is not a moderator', async () => {
  const moderationRoutes = routes.filter(({ path }) => path.startsWith('/moderation/'));

  const responses = await Promise.all(
    moderationRoutes.map(({ method, path }) => reporter.send(method, path.replace(':id', randomUUID()))),
  );

  assert.deepEqual(new Set(responses.map(({ status }) => status)), new Set([403]));
});

test('the queue is paged, oldest first', async () => {
  const [first, last] = await Promise.all([server.signUp(), server.signUp()]);
  for (let index = 0; index < PAGE_SIZE; index += 1) {
    await createReport(server.ctx, reporter.id, { kind: 'person', targetId: first.id, reason: `Reason ${index}` });
  }
  await sendReport(server, reporter, { targetId: last.id });

  const firstPage = await moderator.get('/moderation/reports');
  const secondPage = await moderator.get(`/moderation/reports?cursor=${firstPage.next}`);

  assert.equal(firstPage.items.length, PAGE_SIZE);
  assert.deepEqual([secondPage.items.map(({ title }) => title), secondPage.next], [[last.handle], undefined]);
});

test('dismiss closes the report and leaves the profile unchanged', async () => {
  const { member, reportPath } = await reportNewMember({ bio: 'Hello' });

  await moderator.post(`${reportPath}/dismiss`);

  assert.deepEqual(await listReports(), []);
  assert.equal((await member.get('/me')).bio, 'Hello');
});

test('remove clears the reported profile and keeps the account', async () => {
  const { member, reportPath } = await reportNewMember({ displayName: 'Spam King', bio: 'Buy followers' });

  await moderator.post(`${reportPath}/remove`);

  const { displayName, bio } = await member.get('/me');
  assert.deepEqual({ displayName, bio }, { displayName: null, bio: null });
});

test('remove emails the reason to the owner', async () => {
  const { member, reportPath } = await reportNewMember({}, { reason: 'scam' });

  await moderator.post(`${reportPath}/remove`);
  await server.finishJobs();

  const [mail] = await server.inbox.read(member.email);
  assert.match(mail.text, /removed the details on your profile\. Reason: Scam or fraud/);
});

test('the audit log records every action with its moderator', async () => {
  await moderator.post(`${(await reportNewMember()).reportPath}/dismiss`);
  await moderator.post(`${(await reportNewMember()).reportPath}/suspend`, { removeContent: true });
  const [suspension] = (await moderator.get('/moderation/suspensions')).items;
  await moderator.post(`/moderation/suspensions/${suspension.id}/restore`);

  assert.deepEqual(
    (await listActions()).map(({ action, moderatorHandle }) => [action, moderatorHandle]),
    ['restore', 'suspend', 'remove', 'dismiss'].map((action) => [action, moderator.handle]),
  );
});

test('concurrent decisions on one report apply exactly one', async () => {
  const { reportPath } = await reportNewMember();

  const decisions = ['dismiss', 'remove', 'suspend'].map((action) => moderator.post(`${reportPath}/${action}`));

  assert.deepEqual(await countStatuses(decisions), { 200: 1, 404: 2 });
  assert.equal((await listActions()).length, 1);
});

test('an open report keeps its evidence after the owner deletes their account', async () => {
  const { member, reportPath } = await reportNewMember({ bio: 'Buy followers', visibility: { bio: true } });

  await member.delete('/me');

  const { lines, accountDeleted } = await moderator.get(reportPath);
  assert.deepEqual([lines[0].text, accountDeleted], ['Buy followers', true]);
});

test('a report about a deleted account can only be dismissed', async () => {
  const { member, reportPath } = await reportNewMember();
  await member.delete('/me');

  await assert.rejects(moderator.post(`${reportPath}/suspend`), { status: 409, code: 'account_deleted' });
  await moderator.post(`${reportPath}/dismiss`);

  assert.deepEqual(await listReports(), []);
});

test('grant-moderator needs only DATABASE_URL and ignores the case of the address', async () => {
  const member = await server.signUp();
  const { DATABASE_URL } = server.ctx.settings;

  const program = runEntry('server/admin.js', { DATABASE_URL }, ['grant-moderator', member.email.toUpperCase()]);

  assert.equal(await program.exitCode, 0, program.output);
  assert.equal((await member.get('/me')).moderator, true);
});

test('grant-moderator fails for a contact with no account, naming the normalised contact', async () => {
  await assert.rejects(runCommand('grant-moderator', ['+44', '20', '7946', '0018']), /contact \+442079460018\./);
});

test('revoke-moderator ends access to the queue', async () => {
  const formerModerator = await signUpModerator(server);

  await runCommand('revoke-moderator', [formerModerator.email]);

  await assert.rejects(formerModerator.get('/moderation/reports'), { status: 403 });
});
