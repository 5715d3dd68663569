/** The demo accounts that the dev panel offers. They sign in with a real code, like anyone else. */
export const DEMO_LOGINS = {
  member: { email: 'mara@pinfolk.example', name: 'Mara', role: 'Member and attendee' },
  organiser: { email: 'theo@pinfolk.example', name: 'Theo', role: 'Organiser' },
  staff: { email: 'kit@pinfolk.example', name: 'Kit', role: 'Door staff' },
  dater: { email: 'noor@pinfolk.example', name: 'Noor', role: 'Dater' },
  promoter: { email: 'bea@pinfolk.example', name: 'Bea', role: 'Business owner' },
  moderator: { email: 'iris@pinfolk.example', name: 'Iris', role: 'Moderator' },
};

/** Returns the demo logins, or none when the database was never seeded. */
export async function listDemoLogins(ctx) {
  const isSeeded = (await ctx.models.Member.count({ where: { email: DEMO_LOGINS.moderator.email } })) > 0;
  return isSeeded ? Object.values(DEMO_LOGINS) : [];
}
