import { randomUUID } from 'node:crypto';
import { profileSchema } from '@pinfolk/common/schemas/profile';
import { openConversation } from '@pinfolk/server/chat/conversations';
import { sendMessage } from '@pinfolk/server/chat/sending';
import { findOrCreateMember } from '@pinfolk/server/members/members';
import { editProfile } from '@pinfolk/server/profile/profile';
import { savePromotion } from '@pinfolk/server/promotions/promotions';
import { decideReport } from '@pinfolk/server/safety/decisions';
import { createReport } from '@pinfolk/server/safety/reports';
import { drawFace, uploadDrawing } from './pictures.js';

const DEMO_REPORTS = [
  {
    kind: 'person',
    reason: 'spam',
    content: { displayName: 'Free Followers', bio: '10,000 real followers overnight. Message me for the link!' },
    actions: ['remove', 'suspend'],
  },
  {
    kind: 'chat',
    reason: 'scam',
    details: 'They wanted gift cards for a ticket that I do not think exists.',
    content: [
      'I have two spare tickets for Saturday, half price.',
      'Great. Can I pay you at the door?',
      'No, I need $80 in gift cards first. Send me the codes now.',
      'I would rather not.',
      'Someone else is waiting. You have five minutes.',
    ],
  },
  {
    kind: 'person',
    reason: 'impersonation',
    details: 'This is not really Pinfolk, is it?',
    content: { displayName: 'Pinfolk Support', bio: 'Official help desk. Send us your sign-in code to get verified.' },
  },
  {
    kind: 'promotion',
    reason: 'scam',
    content: { name: 'Double Your Savings', category: 'services', text: 'Guaranteed returns in 7 days. Cash only.' },
  },
  {
    kind: 'person',
    reason: 'other',
    details: 'I just disagree about the pizza.',
    content: { displayName: 'Rory', bio: 'Deep dish is a casserole. Happy to discuss.' },
  },
];

/** By report kind: creates the content to report, and returns its target id. */
const CONTENT_FACTORIES = {
  async person(ctx, { ownerId, content }) {
    const photoId = await uploadDrawing(ctx, ownerId, drawFace(content.displayName));
    const visibility = { displayName: true, bio: true, photo: true };
    await editProfile(ctx, ownerId, profileSchema.parse({ ...content, photoId, visibility }));
    return ownerId;
  },

  async chat(ctx, { ownerId, reporterId, content }) {
    const memberIds = [ownerId, reporterId];
    const conversationId = await ctx.db.transaction((transaction) =>
      openConversation(ctx, { memberIds, source: 'map' }, transaction),
    );
    for (const [index, body] of content.entries()) {
      await sendMessage(ctx, { memberId: memberIds[index % 2] }, { conversationId, clientId: randomUUID(), body });
    }
    return conversationId;
  },

  async promotion(ctx, { ownerId, content, town }) {
    const promotion = await savePromotion(ctx, ownerId, { ...content, ...town.at(-6, 3), days: 30 });
    return promotion.id;
  },
};

/**
 * Grants the demo moderator's role and fills the queue. The members involved are hidden from the map, and are used
 * nowhere else, so that a moderator's decisions leave the rest of the town intact.
 * @type {import('./index.js').Seeder}
 */
export async function seedReports(ctx, town) {
  const moderatorId = town.logins.moderator;
  await ctx.models.Member.update({ moderator: true }, { where: { id: moderatorId } });
  const { memberId: reporterId } = await findOrCreateMember(ctx, { email: 'reporter@pinfolk.example' });

  for (const [index, { content, actions, ...report }] of DEMO_REPORTS.entries()) {
    const { memberId: ownerId, isNew } = await findOrCreateMember(ctx, { email: `reported${index}@pinfolk.example` });
    if (!isNew) continue;

    const targetId = await CONTENT_FACTORIES[report.kind](ctx, { ownerId, reporterId, content, town });
    await createReport(ctx, reporterId, { ...report, targetId });
    if (actions) {
      const { id: reportId } = await ctx.models.Report.findOne({ where: { targetId } });
      await decideReport(ctx, moderatorId, reportId, actions);
    }
  }
}
