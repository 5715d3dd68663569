/** The email address or phone number that an account signs in with. */
export const contactOf = ({ email, phone }) => email ?? phone;

/** Sends mail or, to a phone account, an SMS with the text alone. */
export async function sendToContact({ mail, sms }, { email, phone }, { subject, text }) {
  await (email ? mail.send({ to: email, subject, text }) : sms.send({ to: phone, text }));
}

/** Writes to a member who still exists. Call it from a job, which retries a failed delivery. */
export async function sendToMember(ctx, memberId, message) {
  const member = await ctx.models.Member.findByPk(memberId, { attributes: ['email', 'phone'] });
  if (member) await sendToContact(ctx, member, message);
}

/** Remembers, as a keyed hash, that any new account of this contact starts out suspended. */
export async function suspendContact({ db, keys }, contact, transaction) {
  const hash = keys.sign('suspended-contact', contact);
  await db.rows('insert into suspended_contacts values ($hash) on conflict do nothing', { hash }, transaction);
}

/** Whether a contact left while suspended. The mark is used up, since the new account carries it from here on. */
export async function takeContactSuspension({ db, keys }, contact, transaction) {
  const hashes = keys.signatures('suspended-contact', contact);
  const sql = 'delete from suspended_contacts where contact_hash = any($hashes) returning 1';
  return (await db.rows(sql, { hashes }, transaction)).length > 0;
}
