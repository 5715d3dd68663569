import { invalid } from '../errors.js';

const DEFAULT_SETTINGS = { messages: true, requests: true, matches: true, reminders: true, unreadEmail: false };

export async function readAlertSettings({ models }, memberId) {
  const attributes = Object.keys(DEFAULT_SETTINGS);
  return (await models.AlertSettings.findByPk(memberId, { attributes, raw: true })) ?? DEFAULT_SETTINGS;
}

/** Updates only the settings in `changes`. Throws 400 when a phone account enables `unreadEmail`. */
export async function updateAlertSettings(ctx, memberId, changes) {
  const { AlertSettings, Member } = ctx.models;
  if (changes.unreadEmail) {
    const member = await Member.findByPk(memberId, { attributes: ['phone'] });
    if (member?.phone) throw invalid({ unreadEmail: 'Your account has no email address' });
  }
  await AlertSettings.bulkCreate([{ memberId, ...DEFAULT_SETTINGS }], { ignoreDuplicates: true });
  await AlertSettings.update(changes, { where: { memberId } });
  return readAlertSettings(ctx, memberId);
}

export const exportAlertSettings = async (ctx, memberId) => ({ alertSettings: await readAlertSettings(ctx, memberId) });
