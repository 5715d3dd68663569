import { contactSchema } from '@pinfolk/common/schemas/auth';
import { parseInput } from '../errors.js';

/** The email address or phone number that an account signs in with. */
export const contactOf = ({ email, phone }) => email ?? phone;

/** Returns `{ email }` or `{ phone }` from a command's `args`. The shell splits a phone number that has spaces. */
export function parseContactArguments(args) {
  const input = args.join(' ');
  const isPhoneNumber = /^[+(\d][^@]*$/.test(input);
  return parseInput(contactSchema, isPhoneNumber ? { phone: input } : { email: input });
}

/** Sends mail or, to a phone account, an SMS with the text alone. */
export async function sendToContact({ mail, sms }, { email, phone }, { subject, text }) {
  await (email ? mail.send({ to: email, subject, text }) : sms.send({ to: phone, text }));
}

/** Writes to a member who still exists. Call it from a job, which retries a failed delivery. */
export async function sendToMember(ctx, memberId, message) {
  const member = await ctx.models.Member.findByPk(memberId, { attributes: ['email', 'phone'] });
  if (member) await sendToContact(ctx, member, message);
}
