import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { REPORT_KINDS } from '@pinfolk/common/schemas/reports';
import { createChatFixture, sendMessage, sendRequest } from '../../test/support/chat.js';
import { matchDaters, signUpDaters, startDating } from '../../test/support/dating.js';
import { publishEvent } from '../../test/support/events.js';
import { sendReport, signUpModerator } from '../../test/support/moderation.js';
import { assertAbsent, dumpDatabase, marker } from '../../test/support/privacy.js';
import { savePromotion } from '../../test/support/promotions.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();
const moderator = await signUpModerator(server);

const readReportText = async (reportId) => JSON.stringify(await moderator.get(`/moderation/reports/${reportId}`));

describe('reports of every kind', () => {
  const [content, details] = [marker('content'), marker('details')];
  const reportIdsByKind = {};
  let owner;
  let reporterIdentifiers;

  before(async () => {
    const { alice, bob, carol, aliceSocket, conversationId } = await createChatFixture(server);
    owner = alice;
    reporterIdentifiers = [bob, carol].flatMap(({ id, handle, email }) => [id, handle, email]);
    await sendMessage(aliceSocket, conversationId, content);
    const targetsByKind = {
      person: await owner.patch('/me', { bio: content, visibility: { bio: true } }),
      request: await sendRequest(owner, carol, content),
      chat: { id: conversationId },
      dating: await startDating(owner, { bio: content }),
      promotion: await savePromotion(owner, { text: content }),
      event: await publishEvent(owner, { description: content }),
    };
    for (const kind of REPORT_KINDS) {
      const reporter = kind === 'request' ? carol : bob;
      reportIdsByKind[kind] = await sendReport(server, reporter, { kind, targetId: targetsByKind[kind].id, details });
    }
  });

  for (const kind of REPORT_KINDS) {
    test(`show the moderator the content of kind ${kind}`, async () => {
      assert.match(await readReportText(reportIdsByKind[kind]), new RegExp(content));
    });
  }

  test("show the moderator neither the reporter nor the owner's id or contact", async () => {
    const reportTexts = await Promise.all(Object.values(reportIdsByKind).map(readReportText));

    assertAbsent(reportTexts, [...reporterIdentifiers, owner.id, owner.email]);
  });

  test("do not link a dating card or a promotion to its owner's handle", async () => {
    const reportTexts = await Promise.all([reportIdsByKind.dating, reportIdsByKind.promotion].map(readReportText));

    assertAbsent(reportTexts, [owner.handle]);
  });

  test('keep their details out of a database dump and the logs', async () => {
    assertAbsent([...(await dumpDatabase(server)), ...server.logs], [details]);
  });

  test("disclose neither the reporter nor the details in the suspended owner's export or mail", async () => {
    for (const reportId of Object.values(reportIdsByKind)) {
      await moderator.post(`/moderation/reports/${reportId}/suspend`, { removeContent: true });
    }
    await server.finishJobs();

    const disclosed = [await owner.get('/me/export'), await server.inbox.read(owner.email)];
    assertAbsent([JSON.stringify(disclosed)], [details, ...reporterIdentifiers]);
  });
});

describe('a chat report', () => {
  async function createAbusiveChat() {
    const fixture = await createChatFixture(server);
    const body = marker('message');
    await sendMessage(fixture.aliceSocket, fixture.conversationId, body);
    return { ...fixture, body, report: { kind: 'chat', targetId: fixture.conversationId, reason: 'harassment' } };
  }

  test('stores the messages sealed', async () => {
    const { bob, body, report } = await createAbusiveChat();

    await sendReport(server, bob, report);

    assertAbsent(await dumpDatabase(server), [body]);
  });

  test('is accepted after the reported member has blocked the reporter', async () => {
    const { alice, bob, body, report } = await createAbusiveChat();
    await alice.post('/blocks', { targetId: bob.id, source: 'map' });

    assert.match(await readReportText(await sendReport(server, bob, report)), new RegExp(body));
  });

  test('is accepted after an unmatch, and names the dating face', async () => {
    const [sender, reporter] = await signUpDaters(server, [{ name: 'Wren' }, {}]);
    const conversationId = await matchDaters(sender, reporter);
    await sender.delete(`/dating/matches/${conversationId}`);

    const reportId = await sendReport(server, reporter, { kind: 'chat', targetId: conversationId });

    assert.match(await readReportText(reportId), /Chat with Wren/);
  });

  test('returns 404 to a member outside the chat', async () => {
    const { carol, report } = await createAbusiveChat();

    await assert.rejects(carol.post('/reports', report), { status: 404 });
  });

  test('that leads to removal sends no notice, which would identify the reporter', async () => {
    const { alice, bob, report } = await createAbusiveChat();
    const emailsBefore = await server.inbox.read(alice.email);

    await moderator.post(`/moderation/reports/${await sendReport(server, bob, report)}/remove`);
    await server.finishJobs();

    assert.deepEqual(await server.inbox.read(alice.email), emailsBefore);
    assert.deepEqual((await alice.get('/me/export')).moderationReceived, []);
  });
});

describe('a person report', () => {
  test('omits the fields that the member hides', async () => {
    const hiddenBio = marker('bio');
    const member = await server.signUp({ bio: hiddenBio });

    const reportId = await sendReport(server, await server.signUp(), { targetId: member.id });

    assertAbsent([await readReportText(reportId)], [hiddenBio]);
  });

  test('about a moderator is hidden from that moderator', async () => {
    const reportId = await sendReport(server, await server.signUp(), { targetId: moderator.id });

    assertAbsent([JSON.stringify(await moderator.get('/moderation/reports'))], [reportId]);
    await assert.rejects(moderator.get(`/moderation/reports/${reportId}`), { status: 404 });
    await assert.rejects(moderator.post(`/moderation/reports/${reportId}/dismiss`), { status: 404 });
  });
});
