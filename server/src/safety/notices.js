import { REPORT_REASONS } from '@pinfolk/common/schemas/reports';
import { sendToMember } from '../members/contact.js';
import { presentOwnSuspension } from './presenter.js';

/**
 * How a removal notice names each kind. A chat or a request has one other reader, so it gets no notice, which would
 * identify the reporter. Mail is previewed on lock screens, so no label mentions dating.
 */
export const REMOVAL_LABELS = {
  person: 'the details on your profile',
  dating: 'one of your profiles',
  promotion: 'your promotion',
  event: 'one of your events',
};

function formatAppealHint({ settings: { SUPPORT_EMAIL } }) {
  return SUPPORT_EMAIL ? ` If you think that this is a mistake, write to ${SUPPORT_EMAIL}.` : '';
}

export async function sendRemovalNotice(ctx, { memberId, kind, reason }) {
  const label = REMOVAL_LABELS[kind];
  if (!label) return;
  await sendToMember(ctx, memberId, {
    subject: 'Something of yours was removed from Pinfolk',
    text: `A Pinfolk moderator removed ${label}. Reason: ${REPORT_REASONS[reason]}.${formatAppealHint(ctx)}`,
  });
}

export async function sendSuspensionNotice(ctx, { memberId }) {
  const suspension = await ctx.models.Suspension.findOne({ where: { memberId } });
  if (!suspension) return;
  const { reason, reference } = presentOwnSuspension(suspension);
  await sendToMember(ctx, memberId, {
    subject: 'Your Pinfolk account is suspended',
    text:
      `A moderator has suspended your Pinfolk account. Reason: ${REPORT_REASONS[reason]}. ` +
      `Reference: ${reference}.${formatAppealHint(ctx)}`,
  });
}

export const sendRestorationNotice = (ctx, { memberId }) =>
  sendToMember(ctx, memberId, {
    subject: 'Your Pinfolk account is back',
    text: 'A moderator has lifted the suspension of your Pinfolk account. You can use it again now.',
  });
