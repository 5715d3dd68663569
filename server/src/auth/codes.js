import { randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_DIGITS } from '@pinfolk/common/schemas/auth';
import { after, MINUTE } from '@pinfolk/common/time';
import { Op } from 'sequelize';

export const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;

/** Makes a code, in place of any that this network asked for before. Another network's code for the contact stands. */
export async function issueCode({ models, keys, clock }, contact, network) {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  await models.SignInCode.upsert(
    {
      contactHash: keys.sign('sign-in-contact', contact),
      askerHash: keys.sign('sign-in-asker', `${contact} ${network}`),
      codeHash: keys.sign('sign-in-code', `${contact} ${code}`),
      tries: 0,
      expiresAt: after(clock.now(), CODE_MINUTES * MINUTE),
    },
    { conflictFields: ['asker_hash'], returning: false },
  );
  return code;
}

// A network that asked for a code tries only that one. Any other tries them all, as a phone can change network while
// its owner reads the mail.
const COUNT_TRY = `
  update sign_in_codes set tries = tries + 1
  where contact_hash = any($contactHashes) and expires_at > $now and tries < ${TRIES_PER_CODE}
    and (asker_hash = $askerHash or not exists (
      select from sign_in_codes where asker_hash = $askerHash and expires_at > $now))
  returning id, code_hash as "codeHash"`;

/** Counts one try, and uses the code up if it is right. */
export async function redeemCode({ db, models, keys, clock }, contact, network, code) {
  const candidates = await db.rows(COUNT_TRY, {
    contactHashes: keys.signatures('sign-in-contact', contact),
    askerHash: keys.sign('sign-in-asker', `${contact} ${network}`),
    now: clock.now(),
  });
  const typed = keys.signatures('sign-in-code', `${contact} ${code}`);
  const match = candidates.find(({ codeHash }) => typed.some((hash) => timingSafeEqual(hash, codeHash)));
  // Of two who send the right code together, only the one who deletes it gets in.
  return Boolean(match) && (await models.SignInCode.destroy({ where: { id: match.id } })) === 1;
}

export const discardExpiredCodes = ({ models, clock }) =>
  models.SignInCode.destroy({ where: { expiresAt: { [Op.lte]: clock.now() } } });
