import { Op } from 'sequelize';
import { forbidden } from '../errors.js';
import { contactOf, parseContactArguments } from '../members/contact.js';

/** Throws 403 unless `memberId` is a moderator. */
export async function requireModerator({ models }, memberId) {
  const matchCount = await models.Member.count({ where: { id: memberId, moderator: true } });
  if (matchCount === 0) throw forbidden('not_moderator', 'Only moderators can do this');
}

/**
 * Returns a condition that matches null and every member id except `moderatorId`. Reports about a moderator are hidden
 * from that moderator, since the evidence would identify the reporter.
 */
export const excludeModerator = (moderatorId) => ({ [Op.or]: { [Op.ne]: moderatorId, [Op.is]: null } });

async function setModerator({ models }, { args, print }, moderator) {
  const contact = parseContactArguments(args);
  const [rowCount] = await models.Member.update({ moderator }, { where: contact });
  if (rowCount === 0) throw new Error(`No member has the contact ${contactOf(contact)}. They must sign in once first.`);
  print(`${contactOf(contact)} is ${moderator ? 'now' : 'no longer'} a moderator.`);
}

/** @type {Record<string, import('../features.js').Command>} */
export const commands = {
  'grant-moderator': {
    usage: 'grant-moderator CONTACT',
    summary: 'Makes the member with this email address or phone number a moderator',
    run: (ctx, call) => setModerator(ctx, call, true),
  },
  'revoke-moderator': {
    usage: 'revoke-moderator CONTACT',
    summary: 'Removes the moderator role from the member with this email address or phone number',
    run: (ctx, call) => setModerator(ctx, call, false),
  },
};
