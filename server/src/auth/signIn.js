import { DAY, HOUR } from '@pinfolk/common/time';
import { invalid, upstreamDown } from '../errors.js';
import { contactOf, sendToContact } from '../members/contact.js';
import { runMemberHooks } from '../members/memberHooks.js';
import { findOrCreateMember, readMe } from '../members/members.js';
import { applyProfileChange } from '../profile/profile.js';
import { CODE_MINUTES, issueCode, redeemCode } from './codes.js';
import { startSession } from './sessions.js';

const CODES = { name: 'codes', count: 5, per: HOUR, message: 'You have asked for too many codes. Try again later.' };
const TRIES = { name: 'tries', count: 15, per: DAY, message: 'That was too many wrong codes. Try again later.' };

/** Each network has its own allowance for a contact, under a larger one for all, so a stranger cannot use it up. */
const allowances = (limit, contact, network) => [
  [limit, `${contact} ${network}`],
  [{ ...limit, name: `all-${limit.name}`, count: limit.count * 4 }, contact],
];

async function inTurn(act, counts) {
  for (const [limit, who] of counts) await act(limit, who);
}

/** Sends a code. It never looks for the account, so the answer cannot tell whether there is one. */
export async function requestCode(ctx, recipient, network) {
  if (recipient.phone && !ctx.sms) throw invalid({ phone: 'Signing in by phone is not available. Use your email.' });
  const contact = contactOf(recipient);
  await inTurn(ctx.limiter.spend, allowances(CODES, contact, network));
  const code = await issueCode(ctx, contact, network);
  try {
    await sendToContact(ctx, recipient, {
      subject: 'Your Pinfolk sign-in code',
      text: `${code} is your Pinfolk code. It works for ${CODE_MINUTES} minutes. Do not share it with anyone.`,
    });
  } catch (error) {
    ctx.log.error({ error }, 'could not send a sign-in code');
    await inTurn(ctx.limiter.giveBack, allowances(CODES, contact, network));
    throw upstreamDown('delivery_failed', 'We could not send your code. Check what you typed, and try again.');
  }
}

export async function signIn(ctx, { code, ...recipient }, network) {
  const contact = contactOf(recipient);
  await inTurn(ctx.limiter.spend, allowances(TRIES, contact, network));
  if (!(await redeemCode(ctx, contact, network, code))) {
    throw invalid({ code: 'That code is wrong or no longer works. Check it, or ask for a new one.' });
  }
  await inTurn(ctx.limiter.reset, [...allowances(CODES, contact, network), ...allowances(TRIES, contact, network)]);

  return ctx.db.transaction(async (transaction) => {
    const { memberId, isNew } = await findOrCreateMember(ctx, recipient, transaction);
    if (isNew) await runMemberHooks(ctx, 'onSignUp', memberId, transaction);
    const tokens = await startSession(ctx, memberId, transaction);
    let user = await readMe(ctx, memberId, transaction);
    if (user.hideOnSignIn) {
      user = await applyProfileChange(ctx, memberId, { onMap: false }, transaction);
    }
    return { ...tokens, isNew, user };
  });
}
